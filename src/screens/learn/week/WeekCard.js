import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Illustration } from '../../../components/Illustration';
import { ListRow } from '../../../components/ListRow';
import { BABY_IMAGES } from '../../../data/illustrations/babyImages';
import { FIRST_ILLUSTRATED_WEEK, LAST_ILLUSTRATED_WEEK } from '../../../domain/gestationalAge';
import { useRecord } from '../../../store/contentHooks';
import { useCurrentWeek } from './useCurrentWeek';

/** The week whose picture stands for the whole section while the user has no current week. */
const COVER_WEEK = 20;

export function WeekCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const week = useCurrentWeek();
  const record = useRecord('weeks', String(week));

  return (
    <Card tone="coral" hasPadding={false}>
      <ListRow
        picture={<Illustration source={BABY_IMAGES[week ?? COVER_WEEK]} size={84} />}
        overline={t('learn.week.title')}
        title={record ? t('learn.weekTitle', { week, headline: record.headline }) : t('learn.week.cardTitle')}
        subtitle={t('learn.week.cardSubtitle', {
          firstWeek: FIRST_ILLUSTRATED_WEEK,
          lastWeek: LAST_ILLUSTRATED_WEEK,
        })}
        onPress={() => navigation.navigate('Week', { week: week ?? FIRST_ILLUSTRATED_WEEK })}
      />
    </Card>
  );
}
