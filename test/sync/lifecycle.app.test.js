import { screen } from '@testing-library/react-native';
import { advanceTime } from '../support/launchApp';
import { changeAppState, press } from '../support/userActions';
import { openSyncScreen } from './support/oneApp';
import { launchTwoApps, pairApps } from './support/twoApps';

const PERMISSION_DIALOG_TIME_MS = 5000;

async function startHosting(transportMethods) {
  const app = await openSyncScreen(transportMethods);
  await press('Host');
  return app;
}

const startHostingWithPermissionDialog = () =>
  startHosting({ advertise: () => new Promise((resolve) => setTimeout(resolve, PERMISSION_DIALOG_TIME_MS)) });

test('opening the screen does not create the transport', async () => {
  const { services } = await openSyncScreen();

  expect(services.createSyncTransport).not.toHaveBeenCalled();
});

test('the background ends the session', async () => {
  const { transport } = await startHosting();

  await changeAppState('background');

  expect(transport.close).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Sync has stopped')).toBeOnTheScreen();
});

test('the inactive state does not end the session', async () => {
  await startHosting();

  await changeAppState('inactive');

  expect(screen.getByText('Waiting for your partner')).toBeOnTheScreen();
});

test("Android's permission dialog, which reports the background, does not end the session", async () => {
  await startHostingWithPermissionDialog();

  await changeAppState('background');
  await changeAppState('active');
  await advanceTime(PERMISSION_DIALOG_TIME_MS);

  expect(screen.getByText('Waiting for your partner')).toBeOnTheScreen();
});

test('a session that completes its start in the background ends', async () => {
  await startHostingWithPermissionDialog();

  await changeAppState('background');
  await advanceTime(PERMISSION_DIALOG_TIME_MS);

  expect(screen.getByText('Sync has stopped')).toBeOnTheScreen();
});

test('the background keeps a completed result', async () => {
  await pairApps(await launchTwoApps());

  await changeAppState('background');

  expect(screen.getAllByText('Both phones are up to date')).toHaveLength(2);
});

test.each(['Back', 'Cancel'])('%s ends the session', async (label) => {
  const { transport } = await startHosting();

  await press(label);

  expect(transport.close).toHaveBeenCalledTimes(1);
});

test('the screen opens at its start after an earlier session', async () => {
  await startHosting();
  await press('Back');

  await press('Partner sync');

  expect(screen.getByText('One plan on two phones')).toBeOnTheScreen();
});

test('the screen stays awake only while a session runs', async () => {
  const { keepAwake } = (await startHosting()).services;
  expect(keepAwake.activate.mock.calls).toEqual([['sync']]);
  expect(keepAwake.deactivate).not.toHaveBeenCalled();

  await press('Back');

  expect(keepAwake.deactivate.mock.calls).toEqual([['sync']]);
});
