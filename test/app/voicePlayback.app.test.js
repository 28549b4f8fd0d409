import { act, screen } from '@testing-library/react-native';
import { insertRecording, listRecordings } from '../../src/database/recordingRepository';
import { advanceTime, createPhone, startApp } from '../support/launchApp';
import { launchAtMeEntry, openFromMe } from '../support/meActions';
import { enterText, press } from '../support/userActions';

async function launchWithRecordings() {
  const phone = await createPhone({ scenario: 'week20' });
  for (const name of ['Song', 'Greeting']) {
    const fileName = `${name}.aac`;
    insertRecording(phone.database, {
      id: name,
      name,
      fileName,
      durationSec: 10,
      createdAt: new Date().toISOString(),
    });
    phone.services.recordingFiles.files.set(fileName, 10_000);
  }
  await startApp(phone);
  await openFromMe('Voices');
  return { ...phone, getPlayingFileNames: () => [...phone.services.player.playingFileNames] };
}

test('playing one recording stops the other', async () => {
  const app = await launchWithRecordings();

  await press('Play: Song');
  await press('Play: Greeting');

  expect(app.getPlayingFileNames()).toEqual(['Greeting.aac']);
});

test('a paused recording resumes at its position', async () => {
  await launchWithRecordings();
  await press('Play: Song');
  await advanceTime(3000);

  await press('Pause: Song');
  await advanceTime(5000);
  await press('Play: Song');

  expect(screen.getByText('0:04')).toBeOnTheScreen();
});

test('a finished recording can be played again', async () => {
  const app = await launchWithRecordings();
  await press('Play: Song');
  await advanceTime(10_000);

  await press('Play: Song');

  expect(app.getPlayingFileNames()).toEqual(['Song.aac']);
});

test.each(['Back', 'Record', 'Rename or delete: Song'])('playback stops on "%s"', async (label) => {
  const app = await launchWithRecordings();
  await press('Play: Song');

  await press(label);

  expect(app.getPlayingFileNames()).toEqual([]);
});

test('a damaged file gets a message', async () => {
  const app = await launchWithRecordings();
  await press('Play: Song');

  const [, { onError }] = app.services.player.loadSound.mock.lastCall;
  act(onError);

  expect(screen.getByText(/could not be played/)).toBeOnTheScreen();
});

test('a name with SQL, markup and placeholders is shown as typed', async () => {
  const name = "'); DROP TABLE <b>{{x}} $t(a)";
  await launchWithRecordings();

  await press('Rename or delete: Song');
  await enterText('Name', name);
  await press('Save');

  expect(screen.getByText(name)).toBeOnTheScreen();
  expect(screen.getByLabelText(`Play: ${name}`)).toBeOnTheScreen();
});

test.each([
  ['Name', ' ', 'Please fill this in.'],
  ['Name', 'x'.repeat(61), /limit is 60 characters/],
  ['Who is speaking?', 'x'.repeat(41), /limit is 40 characters/],
])('the field "%s" refuses %j with its cause', async (label, text, expectedMessage) => {
  await launchWithRecordings();

  await press('Rename or delete: Song');
  await enterText(label, text);
  await press('Save');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('deleting removes the entry and its file', async () => {
  const app = await launchWithRecordings();

  await press('Rename or delete: Song');
  await press('Delete');
  await press('Delete');

  expect(listRecordings(app.database)).toMatchObject([{ name: 'Greeting' }]);
  expect([...app.services.recordingFiles.files.keys()]).toEqual(['Greeting.aac']);
});

test('a recording whose file is missing says so and has no play button', async () => {
  await launchAtMeEntry('Voices', { scenario: 'interruptedLogs' });

  expect(screen.getByText('The sound file is no longer on this phone.')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Play/)).toBeNull();
});
