import { initializeDatabase } from '../../src/database/databaseLifecycle';
import { toDateString } from '../../src/domain/calendarDate';
import { SCENARIOS } from './scenarios';

/** Fills a new database with the sample data of scenario `name`, relative to `now`. */
export function seedScenario(name, { database, random, now }) {
  const weekMatch = /^week(\d+)$/.exec(name);
  const seed = weekMatch ? (context) => SCENARIOS.week(context, Number(weekMatch[1])) : SCENARIOS[name];
  if (!seed)
    throw new Error(`Unknown scenario "${name}"; expected one of: ${Object.keys(SCENARIOS).join(', ')}`);

  initializeDatabase(database, random);
  seed({ database, random, now, today: toDateString(now) });
}
