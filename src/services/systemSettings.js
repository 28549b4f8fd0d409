import { Linking, Platform } from 'react-native';

/** Falls back to the app's own page: iOS allows no other, and an Android phone can lack the activity. */
function openSettingsPage(androidAction) {
  if (Platform.OS !== 'android') return Linking.openSettings();
  return Linking.sendIntent(androidAction).catch(() => Linking.openSettings());
}

export const systemSettings = {
  openBluetoothSettings: () => openSettingsPage('android.settings.BLUETOOTH_SETTINGS'),
  openLocationSettings: () => openSettingsPage('android.settings.LOCATION_SOURCE_SETTINGS'),
};
