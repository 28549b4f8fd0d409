import { Linking, Platform } from 'react-native';
import { systemSettings } from '../../src/services/systemSettings';

beforeEach(() => jest.clearAllMocks());

test.each([
  ['openBluetoothSettings', 'android.settings.BLUETOOTH_SETTINGS'],
  ['openLocationSettings', 'android.settings.LOCATION_SOURCE_SETTINGS'],
])("%s sends %s on Android and opens the app's page on iOS", async (methodName, action) => {
  Linking.sendIntent.mockResolvedValue();

  await systemSettings[methodName]();

  expect(Linking.sendIntent.mock.calls).toEqual(Platform.select({ android: [[action]], ios: [] }));
  expect(Linking.openSettings).toHaveBeenCalledTimes(Platform.select({ android: 0, ios: 1 }));
});

test("a phone without the settings activity opens the app's page", async () => {
  Linking.sendIntent.mockRejectedValue(new Error('Could not launch Intent'));

  await systemSettings.openBluetoothSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
