import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { useAppointmentStore } from '../../store/appointmentStore';
import { useTryWrite } from '../../store/useTryWrite';

/** The private note of an appointment that the partner deleted. It stays until its owner dismisses it. */
export function OrphanedNoteRow({ orphanedNote: { id, privateNote } }) {
  const { t } = useTranslation();
  const tryWrite = useTryWrite();
  const updateAppointment = useAppointmentStore((state) => state.updateAppointment);

  const dismissNote = () =>
    tryWrite(() => updateAppointment(id, { privateNote: '' }), {
      message: t('calendar.orphanedNote.dismissed'),
      undo: () => updateAppointment(id, { privateNote }),
    });

  return (
    <ListRow
      icon="calendar-remove-outline"
      tone="grey"
      title={t('calendar.orphanedNote.title')}
      trailing={
        <IconButton
          icon="close"
          tone="grey"
          label={t('calendar.orphanedNote.dismiss')}
          onPress={dismissNote}
        />
      }
    >
      <AppText variant="small" selectable>
        {privateNote}
      </AppText>
    </ListRow>
  );
}
