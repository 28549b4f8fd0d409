import { KEEP_ALIVE_FRAME } from '../../src/sync/frames';
import { SYNC_ERROR } from '../../src/sync/syncError';
import { createTabSyncTransport } from './tabSyncTransport';

/** A phone that pairs sends four messages before its first batch. */
const STALLED_TRANSFER_MESSAGE_COUNT = 5;

const waitForever = () => new Promise(() => {});

/** Returns a `send` that passes only keep-alives after the first batch, so the transfer never times out. */
function createStalledSend(transport) {
  let messageCount = 0;

  return function send(frame) {
    if (frame !== KEEP_ALIVE_FRAME) messageCount += 1;
    if (frame === KEEP_ALIVE_FRAME || messageCount <= STALLED_TRANSFER_MESSAGE_COUNT) transport.send(frame);
  };
}

/** Returns the transport between two tabs, with the sync faults that docs/sync.md lists. */
export function createPreviewSyncTransport(hasFault) {
  const transport = createTabSyncTransport({ fault: Object.values(SYNC_ERROR).find(hasFault) });

  return {
    ...transport,
    ...(hasFault('stalledStart') && { advertise: waitForever, scan: waitForever }),
    ...(hasFault('stalledConnection') && { connect: waitForever }),
    ...(hasFault('stalledTransfer') && { send: createStalledSend(transport) }),
  };
}
