import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { useFontScale } from '../../components/windowLayout';
import { SCRIPT_FONTS } from '../../constants/fonts';
import { COLORS, SPACING, TEXT_VARIANTS, TONES } from '../../constants/theme';
import { getLabelledIndexes, getWeightAxisRange } from '../../domain/weightChart';
import { useLocale } from '../../i18n/LocaleProvider';
import { useLogLabels } from '../me/useLogLabels';

const CHART_HEIGHT = 190;
/** The chart reaches into the card's padding, because it brings a margin of its own. */
const CHART_OUTSET = 10;
const WEIGHT_AXIS_WIDTH = 60;
const DATE_LABEL_WIDTH = 64;
const MAX_LABEL_SCALE = 1.2;
const MAX_DOT_COUNT = 24;

const SERIES = [{ yKey: 'kg', color: TONES.violet.color, strokeWidth: 3 }];
const DOTS = { radius: 4 };
const ACTIVE_DOT = { radius: 6, fill: 'series' };

function createChartTheme(script, labelScale) {
  return {
    background: COLORS.surface,
    plotBackground: COLORS.surface,
    grid: COLORS.divider,
    axis: COLORS.divider,
    text: COLORS.secondaryText,
    mutedText: COLORS.secondaryText,
    typography: {
      fontFamily: SCRIPT_FONTS[script].faces.regular.fontFamily ?? 'sans-serif',
      axisLabelSize: TEXT_VARIANTS.chip.fontSize * labelScale,
    },
  };
}

/** The line through `points` on a time axis, which runs left to right in every language. */
export function WeightChart({ points, selectedPoint, onSelect }) {
  const { t } = useTranslation();
  const { script, formatDate, formatNumber } = useLocale();
  const { getWeightLabel } = useLogLabels();
  // SVG text does not follow the phone's font scale by itself.
  const labelScale = Math.min(useFontScale(), MAX_LABEL_SCALE);
  const width = useWindowDimensions().width - 4 * SPACING.lg + 2 * CHART_OUTSET;
  // The library spaces labels by index, which lets them overlap on an uneven time axis.
  const labelledIndexes = getLabelledIndexes(
    points,
    (DATE_LABEL_WIDTH * labelScale) / (width - WEIGHT_AXIS_WIDTH),
  );
  const description = t(points.length === 1 ? 'me.weight.chart.point' : 'me.weight.chart.line', {
    firstWeight: getWeightLabel(points[0].kg),
    firstDate: formatDate(points[0].date, 'fullDate'),
    lastWeight: getWeightLabel(points.at(-1).kg),
    lastDate: formatDate(points.at(-1).date, 'fullDate'),
  });

  /** An unlabelled point repeats the previous label, which the 'skip' strategy then does not draw. */
  function formatDateLabel(_, index) {
    const { date } = points[labelledIndexes.findLast((labelledIndex) => labelledIndex <= index)];
    return formatDate(date, 'chartDate');
  }

  return (
    <View style={[styles.chart, { direction: 'ltr' }]}>
      <LineChart
        data={points}
        xKey="time"
        series={SERIES}
        width={width}
        height={CHART_HEIGHT}
        theme={createChartTheme(script, labelScale)}
        yDomain={getWeightAxisRange(points)}
        area
        showHorizontalGridLines
        legend={false}
        dots={points.length <= MAX_DOT_COUNT && DOTS}
        activeDot={ACTIVE_DOT}
        labelStrategy="skip"
        formatXLabel={formatDateLabel}
        formatYLabel={(kg) => formatNumber(Math.round(kg * 10) / 10)}
        selectedIndex={points.indexOf(selectedPoint)}
        interaction={{
          mode: 'tap',
          deselectOnOutsidePress: false,
          onSelect: ({ index }) => onSelect(points[index]),
        }}
        accessibilityLabel={description}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { marginHorizontal: -CHART_OUTSET },
});
