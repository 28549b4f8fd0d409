import { EventEmitter } from 'node:events';
import { createFakeCentralModule } from './fakeCentralModule';
import { createFakePeripheralModule } from './fakePeripheralModule';

const PERMISSION_NAMES = [
  'ACCESS_FINE_LOCATION',
  'BLUETOOTH_ADVERTISE',
  'BLUETOOTH_CONNECT',
  'BLUETOOTH_SCAN',
];

/** Mirrors React Native's class, except that it throws where the original warns. */
function createEmitterClass(events, os) {
  return class NativeEventEmitter {
    constructor(nativeModule) {
      if (nativeModule ? !nativeModule.addListener : os === 'ios') throw new Error('Invalid nativeModule');
      this.nativeModule = nativeModule;
    }

    addListener(eventName, listener) {
      this.nativeModule?.addListener(eventName);
      events.on(eventName, listener);
      return {
        remove: () => {
          this.nativeModule?.removeListeners(1);
          events.off(eventName, listener);
        },
      };
    }
  };
}

function createPermissionsModule(permissionResult) {
  return {
    PERMISSIONS: Object.fromEntries(PERMISSION_NAMES.map((name) => [name, name])),
    RESULTS: { GRANTED: 'granted' },
    requestMultiple: jest.fn(async (names) =>
      Object.fromEntries(names.map((name) => [name, permissionResult])),
    ),
  };
}

/** Loads a private copy of the real Bluetooth transport, on the native module fakes of one phone. */
export function createFakeBluetoothPhone({
  radio,
  os,
  apiLevel = 35,
  permissionResult = 'granted',
  ...options
}) {
  const { isLocationEnabled = true, canAdvertise = true } = options;
  const events = new EventEmitter();
  const emitEvent = (eventName, body) => events.emit(eventName, body);
  let adapterState = options.adapterState ?? 'PoweredOn';
  const getAdapterState = () => adapterState;

  const reactNative = {
    Platform: { OS: os, Version: os === 'android' ? apiLevel : '18.0' },
    PermissionsAndroid: createPermissionsModule(permissionResult),
    NativeEventEmitter: createEmitterClass(events, os),
    NativeModules: {
      BlePlx: createFakeCentralModule({ radio, os, emitEvent, getAdapterState, isLocationEnabled }),
      ReactNativeMultiBlePeripheral: createFakePeripheralModule({ radio, os, emitEvent, canAdvertise }),
    },
  };

  let transport;
  jest.isolateModules(() => {
    jest.doMock('react-native', () => reactNative);
    transport = require('../../../src/services/bluetooth/bluetoothTransport').createBluetoothTransport();
  });

  return {
    transport,
    reactNative,
    countListeners: () => events.eventNames().length,
    setAdapterState(nextState) {
      adapterState = nextState;
      emitEvent('StateChangeEvent', nextState);
    },
  };
}
