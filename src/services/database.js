import { openDatabaseAsync } from 'expo-sqlite';

const DATABASE_NAME = 'adebar.db';

/** Opens the app's SQLite file. All calls are synchronous, so a transaction never interleaves with another. */
export async function openDatabase() {
  const connection = await openDatabaseAsync(DATABASE_NAME);

  function runInTransaction(callback) {
    let result;
    connection.withTransactionSync(() => {
      result = callback();
    });
    return result;
  }

  return {
    execute: (script) => connection.execSync(script),
    run: (sql, parameters = []) => connection.runSync(sql, parameters),
    getAll: (sql, parameters = []) => connection.getAllSync(sql, parameters),
    getFirst: (sql, parameters = []) => connection.getFirstSync(sql, parameters),
    runInTransaction,
  };
}
