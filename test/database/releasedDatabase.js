import { readFileSync } from 'node:fs';
import path from 'node:path';
import { initializeDatabase } from '../../src/database/databaseLifecycle';
import { nodeRandom, openTestDatabase } from '../support/testDatabase';

/** Holds every kind of record as release 1.0.0 stores it. The file never changes. */
export const FIXTURE_PATH = path.join(__dirname, '..', 'fixtures', 'database-v1.sqlite');

export async function openFixture() {
  const database = await openTestDatabase(readFileSync(FIXTURE_PATH));
  initializeDatabase(database, nodeRandom);
  return database;
}
