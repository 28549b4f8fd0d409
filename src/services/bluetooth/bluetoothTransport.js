import { requestPermissions, waitForAdapter } from './bluetoothAccess';
import { createBluetoothHost } from './bluetoothHost';
import { connectToHost, scanForHosts } from './bluetoothJoiner';
import { createLinkEndpoint } from './link/linkEndpoint';
import { createResourceScope } from './resourceScope';

/** Holds everything that lives from the first call until `close`. A closed attempt calls no listener. */
function createAttempt() {
  const attempt = {
    listeners: {},
    scope: createResourceScope(),
    reportError: (error) => attempt.listeners.onError?.(error),
  };
  attempt.endpoint = createLinkEndpoint({
    onFrame: (frame) => attempt.listeners.onFrame?.(frame),
    onActivity: () => attempt.listeners.onActivity?.(),
    onError: attempt.reportError,
  });
  return attempt;
}

/** Returns the SyncTransport of both roles over Bluetooth Low Energy. docs/sync.md defines the interface. */
export function createBluetoothTransport() {
  let attempt = createAttempt();
  let pendingClose = Promise.resolve();

  async function prepareAdapter(role, { scope, reportError }) {
    await pendingClose;
    await requestPermissions(role);
    await waitForAdapter(scope, reportError);
  }

  return {
    async advertise() {
      const { scope, endpoint } = attempt;
      await prepareAdapter('host', attempt);
      const host = createBluetoothHost(scope);
      endpoint.listen(host.writePacket);
      await host.start(endpoint.receivePacket);
    },

    async scan(onPeerFound) {
      const { scope, reportError } = attempt;
      await prepareAdapter('joiner', attempt);
      await scanForHosts({ scope, onPeerFound, onError: reportError });
    },

    async connect(peer) {
      const { scope, endpoint, reportError } = attempt;
      const connection = await connectToHost({
        scope,
        peerId: peer.id,
        onPacket: endpoint.receivePacket,
        onError: reportError,
      });
      await endpoint.open(connection);
    },

    send(frame) {
      attempt.endpoint.sendFrame(frame);
    },

    onFrame(onFrame, { onActivity, onError } = {}) {
      attempt.listeners = { onFrame, onActivity, onError };
    },

    close() {
      const { scope, endpoint } = attempt;
      attempt.listeners = {};
      attempt = createAttempt();
      pendingClose = Promise.all([pendingClose, endpoint.close().then(scope.close)]);
      return pendingClose;
    },
  };
}
