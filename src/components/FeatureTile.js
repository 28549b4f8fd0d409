import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconTile } from './IconTile';

/** An entry point in a `FeatureGrid`. */
export function FeatureTile({ icon, tone, title, subtitle, onPress }) {
  return (
    <Card tone={tone} onPress={onPress} style={styles.tile}>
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

/** Two tiles per line, or one on a narrow screen. */
export function FeatureGrid({ children }) {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  tile: { flexGrow: 1, flexBasis: 156, gap: 10, padding: 14 },
  texts: { gap: SPACING.xxs },
});
