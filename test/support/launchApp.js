import { act, render } from '@testing-library/react-native';
import { App } from '../../App';
import { seedScenario } from '../../dev/scenarios/seedScenario';
import { createFakeServices } from '../fakes/fakeServices';
import { nodeRandom, openTestDatabase } from './testDatabase';

export const DEFAULT_NOW = '2027-01-10T09:00:00';
const TRANSITION_TIME_MS = 600;

/** Lets `durationMs` of fake time pass, with all promises, timers and screen transitions in it. */
export async function advanceTime(durationMs = TRANSITION_TIME_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Returns a phone's `{ services, database }`: real SQLite, empty or filled with a scenario of dev/scenarios. */
export async function createPhone({ scenario, now = DEFAULT_NOW, language = 'en', services } = {}) {
  jest.setSystemTime(new Date(now));
  const database = await openTestDatabase();
  if (scenario) seedScenario(scenario, { database, random: nodeRandom, now: new Date() });
  return {
    database,
    services: { ...createFakeServices({ database, deviceLanguageTag: language }), ...services },
  };
}

/** Renders the whole app on `phone`. Returns the phone with `restart()`, which keeps only what is stored. */
export async function startApp(phone) {
  const view = render(<App services={phone.services} />);
  await advanceTime();

  function restart() {
    view.unmount();
    return startApp(phone);
  }

  return { ...phone, view, restart };
}

export async function launchApp(options) {
  return startApp(await createPhone(options));
}
