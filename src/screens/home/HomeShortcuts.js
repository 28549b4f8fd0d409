import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Footnote } from '../../components/Footnote';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { KeyDatesRow } from '../../components/tasks/PlanToolRows';
import { FIRST_TERM_WEEK, getGestationalAgeOnDate } from '../../domain/gestationalAge';
import { useNextAppointment } from '../../store/appointmentStore';
import { useToday } from '../../store/clockStore';
import { useProfile } from '../../store/profileStore';
import { AddAppointmentRow } from './AddAppointmentRow';

/** Before this week, "Our baby is here" is offered in Settings only. From term it is at the top of Home. */
const FIRST_BIRTH_SHORTCUT_WEEK = 32;

export function HomeShortcuts({ stage }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dueDate } = useProfile();
  const nextAppointment = useNextAppointment();
  const { week } = getGestationalAgeOnDate(dueDate, useToday());

  return (
    <>
      <RowGroup>
        <KeyDatesRow />
        {!nextAppointment && <AddAppointmentRow />}
        {stage === 'pregnant' && week >= FIRST_BIRTH_SHORTCUT_WEEK && week < FIRST_TERM_WEEK && (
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
