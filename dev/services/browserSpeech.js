/** Speaks with the browser's voices, where it has one for the language. */
export const browserSpeech = {
  stop: () => window.speechSynthesis.cancel(),

  speak(text, language) {
    const [primaryTag] = language.split('-');
    const voice = window.speechSynthesis.getVoices().find(({ lang }) => lang.startsWith(primaryTag));
    window.speechSynthesis.cancel();
    if (!voice) return Promise.resolve('noVoice');

    return new Promise((resolve) => {
      const utterance = new window.SpeechSynthesisUtterance(text);
      Object.assign(utterance, { voice, onend: () => resolve('done'), onerror: () => resolve('stopped') });
      window.speechSynthesis.speak(utterance);
    });
  },
};
