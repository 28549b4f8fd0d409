const PROPERTY_WRITE_WITHOUT_RESPONSE = 4;
const PROPERTY_NOTIFY = 16;
const WRITE_PERMISSION = { android: 0x10, ios: 0x02 };

function isAdvertisementTooLarge(services, options) {
  const hasServiceData = Object.values(services ?? {}).some((value) => typeof value === 'string');
  return hasServiceData || options?.includeDeviceName !== false;
}

/**
 * Fakes the native module of react-native-multi-ble-peripheral 0.1.8 after its Kotlin and Swift source.
 * It emits no disconnect event, as on Android.
 */
export function createFakePeripheralModule({ radio, os, emitEvent, canAdvertise }) {
  const peripherals = new Map();
  const isAndroid = os === 'android';
  let listenerCount = 0;

  function getPeripheral(id) {
    if (!peripherals.has(id)) throw new Error('Peripheral id does not exist');
    return peripherals.get(id);
  }

  const iosEmitterMethods = {
    addListener: () => (listenerCount += 1),
    removeListeners: (count) => (listenerCount -= count),
  };

  return {
    ...(isAndroid ? {} : iosEmitterMethods),

    async createPeripheral(id) {
      if (!canAdvertise) throw new Error('Not support bluetoothLeAdvertiser');
      const peripheral = { subscribers: new Set() };
      peripheral.enqueueNotification = radio.createQueue((value) => {
        for (const notify of peripheral.subscribers) notify(value);
      });
      peripheral.receiveWrite = (value) => {
        if (!peripheral.isWritable || !peripherals.has(id)) return;
        if (isAndroid) emitEvent('onWrite', { id: String(id), value });
        else if (listenerCount > 0) emitEvent('onWrite', { id, value });
      };
      peripherals.set(id, peripheral);
    },

    async addService(id, serviceUuid) {
      getPeripheral(id).serviceUuid = serviceUuid;
    },

    async addCharacteristic(id, serviceUuid, characteristicUuid, properties, permissions) {
      if (getPeripheral(id).serviceUuid !== serviceUuid) throw new Error('Not found service');
      Object.assign(getPeripheral(id), {
        characteristicUuid,
        isWritable: Boolean(
          properties & PROPERTY_WRITE_WITHOUT_RESPONSE && permissions & WRITE_PERMISSION[os],
        ),
        isNotifiable: Boolean(properties & PROPERTY_NOTIFY),
      });
    },

    async startAdvertising(id, services, options) {
      if (isAndroid && isAdvertisementTooLarge(services, options))
        throw new Error('Error on advertising, code 1');
      radio.peripheral = Object.assign(getPeripheral(id), { advertisedUuids: Object.keys(services ?? {}) });
    },

    async sendNotification(id, serviceUuid, characteristicUuid, value, isIndication) {
      const peripheral = getPeripheral(id);
      if (peripheral.characteristicUuid !== characteristicUuid) throw new Error('Not found characteristic');
      if (isAndroid && isIndication) return;
      const isQueued = peripheral.enqueueNotification(value);
      if (!isQueued && !isAndroid) throw new Error('Send notification failed');
    },

    async destroyPeripheral(id) {
      if (!isAndroid) getPeripheral(id);
      if (radio.peripheral === peripherals.get(id)) radio.peripheral = null;
      peripherals.get(id)?.subscribers.clear();
      peripherals.delete(id);
    },
  };
}
