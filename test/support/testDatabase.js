import { randomBytes, randomUUID } from 'node:crypto';
import initSqlJs from 'sql.js';
import { createSqlJsDatabase } from '../../dev/services/sqlJsDatabase';
import { initializeDatabase } from '../../src/database/databaseLifecycle';

export const nodeRandom = {
  createUuid: () => randomUUID(),
  getBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
};

/** Opens an in-memory SQLite database, empty or from `fileBytes`, without migrating it. */
export async function openTestDatabase(fileBytes) {
  const { Database } = await initSqlJs();
  const connection = new Database(fileBytes);
  return { ...createSqlJsDatabase(connection), exportFile: () => connection.export() };
}

/** Returns the database of a new installation. */
export async function createTestDatabase() {
  const database = await openTestDatabase();
  initializeDatabase(database, nodeRandom);
  return database;
}

/** Makes every later write fail, as on a full disk. */
export function blockWrites({ database }) {
  database.execute('PRAGMA query_only = ON');
}
