import { useTranslation } from 'react-i18next';
import { DeleteButton } from '../../components/DeleteButton';
import { ListRow } from '../../components/ListRow';
import { toTimeString } from '../../domain/calendarDate';
import { joinLabels } from '../../i18n/formats';
import { useMovementStore } from '../../store/movementStore';
import { useTryWrite } from '../../store/useTryWrite';
import { useLogLabels } from '../me/useLogLabels';

export function SessionRow({ session }) {
  const { t } = useTranslation();
  const tryWrite = useTryWrite();
  const { getDurationLabel } = useLogLabels();
  const deleteSession = useMovementStore((state) => state.deleteSession);
  const restoreSession = useMovementStore((state) => state.restoreSession);
  const time = toTimeString(session.startedAt);

  const deleteWithUndo = () =>
    tryWrite(() => deleteSession(session.id), {
      message: t('me.movements.deleted'),
      undo: () => restoreSession(session),
    });

  return (
    <ListRow
      icon="gesture-tap"
      tone="coral"
      title={t('me.movements.count', { count: session.count })}
      subtitle={joinLabels(time, getDurationLabel(session.durationSec))}
      trailing={
        <DeleteButton
          variant="plain"
          tone="grey"
          label={t('me.movements.delete', { time })}
          onPress={deleteWithUndo}
        />
      }
    />
  );
}
