import { NativeEventEmitter, NativeModules, Platform } from 'react-native';
import { CHARACTERISTIC_UUID, decodeValue, encodeValue, SERVICE_UUID } from './gattProfile';
import { createTransportError, rejectOnTimeout } from './transportError';

// The only combination that works on both platforms: iOS never answers a write with response,
// and Android crashes on a read and refuses indications.
const PROPERTY_WRITE_WITHOUT_RESPONSE = 4;
const PROPERTY_NOTIFY = 16;
const WRITE_PERMISSION = { android: 0x10, ios: 0x02 };
const START_TIMEOUT_MS = 10000;

let nextPeripheralId = 0;

async function startPeripheral(nativeModule, id, scope) {
  scope.add(() => nativeModule.destroyPeripheral(id));
  await nativeModule.createPeripheral(id);
  await nativeModule.addService(id, SERVICE_UUID, true);
  await nativeModule.addCharacteristic(
    id,
    SERVICE_UUID,
    CHARACTERISTIC_UUID,
    PROPERTY_WRITE_WITHOUT_RESPONSE | PROPERTY_NOTIFY,
    WRITE_PERMISSION[Platform.OS],
  );
  // A string value would add service data. That, or the device name, overfills the 31-byte advertisement.
  await nativeModule.startAdvertising(id, { [SERVICE_UUID]: true }, { includeDeviceName: false });
}

/**
 * Returns the GATT server of the host. It calls the native module of react-native-multi-ble-peripheral
 * directly, because the library's wrapper drops every write on Android.
 */
export function createBluetoothHost(scope) {
  const nativeModule = NativeModules.ReactNativeMultiBlePeripheral;
  const id = nextPeripheralId++;

  return {
    async start(onPacket) {
      // Only the iOS module counts listeners. The Android module has no `addListener` method.
      const emitter = new NativeEventEmitter(Platform.OS === 'ios' ? nativeModule : undefined);
      const subscription = emitter.addListener('onWrite', (event) => {
        // `event.id` is a string on Android and a number on iOS.
        if (Number(event.id) === id) onPacket(decodeValue(event.value));
      });
      scope.add(() => subscription.remove());

      try {
        await rejectOnTimeout(startPeripheral(nativeModule, id, scope), START_TIMEOUT_MS, 'hostingFailed');
      } catch (error) {
        throw createTransportError('hostingFailed', error);
      }
    },

    writePacket(packet) {
      return nativeModule.sendNotification(id, SERVICE_UUID, CHARACTERISTIC_UUID, encodeValue(packet), false);
    },
  };
}
