import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { useIsNarrowWindow } from './windowLayout';

/** The large title at the start of a tab's content, with an optional `overline` and `action`. */
export function TabTitle({ title, overline, action }) {
  const titleVariant = useIsNarrowWindow() ? 'heading' : 'title';

  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        {overline && (
          <AppText variant="caption" color="secondary">
            {overline}
          </AppText>
        )}
        <AppText variant={titleVariant} role="heading" maxFontSizeMultiplier={1.4}>
          {title}
        </AppText>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
  },
  texts: { flexShrink: 1, paddingHorizontal: SPACING.xs },
});
