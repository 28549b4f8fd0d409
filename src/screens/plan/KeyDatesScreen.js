import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { DisclaimerFootnote } from '../../components/content/DisclaimerFootnote';
import { DateTile } from '../../components/DateTile';
import { Footnote } from '../../components/Footnote';
import { ListRow } from '../../components/ListRow';
import { NoDateCard } from '../../components/profile/NoDateCard';
import { Screen } from '../../components/Screen';
import { getKeyDates } from '../../domain/keyDates';
import { useLocale } from '../../i18n/LocaleProvider';
import { usePlanItems } from '../../store/planStore';
import { useProfile } from '../../store/profileStore';
import { KeyDateTimeline } from './KeyDateTimeline';

export function KeyDatesScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const profile = useProfile();
  const keyDates = getKeyDates(usePlanItems(), profile);
  const anchorDate = profile.birthDate ?? profile.dueDate;

  if (!profile.dueDate) {
    return (
      <Screen title={t('plan.keyDates.title')}>
        <NoDateCard />
      </Screen>
    );
  }

  return (
    <Screen title={t('plan.keyDates.title')}>
      <Card tone="coral" hasPadding={false}>
        <ListRow
          picture={<DateTile date={anchorDate} tone="coral" />}
          overline={profile.birthDate ? t('settings.birth.date') : t('settings.dueDate')}
          title={formatDate(anchorDate, 'fullWeekdayDate')}
          subtitle={t('plan.keyDates.introduction')}
          onPress={() => navigation.navigate(profile.birthDate ? 'Birth' : 'DueDateSettings')}
        />
      </Card>
      <KeyDateTimeline keyDates={keyDates} />
      <Footnote>{t('plan.keyDates.note')}</Footnote>
      <DisclaimerFootnote />
    </Screen>
  );
}
