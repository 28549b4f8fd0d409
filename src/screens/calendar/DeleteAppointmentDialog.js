import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useAppointments, useAppointmentStore } from '../../store/appointmentStore';
import { useTryWrite } from '../../store/useTryWrite';

/** Asks before deleting. For a series it offers this appointment or the whole series. */
export function DeleteAppointmentDialog({ appointment: { id, seriesId }, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tryWrite = useTryWrite();
  const deleteAppointments = useAppointmentStore((state) => state.deleteAppointments);
  const seriesAppointmentIds = useAppointments()
    .filter((appointment) => seriesId !== null && appointment.seriesId === seriesId)
    .map((appointment) => appointment.id);

  async function confirmDeletion(ids) {
    const message = t('calendar.delete.deleted', { count: ids.length });
    if (await tryWrite(() => deleteAppointments(ids), { message })) navigation.goBack();
  }

  const isInSeries = seriesAppointmentIds.length > 1;
  const actions = isInSeries
    ? [
        { label: t('calendar.delete.thisOne'), onPress: () => confirmDeletion([id]) },
        {
          label: t('calendar.delete.wholeSeries', { total: seriesAppointmentIds.length }),
          onPress: () => confirmDeletion(seriesAppointmentIds),
        },
      ]
    : [{ label: t('calendar.delete.confirm'), onPress: () => confirmDeletion([id]) }];

  return (
    <ConfirmDialog
      title={t('calendar.delete.title')}
      message={t('calendar.delete.message')}
      actions={actions}
      onClose={onClose}
    />
  );
}
