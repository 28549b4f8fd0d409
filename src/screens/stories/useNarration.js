import { useState } from 'react';
import { useLocale } from '../../i18n/LocaleProvider';
import { useKeepAwake } from '../../store/useKeepAwake';
import { useSpeech } from '../../store/useSpeech';

const KEEP_AWAKE_TAG = 'narration';

/** Speaks `paragraphs` in order. After `pause`, `play` resumes with the paragraph at `currentIndex`. */
export function useNarration(paragraphs) {
  const { status, speak, stop } = useSpeech(useLocale().language);
  const [currentIndex, setCurrentIndex] = useState(null);
  const [isVoiceMissing, setIsVoiceMissing] = useState(false);
  const isSpeaking = status === 'speaking';

  useKeepAwake(KEEP_AWAKE_TAG, isSpeaking);

  async function play() {
    let outcome = 'done';
    for (let index = currentIndex ?? 0; index < paragraphs.length && outcome === 'done'; index += 1) {
      setCurrentIndex(index);
      outcome = await speak(paragraphs[index]);
    }
    if (outcome !== 'stopped') setCurrentIndex(null);
    setIsVoiceMissing(outcome === 'noVoice');
  }

  function reset() {
    stop();
    setCurrentIndex(null);
  }

  return {
    currentIndex,
    isSpeaking,
    isVoiceMissing,
    play,
    pause: () => stop(),
    reset,
    dismissVoiceNotice: () => setIsVoiceMissing(false),
  };
}
