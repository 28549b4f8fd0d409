import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import strings from '../../src/i18n/locales/en/sync.json';
import { createTransportError } from '../../src/services/bluetooth/transportError';
import { SYNC_ERROR } from '../../src/sync/syncError';
import { advanceTime } from '../support/launchApp';
import { press } from '../support/userActions';
import { openSyncScreen } from './support/oneApp';
import { connectApps, launchTwoApps, pairApps } from './support/twoApps';

const { bluetoothUnsupported, hostingFailed, ...RETRYABLE_REASONS } = SYNC_ERROR;
/** Pairing takes nine frames, so this count ends the link after the first batch. */
const FIRST_BATCH_FRAME_COUNT = 11;

/** Hosts with a transport whose first attempt fails with `reason`. */
async function failHosting(reason) {
  const app = await openSyncScreen({
    advertise: jest.fn().mockRejectedValueOnce(createTransportError(reason)),
  });
  await press('Host');
  return app;
}

afterEach(() => jest.restoreAllMocks());

test.each(Object.values(RETRYABLE_REASONS))(
  '%s shows its reason and allows another attempt',
  async (reason) => {
    await failHosting(reason);
    expect(screen.getByText(strings.errors[reason].title)).toBeOnTheScreen();
    expect(screen.getByText(strings.errors[reason].message)).toBeOnTheScreen();

    await press('Try again');

    expect(screen.getByText('Waiting for your partner')).toBeOnTheScreen();
  },
);

test('a phone that cannot host can join instead', async () => {
  await failHosting(hostingFailed);

  await press('Join instead');

  expect(screen.getByText('Looking for the other phone')).toBeOnTheScreen();
});

test('a phone without Bluetooth Low Energy is offered no other attempt', async () => {
  await failHosting(bluetoothUnsupported);

  expect(screen.getByText('This phone cannot sync')).toBeOnTheScreen();
  expect(screen.queryByText('Try again')).toBeNull();
  expect(screen.getByRole('button', { name: 'Close' })).toBeOnTheScreen();
});

test.each([
  ['bluetoothOff', 'systemSettings', 'openBluetoothSettings'],
  ['bluetoothDenied', 'linkOpener', 'openAppSettings'],
  ['locationOff', 'systemSettings', 'openLocationSettings'],
  ['locationDenied', 'linkOpener', 'openAppSettings'],
])('the settings button of %s calls %s.%s', async (reason, serviceName, methodName) => {
  const { services } = await failHosting(reason);

  await press('Open phone settings');

  expect(services[serviceName][methodName]).toHaveBeenCalledTimes(1);
});

test.each([
  [30, Platform.OS === 'android' ? 1 : 0],
  [31, 0],
])('with system version %i the location note appears %i times', async (version, expectedCount) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

  await openSyncScreen();

  expect(screen.queryAllByText(/Adebar never reads your location/)).toHaveLength(expectedCount);
});

test('a search without a result ends after 60 s', async () => {
  await openSyncScreen();
  await press('Join');

  await advanceTime(60_000);

  expect(screen.getByText('No phone found')).toBeOnTheScreen();
});

test('an unconfirmed code times out on both phones after 60 s', async () => {
  await connectApps(await launchTwoApps());

  await advanceTime(60_000);

  expect(screen.getAllByText('Pairing took too long')).toHaveLength(2);
});

test('15 s of silence are reported on both phones', async () => {
  const apps = await launchTwoApps();
  await connectApps(apps);

  apps.link.setFaults({ isSilent: true });
  await advanceTime(15_000);

  expect(screen.getAllByText('The other phone stopped responding')).toHaveLength(2);
});

test('records that arrived before the link dropped are listed and are on Home at once', async () => {
  const faults = { dropAfterFrameCount: FIRST_BATCH_FRAME_COUNT };
  const apps = await launchTwoApps({ motherScenario: 'typical', faults });

  await pairApps(apps);
  expect(apps.partner.view.getByText('The connection was lost')).toBeOnTheScreen();
  expect(apps.partner.view.getByText('30 May 2027')).toBeOnTheScreen();
  await apps.partner.press('Back', 'Home');

  expect(apps.partner.view.getByText('Week 20, day 0')).toBeOnTheScreen();
});

test('a skipped record is counted on both phones', async () => {
  await pairApps(await launchTwoApps({ motherScenario: 'invalidRecord' }));

  expect(screen.getAllByText('Synced, except 1 entry')).toHaveLength(2);
});
