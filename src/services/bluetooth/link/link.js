import { encodePacket, HEADER_SIZE, PACKET_TYPE } from './packet';
import { createReceiveWindow } from './receiveWindow';
import { createSendWindow } from './sendWindow';

// At most one packet is written per tick, because Android discards a burst without reporting it.
const TICK_MS = 15;
// A retransmission suggests that a queue overflows, so the link writes more slowly for a while.
const BACKOFF_WRITE_INTERVAL_MS = 45;
const BACKOFF_DURATION_MS = 1000;
const ACKNOWLEDGEMENT_DELAY_MS = 45;
const OPEN_INTERVAL_MS = 300;
const FLUSH_TIMEOUT_MS = 1500;
const CLOSE_DURATION_MS = 150;

/**
 * Carries frames reliably and in order over `writePacket`, which may lose, duplicate or reject a packet.
 * Both roles run the same code; the initiator also announces `packetSize` until the other side answers.
 */
export function createLink({ linkId, packetSize, isInitiator, writePacket, onFrame }) {
  const sendWindow = createSendWindow(packetSize - HEADER_SIZE);
  const receiveWindow = createReceiveWindow();
  const timer = setInterval(handleTick, TICK_MS);
  let elapsedMs = 0;
  let openDueAtMs = isInitiator ? 0 : Infinity;
  let acknowledgementDueAtMs = Infinity;
  let writeDueAtMs = 0;
  let backoffEndMs = 0;
  let closing = null;

  /** Returns false if the packet was rejected, as iOS does while its queue is full. */
  async function tryWrite(fields) {
    writeDueAtMs = Infinity;
    try {
      await writePacket(encodePacket({ ...fields, linkId, ...receiveWindow.getAcknowledgement() }));
      return true;
    } catch {
      return false;
    } finally {
      writeDueAtMs = elapsedMs + (elapsedMs < backoffEndMs ? BACKOFF_WRITE_INTERVAL_MS : TICK_MS);
    }
  }

  async function writeNextPacket() {
    const segment = sendWindow.getDueSegment(elapsedMs);

    if (elapsedMs >= openDueAtMs) {
      openDueAtMs = elapsedMs + OPEN_INTERVAL_MS;
      await tryWrite({ type: PACKET_TYPE.open, payload: [packetSize] });
    } else if (closing && elapsedMs >= closing.flushEndMs) {
      await tryWrite({ type: PACKET_TYPE.close });
    } else if (segment) {
      acknowledgementDueAtMs = Infinity;
      const { sequence, payload, sentAtMs } = segment;
      if (sentAtMs) backoffEndMs = elapsedMs + BACKOFF_DURATION_MS;
      if (await tryWrite({ type: PACKET_TYPE.data, sequence, payload }))
        sendWindow.markSent(segment, elapsedMs);
    } else if (elapsedMs >= acknowledgementDueAtMs) {
      acknowledgementDueAtMs = Infinity;
      if (!(await tryWrite({ type: PACKET_TYPE.acknowledgement }))) scheduleAcknowledgement();
    }
  }

  function handleTick() {
    elapsedMs += TICK_MS;
    if (closing && sendWindow.isEmpty()) closing.flushEndMs = Math.min(closing.flushEndMs, elapsedMs);

    if (closing && elapsedMs >= closing.flushEndMs + CLOSE_DURATION_MS) {
      clearInterval(timer);
      closing.resolve();
    } else if (elapsedMs >= writeDueAtMs) {
      writeNextPacket();
    }
  }

  function scheduleAcknowledgement() {
    acknowledgementDueAtMs = Math.min(acknowledgementDueAtMs, elapsedMs + ACKNOWLEDGEMENT_DELAY_MS);
  }

  return {
    linkId,
    sendFrame: sendWindow.addFrame,

    receivePacket(packet) {
      openDueAtMs = Infinity;
      sendWindow.acknowledge(packet, elapsedMs);
      if (packet.type === PACKET_TYPE.open || packet.type === PACKET_TYPE.data) scheduleAcknowledgement();
      if (packet.type === PACKET_TYPE.data)
        receiveWindow.addPacket(packet).forEach((frame) => onFrame(frame));
    },

    /** Delivers the queued frames for a limited time, then repeats the close packet and stops. */
    close() {
      return new Promise((resolve) => {
        closing = { resolve, flushEndMs: elapsedMs + FLUSH_TIMEOUT_MS };
      });
    },
  };
}
