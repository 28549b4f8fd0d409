import { getDueDateFromLmp } from '../domain/gestationalAge';
import { getDueDate, writeDueDate } from './dueDateRepository';
import { updateRow } from './rowWriters';

/** Returns this phone's profile together with the shared due date. */
export function getProfile(database) {
  const row = database.getFirst('SELECT * FROM profile');
  return {
    role: row.role,
    disclaimerAcceptedAt: row.disclaimerAcceptedAt,
    dueDate: getDueDate(database),
    lmpDate: row.lmpDate,
    birthDate: row.birthDate,
    hasExtendedProtection: Boolean(row.hasExtendedProtection),
    hasPregnancyEnded: Boolean(row.hasPregnancyEnded),
    tailoringAnswers: JSON.parse(row.tailoringAnswers),
  };
}

/** Clears `lmpDate` if the due date no longer follows from it. Call it inside a transaction. */
export function clearStaleLmpDate(database) {
  const { lmpDate, dueDate } = getProfile(database);
  if (lmpDate && getDueDateFromLmp(lmpDate) !== dueDate) updateRow(database, 'profile', 1, { lmpDate: null });
}

/** Applies any subset of the fields that `getProfile` returns, all or none. */
export function updateProfile(database, { dueDate, tailoringAnswers, ...columns }, now) {
  database.runInTransaction(() => {
    updateRow(database, 'profile', 1, columns);
    if (tailoringAnswers) {
      updateRow(database, 'profile', 1, { tailoringAnswers: JSON.stringify(tailoringAnswers) });
    }
    if (dueDate) writeDueDate(database, dueDate, now);
    clearStaleLmpDate(database);
  });
}
