// The parts of a timeline with five evenly spaced ticks. A position counts ticks: 0 is the first, 4 the last, and
// the track extends half a step beyond both.
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING, TONES } from '../../constants/theme';
import { AppText } from '../AppText';

const TICK_POSITIONS = [0, 1, 2, 3, 4];
const TRACK_HEIGHT = 16;
const DOT_SIZE = 10;

export const TRACK_END = 4.5;

const toPercent = (stepCount) => `${(stepCount / TICK_POSITIONS.length) * 100}%`;
const getOffsetStyle = (position) => ({ start: toPercent(position + 0.5) });

/** The five tick `labels`. The one at `highlightIndex` stands out. */
export function TimelineAxis({ labels, highlightIndex }) {
  return (
    <View aria-hidden style={styles.axis}>
      {labels.map((label, index) => (
        <View key={index} style={styles.tick}>
          <AppText
            variant="chip"
            color={index === highlightIndex ? 'coral' : 'secondary'}
            isCentered
            maxFontSizeMultiplier={1.1}
          >
            {label}
          </AppText>
          <View style={[styles.tickMark, index === highlightIndex && styles.highlightedTickMark]} />
        </View>
      ))}
    </View>
  );
}

/** A labelled track with `bars` (`{ start, end, isFaded? }`) and `dots` (positions). */
export function TimelineRow({ title, caption, tone, bars = [], dots = [] }) {
  const { color, tint } = TONES[tone];

  return (
    <View style={styles.row}>
      <View style={styles.labels}>
        <AppText variant="small" weight="medium" style={styles.label}>
          {title}
        </AppText>
        <AppText variant="caption" color="secondary" style={styles.label}>
          {caption}
        </AppText>
      </View>
      <View aria-hidden style={[styles.track, { backgroundColor: tint }]}>
        {TICK_POSITIONS.map((position) => (
          <View key={position} style={[styles.gridLine, getOffsetStyle(position)]} />
        ))}
        {bars.map(({ start, end, isFaded }) => (
          <View
            key={start}
            style={[
              styles.bar,
              getOffsetStyle(start),
              { width: toPercent(end - start), backgroundColor: color },
              isFaded && styles.fadedBar,
            ]}
          />
        ))}
        {dots.map((position) => (
          <View key={position} style={[styles.dot, getOffsetStyle(position), { backgroundColor: color }]} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', alignItems: 'flex-end', borderBottomWidth: 2, borderColor: COLORS.rule },
  tick: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  tickMark: { width: 2, height: 8, backgroundColor: COLORS.rule },
  highlightedTickMark: { backgroundColor: TONES.coral.color },
  row: { gap: 6 },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  label: { flexShrink: 1 },
  track: { height: TRACK_HEIGHT, borderRadius: RADII.round },
  gridLine: {
    position: 'absolute',
    width: 2,
    height: '100%',
    marginStart: -1,
    backgroundColor: COLORS.surface,
  },
  bar: { position: 'absolute', height: '100%', borderRadius: RADII.round },
  fadedBar: { opacity: 0.4 },
  dot: {
    position: 'absolute',
    top: (TRACK_HEIGHT - DOT_SIZE) / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginStart: -DOT_SIZE / 2,
    borderRadius: RADII.round,
  },
});
