import { readFileSync } from 'node:fs';
import expectedRecords from '../fixtures/database-v1.json';
import { openTestDatabase } from '../support/testDatabase';
import { readStoredRecords } from './readStoredRecords';
import { FIXTURE_PATH, openFixture } from './releasedDatabase';

test('the database of release 1.0.0 opens whole', async () => {
  expect(readStoredRecords(await openFixture())).toEqual(expectedRecords);
});

test('the fixture has a row in every table', async () => {
  const database = await openTestDatabase(readFileSync(FIXTURE_PATH));
  const tables = database.getAll("SELECT name FROM sqlite_master WHERE type = 'table'");

  expect(tables.filter(({ name }) => !database.getFirst(`SELECT * FROM ${name}`))).toEqual([]);
});
