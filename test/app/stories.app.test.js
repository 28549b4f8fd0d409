import { act, screen } from '@testing-library/react-native';
import { StatusBar } from 'expo-status-bar';
import { getRecord } from '../../src/data/content';
import { listRecordings } from '../../src/database/recordingRepository';
import { launchAtMeEntry, openFromMe, recordFor } from '../support/meActions';
import { press } from '../support/userActions';

const { title, paragraphs } = getRecord('stories', 'stork-finds-a-home', 'en');

/** Speech whose utterance lasts until `finishUtterance` or `stop`. */
function createManualSpeech() {
  let resolveUtterance;
  return {
    speak: jest.fn(() => new Promise((resolve) => (resolveUtterance = resolve))),
    stop: jest.fn(() => resolveUtterance?.('stopped')),
    finishUtterance: () => act(async () => resolveUtterance('done')),
  };
}

async function launchAtStory(services = { speech: createManualSpeech() }) {
  const app = await launchAtMeEntry('Stories', { services });
  await press(title);
  return app;
}

test('"Read to me" speaks every paragraph in order', async () => {
  const { speech } = (await launchAtStory({})).services;

  await press('Read to me');

  expect(speech.speak.mock.calls).toEqual(paragraphs.map((paragraph) => [paragraph, 'en']));
});

test('the spoken paragraph is highlighted', async () => {
  const { speech } = (await launchAtStory()).services;
  await press('Read to me');

  await speech.finishUtterance();

  expect(screen.getByTestId('currentParagraph')).toHaveTextContent(paragraphs[1]);
});

test('reading resumes with the paused paragraph', async () => {
  const { speech } = (await launchAtStory()).services;
  await press('Read to me');
  await speech.finishUtterance();

  await press('Pause reading');
  await press('Read to me');

  expect(speech.speak.mock.calls.map(([text]) => text)).toEqual([
    paragraphs[0],
    paragraphs[1],
    paragraphs[1],
  ]);
});

test.each(['Back', 'Record myself reading'])('speech stops on "%s"', async (label) => {
  const { speech } = (await launchAtStory()).services;
  await press('Read to me');

  await press(label);
  await speech.finishUtterance();

  expect(speech.stop).toHaveBeenCalled();
  expect(speech.speak).toHaveBeenCalledTimes(1);
});

test('the screen stays awake only while the story is read', async () => {
  const { keepAwake } = (await launchAtStory()).services;
  await press('Read to me');
  expect(keepAwake.activate.mock.calls).toEqual([['narration']]);
  expect(keepAwake.deactivate).not.toHaveBeenCalled();

  await press('Pause reading');

  expect(keepAwake.deactivate.mock.calls).toEqual([['narration']]);
});

test('a missing voice is explained', async () => {
  const { speech } = (await launchAtStory()).services;
  speech.speak.mockResolvedValue('noVoice');

  await press('Read to me');

  expect(screen.getByText('No voice is installed')).toBeOnTheScreen();
  expect(screen.queryByTestId('currentParagraph')).toBeNull();
});

test('the text size survives a restart', async () => {
  const app = await launchAtStory();
  await press('Larger text');

  await app.restart();
  await openFromMe('Stories');
  await press(title);

  expect(screen.getByText(paragraphs[0])).toHaveStyle({ fontSize: 22 });
});

test('a reading is saved to Voices under the title of the story', async () => {
  const app = await launchAtStory();

  await recordFor(3, 'Record myself reading');
  await press('Stop and save');

  expect(listRecordings(app.database)).toMatchObject([{ name: title, durationSec: 3 }]);
});

test('the status bar is light only while the story is in front', async () => {
  const getStatusBarStyles = () => screen.UNSAFE_getAllByType(StatusBar).map(({ props }) => props.style);
  await launchAtStory();
  expect(getStatusBarStyles()).toContain('light');

  await recordFor(1, 'Record myself reading');
  await press('Stop and save');

  expect(getStatusBarStyles()).not.toContain('light');
});
