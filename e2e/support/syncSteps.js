import { openApp } from './previewApp';
import { openTab, pressKeys, runSteps } from './steps';

export const openSync = runSteps(openTab('Me'), pressKeys('me.sync.title'));
// A tile is found by its subtitle, because some translations of one role's title contain the other's.
export const pressHost = pressKeys('sync.roles.host.subtitle');
export const pressJoin = pressKeys('sync.roles.joiner.subtitle');
export const selectPhone = pressKeys('sync.search.connect');
export const confirmCode = pressKeys('sync.code.confirm');

/** Opens a second simulated phone in another tab of the browser of `app`. */
export async function openSecondApp(app, options) {
  return openApp(await app.page.context().newPage(), { device: 'second', ...options });
}

/** Opens Sync on both phones and connects them. */
export async function connectApps(host, joiner) {
  await Promise.all([
    runSteps(openSync, pressHost)(host),
    runSteps(openSync, pressJoin, selectPhone)(joiner),
  ]);
}
