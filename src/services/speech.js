import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

/** iOS takes a full tag. Android passes the value to `Locale(language)`, which rejects a region. */
const IOS_LANGUAGE_TAGS = { en: 'en-GB', de: 'de-DE', zh: 'zh-CN', fr: 'fr-FR', ja: 'ja-JP', ar: 'ar-001' };
const SPEECH_RATE = 0.9;

export function createSpeech() {
  let latestRequestId = 0;

  function stop() {
    latestRequestId += 1;
    return Speech.stop();
  }

  /** Ends any current speech, then speaks `text`. Resolves to 'done', 'stopped' or 'noVoice'. */
  async function speak(text, language) {
    const [primaryTag] = language.split('-');
    const stopping = stop();
    const requestId = latestRequestId;
    const [voices] = await Promise.all([Speech.getAvailableVoicesAsync(), stopping]);
    if (requestId !== latestRequestId) return 'stopped';
    // Without a matching voice, both platforms would read the text with the phone's default voice.
    if (!voices.some((voice) => voice.language.split('-')[0] === primaryTag)) return 'noVoice';

    return new Promise((resolve) => {
      Speech.speak(text, {
        language: Platform.OS === 'ios' ? IOS_LANGUAGE_TAGS[primaryTag] : primaryTag,
        rate: SPEECH_RATE,
        useApplicationAudioSession: false,
        onDone: () => resolve('done'),
        onStopped: () => resolve('stopped'),
        onError: () => resolve('noVoice'),
      });
    });
  }

  return { speak, stop };
}
