import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { toDateString } from '../../domain/calendarDate';
import { formatTimer } from '../../domain/duration';
import { joinLabels } from '../../i18n/formats';
import { usePlaybackStore } from '../../store/playbackStore';
import { useHasAudio } from '../../store/voiceStore';
import { useLogLabels } from '../me/useLogLabels';
import { PlaybackProgress } from './PlaybackProgress';

function PlayButton({ recording, isPlaying }) {
  const { t } = useTranslation();
  const playRecording = usePlaybackStore((state) => state.playRecording);
  const pausePlayback = usePlaybackStore((state) => state.pausePlayback);
  const action = isPlaying ? 'pause' : 'play';

  return (
    <IconButton
      icon={action}
      variant="tile"
      tone="blue"
      label={t(`me.voices.${action}`, { name: recording.name })}
      onPress={isPlaying ? pausePlayback : () => playRecording(recording)}
    />
  );
}

export function RecordingRow({ recording }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getDayLabel } = useLogLabels();
  const { id, name, speaker, durationSec, createdAt } = recording;
  const hasAudio = useHasAudio(recording);
  const playback = usePlaybackStore((state) => (state.playback?.recordingId === id ? state.playback : null));
  const hasProblem = !hasAudio || playback?.hasFailed;

  return (
    <ListRow
      leading={
        hasAudio ? (
          <PlayButton recording={recording} isPlaying={playback?.isPlaying} />
        ) : (
          <IconTile icon="volume-off" tone="grey" />
        )
      }
      title={name}
      subtitle={joinLabels(formatTimer(durationSec), getDayLabel(toDateString(createdAt)), speaker)}
      trailing={
        <IconButton
          icon="pencil-outline"
          tone="grey"
          label={t('me.voices.edit', { name })}
          onPress={() => navigation.navigate('RecordingForm', { id })}
        />
      }
    >
      {hasProblem && (
        <AppText variant="caption" color="amber">
          {hasAudio ? t('me.voices.playbackFailed') : t('me.voices.fileMissing')}
        </AppText>
      )}
      {playback && !hasProblem && (
        <PlaybackProgress recording={recording} positionSec={playback.positionSec} />
      )}
    </ListRow>
  );
}
