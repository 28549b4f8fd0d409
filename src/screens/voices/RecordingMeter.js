import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { RADII, SPACING, TONES } from '../../constants/theme';
import { formatTimer } from '../../domain/duration';
import { LEVEL_HISTORY_LENGTH, useVoiceStore } from '../../store/voiceStore';

const BAR_WIDTH = 4;

function LevelBars({ levels, color, height }) {
  const paddedLevels = [...Array(LEVEL_HISTORY_LENGTH - levels.length).fill(0), ...levels];
  return (
    <View style={[styles.bars, { height }]} aria-hidden>
      {paddedLevels.map((level, index) => (
        <View
          key={index}
          style={[styles.bar, { backgroundColor: color, height: Math.max(BAR_WIDTH, level * height) }]}
        />
      ))}
    </View>
  );
}

/** The time and recent levels of the running recording: large, or with `isCompact` on one line. */
export function RecordingMeter({ tone, isCompact = false }) {
  const { t } = useTranslation();
  const progress = useVoiceStore((state) => state.progress);
  if (!progress) return null;

  return (
    <View style={isCompact ? styles.compact : styles.large}>
      <Chip icon="record" tone={tone} label={t('me.voices.recording')} style={styles.chip} />
      <AppText
        variant={isCompact ? 'label' : 'display'}
        color={isCompact ? tone : 'primary'}
        role="timer"
        isCentered
        style={styles.time}
      >
        {formatTimer(progress.durationSec)}
      </AppText>
      <LevelBars levels={progress.levels} color={TONES[tone].color} height={isCompact ? 32 : 120} />
    </View>
  );
}

const styles = StyleSheet.create({
  large: { gap: SPACING.lg, paddingVertical: SPACING.lg },
  compact: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md },
  chip: { alignSelf: 'center' },
  time: { fontVariant: ['tabular-nums'] },
  bars: {
    flexGrow: 1,
    minWidth: 160,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  bar: { width: BAR_WIDTH, borderRadius: RADII.round },
});
