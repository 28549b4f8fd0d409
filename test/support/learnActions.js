import { openTab, enterText, press } from './userActions';
import { launchApp } from './launchApp';

export const SEARCH_LABEL = 'Search in English or German';

/** Launches the app with `options` and presses each of `names`, starting on the Learn tab. */
export async function launchLearn(names = [], options) {
  const phone = await launchApp({ scenario: 'typical', ...options });
  await openTab('Learn');
  for (const name of names) await press(name);
  return phone;
}

export const enterQuery = (query) => enterText(SEARCH_LABEL, query);
