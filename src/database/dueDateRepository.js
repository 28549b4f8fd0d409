import { createLocalVersion } from './localVersion';
import { upsertRow } from './rowWriters';

// Provisional versions count up from 0 and stay far below every version that is taken from a clock.
const MAX_PROVISIONAL_UPDATED_AT = 1_000_000;

export function getDueDate(database) {
  return database.getFirst('SELECT dueDate FROM dueDate')?.dueDate ?? null;
}

function isPartnerBeforeFirstSync(database) {
  const isPartner = database.getFirst('SELECT role FROM profile').role === 'partner';
  const hasSynced = database.getFirst('SELECT id FROM syncPeer WHERE lastSyncAt IS NOT NULL');
  const hasVersionedDate = database.getFirst('SELECT id FROM dueDate WHERE updatedAt > ?', [
    MAX_PROVISIONAL_UPDATED_AT,
  ]);
  return isPartner && !hasSynced && !hasVersionedDate;
}

/** A corrected entry must supersede the first one, which an interrupted sync may have delivered. */
function getNextProvisionalUpdatedAt(database) {
  return (database.getFirst('SELECT updatedAt FROM dueDate')?.updatedAt ?? -1) + 1;
}

/**
 * Writes the due date. Call it inside a transaction. A partner's entry before the first sync gets a
 * provisional version, so that the mother's date wins.
 */
export function writeDueDate(database, dueDate, now) {
  if (dueDate === getDueDate(database)) return;
  const version = createLocalVersion(database, now);
  const updatedAt = isPartnerBeforeFirstSync(database)
    ? getNextProvisionalUpdatedAt(database)
    : version.updatedAt;
  upsertRow(database, 'dueDate', { id: 1, dueDate, ...version, updatedAt });
}
