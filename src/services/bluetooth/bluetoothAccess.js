import { PermissionsAndroid, Platform } from 'react-native';
import { BleManager, State } from 'react-native-ble-plx';
import { ANDROID_12_API_LEVEL } from '../../constants/android';
import { createTransportError } from './transportError';

const REASON_BY_STATE = {
  [State.PoweredOff]: 'bluetoothOff',
  [State.Unauthorized]: 'bluetoothDenied',
  [State.Unsupported]: 'bluetoothUnsupported',
};

async function requireAndroidPermissions(permissions, reason) {
  const results = await PermissionsAndroid.requestMultiple(permissions);
  const isGranted = permissions.every((name) => results[name] === PermissionsAndroid.RESULTS.GRANTED);
  if (!isGranted) throw createTransportError(reason);
}

/** Requests Android's runtime permissions for `role`. iOS prompts when the BleManager is created. */
export async function requestPermissions(role) {
  if (Platform.OS !== 'android') return;
  const { ACCESS_FINE_LOCATION, BLUETOOTH_ADVERTISE, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } =
    PermissionsAndroid.PERMISSIONS;

  if (Platform.Version >= ANDROID_12_API_LEVEL) {
    await requireAndroidPermissions(
      [BLUETOOTH_SCAN, BLUETOOTH_CONNECT, BLUETOOTH_ADVERTISE],
      'bluetoothDenied',
    );
  } else if (role === 'joiner') {
    await requireAndroidPermissions([ACCESS_FINE_LOCATION], 'locationDenied');
  }
}

let bleManager = null;

/** Creates the manager on first use, because its creation triggers the iOS permission prompt. */
export function getBleManager() {
  bleManager ??= new BleManager();
  return bleManager;
}

/**
 * Resolves when the adapter is powered on, waiting through `Unknown` and `Resetting`. Any other state
 * rejects, or goes to `onError` if it occurs later.
 */
export function waitForAdapter(scope, onError) {
  return new Promise((resolve, reject) => {
    let reportError = reject;
    const subscription = getBleManager().onStateChange((state) => {
      if (state === State.PoweredOn) {
        reportError = onError;
        resolve();
      } else if (REASON_BY_STATE[state]) {
        reportError(createTransportError(REASON_BY_STATE[state]));
      }
    }, true);
    scope.add(() => subscription.remove());
  });
}
