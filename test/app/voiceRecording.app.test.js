import { screen } from '@testing-library/react-native';
import { listRecordings } from '../../src/database/recordingRepository';
import { advanceTime } from '../support/launchApp';
import { launchAtMeEntry, openFromMe, recordFor } from '../support/meActions';
import { blockWrites } from '../support/testDatabase';
import { changeAppState, enterText, press } from '../support/userActions';

const DEFAULT_NAME = 'Recording of 10 Jan, 09:00';

const launchAtVoices = () => launchAtMeEntry('Voices');

function expectNothingStored({ database, services }) {
  expect(database.getAll('SELECT id FROM voiceRecording')).toEqual([]);
  expect(services.recordingFiles.files.size).toBe(0);
}

test('the microphone is not requested before the record tap', async () => {
  const app = await launchAtVoices();

  expect(app.services.recorder.requestPermission).not.toHaveBeenCalled();
});

test('acceptance check 5: a denied microphone shows an explanation and a settings link and records nothing', async () => {
  const app = await launchAtVoices();
  app.services.recorder.requestPermission.mockResolvedValue(false);

  await press('Record');
  expect(screen.getByText(/allow Adebar to use the microphone/)).toBeOnTheScreen();
  await press('Open phone settings');

  expect(app.services.linkOpener.openAppSettings).toHaveBeenCalledTimes(1);
  expectNothingStored(app);
});

test('acceptance check 6: a named recording of 5 s appears in the list and plays', async () => {
  const app = await launchAtVoices();

  await recordFor(5);
  await press('Stop and save');
  await enterText('Name', 'Good night');
  await enterText('Who is speaking?', 'Mum');
  await press('Save');
  await press('Play: Good night');

  expect(screen.getByText('0:05 • Today • Mum')).toBeOnTheScreen();
  expect([...app.services.player.playingFileNames]).toEqual([listRecordings(app.database)[0].fileName]);
});

test('the screen stays awake only while recording', async () => {
  const { keepAwake } = (await launchAtVoices()).services;

  await recordFor(2);
  expect(keepAwake.activate).toHaveBeenCalledTimes(1);
  expect(keepAwake.deactivate).not.toHaveBeenCalled();
  await press('Stop and save');

  expect(keepAwake.deactivate).toHaveBeenCalledTimes(1);
});

test('a recording that is not named keeps its default name', async () => {
  await launchAtVoices();
  await recordFor(2);
  await press('Stop and save');

  await press('Back');

  expect(screen.getByText(DEFAULT_NAME)).toBeOnTheScreen();
});

test('leaving the screen stops and saves the recording', async () => {
  const app = await launchAtVoices();
  await recordFor(3);

  await press('Back');

  expect(screen.getByText('The recording stopped and is saved in Voices.')).toBeOnTheScreen();
  expect(screen.getByText('1 recording')).toBeOnTheScreen();
  expect(app.services.recorder.stop).toHaveBeenCalledTimes(1);
});

test('leaving during the permission request never starts the microphone', async () => {
  const { recorder } = (await launchAtVoices()).services;
  recorder.requestPermission.mockImplementation(
    () => new Promise((resolve) => setTimeout(resolve, 3000, true)),
  );

  await press('Record');
  await press('Back');
  await advanceTime(3000);

  expect(recorder.start).not.toHaveBeenCalled();
});

test('a second tap during the permission request starts no second recording', async () => {
  const { recorder } = (await launchAtVoices()).services;
  recorder.requestPermission.mockImplementation(
    () => new Promise((resolve) => setTimeout(resolve, 1000, true)),
  );

  await press('Record');
  await recordFor(2);

  expect(recorder.start).toHaveBeenCalledTimes(1);
});

test('a call after 40 s gives a recording of 40 s and a message', async () => {
  const app = await launchAtVoices();
  await recordFor(40);

  app.services.recorder.interrupt();
  await advanceTime();

  expect(screen.getByText(/stopped because of a call/)).toBeOnTheScreen();
  expect(listRecordings(app.database)).toMatchObject([{ durationSec: 40 }]);
});

test('an empty file gives an error and no entry', async () => {
  const app = await launchAtVoices();
  await recordFor(4);

  app.services.recorder.interrupt({ isFileEmpty: true });
  await advanceTime();

  expect(screen.getByText('Nothing was recorded')).toBeOnTheScreen();
  expectNothingStored(app);
});

test('backgrounding stops and saves without waiting for a timer', async () => {
  const app = await launchAtVoices();
  await recordFor(3);

  await changeAppState('background');
  expect(app.services.recorder.stop).toHaveBeenCalledTimes(1);
  await changeAppState('active');

  expect(screen.getByText(/stopped when you left the app/)).toBeOnTheScreen();
});

test('a system dialog does not stop the recording', async () => {
  await launchAtVoices();
  await recordFor(1);

  await changeAppState('inactive');
  await advanceTime(2000);

  expect(screen.getByText('0:03')).toBeOnTheScreen();
});

test.each([
  ['free storage runs out', (app) => app.services.recordingFiles.getAvailableBytes.mockReturnValue(0)],
  ['the database cannot be written', blockWrites],
])('when %s, the recording stops, is kept and says so', async (cause, fillStorage) => {
  const app = await launchAtVoices();
  await recordFor(3);

  fillStorage(app);
  await advanceTime(1000);

  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  expect(listRecordings(app.database)).toMatchObject([{ durationSec: 3 }]);
});

test('full storage before the start records nothing and says so', async () => {
  const app = await launchAtVoices();
  app.services.recordingFiles.getAvailableBytes.mockReturnValue(0);

  await press('Record');

  expect(screen.getByText('Not enough storage')).toBeOnTheScreen();
  expectNothingStored(app);
});

test('a busy microphone gives a message', async () => {
  const app = await launchAtVoices();
  app.services.recorder.start.mockRejectedValue(new Error('Failed to configure audio session'));

  await press('Record');

  expect(screen.getByText('The recording could not start')).toBeOnTheScreen();
});

test('recording stops at 10 minutes', async () => {
  const app = await launchAtVoices();
  await recordFor(1);

  jest.setSystemTime(Date.now() + 597_000);
  await advanceTime(5000);

  expect(screen.getByText(/limit of 10 minutes/)).toBeOnTheScreen();
  expect(listRecordings(app.database)).toMatchObject([{ durationSec: 600 }]);
});

test('a recording is kept when the app is killed while recording', async () => {
  const app = await launchAtVoices();
  await recordFor(8);

  // A killed process never gets to stop the recorder.
  app.services.recorder.stop.mockReturnValue(new Promise(() => {}));
  await app.restart();
  await openFromMe('Voices');

  expect(screen.getByLabelText(`Play: ${DEFAULT_NAME}`)).toBeOnTheScreen();
  expect(screen.getByText('0:08 • Today')).toBeOnTheScreen();
});
