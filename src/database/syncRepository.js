// Each record kind is stored in the table of the same name.
import { isNewerRecord } from '../domain/syncMerge';
import { RECORD_KINDS, SHARED_FIELDS_BY_KIND } from '../domain/syncRecord';
import { getDevice } from './localVersion';
import { clearStaleLmpDate } from './profileRepository';
import { upsertRow } from './rowWriters';

const ID_COLUMN_BY_KIND = { dueDate: 'id', appointment: 'id', taskState: 'taskId' };

/** Returns `{ seq, record }` entries. Only the envelope and the allowlisted columns are read. */
function selectEntries(database, kind, clause, parameters) {
  const columns = [
    `${ID_COLUMN_BY_KIND[kind]} AS id`,
    'updatedAt',
    'updatedBy',
    ...SHARED_FIELDS_BY_KIND[kind],
  ];
  const rows = database.getAll(`SELECT seq, ${columns.join(', ')} FROM ${kind} ${clause}`, parameters);

  return rows.map(({ seq, ...fields }) => {
    const record = { kind, ...fields };
    if (kind === 'appointment') record.deleted = Boolean(record.deleted);
    return { seq, record };
  });
}

/** Returns every shared record, in the same order on every phone. */
export function listRecords(database) {
  const entries = RECORD_KINDS.flatMap((kind) => selectEntries(database, kind, 'ORDER BY id', []));
  return entries.map((entry) => entry.record);
}

/** Returns the first `limit` `{ seq, record }` entries that were written after `seq`, oldest first. */
export function listEntriesAfter(database, seq, limit) {
  const clause = 'WHERE seq > ? ORDER BY seq LIMIT ?';
  const entries = RECORD_KINDS.flatMap((kind) => selectEntries(database, kind, clause, [seq, limit]));
  return entries.sort((first, second) => first.seq - second.seq).slice(0, limit);
}

export function countRecordsAfter(database, seq) {
  const countRows = (kind) =>
    database.getFirst(`SELECT COUNT(*) AS count FROM ${kind} WHERE seq > ?`, [seq]).count;
  return RECORD_KINDS.reduce((sum, kind) => sum + countRows(kind), 0);
}

/** Gives every row a new `seq`, so that it is sent again. Call it inside a transaction. */
export function markAllRecordsChanged(database) {
  for (const kind of RECORD_KINDS) {
    database.run(`UPDATE ${kind} SET seq = ? + rowid`, [getDevice(database).seq]);
    database.run(`UPDATE device SET seq = IFNULL((SELECT MAX(seq) FROM ${kind}), seq)`);
  }
}

function mergeRecord(database, record) {
  const { kind, id, ...columns } = record;
  const idColumn = ID_COLUMN_BY_KIND[kind];
  const oldRecord = selectEntries(database, kind, `WHERE ${idColumn} = ?`, [id])[0]?.record ?? null;
  if (!isNewerRecord(record, oldRecord)) return null;

  upsertRow(database, kind, { [idColumn]: id, ...columns, seq: 0 });
  if (kind === 'dueDate') clearStaleLmpDate(database);
  return { kind, id, oldRecord, newRecord: record };
}

/**
 * Stores the received `records` that are newer, all or none, and returns a change for each of them.
 * `privateNote` and `seriesId` are never written.
 */
export function mergeRecords(database, records) {
  const changes = [];
  database.runInTransaction(() => {
    for (const record of records) changes.push(mergeRecord(database, record));
  });
  return changes.filter(Boolean);
}

/** Returns the time on the sync clock, from which `updatedAt` is taken. It is never displayed. */
export function getSyncClockMs(database, now) {
  return now.getTime() + getDevice(database).clockOffsetMs;
}

/** Advances the sync clock to `peerClockMs` if it is behind. */
export function raiseSyncClock(database, peerClockMs, now) {
  database.run('UPDATE device SET clockOffsetMs = MAX(clockOffsetMs, ?)', [peerClockMs - now.getTime()]);
}
