import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Footnote } from '../../components/Footnote';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { KeyDatesRow, TailoringRow } from '../../components/tasks/PlanToolRows';
import { getGestationalAgeOnDate } from '../../domain/gestationalAge';
import { useToday } from '../../store/clockStore';
import { useProfile } from '../../store/profileStore';

/** Before this week, "Our baby is here" is offered in Settings only. */
const FIRST_BIRTH_SHORTCUT_WEEK = 34;

export function HomeShortcuts({ stage }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dueDate, tailoringAnswers } = useProfile();
  const { week } = getGestationalAgeOnDate(dueDate, useToday());

  return (
    <>
      <RowGroup>
        {!tailoringAnswers && <TailoringRow />}
        <KeyDatesRow />
        {stage === 'pregnant' && week >= FIRST_BIRTH_SHORTCUT_WEEK && (
          <ListRow
            icon="baby-face-outline"
            tone="green"
            title={t('settings.birth.title')}
            subtitle={t('home.birthPrompt.subtitle')}
            onPress={() => navigation.navigate('Birth')}
          />
        )}
      </RowGroup>
      <Footnote>{t('plan.guidanceNote')}</Footnote>
    </>
  );
}
