import { BleErrorCode, ScanMode } from 'react-native-ble-plx';
import { getBleManager } from './bluetoothAccess';
import { CHARACTERISTIC_UUID, decodeValue, encodeValue, SERVICE_UUID } from './gattProfile';
import { createTransportError } from './transportError';

const CONNECT_TIMEOUT_MS = 10000;
const REQUESTED_MTU = 185;
const DEFAULT_MTU = 23;
const ATT_HEADER_SIZE = 3;

const REASON_BY_ERROR_CODE = {
  [BleErrorCode.BluetoothPoweredOff]: 'bluetoothOff',
  [BleErrorCode.BluetoothUnauthorized]: 'bluetoothDenied',
  [BleErrorCode.BluetoothUnsupported]: 'bluetoothUnsupported',
  [BleErrorCode.LocationServicesDisabled]: 'locationOff',
};

function convertBleError(error, defaultReason = 'connectionFailed') {
  return createTransportError(REASON_BY_ERROR_CODE[error.errorCode] ?? defaultReason, error);
}

function throwTransportError(error) {
  throw convertBleError(error);
}

/** Scans for hosts. A peer's `id` is a rotating address and no identity; its `name` is usually null. */
export async function scanForHosts({ scope, onPeerFound, onError }) {
  const manager = getBleManager();
  scope.add(() => manager.stopDeviceScan());

  await manager
    .startDeviceScan([SERVICE_UUID], { scanMode: ScanMode.LowLatency }, (error, device) => {
      if (error) onError(convertBleError(error));
      else onPeerFound({ id: device.id, name: device.name || null });
    })
    .catch(throwTransportError);
}

async function openConnection(manager, peerId) {
  // The host registers its service anew for each session, so Android's cached service list can be stale.
  await manager.connectToDevice(peerId, { timeout: CONNECT_TIMEOUT_MS, refreshGatt: 'OnConnected' });
  await manager.discoverAllServicesAndCharacteristicsForDevice(peerId);
  // iOS negotiates by itself and returns the current value. Some Android phones refuse the request.
  const device = await manager.requestMTUForDevice(peerId, REQUESTED_MTU).catch(() => null);
  return device?.mtu ?? DEFAULT_MTU;
}

/** Connects to the host `peerId` and subscribes. Returns the largest packet size and the write function. */
export async function connectToHost({ scope, peerId, onPacket, onError }) {
  const manager = getBleManager();
  await manager.stopDeviceScan().catch(throwTransportError);
  scope.add(() => manager.cancelDeviceConnection(peerId));
  const mtu = await openConnection(manager, peerId).catch(throwTransportError);

  const disconnection = manager.onDeviceDisconnected(peerId, () =>
    onError(createTransportError('linkDropped')),
  );
  scope.add(() => disconnection.remove());

  const monitor = manager.monitorCharacteristicForDevice(
    peerId,
    SERVICE_UUID,
    CHARACTERISTIC_UUID,
    (error, characteristic) => {
      if (error) onError(convertBleError(error, 'linkDropped'));
      else onPacket(decodeValue(characteristic.value));
    },
  );
  scope.add(() => monitor.remove());

  return {
    maxPacketSize: mtu - ATT_HEADER_SIZE,
    writePacket: (packet) =>
      manager.writeCharacteristicWithoutResponseForDevice(
        peerId,
        SERVICE_UUID,
        CHARACTERISTIC_UUID,
        encodeValue(packet),
      ),
  };
}
