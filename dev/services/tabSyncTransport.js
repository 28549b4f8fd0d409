import { createTransportError, rejectOnTimeout } from '../../src/services/bluetooth/transportError';

const CHANNEL_NAME = 'adebar-sync';
const ADVERTISING_INTERVAL_MS = 250;
const CONNECT_TIMEOUT_MS = 3000;

/**
 * Returns a SyncTransport that connects two tabs of one browser.
 * With a `fault`, a value of SYNC_ERROR, advertising and scanning fail with that reason.
 */
export function createTabSyncTransport({ fault } = {}) {
  let listeners = {};
  let tab = null;

  function postMessage(type, recipientId, fields) {
    tab.channel.postMessage({ type, senderId: tab.id, recipientId, ...fields });
  }

  function handleMessage({ type, senderId, recipientId, frame }) {
    if (type === 'advertisement') tab.onPeerFound?.({ id: senderId, name: null });
    if (recipientId !== tab.id) return;

    if (type === 'connect' && !tab.peerId) {
      clearInterval(tab.timer);
      tab.peerId = senderId;
      postMessage('accept', senderId);
    }
    if (senderId !== tab.peerId) return;
    if (type === 'accept') tab.onAccept();
    if (type === 'frame') listeners.onFrame?.(frame);
    if (type === 'close') listeners.onError?.(createTransportError('linkDropped'));
  }

  function openChannel(fields) {
    if (fault) throw createTransportError(fault);
    tab = { id: Math.random().toString(36).slice(2), channel: new BroadcastChannel(CHANNEL_NAME), ...fields };
    tab.channel.onmessage = (event) => handleMessage(event.data);
  }

  return {
    async advertise() {
      openChannel();
      tab.timer = setInterval(() => postMessage('advertisement', null), ADVERTISING_INTERVAL_MS);
    },

    async scan(onPeerFound) {
      openChannel({ onPeerFound });
    },

    connect(peer) {
      const accepted = new Promise((resolve) => {
        Object.assign(tab, { peerId: peer.id, onPeerFound: null, onAccept: resolve });
      });
      postMessage('connect', peer.id);
      return rejectOnTimeout(accepted, CONNECT_TIMEOUT_MS, 'connectionFailed');
    },

    send(frame) {
      if (tab?.peerId) postMessage('frame', tab.peerId, { frame });
    },

    onFrame(onFrame, { onError } = {}) {
      listeners = { onFrame, onError };
    },

    async close() {
      listeners = {};
      if (!tab) return;
      if (tab.peerId) postMessage('close', tab.peerId);
      clearInterval(tab.timer);
      tab.channel.onmessage = null;
      tab.channel.close();
      tab = null;
    },
  };
}
