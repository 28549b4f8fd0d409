import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { AppointmentRow } from '../../components/calendar/AppointmentRow';
import { Chip } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { PATH_APPEARANCES } from '../../constants/appearances';
import { SPACING } from '../../constants/theme';
import { describeAppointmentChange } from '../../domain/syncChanges';
import { useLocale } from '../../i18n/LocaleProvider';
import { useRecord } from '../../store/contentHooks';
import { useLogLabels } from '../me/useLogLabels';

const ACTION_CHIPS = {
  added: { icon: 'plus', tone: 'green' },
  updated: { icon: 'pencil-outline', tone: 'blue' },
  removed: { icon: 'close', tone: 'coral' },
};
const STATUS_CHIPS = {
  done: { icon: 'check', tone: 'green' },
  skipped: { icon: 'minus', tone: 'grey' },
  open: { icon: 'undo', tone: 'blue' },
};

export function DueDateChangeRow({ change: { oldRecord, newRecord } }) {
  const { t } = useTranslation();
  const { formatDate } = useLocale();

  return (
    <ListRow
      icon="calendar-heart"
      tone="coral"
      overline={t('sync.changes.dueDate')}
      title={formatDate(newRecord.dueDate, 'fullDate')}
      subtitle={
        oldRecord && t('sync.changes.previousValue', { value: formatDate(oldRecord.dueDate, 'fullDate') })
      }
    />
  );
}

export function AppointmentChangeRow({ change }) {
  const { t } = useTranslation();
  const { getInstantLabel } = useLogLabels();
  const { action, appointment, changedFields } = describeAppointmentChange(change);

  function formatValue(field, value) {
    if (field === 'type') return t(`calendar.types.${value}`);
    if (field === 'startAt') return getInstantLabel(value);
    if (field === 'location' && !value) return t('sync.changes.noLocation');
    return value;
  }

  // The row opens nothing: the appointment may be deleted, and sync must not continue behind another screen.
  return (
    <AppointmentRow appointment={appointment} onPress={undefined}>
      {changedFields.map((field) => (
        <AppText key={field} variant="caption" color="secondary">
          {t('sync.changes.previousValue', { value: formatValue(field, change.oldRecord[field]) })}
        </AppText>
      ))}
      <Chip {...ACTION_CHIPS[action]} label={t(`sync.changes.${action}`)} style={styles.chip} />
    </AppointmentRow>
  );
}

export function TaskChangeRow({ change: { id, newRecord } }) {
  const { t } = useTranslation();
  const task = useRecord('tasks', id);
  const { status } = newRecord;

  return (
    <ListRow {...PATH_APPEARANCES[task.path]} title={task.title}>
      <Chip {...STATUS_CHIPS[status]} label={t(`sync.changes.statuses.${status}`)} style={styles.chip} />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  chip: { marginTop: SPACING.xs },
});
