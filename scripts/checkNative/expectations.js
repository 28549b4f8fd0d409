const LANGUAGE_CODES = ['en', 'de', 'zh-Hans', 'fr', 'ja', 'ar'];
const BLUETOOTH_LIBRARIES = ['react-native-ble-plx', 'react-native-multi-ble-peripheral'];
const IOS_PERMISSION_KEYS = ['NSBluetoothAlwaysUsageDescription', 'NSMicrophoneUsageDescription'];

/** docs/release.md gives the reason for each. */
const ANDROID_RELEASE_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'BLUETOOTH',
  'BLUETOOTH_ADMIN',
  'BLUETOOTH_ADVERTISE',
  'BLUETOOTH_CONNECT',
  'BLUETOOTH_SCAN',
  'MODIFY_AUDIO_SETTINGS',
  'RECORD_AUDIO',
  'VIBRATE',
];

module.exports = { ANDROID_RELEASE_PERMISSIONS, BLUETOOTH_LIBRARIES, IOS_PERMISSION_KEYS, LANGUAGE_CODES };
