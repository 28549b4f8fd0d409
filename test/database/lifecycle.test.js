import { initializeDatabase, migrateDatabase } from '../../src/database/databaseLifecycle';
import { getDevice } from '../../src/database/localVersion';
import { createTestDatabase, nodeRandom, openTestDatabase } from '../support/testDatabase';

const getVersion = (database) => database.getFirst('PRAGMA user_version').user_version;

test('only pending migrations are applied', async () => {
  const database = await openTestDatabase();
  const migrations = ['CREATE TABLE sample (value)', 'INSERT INTO sample VALUES (1)'];
  migrateDatabase(database, migrations);

  migrateDatabase(database, [...migrations, 'INSERT INTO sample VALUES (2)']);

  expect(database.getAll('SELECT value FROM sample')).toEqual([{ value: 1 }, { value: 2 }]);
});

test('a failing migration leaves the previous version and its rows', async () => {
  const database = await openTestDatabase();
  const migrations = [
    'CREATE TABLE sample (value); INSERT INTO sample VALUES (1)',
    'DELETE FROM sample; INVALID',
  ];

  expect(() => migrateDatabase(database, migrations)).toThrow();

  expect(getVersion(database)).toBe(1);
  expect(database.getAll('SELECT value FROM sample')).toEqual([{ value: 1 }]);
});

test('a database of a newer release is refused', async () => {
  const database = await createTestDatabase();
  database.execute('PRAGMA user_version = 999');

  expect(() => initializeDatabase(database, nodeRandom)).toThrow('Database version 999 exceeds');
});

test('opening a database again keeps its device id', async () => {
  const database = await createTestDatabase();
  const { deviceId } = getDevice(database);

  initializeDatabase(database, nodeRandom);

  expect(getDevice(database).deviceId).toBe(deviceId);
});
