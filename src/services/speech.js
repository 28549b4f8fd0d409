import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

const PREFERRED_VOICE_TAGS = ['en-GB', 'de-DE', 'zh-CN', 'fr-FR', 'ja-JP', 'ar-001'];
const SPEECH_RATE = 0.9;

const getPrimaryTag = (languageTag) => languageTag.split('-')[0];

/** Returns the `language` option that selects an installed voice for `language`, or null if there is none. */
async function findVoiceTag(language) {
  const primaryTag = getPrimaryTag(language);
  // Android rejects if its speech engine cannot list any voice.
  const voices = await Speech.getAvailableVoicesAsync().catch(() => []);
  const voiceTags = voices.map((voice) => voice.language).filter((tag) => getPrimaryTag(tag) === primaryTag);
  if (voiceTags.length === 0) return null;
  // iOS takes a voice's full tag. Android passes the value to `Locale(language)`, which rejects a region.
  if (Platform.OS === 'android') return primaryTag;
  return voiceTags.find((tag) => PREFERRED_VOICE_TAGS.includes(tag)) ?? voiceTags[0];
}

export function createSpeech() {
  let resolveActiveRequest = null;

  /** Settles the active request itself, so that its outcome does not depend on the engine's last event. */
  function stop() {
    resolveActiveRequest?.('stopped');
    resolveActiveRequest = null;
    return Speech.stop();
  }

  async function startUtterance(text, language, resolve) {
    const stopping = stop();
    resolveActiveRequest = resolve;
    const [voiceTag] = await Promise.all([findVoiceTag(language), stopping]);
    if (resolveActiveRequest !== resolve) return;

    // Without a matching voice, both platforms would read the text with the phone's default voice.
    if (voiceTag === null) {
      resolve('noVoice');
      return;
    }
    Speech.speak(text, {
      language: voiceTag,
      rate: SPEECH_RATE,
      useApplicationAudioSession: false,
      onDone: () => resolve('done'),
      onStopped: () => resolve('stopped'),
      onError: () => resolve('noVoice'),
    });
  }

  /** Ends any current speech, then speaks `text`. Resolves to 'done', 'stopped' or 'noVoice'. */
  function speak(text, language) {
    return new Promise((resolve) => {
      startUtterance(text, language, resolve).catch(() => resolve('noVoice'));
    });
  }

  return { speak, stop };
}
