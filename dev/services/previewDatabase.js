import { Asset } from 'expo-asset';
import initSqlJs from 'sql.js';
import { createSqlJsDatabase } from './sqlJsDatabase';

const DATABASE_KEY = 'database';
const SAVE_DELAY_MS = 2000;

/** Exporting the whole file is work that a phone does not do, so it waits for a pause or for the page to close. */
function createDelayedSave(saveFile) {
  let timeoutId = null;

  function savePendingChanges() {
    if (timeoutId === null) return;
    clearTimeout(timeoutId);
    timeoutId = null;
    saveFile();
  }

  window.addEventListener('pagehide', savePendingChanges);
  return function scheduleSave() {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(savePendingChanges, SAVE_DELAY_MS);
  };
}

/**
 * Opens a sql.js database that is saved to `storage` after its commits. `seedDatabase(database)` fills a new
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
  // Each start sets a PRAGMA, which counts as a commit. An export resets `total_changes()`.
  const saveChangedFile = () => {
    const [[changeCount]] = connection.exec('SELECT total_changes()')[0].values;
    if (changeCount > 0) saveFile();
  };
  return createSqlJsDatabase(connection, { onCommit: createDelayedSave(saveChangedFile) });
}
