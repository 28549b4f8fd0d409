import { secureStorage } from '../../src/services/secureStorage';

const mockKeychain = new Map();

jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'whenUnlockedThisDeviceOnly',
  getItemAsync: async (key) => mockKeychain.get(key)?.value ?? null,
  setItemAsync: async (key, value, options) => mockKeychain.set(key, { value, options }),
  deleteItemAsync: async (key) => mockKeychain.delete(key),
}));

beforeEach(() => secureStorage.setItem('pairingKey', 'c0ffee'));

test('a stored value is read back', async () => {
  expect(await secureStorage.getItem('pairingKey')).toBe('c0ffee');
});

test('a removed value reads as null', async () => {
  await secureStorage.removeItem('pairingKey');

  expect(await secureStorage.getItem('pairingKey')).toBeNull();
});

test('a value stays on this device and needs no biometric prompt', () => {
  expect(mockKeychain.get('pairingKey').options).toEqual({
    keychainAccessible: 'whenUnlockedThisDeviceOnly',
  });
});
