import { Asset } from 'expo-asset';
import initSqlJs from 'sql.js';
import { createSqlJsDatabase } from './sqlJsDatabase';

const DATABASE_KEY = 'database';

/**
 * Opens a sql.js database that is saved to `storage` after each commit. `seedDatabase(database)` fills a new
 * one. With `isReadOnly`, every later write fails, as on a full disk.
 */
export async function openPreviewDatabase({ storage, seedDatabase, isReadOnly }) {
  const { Database } = await initSqlJs({
    locateFile: () => Asset.fromModule(require('sql.js/dist/sql-wasm.wasm')).uri,
  });
  const storedFile = storage.getItem(DATABASE_KEY);
  const connection = new Database(storedFile ? Uint8Array.fromBase64(storedFile) : undefined);
  const saveFile = () => storage.setItem(DATABASE_KEY, connection.export().toBase64());

  if (!storedFile && seedDatabase) {
    seedDatabase(createSqlJsDatabase(connection));
    saveFile();
  }
  if (isReadOnly) {
    connection.run('PRAGMA query_only = ON');
    return createSqlJsDatabase(connection);
  }
  return createSqlJsDatabase(connection, { onCommit: saveFile });
}
