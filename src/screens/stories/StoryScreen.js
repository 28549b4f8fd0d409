import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { useRecord } from '../../store/contentHooks';
import { RecordingMeter } from '../voices/RecordingMeter';
import { RecordingProblemDialog } from '../voices/RecordingProblemDialog';
import { useRecordingFlow } from '../voices/useRecordingFlow';
import { NightFrame } from './NightFrame';
import { StoryText } from './StoryText';
import { TextSizeButtons } from './TextSizeButtons';
import { useNarration } from './useNarration';

export function StoryScreen({ route }) {
  const { t } = useTranslation();
  const story = useRecord('stories', route.params.id);
  const narration = useNarration(story.paragraphs);
  const { isRecording, problem, startRecording, stopRecording, dismissProblem } = useRecordingFlow();

  function recordReading() {
    narration.reset();
    startRecording(story.title);
  }

  const footer = isRecording ? (
    <>
      <RecordingMeter tone="night" isCompact />
      <Button
        variant="secondary"
        tone="night"
        icon="stop"
        label={t('me.voices.stop')}
        onPress={stopRecording}
      />
    </>
  ) : (
    <>
      <Button
        variant="secondary"
        tone="night"
        icon={narration.isSpeaking ? 'pause' : 'volume-high'}
        label={narration.isSpeaking ? t('me.stories.pause') : t('me.stories.readToMe')}
        onPress={narration.isSpeaking ? narration.pause : narration.play}
      />
      <Button
        variant="text"
        tone="night"
        icon="microphone-outline"
        label={t('me.stories.record')}
        onPress={recordReading}
      />
    </>
  );

  return (
    <NightFrame headerAction={<TextSizeButtons />} footer={footer}>
      <StoryText story={story} currentIndex={narration.currentIndex} />
      {problem && <RecordingProblemDialog isNight problem={problem} onClose={dismissProblem} />}
      {narration.isVoiceMissing && (
        <Dialog
          isNight
          title={t('me.stories.noVoice.title')}
          message={t('me.stories.noVoice.message')}
          onClose={narration.dismissVoiceNotice}
        />
      )}
    </NightFrame>
  );
}
