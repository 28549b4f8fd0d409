import { MIGRATIONS } from './migrations';

/** Applies each pending migration in its own transaction. Throws for a database of a newer release. */
export function migrateDatabase(database, migrations = MIGRATIONS) {
  const storedVersion = database.getFirst('PRAGMA user_version').user_version;
  if (storedVersion > migrations.length) {
    throw new Error(`Database version ${storedVersion} exceeds supported version ${migrations.length}`);
  }
  for (let version = storedVersion + 1; version <= migrations.length; version += 1) {
    database.runInTransaction(() => {
      database.execute(migrations[version - 1]);
      database.execute(`PRAGMA user_version = ${version}`);
    });
  }
}

function insertSingletonRows(database, random) {
  database.run('INSERT INTO device (id, deviceId) VALUES (1, ?)', [random.createUuid()]);
  database.run('INSERT INTO profile (id) VALUES (1)');
}

/** Brings an opened database to the current schema and gives a new installation its device id. */
export function initializeDatabase(database, random) {
  database.execute('PRAGMA secure_delete = ON');
  migrateDatabase(database);
  if (!database.getFirst('SELECT id FROM device')) {
    database.runInTransaction(() => insertSingletonRows(database, random));
  }
}

/** Deletes every row, writes no tombstones and assigns a new device id. VACUUM drops the freed pages. */
export function eraseDatabase(database, random) {
  const tables = database.getAll("SELECT name FROM sqlite_master WHERE type = 'table'");
  database.runInTransaction(() => {
    for (const { name } of tables) database.run(`DELETE FROM "${name}"`);
    insertSingletonRows(database, random);
  });
  database.execute('VACUUM');
}
