// A due date entry is `{ method: 'dueDate' | 'lmp', dueDate, lmpDate }`; only the method's date counts.
import { getDueDateFromLmp } from './gestationalAge';
import { getDueDateError, getLmpDateError } from './profileDateRules';

export function createDueDateEntry({ dueDate = null, lmpDate = null } = {}) {
  return { method: lmpDate ? 'lmp' : 'dueDate', dueDate, lmpDate };
}

/** Returns the key of the entry's error, or null. An unchanged `storedDueDate` is valid however old it is. */
export function getDueDateEntryError(entry, today, storedDueDate = null) {
  const { method, dueDate, lmpDate } = entry;
  const enteredDate = method === 'lmp' ? lmpDate : dueDate;
  if (enteredDate && resolveDueDateEntry(entry).dueDate === storedDueDate) return null;
  return method === 'lmp' ? getLmpDateError(lmpDate, today) : getDueDateError(dueDate, today);
}

/** Returns the profile's `{ dueDate, lmpDate }` for a valid entry. */
export function resolveDueDateEntry({ method, dueDate, lmpDate }) {
  return method === 'lmp' ? { dueDate: getDueDateFromLmp(lmpDate), lmpDate } : { dueDate, lmpDate: null };
}
