const LATEST_UPDATE_QUERY = `
  SELECT MAX(updatedAt) AS updatedAt FROM (
    SELECT updatedAt FROM appointment
    UNION ALL SELECT updatedAt FROM taskState
    UNION ALL SELECT updatedAt FROM dueDate
  )`;

/** Returns `{ deviceId, seq, clockOffsetMs }`. */
export function getDevice(database) {
  return database.getFirst('SELECT deviceId, seq, clockOffsetMs FROM device');
}

/**
 * Returns the version `{ updatedAt, updatedBy, seq }` for one local write to a shared table. Call it inside
 * that write's transaction. The clock offset rises until `updatedAt` exceeds every stored one, so an edit
 * supersedes what it edits even when a phone's clock is wrong.
 */
export function createLocalVersion(database, now) {
  const device = getDevice(database);
  const latestUpdatedAt = database.getFirst(LATEST_UPDATE_QUERY).updatedAt ?? 0;
  const updatedAt = Math.max(now.getTime() + device.clockOffsetMs, latestUpdatedAt + 1);
  const seq = device.seq + 1;
  database.run('UPDATE device SET seq = ?, clockOffsetMs = ?', [seq, updatedAt - now.getTime()]);
  return { updatedAt, updatedBy: device.deviceId, seq };
}
