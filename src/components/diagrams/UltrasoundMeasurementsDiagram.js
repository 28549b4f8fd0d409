import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, SIZES, SPACING } from '../../constants/theme';
import { useRecord } from '../../store/contentHooks';
import { useShowTerm } from '../../store/overlayStore';
import { useHasPregnancyEnded } from '../../store/profileStore';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import { useLargeTextItemStyle } from '../windowLayout';
import { DiagramFrame } from './DiagramFrame';
import { LineSample, MeasurementDrawing } from './MeasurementDrawing';
import { MEASUREMENT_VIEWS } from './measurementViews';

function LegendEntry({ termId, line }) {
  const showTerm = useShowTerm();
  const term = useRecord('glossary', termId);

  return (
    <Touchable onPress={() => showTerm(termId)} style={styles.entry}>
      <View style={styles.entryHeader}>
        <LineSample line={line} />
        <AppText variant="label" color="blue" isGerman>
          {term.germanTerm}
        </AppText>
      </View>
      <AppText variant="caption" color="secondary">
        {term.translation}
      </AppText>
    </Touchable>
  );
}

export function UltrasoundMeasurementsDiagram() {
  const { t } = useTranslation();
  const hasPregnancyEnded = useHasPregnancyEnded();
  const largeTextStyle = useLargeTextItemStyle();
  const views = MEASUREMENT_VIEWS.filter(({ image }) => !(image && hasPregnancyEnded));

  return (
    <DiagramFrame diagramId="ultrasoundMeasurements" note={t('learn.diagrams.ultrasoundMeasurements.note')}>
      {views.map((view) => (
        <View key={view.id} style={styles.view}>
          <AppText variant="small" weight="medium">
            {t(`learn.diagrams.ultrasoundMeasurements.views.${view.id}`)}
          </AppText>
          <View style={styles.row}>
            <MeasurementDrawing view={view} />
            <View style={[styles.legend, largeTextStyle]}>
              {view.measurements.map(({ termId, line }) => (
                <LegendEntry key={termId} termId={termId} line={line} />
              ))}
            </View>
          </View>
        </View>
      ))}
    </DiagramFrame>
  );
}

const styles = StyleSheet.create({
  view: { gap: SPACING.sm, paddingTop: SPACING.md, borderTopWidth: 1, borderColor: COLORS.divider },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.lg },
  legend: { flexGrow: 1, flexBasis: 100, gap: SPACING.sm },
  entry: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
  entryHeader: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
