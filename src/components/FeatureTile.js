import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { useHasLargeText, useIsSingleColumn } from './windowLayout';

/** An entry point in a `FeatureGrid`. */
export function FeatureTile({ icon, tone, title, subtitle, onPress }) {
  const isSingleColumn = useIsSingleColumn();
  const hasLargeText = useHasLargeText();
  const isRow = isSingleColumn && !hasLargeText;

  return (
    <Card
      tone={tone}
      onPress={onPress}
      style={[styles.tile, isSingleColumn && styles.fullWidth, isRow && styles.row]}
    >
      <IconTile icon={icon} tone={tone} isSolid />
      <View style={styles.texts}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="caption" color="secondary">
          {subtitle}
        </AppText>
      </View>
    </Card>
  );
}

/** Two tiles per line, or one on a narrow screen and with large text. */
export function FeatureGrid({ children }) {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  tile: { flexGrow: 1, flexBasis: 156, gap: 10, padding: 14 },
  fullWidth: { flexBasis: '100%' },
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flexShrink: 1, gap: SPACING.xxs },
});
