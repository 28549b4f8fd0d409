import { Platform } from 'react-native';
import { listRecordings } from '../../src/database/recordingRepository';
import { player } from '../../src/services/player';
import { createRecorder } from '../../src/services/recorder';
import { recordingFiles } from '../../src/services/recordingFiles';
import { createRecordingSession } from '../../src/store/recordingSession';
import { audioSystem } from '../fakes/expo/fakeExpoAudio';
import { disk } from '../fakes/expo/fakeExpoFileSystem';
import { createFakeServices } from '../fakes/fakeServices';
import { createTestDatabase } from '../support/testDatabase';

jest.mock('expo-audio', () => require('../fakes/expo/fakeExpoAudio'));
jest.mock('expo-file-system', () => require('../fakes/expo/fakeExpoFileSystem'));

beforeEach(() => {
  disk.reset();
  audioSystem.reset();
});

/** Runs a recording session on the native adapters for `durationMs`. */
async function startSession(durationMs) {
  const database = await createTestDatabase();
  const services = { ...createFakeServices({ database }), recorder: createRecorder(), recordingFiles };
  const session = createRecordingSession({ database, services }, { name: 'Song', onProgress() {} });
  const outcome = session.run();
  await jest.advanceTimersByTimeAsync(durationMs);
  return { database, outcome, stop: session.stop };
}

async function recordFile() {
  const recorder = createRecorder();
  const fileName = await recorder.start();
  jest.advanceTimersByTime(1000);
  await recorder.stop();
  return fileName;
}

function loadSound(fileName) {
  const listeners = { onProgress: jest.fn(), onFinish: jest.fn(), onError: jest.fn() };
  return { ...listeners, ...player.loadSound(fileName, listeners) };
}

describe('recorder', () => {
  test('a refused permission is reported', async () => {
    audioSystem.isPermitted = false;

    expect(await createRecorder().requestPermission()).toBe(false);
  });

  test('the duration is stored although the module resets it on stop', async () => {
    const { database, outcome, stop } = await startSession(5000);

    stop('stopped');
    await outcome;

    expect(listRecordings(database)).toMatchObject([{ durationSec: 5, fileName: 'recording-0.aac' }]);
  });

  test.each(['pauseBySystem', 'failEncoding'])('%s after 40 s keeps a recording of 40 s', async (event) => {
    const { database, outcome } = await startSession(40_000);

    audioSystem.recorder[event]();
    await jest.advanceTimersByTimeAsync(500);

    expect(await outcome).toMatchObject({ stopReason: 'interrupted' });
    expect(listRecordings(database)).toMatchObject([{ durationSec: 40 }]);
  });

  test('a call stops the recording within 5 s', async () => {
    const { outcome } = await startSession(40_000);

    audioSystem.recorder.interruptByCall();
    await jest.advanceTimersByTimeAsync(5000);

    expect(audioSystem.recorder.state).toBe('stopped');
    expect(await outcome).toMatchObject({ stopReason: 'interrupted' });
  });

  test.each([
    ['a quiet room', -85, 60_000],
    ['a short loss of the signal', -160, 4000],
  ])('%s does not stop the recording', async (_, meteringDb, durationMs) => {
    await startSession(10_000);

    audioSystem.recorder.meteringDb = meteringDb;
    await jest.advanceTimersByTimeAsync(durationMs);

    expect(audioSystem.recorder.state).toBe('recording');
  });

  test('low disk space stops the recording', async () => {
    const { outcome } = await startSession(2000);

    disk.availableBytes = 1000;
    await jest.advanceTimersByTimeAsync(500);

    expect(await outcome).toMatchObject({ stopReason: 'storageFull' });
  });

  test('a stop that fails and leaves an empty file stores nothing', async () => {
    const { database, outcome, stop } = await startSession(2000);

    audioSystem.isPermitted = false;
    stop('stopped');

    expect(await outcome).toEqual({ problem: 'empty' });
    expect(listRecordings(database)).toEqual([]);
    expect(disk.sizesByUri.size).toBe(0);
  });

  test.each([
    [-160, 0],
    [-25, 0.5],
    [3, 1],
  ])('%d dB is the level %d', async (meteringDb, expectedLevel) => {
    const recorder = createRecorder();
    await recorder.start();

    audioSystem.recorder.meteringDb = meteringDb;

    expect(recorder.getStatus().level).toBe(expectedLevel);
  });

  test('a failed start releases the microphone', async () => {
    audioSystem.isBusy = true;

    await expect(createRecorder().start()).rejects.toThrow('Failed to prepare recorder');

    expect(audioSystem.recorder.isReleased).toBe(true);
  });

  test('stopping resets the audio mode only on iOS', async () => {
    await recordFile();

    expect(audioSystem.mode.allowsRecording).toBe(Platform.OS !== 'ios');
  });

  test('stopping does not move a call to the speakerphone', async () => {
    const recorder = createRecorder();
    await recorder.start();
    audioSystem.isSpeakerphoneOn = false;

    await recorder.stop();

    expect(audioSystem.isSpeakerphoneOn).toBe(false);
  });
});

