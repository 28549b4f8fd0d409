import { useTranslation } from 'react-i18next';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

/** Plays or stops the German `text`. `speech` is the result of `useSpeech('de')`. */
export function SpeakButton({ speech, text }) {
  const { t } = useTranslation();
  const isSpeaking = speech.status === 'speaking';

  return (
    <IconButton
      icon={isSpeaking ? 'stop' : 'volume-high'}
      label={isSpeaking ? t('common.stop') : t('common.phrase.listen')}
      variant="tile"
      tone="blue"
      onPress={() => (isSpeaking ? speech.stop() : speech.speak(text))}
    />
  );
}

/** Says how to install a German voice, after `speech` has found none. */
export function NoVoiceNote({ speech, isCentered }) {
  const { t } = useTranslation();
  if (speech.status !== 'noVoice') return null;

  return (
    <AppText variant="caption" color="amber" role="alert" isCentered={isCentered}>
      {t('common.phrase.noVoice')}
    </AppText>
  );
}
