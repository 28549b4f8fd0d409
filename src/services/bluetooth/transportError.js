/** Returns the error that a SyncTransport reports. `reason` is a value of SYNC_ERROR in src/sync/syncError.js. */
export function createTransportError(reason, cause) {
  return Object.assign(new Error(`Sync transport failed with reason "${reason}"`), { reason, cause });
}

/** Settles as `promise` does, or rejects with `reason` after `timeoutMs`. */
export function rejectOnTimeout(promise, timeoutMs, reason) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(createTransportError(reason)), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
