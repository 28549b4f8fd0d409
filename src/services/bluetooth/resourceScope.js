import { createTransportError } from './transportError';

async function releaseResource(release) {
  try {
    await release();
  } catch {
    // Both native modules reject the release of a resource that the system has already closed.
  }
}

/** Collects the native resources of one connection attempt, so that `close` can release all of them. */
export function createResourceScope() {
  const releaseCallbacks = [];
  let isClosed = false;

  return {
    /** Registers `release`. In a closed scope it releases at once and throws, which ends the pending set-up. */
    add(release) {
      if (isClosed) {
        releaseResource(release);
        throw createTransportError('linkDropped');
      }
      releaseCallbacks.push(release);
    },

    /** Releases in reverse order of registration. */
    async close() {
      isClosed = true;
      while (releaseCallbacks.length > 0) await releaseResource(releaseCallbacks.pop());
    },
  };
}
