import { useEffect, useRef, useState } from 'react';
import { useServices } from '../context/ServicesContext';

/**
 * Speaks text in `language`. `speak(text)` resolves to 'done', 'stopped' or 'noVoice', and `status` is that
 * last outcome, 'speaking' or 'idle'. Speech stops when the component unmounts.
 */
export function useSpeech(language) {
  const { speech } = useServices();
  const [status, setStatus] = useState('idle');
  const activeUtteranceRef = useRef(null);

  useEffect(
    () => () => {
      if (activeUtteranceRef.current) speech.stop();
    },
    [speech],
  );

  async function speak(text) {
    const utterance = speech.speak(text, language);
    activeUtteranceRef.current = utterance;
    setStatus('speaking');
    const outcome = await utterance;
    if (activeUtteranceRef.current === utterance) {
      activeUtteranceRef.current = null;
      setStatus(outcome);
    }
    return outcome;
  }

  return { status, speak, stop: speech.stop };
}
