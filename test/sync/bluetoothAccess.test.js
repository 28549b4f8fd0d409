import { createBluetoothPhones } from './support/bluetoothScenario';
import { advanceTime, setUpFakeTimers } from './support/syncScenario';

setUpFakeTimers();

const BLUETOOTH_PERMISSIONS = ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT', 'BLUETOOTH_ADVERTISE'];

async function startPhone(role, options) {
  const { host: phone } = await createBluetoothPhones({ hostOptions: options });
  phone.startSession(role, {});
  await advanceTime(500);
  return phone;
}

describe.each(['host', 'joiner'])('a %s', (role) => {
  test.each([
    ['bluetoothOff', { adapterState: 'PoweredOff' }],
    ['bluetoothUnsupported', { adapterState: 'Unsupported' }],
    ['bluetoothDenied', { os: 'ios', adapterState: 'Unauthorized' }],
    ['bluetoothDenied', { os: 'android', permissionResult: 'never_ask_again' }],
  ])('reports %s for %j', async (expectedReason, options) => {
    const phone = await startPhone(role, options);

    expect(phone.getState().errorReason).toBe(expectedReason);
  });

  test('waits without a timeout while the iOS permission prompt is open', async () => {
    const phone = await startPhone(role, { os: 'ios', adapterState: 'Unknown' });
    await advanceTime(120000);

    phone.bluetooth.setAdapterState('PoweredOn');
    await advanceTime();

    expect(phone.getState().status).toBe('searching');
  });

  test('reports that Bluetooth was switched off during the search', async () => {
    const phone = await startPhone(role);

    phone.bluetooth.setAdapterState('PoweredOff');

    expect(phone.getState().errorReason).toBe('bluetoothOff');
  });

  test('that is stopped during the prompt starts nothing afterwards', async () => {
    const phone = await startPhone(role, { os: 'ios', adapterState: 'Unknown' });
    phone.session.stop();

    phone.bluetooth.setAdapterState('PoweredOn');
    await advanceTime(500);

    expect(phone.bluetooth.countListeners() + jest.getTimerCount()).toBe(0);
  });
});

test.each([
  ['joiner', 'locationDenied', { apiLevel: 30, permissionResult: 'denied' }],
  ['joiner', 'locationOff', { apiLevel: 30, isLocationEnabled: false }],
  ['host', 'hostingFailed', { canAdvertise: false }],
])('an Android %s reports %s', async (role, expectedReason, options) => {
  const phone = await startPhone(role, options);

  expect(phone.getState().errorReason).toBe(expectedReason);
});

test.each([
  ['host', 31, BLUETOOTH_PERMISSIONS],
  ['joiner', 31, BLUETOOTH_PERMISSIONS],
  ['host', 30, []],
  ['joiner', 30, ['ACCESS_FINE_LOCATION']],
])('an Android %s at API level %d requests %j', async (role, apiLevel, expectedPermissions) => {
  const phone = await startPhone(role, { apiLevel });

  const { requestMultiple } = phone.bluetooth.reactNative.PermissionsAndroid;
  expect(requestMultiple.mock.calls.flat(2)).toEqual(expectedPermissions);
});

test('creating the transport does not trigger the iOS permission prompt', async () => {
  const { host } = await createBluetoothPhones({ hostOptions: { os: 'ios' } });

  expect(host.bluetooth.reactNative.NativeModules.BlePlx.createClient).not.toHaveBeenCalled();
});
