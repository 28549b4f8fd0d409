import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Footnote } from '../../components/Footnote';
import { ListScreen } from '../../components/ListScreen';
import { flattenSections, getSectionItemType, SectionListItem } from '../../components/SectionListItem';
import { useServices } from '../../context/ServicesContext';
import { toTimeString } from '../../domain/calendarDate';
import { useLocale } from '../../i18n/LocaleProvider';
import { usePlaybackStore } from '../../store/playbackStore';
import { useVoiceStore } from '../../store/voiceStore';
import { RecordingMeter } from './RecordingMeter';
import { RecordingProblemDialog } from './RecordingProblemDialog';
import { RecordingRow } from './RecordingRow';
import { useRecordingFlow } from './useRecordingFlow';

const renderRecording = (recording) => <RecordingRow recording={recording} />;
const renderItem = ({ item }) => <SectionListItem item={item} renderRow={renderRecording} />;

export function VoicesScreen() {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { formatDate } = useLocale();
  const recordings = useVoiceStore((state) => state.recordings);
  const stopPlayback = usePlaybackStore((state) => state.stopPlayback);
  const { isRecording, problem, startRecording, stopRecording, dismissProblem } = useRecordingFlow();
  const section = {
    id: 'recordings',
    title: t('me.voices.count', { count: recordings.length }),
    rows: recordings,
  };

  useFocusEffect(useCallback(() => stopPlayback, [stopPlayback]));

  function recordWithDefaultName() {
    const now = clock.getNow().toISOString();
    stopPlayback();
    startRecording(
      t('me.voices.defaultName', { date: formatDate(now, 'shortDate'), time: toTimeString(now) }),
    );
  }

  return (
    <ListScreen
      title={t('me.voices.title')}
      initialItemCount={8}
      data={isRecording ? [] : flattenSections([section])}
      getItemType={getSectionItemType}
      renderItem={renderItem}
      ListFooterComponent={<Footnote icon="shield-lock-outline">{t('me.voices.privacy')}</Footnote>}
      overlay={problem && <RecordingProblemDialog problem={problem} onClose={dismissProblem} />}
      footer={
        isRecording ? (
          <Button icon="stop" tone="coral" label={t('me.voices.stop')} onPress={stopRecording} />
        ) : (
          <Button icon="microphone" label={t('me.voices.record')} onPress={recordWithDefaultName} />
        )
      }
    >
      {isRecording ? (
        <Card tone="coral">
          <RecordingMeter tone="coral" />
          <Footnote>{t('me.voices.limit')}</Footnote>
        </Card>
      ) : (
        recordings.length === 0 && (
          <EmptyState
            spot="voices"
            title={t('me.voices.empty.title')}
            message={t('me.voices.empty.message')}
          />
        )
      )}
    </ListScreen>
  );
}
