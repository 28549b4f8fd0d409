const PROGRESS_INTERVAL_MS = 250;

/** `files` maps each file name to the duration of its audio in milliseconds. */
function createFakeRecordingFiles(files) {
  return {
    files,
    getAvailableBytes: jest.fn(() => 1024 ** 3),
    hasAudio: (fileName) => files.get(fileName) > 0,
    deleteFile: (fileName) => files.delete(fileName),
    deleteAllFiles: () => files.clear(),
  };
}

/** Records Jest's fake time. `interrupt()` acts like a call, and `interrupt({ isFileEmpty })` also loses the audio. */
function createFakeRecorder(files) {
  let fileCount = 0;
  let fileName, startTimeMs;
  let isRecording = false;

  function writeAudio() {
    if (isRecording) files.set(fileName, Date.now() - startTimeMs);
  }

  function interrupt({ isFileEmpty } = {}) {
    writeAudio();
    isRecording = false;
    if (isFileEmpty) files.set(fileName, 0);
  }

  return {
    interrupt,
    requestPermission: jest.fn(async () => true),
    stop: jest.fn(async () => interrupt()),
    start: jest.fn(async () => {
      fileCount += 1;
      fileName = `recording-${fileCount}.aac`;
      startTimeMs = Date.now();
      isRecording = true;
      return fileName;
    }),
    getStatus() {
      writeAudio();
      return { isRecording, durationMs: files.get(fileName), level: 0.5 };
    },
  };
}

/** `playingFileNames` holds the files that are audible. */
function createFakePlayer(files) {
  const playingFileNames = new Set();

  function loadSound(fileName, { onProgress, onFinish }) {
    let positionMs = 0;
    let intervalId;

    function advancePosition() {
      positionMs += PROGRESS_INTERVAL_MS;
      if (positionMs >= files.get(fileName)) onFinish();
      else onProgress({ isPlaying: true, positionSec: positionMs / 1000 });
    }

    function play() {
      playingFileNames.add(fileName);
      intervalId = setInterval(advancePosition, PROGRESS_INTERVAL_MS);
    }

    function pause() {
      playingFileNames.delete(fileName);
      clearInterval(intervalId);
    }

    return { play, pause, release: pause };
  }

  return { playingFileNames, loadSound: jest.fn(loadSound) };
}

export function createFakeAudio() {
  const files = new Map();
  return {
    recordingFiles: createFakeRecordingFiles(files),
    recorder: createFakeRecorder(files),
    player: createFakePlayer(files),
  };
}
