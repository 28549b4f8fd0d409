import { createTransportError } from '../../src/services/bluetooth/transportError';

function createTransport(index, link) {
  const endpoint = link.endpoints[index];
  const peerEndpoint = link.endpoints[1 - index];

  function announceHost() {
    link.endpoints.forEach((host, hostIndex) => {
      const peer = { id: `phone-${hostIndex}`, name: null };
      if (host.isAdvertising) link.endpoints[1 - hostIndex].onPeerFound?.(peer);
    });
  }

  return {
    async advertise() {
      endpoint.isAdvertising = true;
      announceHost();
    },

    async scan(onPeerFound) {
      endpoint.onPeerFound = onPeerFound;
      announceHost();
    },

    async connect() {
      if (link.faults.refusesConnection || !peerEndpoint.isAdvertising)
        throw createTransportError('connectionFailed');
      link.connection = { frameCount: 0, listeners: link.endpoints.map(({ listeners }) => listeners) };
    },

    send(frame) {
      const { connection } = link;
      if (connection)
        Promise.resolve().then(() => deliverFrame(link, connection, { frame, senderIndex: index }));
    },

    onFrame(onFrame, { onError } = {}) {
      endpoint.listeners = { onFrame, onError };
    },

    async close() {
      const { connection } = link;
      Object.assign(endpoint.listeners, { onFrame: null, onError: null });
      Object.assign(endpoint, { isAdvertising: false, onPeerFound: null });
      link.connection = null;
      if (connection && !link.faults.isSilent) Promise.resolve().then(() => dropConnection(connection));
    },
  };
}

function dropConnection(connection) {
  connection.isDropped = true;
  for (const listeners of connection.listeners) listeners.onError?.(createTransportError('linkDropped'));
}

function deliverFrame({ faults, frames }, connection, { frame, senderIndex }) {
  if (connection.isDropped || faults.isSilent) return;
  if (connection.frameCount >= (faults.dropAfterFrameCount ?? Infinity)) return dropConnection(connection);

  const entry = { frame, senderIndex, frameIndex: connection.frameCount++ };
  frames.push(entry);
  for (const deliveredFrame of faults.interceptFrame?.(entry) ?? [frame]) {
    connection.listeners[1 - senderIndex].onFrame?.(deliveredFrame);
  }
}

/**
 * Returns two connected SyncTransports and the list of all `frames` that they delivered.
 * `setFaults` replaces the faults at any time:
 * - `dropAfterFrameCount`: the link drops after that many frames of a connection.
 * - `refusesConnection`: `connect` rejects.
 * - `isSilent`: nothing arrives, not even the end of the connection.
 * - `interceptFrame({ frame, senderIndex, frameIndex })`: may return the frames to deliver instead.
 */
export function createMemoryTransportPair(faults = {}) {
  const link = { endpoints: [{ listeners: {} }, { listeners: {} }], connection: null, frames: [], faults };

  return {
    transports: [createTransport(0, link), createTransport(1, link)],
    frames: link.frames,
    setFaults(nextFaults) {
      link.faults = nextFaults;
    },
  };
}
