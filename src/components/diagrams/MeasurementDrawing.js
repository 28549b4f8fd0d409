import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import { SKIN_COLORS, TONES } from '../../constants/theme';
import { useLocale } from '../../i18n/LocaleProvider';
import { Illustration } from '../Illustration';

const DRAWING_SIZE = 136;

/** Each kind of line differs in both colour and pattern. */
const LINE_PROPS = {
  solid: { stroke: TONES.blue.color },
  dashed: { stroke: TONES.green.color, strokeDasharray: '4 4' },
  dotted: { stroke: TONES.coral.color, strokeDasharray: '0.1 4' },
};

function MeasurementLine({ path, line }) {
  return <Path d={path} fill="none" strokeWidth={2.2} strokeLinecap="round" {...LINE_PROPS[line]} />;
}

function BodySection({ id, section }) {
  const gradientId = `skin-${id}`;

  return (
    <>
      <Defs>
        <RadialGradient id={gradientId} cx="38%" cy="32%" r="75%">
          <Stop offset="0" stopColor={SKIN_COLORS.light} />
          <Stop offset="1" stopColor={SKIN_COLORS.shade} />
        </RadialGradient>
      </Defs>
      <Circle cx={50} cy={50} r={50} fill={TONES.coral.tint} />
      <Path d={section.outline} fill={`url(#${gradientId})`} />
      <Path
        d={section.details}
        fill="none"
        stroke={SKIN_COLORS.detail}
        strokeWidth={2}
        strokeLinecap="round"
      />
    </>
  );
}

/** One of `MEASUREMENT_VIEWS` with its lines. It holds no text, so Arabic mirrors it whole. */
export function MeasurementDrawing({ view }) {
  const { isRightToLeft } = useLocale();

  return (
    <View aria-hidden style={[styles.drawing, isRightToLeft && styles.mirrored]}>
      {view.image && <Illustration source={view.image} size={DRAWING_SIZE} />}
      <Svg viewBox="0 0 100 100" width={DRAWING_SIZE} height={DRAWING_SIZE} style={StyleSheet.absoluteFill}>
        {view.section && <BodySection id={view.id} section={view.section} />}
        {view.measurements.map(({ termId, path, line }) => (
          <MeasurementLine key={termId} path={path} line={line} />
        ))}
      </Svg>
    </View>
  );
}

/** A sample of a kind of `line`, for the legend. */
export function LineSample({ line }) {
  return (
    <View aria-hidden>
      <Svg viewBox="0 0 16 4" width={22} height={6}>
        <MeasurementLine path="M1.5 2 H14.5" line={line} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { width: DRAWING_SIZE, height: DRAWING_SIZE },
  mirrored: { transform: [{ scaleX: -1 }] },
});
