import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import { createSpeech } from '../../src/services/speech';

jest.mock('expo-speech', () => ({ getAvailableVoicesAsync: jest.fn(), speak: jest.fn(), stop: jest.fn() }));

const INSTALLED_VOICE_TAGS = ['de-AT', 'de-DE', 'zh-HK', 'zh-CN', 'ar-SA'];

const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const getUtteranceOptions = () => Speech.speak.mock.lastCall[1];

let speech;

beforeEach(() => {
  jest.clearAllMocks();
  Speech.getAvailableVoicesAsync.mockResolvedValue(INSTALLED_VOICE_TAGS.map((language) => ({ language })));
  Speech.stop.mockResolvedValue(undefined);
  speech = createSpeech();
});

test.each([
  ['de', { ios: 'de-DE', android: 'de' }],
  ['zh-Hans', { ios: 'zh-CN', android: 'zh' }],
  ['ar', { ios: 'ar-SA', android: 'ar' }],
])('%s selects an installed voice: %o', async (language, expectedTags) => {
  speech.speak('text', language);
  await flushPromises();

  expect(getUtteranceOptions().language).toBe(Platform.select(expectedTags));
});

test.each([
  ['onDone', 'done'],
  ['onStopped', 'stopped'],
  ['onError', 'noVoice'],
])('%s resolves to %s', async (callbackName, expectedOutcome) => {
  const outcome = speech.speak('Guten Tag', 'de');
  await flushPromises();

  getUtteranceOptions()[callbackName]();

  expect(await outcome).toBe(expectedOutcome);
});

test('a language without a voice is not spoken', async () => {
  expect(await speech.speak('Bonjour', 'fr')).toBe('noVoice');
  expect(Speech.speak).not.toHaveBeenCalled();
});

test('an engine that cannot list its voices has no voice', async () => {
  Speech.getAvailableVoicesAsync.mockRejectedValue(new Error('Unable to get voices'));

  expect(await speech.speak('Guten Tag', 'de')).toBe('noVoice');
});

test('a stopped utterance is stopped even if the engine reports it as finished', async () => {
  const outcome = speech.speak('Guten Tag', 'de');
  await flushPromises();

  await speech.stop();
  getUtteranceOptions().onDone();

  expect(await outcome).toBe('stopped');
});

test('a second request replaces one that has not started', async () => {
  const firstOutcome = speech.speak('Eins', 'de');
  speech.speak('Zwei', 'de');
  await flushPromises();

  expect(await firstOutcome).toBe('stopped');
  expect(Speech.speak.mock.calls.map(([text]) => text)).toEqual(['Zwei']);
});
