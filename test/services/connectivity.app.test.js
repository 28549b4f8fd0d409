import { DeviceEventEmitter, NativeModules } from 'react-native';
import { createConnectivity } from '../../src/services/connectivity';

const emitNetworkState = (isConnected) =>
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'wifi', isConnected });

let connectivity;

// Only the native module is a fake: NetInfo's own JavaScript, with its reachability polling, runs.
beforeEach(async () => {
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });
  global.fetch = jest.fn(() => new Promise(() => {}));
  connectivity = createConnectivity();
  await connectivity.isConnected();
});

test('reading the network state makes no request', async () => {
  emitNetworkState(true);
  await jest.advanceTimersByTimeAsync(120_000);

  expect(global.fetch).not.toHaveBeenCalled();
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('the native state %s is reported as %s', async (nativeValue, expectedValue) => {
  emitNetworkState(nativeValue);

  expect(await connectivity.isConnected()).toBe(expectedValue);
});

test('a listener is called on a change until it unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = connectivity.subscribe(listener);
  listener.mockClear();

  emitNetworkState(false);
  unsubscribe();
  emitNetworkState(true);

  expect(listener).toHaveBeenCalledTimes(1);
});