describe('player', () => {
  test('playback uses the speaker, also in silent mode', async () => {
    const sound = loadSound(await recordFile());
    audioSystem.mode = { allowsRecording: true };

    await sound.play();

    expect(audioSystem.mode).toMatchObject({ allowsRecording: false, playsInSilentMode: true });
  });

  test('the position is reported', async () => {
    const sound = loadSound(await recordFile());
    await sound.play();

    audioSystem.player.emitStatus({ currentTime: 0.5 });

    expect(sound.onProgress).toHaveBeenLastCalledWith({ isPlaying: true, positionSec: 0.5 });
  });

  test('the end is reported', async () => {
    const sound = loadSound(await recordFile());
    await sound.play();

    audioSystem.player.emitStatus({ didJustFinish: true });

    expect(sound.onFinish).toHaveBeenCalledTimes(1);
  });

  test('a recording that starts right after playback keeps running', async () => {
    const sound = loadSound(await recordFile());
    const recorder = createRecorder();
    await sound.play();

    sound.release();
    await recorder.start();
    jest.advanceTimersByTime(1000);

    expect(recorder.getStatus().isRecording).toBe(true);
  });

  test('an unreadable file is reported', async () => {
    const sound = loadSound('missing.aac');

    await sound.play();

    expect(sound.onError).toHaveBeenCalledTimes(1);
  });

  test('a release while the audio mode is being set neither plays nor reports', async () => {
    const sound = loadSound(await recordFile());

    const playing = sound.play();
    sound.release();
    await playing;

    expect(audioSystem.player).toMatchObject({ playing: false, isReleased: true });
    expect(sound.onError).not.toHaveBeenCalled();
    expect(sound.onProgress).not.toHaveBeenCalled();
  });
});

describe('recording files', () => {
  test('a recording plays and can be deleted after the container moved and the cache was cleared', async () => {
    const fileName = await recordFile();
    disk.moveContainer('file:///container-2');
    disk.clearCache();

    await loadSound(fileName).play();
    expect(audioSystem.player.playing).toBe(true);
    recordingFiles.deleteFile(fileName);

    expect(disk.sizesByUri.size).toBe(0);
  });

  test('deleting all files removes every recording and no other document', async () => {
    const databaseUri = `${disk.containerUri}/document/SQLite/adebar.db`;
    disk.sizesByUri.set(databaseUri, 4096);
    await recordFile();
    await recordFile();

    recordingFiles.deleteAllFiles();

    expect([...disk.sizesByUri.keys()]).toEqual([databaseUri]);
  });

  test('deleting a missing file or directory is not an error', () => {
    expect(() => recordingFiles.deleteFile('missing.aac')).not.toThrow();
    expect(() => recordingFiles.deleteAllFiles()).not.toThrow();
  });
});
