import { openTestDatabase } from '../support/testDatabase';

/** Returns the synchronous methods of expo-sqlite's `SQLiteDatabase`, on an in-memory SQLite database. */
export async function openFakeSqliteConnection() {
  const database = await openTestDatabase();

  return {
    execSync: database.execute,
    runSync: database.run,
    getAllSync: database.getAll,
    getFirstSync: database.getFirst,
    withTransactionSync(task) {
      database.runInTransaction(task);
    },
  };
}
