import { SYNC_ERROR } from '../../src/sync/syncError';
import { openTab, pressKeys, runSteps } from '../support/steps';
import {
  confirmCode,
  openSecondApp,
  openSync,
  pressHost,
  pressJoin,
  selectPhone,
} from '../support/syncSteps';

const EMPTY = { scenario: 'week20' };
const PAIRED = { scenario: 'paired' };
const PARTNER = { scenario: 'noDate' };

const host = runSteps(openSync, pressHost);
const join = runSteps(openSync, pressJoin);
const waitForKey = (key, values) => (app) => app.getText(app.t(key, values)).waitFor();
const toKebabCase = (name) => name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);

/** Returns an `open` function that joins a second tab with `hostOptions`, then runs each `step(app, hostApp)`. */
function joinSecondApp(hostOptions, ...steps) {
  return async (app) => {
    const [hostApp] = await Promise.all([openSecondApp(app, hostOptions), join(app)]);
    await host(hostApp);
    for (const step of steps) await step(app, hostApp);
  };
}

const pairApps = (app, hostApp) =>
  Promise.all([runSteps(selectPhone, confirmCode)(app), confirmCode(hostApp)]);
const waitForResult = waitForKey('sync.result.title');
const waitForFirstBatch = (app) => app.page.locator('[role=progressbar]:not([aria-valuenow="0"])').waitFor();
const cancelOnHost = (app, hostApp) => pressKeys('common.cancel')(hostApp);
const STALLED_HOST = { scenario: 'typical', fault: 'stalledTransfer' };

const ERROR_SCREENS = [...Object.values(SYNC_ERROR), 'appInBackground'].map((reason) => ({
  name: `sync-error-${toKebabCase(reason)}`,
  options: { ...EMPTY, fault: reason },
  open: runSteps(host, waitForKey(`sync.errors.${reason}.title`)),
}));

export const SYNC_SCREENS = [
  { name: 'sync-start', options: EMPTY, open: openSync },
  { name: 'sync-paired', options: PAIRED, open: openSync },
  { name: 'sync-unpair', options: PAIRED, open: runSteps(openSync, pressKeys('sync.pairing.unpair')) },
  { name: 'sync-starting', options: { ...EMPTY, fault: 'stalledStart' }, open: host },
  { name: 'sync-hosting', options: EMPTY, open: host },
  { name: 'sync-searching', options: EMPTY, open: join },
  { name: 'sync-found', options: EMPTY, open: joinSecondApp(PARTNER, waitForKey('sync.search.connect')) },
  {
    name: 'sync-connecting',
    options: { ...EMPTY, fault: 'stalledConnection' },
    open: joinSecondApp(PARTNER, selectPhone),
  },
  {
    name: 'sync-replace',
    options: PAIRED,
    open: joinSecondApp(PARTNER, selectPhone, waitForKey('sync.replace.title')),
  },
  {
    name: 'sync-code',
    options: EMPTY,
    open: joinSecondApp(PARTNER, selectPhone, waitForKey('sync.code.title')),
  },
  { name: 'sync-code-confirmed', options: EMPTY, open: joinSecondApp(PARTNER, selectPhone, confirmCode) },
  { name: 'sync-progress', options: PARTNER, open: joinSecondApp(STALLED_HOST, pairApps, waitForFirstBatch) },
  {
    name: 'sync-result',
    options: { scenario: 'week22' },
    open: joinSecondApp({ scenario: 'typical', now: '2027-01-10T10:00' }, pairApps, waitForResult),
  },
  { name: 'sync-result-unchanged', options: EMPTY, open: joinSecondApp(PARTNER, pairApps, waitForResult) },
  {
    name: 'sync-result-skipped',
    options: PARTNER,
    open: joinSecondApp({ scenario: 'invalidRecord' }, pairApps, waitForKey('sync.result.skippedMessage')),
  },
  {
    name: 'sync-interrupted',
    options: PARTNER,
    open: joinSecondApp(
      STALLED_HOST,
      pairApps,
      waitForFirstBatch,
      cancelOnHost,
      waitForKey('sync.result.keptChanges'),
    ),
  },
  ...ERROR_SCREENS,
  {
    name: 'calendar-removed-by-partner',
    options: PAIRED,
    open: runSteps(openTab('Calendar'), (app) =>
      app.getText(app.t('calendar.orphanedNote.title')).scrollIntoViewIfNeeded(),
    ),
  },
];
