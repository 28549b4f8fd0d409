import { createLocalVersion } from './localVersion';
import { upsertRow } from './rowWriters';

const LOWEST_UPDATED_AT = 0;

export function getDueDate(database) {
  return database.getFirst('SELECT dueDate FROM dueDate')?.dueDate ?? null;
}

function isPartnerBeforeFirstSync(database) {
  const isPartner = database.getFirst('SELECT role FROM profile').role === 'partner';
  const hasSynced = database.getFirst('SELECT id FROM syncPeer WHERE lastSyncAt IS NOT NULL');
  const hasVersionedDate = database.getFirst('SELECT id FROM dueDate WHERE updatedAt > ?', [
    LOWEST_UPDATED_AT,
  ]);
  return isPartner && !hasSynced && !hasVersionedDate;
}

/**
 * Writes the due date. Call it inside a transaction. A partner's entry before the first sync gets the
 * lowest version, so that the mother's date wins.
 */
export function writeDueDate(database, dueDate, now) {
  if (dueDate === getDueDate(database)) return;
  const version = createLocalVersion(database, now);
  const updatedAt = isPartnerBeforeFirstSync(database) ? LOWEST_UPDATED_AT : version.updatedAt;
  upsertRow(database, 'dueDate', { id: 1, dueDate, ...version, updatedAt });
}
