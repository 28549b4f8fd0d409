import { TextInput } from 'react-native';
import { appLifecycle } from '../../src/services/appLifecycle';
import { nodeRandom } from '../support/testDatabase';
import { createFakeAudio } from './fakeAudio';
import { createMemoryStorage } from './memoryStorage';
import { createMemoryTransportPair } from './memorySyncTransport';

function createFakeConnectivity() {
  const listeners = new Set();
  let isOnline = true;

  return {
    isConnected: async () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setOnline(isNextOnline) {
      isOnline = isNextOnline;
      listeners.forEach((listener) => listener());
    },
  };
}

function FakeTimePicker({ label, value, onChange }) {
  return <TextInput aria-label={label} value={value} onChangeText={onChange} />;
}

/** Returns services with the shape of `createNativeServices()`. The clock is Jest's fake clock. */
export function createFakeServices({ database, deviceLanguageTag }) {
  return {
    ...createFakeAudio(),
    appLifecycle,
    appVersion: '1.0.0',
    clock: { getNow: () => new Date() },
    connectivity: createFakeConnectivity(),
    createSyncTransport: jest.fn(() => createMemoryTransportPair().transports[0]),
    getDeviceLanguageTags: () => [deviceLanguageTag],
    getFontScale: () => 1,
    haptics: { confirmTap: jest.fn() },
    hideSplashScreen: jest.fn(),
    keepAwake: { activate: jest.fn(async () => {}), deactivate: jest.fn(async () => {}) },
    layoutDirection: { isRightToLeft: () => false, reloadWithDirection: jest.fn(async () => {}) },
    linkOpener: {
      openWebPage: jest.fn(async () => {}),
      callPhoneNumber: jest.fn(async () => {}),
      openAppSettings: jest.fn(async () => {}),
    },
    openDatabase: async () => database,
    random: nodeRandom,
    secureStorage: createMemoryStorage(),
    settingsStorage: createMemoryStorage(),
    speech: { speak: jest.fn(async () => 'done'), stop: jest.fn() },
    systemSettings: {
      openBluetoothSettings: jest.fn(async () => {}),
      openLocationSettings: jest.fn(async () => {}),
    },
    TimePicker: FakeTimePicker,
  };
}
