import { createTransportError, rejectOnTimeout } from '../transportError';
import { createLink } from './link';
import { decodePacket, MAX_PACKET_SIZE, MIN_PACKET_SIZE, PACKET_TYPE } from './packet';

const OPEN_TIMEOUT_MS = 10000;
const LINK_ID_COUNT = 256;

function clampPacketSize(packetSize) {
  return Math.max(MIN_PACKET_SIZE, Math.min(packetSize, MAX_PACKET_SIZE));
}

/**
 * Establishes one link and routes packets to it. The host keeps advertising and notifies every subscriber,
 * so packets with another link id belong to a third phone and are ignored.
 */
export function createLinkEndpoint({ onFrame, onActivity, onError }) {
  let link = null;
  let writeHostPacket = null;
  let resolveOpen = null;

  function acceptLink({ linkId, payload }) {
    const packetSize = clampPacketSize(payload[0] ?? MIN_PACKET_SIZE);
    link = createLink({ linkId, packetSize, isInitiator: false, writePacket: writeHostPacket, onFrame });
  }

  return {
    /** Host: accepts the first open packet that arrives. */
    listen(writePacket) {
      writeHostPacket = writePacket;
    },

    /** Joiner: resolves when the host has answered. */
    open({ maxPacketSize, writePacket }) {
      const linkId = Math.floor(Math.random() * LINK_ID_COUNT);
      const packetSize = clampPacketSize(maxPacketSize);
      link = createLink({ linkId, packetSize, isInitiator: true, writePacket, onFrame });
      const opened = new Promise((resolve) => {
        resolveOpen = resolve;
      });
      return rejectOnTimeout(opened, OPEN_TIMEOUT_MS, 'connectionFailed');
    },

    receivePacket(bytes) {
      const packet = decodePacket(bytes);
      if (!link && writeHostPacket && packet?.type === PACKET_TYPE.open) acceptLink(packet);
      if (!link || packet?.linkId !== link.linkId) return;

      resolveOpen?.();
      onActivity();
      link.receivePacket(packet);
      if (packet.type === PACKET_TYPE.close) onError(createTransportError('linkDropped'));
    },

    sendFrame(frame) {
      link?.sendFrame(frame);
    },

    async close() {
      writeHostPacket = null;
      await link?.close();
    },
  };
}
