const HOST_ADDRESS = '5A:11:22:33:44:55';
const DEFAULT_MTU = 23;
const SCAN_INTERVAL_MS = 100;
const ERROR_CODE = {
  cancelled: 2,
  connectionFailed: 200,
  notConnected: 205,
  notFound: 404,
  locationOff: 601,
};

const createNativeError = (errorCode) => new Error(JSON.stringify({ errorCode }));

/** Fakes the native module `BlePlx`. The JavaScript of react-native-ble-plx 3.5.1 runs on it unchanged. */
export function createFakeCentralModule({ radio, os, emitEvent, getAdapterState, isLocationEnabled }) {
  const cancelCallbacks = new Map();
  let scanTimer = null;
  let connection = null;

  function getConnection(serviceUuid, characteristicUuid) {
    if (!connection) throw createNativeError(ERROR_CODE.notConnected);
    const { peripheral, isDiscovered } = connection;
    const isFound =
      peripheral.serviceUuid === serviceUuid && peripheral.characteristicUuid === characteristicUuid;
    if (serviceUuid && !(isDiscovered && isFound)) throw createNativeError(ERROR_CODE.notFound);
    return connection;
  }

  async function disconnect() {
    getConnection();
    connection = null;
    emitEvent('DisconnectionEvent', [null, { id: HOST_ADDRESS }]);
    return { id: HOST_ADDRESS };
  }

  return {
    ScanEvent: 'ScanEvent',
    ReadEvent: 'ReadEvent',
    StateChangeEvent: 'StateChangeEvent',
    DisconnectionEvent: 'DisconnectionEvent',
    addListener() {},
    removeListeners() {},
    createClient: jest.fn(),
    state: async () => getAdapterState(),
    isDeviceConnected: async () => connection !== null,
    servicesForDevice: async () => [],
    cancelDeviceConnection: disconnect,
    stopDeviceScan: async () => clearInterval(scanTimer),
    cancelTransaction: async (transactionId) => cancelCallbacks.get(transactionId)?.(),

    async startDeviceScan([serviceUuid]) {
      scanTimer = setInterval(() => {
        if (!isLocationEnabled)
          emitEvent('ScanEvent', [createNativeError(ERROR_CODE.locationOff).message, null]);
        else if (radio.peripheral?.advertisedUuids.includes(serviceUuid)) {
          emitEvent('ScanEvent', [null, { id: HOST_ADDRESS, name: null }]);
        }
      }, SCAN_INTERVAL_MS);
    },

    async connectToDevice() {
      const { peripheral } = radio;
      if (!peripheral) throw createNativeError(ERROR_CODE.connectionFailed);
      connection = { peripheral, enqueueWrite: radio.createQueue(peripheral.receiveWrite) };
      return { id: HOST_ADDRESS, mtu: DEFAULT_MTU };
    },

    async discoverAllServicesAndCharacteristicsForDevice(id) {
      getConnection().isDiscovered = true;
      return { id };
    },

    requestMTUForDevice: async (id, mtu) => ({
      id,
      mtu: os === 'ios' ? radio.mtu : Math.min(mtu, radio.mtu),
    }),

    /** A full queue discards the value without an error. An iOS host never answers a write with response. */
    async writeCharacteristicForDevice(id, serviceUuid, characteristicUuid, value, needsResponse) {
      getConnection(serviceUuid, characteristicUuid).enqueueWrite(value);
      return needsResponse ? new Promise(() => {}) : { value };
    },

    async monitorCharacteristicForDevice(id, serviceUuid, characteristicUuid, transactionId) {
      const { peripheral } = getConnection(serviceUuid, characteristicUuid);
      const notify = (value) => emitEvent('ReadEvent', [null, { value }, transactionId]);
      if (peripheral.isNotifiable) peripheral.subscribers.add(notify);
      await new Promise((resolve) => cancelCallbacks.set(transactionId, resolve));
      peripheral.subscribers.delete(notify);
      throw createNativeError(ERROR_CODE.cancelled);
    },
  };
}
