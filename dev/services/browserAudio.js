import { createBrowserRecorder } from './browserRecorder';

const FILES_KEY = 'recordingFiles';
const AVAILABLE_BYTES = 1024 ** 3;
/** With the fault storageFull, storage runs out after about two seconds of audio. */
const FAULT_CAPACITY_BYTES = 5000;

/** Keeps the files in `storage` as one object of Base64 strings by file name. */
function createBrowserRecordingFiles(storage, isStorageLimited) {
  let files = JSON.parse(storage.getItem(FILES_KEY)) ?? {};
  let isFull = false;

  function saveFiles(nextFiles) {
    storage.setItem(FILES_KEY, JSON.stringify(nextFiles));
    files = nextFiles;
  }

  return {
    getAvailableBytes: () => (isFull ? 0 : AVAILABLE_BYTES),
    hasAudio: (fileName) => Boolean(files[fileName]),
    getUrl: (fileName) => `data:audio/webm;base64,${files[fileName]}`,
    deleteAllFiles: () => saveFiles({}),

    deleteFile(fileName) {
      saveFiles({ ...files, [fileName]: undefined });
      isFull = false;
    },

    writeFile(fileName, bytes) {
      try {
        saveFiles({ ...files, [fileName]: bytes.toBase64() });
        isFull = isStorageLimited && bytes.length > FAULT_CAPACITY_BYTES;
      } catch {
        isFull = true;
      }
    },
  };
}

function createBrowserPlayer(recordingFiles) {
  function loadSound(fileName, { onProgress, onFinish, onError }) {
    const audio = new Audio(recordingFiles.getUrl(fileName));
    const subscription = new AbortController();
    const addListener = (type, listener) =>
      audio.addEventListener(type, listener, { signal: subscription.signal });
    addListener('timeupdate', () => onProgress({ isPlaying: !audio.paused, positionSec: audio.currentTime }));
    addListener('ended', onFinish);
    addListener('error', onError);

    return {
      // A pause rejects a pending play; a real failure arrives as the error event.
      play: () => audio.play().catch(() => {}),
      pause: () => audio.pause(),
      release() {
        subscription.abort();
        audio.pause();
      },
    };
  }

  return { loadSound };
}

/** Returns the services `recordingFiles`, `recorder` and `player`, with the faults microphoneDenied and storageFull. */
export function createBrowserAudio(storage, hasFault) {
  const recordingFiles = createBrowserRecordingFiles(storage, hasFault('storageFull'));
  return {
    recordingFiles,
    recorder: createBrowserRecorder({ recordingFiles, isDenied: hasFault('microphoneDenied') }),
    player: createBrowserPlayer(recordingFiles),
  };
}
