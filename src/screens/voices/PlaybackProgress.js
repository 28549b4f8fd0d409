import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { RADII, SPACING, TONES } from '../../constants/theme';
import { formatTimer } from '../../domain/duration';

export function PlaybackProgress({ recording, positionSec }) {
  const percentage = Math.min(100, Math.round((positionSec / recording.durationSec) * 100));
  return (
    <View style={styles.progress}>
      <View
        role="progressbar"
        aria-label={recording.name}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${percentage}%` }]} />
      </View>
      <AppText variant="chip" color="blue" style={styles.position}>
        {formatTimer(positionSec)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.xs },
  track: {
    flex: 1,
    flexDirection: 'row',
    height: 6,
    borderRadius: RADII.round,
    backgroundColor: TONES.blue.tint,
  },
  fill: { borderRadius: RADII.round, backgroundColor: TONES.blue.color },
  position: { fontVariant: ['tabular-nums'] },
});
