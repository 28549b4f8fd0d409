const MAX_DURATION_MS = 10 * 60 * 1000;
/** Recording stops with this much left, so that the file and its database row can still be written. */
const MIN_AVAILABLE_BYTES = 10 * 1024 * 1024;

export function isStorageFull(availableBytes) {
  return availableBytes < MIN_AVAILABLE_BYTES;
}

/** Returns why a recording has to stop ('limitReached', 'storageFull' or 'interrupted'), or null. */
export function getStopReason({ isRecording, durationMs, availableBytes }) {
  if (durationMs >= MAX_DURATION_MS) return 'limitReached';
  if (isStorageFull(availableBytes)) return 'storageFull';
  return isRecording ? null : 'interrupted';
}
