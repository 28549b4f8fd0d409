import { deleteRecording, insertRecording, updateRecording } from '../database/recordingRepository';
import { getStopReason, isStorageFull } from '../domain/recordingRules';

const POLL_INTERVAL_MS = 200;
const KEEP_AWAKE_TAG = 'recording';

/**
 * One recording, from the permission request to its database row. The row exists from the start and its
 * duration is written every second, so the recording is kept even if the process is killed.
 *
 * `run()` resolves to `{ recordingId, stopReason }`, to `{ problem }` ('denied', 'noStorage', 'failed' or
 * 'empty'), or to `{}` if `stop(stopReason)` came before the start. `onProgress` gets `{ durationSec, level }`.
 */
export function createRecordingSession({ database, services }, { name, onProgress }) {
  const { appLifecycle, clock, keepAwake, random, recorder, recordingFiles } = services;
  const id = random.createUuid();
  let storedDurationSec = 0;
  let isStopRequested = false;
  let resolveStopRequest;
  const stopRequest = new Promise((resolve) => {
    resolveStopRequest = resolve;
  });

  function stop(stopReason) {
    isStopRequested = true;
    resolveStopRequest(stopReason);
  }

  /** A failed recorder reports a duration of 0, so the stored duration only ever grows. */
  function storeDuration(durationSec) {
    if (durationSec <= storedDurationSec) return;
    try {
      updateRecording(database, id, { durationSec });
      storedDurationSec = durationSec;
    } catch {
      stop('storageFull');
    }
  }

  function pollRecorder() {
    const { isRecording, durationMs, level } = recorder.getStatus();
    storeDuration(Math.floor(durationMs / 1000));
    onProgress({ durationSec: storedDurationSec, level });
    const stopReason = getStopReason({
      isRecording,
      durationMs,
      availableBytes: recordingFiles.getAvailableBytes(),
    });
    if (stopReason) stop(stopReason);
  }

  async function waitForStop() {
    const intervalId = setInterval(pollRecorder, POLL_INTERVAL_MS);
    const unsubscribe = appLifecycle.subscribe(() => {
      if (appLifecycle.isInBackground()) stop('backgrounded');
    });
    keepAwake.activate(KEEP_AWAKE_TAG);
    pollRecorder();

    const stopReason = await stopRequest;
    clearInterval(intervalId);
    unsubscribe();
    keepAwake.deactivate(KEEP_AWAKE_TAG);
    pollRecorder();
    return stopReason;
  }

  function tryInsertRow(fileName) {
    try {
      insertRecording(database, {
        id,
        name,
        fileName,
        durationSec: 0,
        createdAt: clock.getNow().toISOString(),
      });
      return true;
    } catch {
      return false;
    }
  }

  async function recordFile() {
    const fileName = await recorder.start();
    const hasRow = tryInsertRow(fileName);
    const stopReason = hasRow && (await waitForStop());
    await recorder.stop();
    if (storedDurationSec > 0 && recordingFiles.hasAudio(fileName)) return { recordingId: id, stopReason };

    recordingFiles.deleteFile(fileName);
    if (!hasRow) return { problem: 'noStorage' };
    deleteRecording(database, id);
    return { problem: 'empty' };
  }

  async function run() {
    try {
      if (!(await recorder.requestPermission())) return { problem: 'denied' };
      if (isStorageFull(recordingFiles.getAvailableBytes())) return { problem: 'noStorage' };
      return isStopRequested ? {} : await recordFile();
    } catch {
      return { problem: 'failed' };
    }
  }

  return { run, stop };
}
