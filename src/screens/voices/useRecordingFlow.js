import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../store/overlayStore';
import { useVoiceStore } from '../../store/voiceStore';

/**
 * Records from the current screen. `startRecording(name)` ends in the naming form, in a `problem` for
 * `RecordingProblemDialog`, or in a toast if the user has left the screen, which stops the recording.
 */
export function useRecordingFlow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const isRecording = useVoiceStore((state) => state.progress !== null);
  const recordVoice = useVoiceStore((state) => state.recordVoice);
  const stopRecording = useVoiceStore((state) => state.stopRecording);
  const [problem, setProblem] = useState(null);

  useFocusEffect(useCallback(() => () => stopRecording('leftScreen'), [stopRecording]));

  async function startRecording(name) {
    const { recordingId, stopReason, problem: nextProblem } = await recordVoice(name);
    if (!navigation.isFocused()) {
      if (recordingId) showToast({ message: t('me.voices.saved.leftScreen') });
      if (nextProblem) showToast({ message: t(`me.voices.problems.${nextProblem}.title`) });
    } else if (recordingId) navigation.navigate('RecordingForm', { id: recordingId, stopReason });
    else setProblem(nextProblem);
  }

  return {
    isRecording,
    problem,
    startRecording,
    stopRecording: () => stopRecording('stopped'),
    dismissProblem: () => setProblem(null),
  };
}
