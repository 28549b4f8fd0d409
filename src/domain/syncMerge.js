import { getCanonicalJson, RECORD_KINDS, SHARED_FIELDS_BY_KIND } from './syncRecord';

/**
 * Returns whether `record` replaces `storedRecord`, which may be null. The greater `updatedAt` wins, then
 * the lower `updatedBy`, then the greater canonical JSON, so both phones always choose the same record.
 */
export function isNewerRecord(record, storedRecord) {
  if (!storedRecord) return true;
  if (record.updatedAt !== storedRecord.updatedAt) return record.updatedAt > storedRecord.updatedAt;
  if (record.updatedBy !== storedRecord.updatedBy) return record.updatedBy < storedRecord.updatedBy;
  return getCanonicalJson(record) > getCanonicalJson(storedRecord);
}

function isVisibleChange({ kind, oldRecord, newRecord }) {
  if (kind === 'taskState') return (oldRecord?.status ?? 'open') !== newRecord.status;
  if (!oldRecord) return !newRecord.deleted;
  return SHARED_FIELDS_BY_KIND[kind].some((field) => oldRecord[field] !== newRecord[field]);
}

/**
 * Reduces `{ kind, id, oldRecord, newRecord }` changes, oldest first, to what a user would notice:
 * one change per record from its first to its last value, the due date first.
 */
export function summarizeChanges(changes) {
  const changesByKey = new Map();
  for (const change of changes) {
    const key = `${change.kind} ${change.id}`;
    changesByKey.set(key, { ...(changesByKey.get(key) ?? change), newRecord: change.newRecord });
  }
  const visibleChanges = [...changesByKey.values()].filter(isVisibleChange);
  return RECORD_KINDS.flatMap((kind) => visibleChanges.filter((change) => change.kind === kind));
}
