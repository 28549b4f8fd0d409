import { advanceTime, launchApp } from './launchApp';
import { openTab, press } from './userActions';

/** Opens the entry point `title` of the Me tab in a running app. */
export async function openFromMe(title) {
  await openTab('Me');
  await press(title);
}

/** Launches the app in week 20 without logs, unless `options` say otherwise, and opens the entry point `title`. */
export async function launchAtMeEntry(title, options) {
  const app = await launchApp({ scenario: 'week20', ...options });
  await openFromMe(title);
  return app;
}

/** Starts a recording and lets `durationSec` pass. The transition that `press` waits for adds under a second. */
export async function recordFor(durationSec, buttonLabel = 'Record') {
  await press(buttonLabel);
  await advanceTime(durationSec * 1000);
}
