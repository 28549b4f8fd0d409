// A change is `{ kind, id, oldRecord, newRecord }`, as returned by `summarizeChanges`.
import { SHARED_FIELDS_BY_KIND } from './syncRecord';

/** Returns the changes that may be shown, by record kind. `knownTaskIds` are this version's bundled tasks. */
export function groupVisibleChanges(changes, { knownTaskIds, hasPregnancyEnded }) {
  const listChanges = (kind) => changes.filter((change) => change.kind === kind);
  if (hasPregnancyEnded) return { dueDate: [], appointment: listChanges('appointment'), taskState: [] };

  return {
    dueDate: listChanges('dueDate'),
    appointment: listChanges('appointment'),
    taskState: listChanges('taskState').filter(({ id }) => knownTaskIds.includes(id)),
  };
}

/**
 * Returns `{ action, appointment, changedFields }` for the change of an appointment. `action` is 'added',
 * 'updated' or 'removed'. A tombstone has no text, so a removed appointment is described by its old record.
 */
export function describeAppointmentChange({ oldRecord, newRecord }) {
  if (newRecord.deleted) return { action: 'removed', appointment: oldRecord, changedFields: [] };
  if (!oldRecord || oldRecord.deleted) return { action: 'added', appointment: newRecord, changedFields: [] };

  const changedFields = SHARED_FIELDS_BY_KIND.appointment.filter(
    (field) => oldRecord[field] !== newRecord[field],
  );
  return { action: 'updated', appointment: newRecord, changedFields };
}
