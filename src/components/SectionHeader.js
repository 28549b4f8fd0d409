import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { Button } from './Button';

/** A heading between cards, followed by a short `note` or by an action. */
export function SectionHeader({ title, note, actionLabel, onAction, style }) {
  return (
    <View style={[styles.header, style]}>
      <AppText variant="section" role="heading" aria-level={2} style={styles.title}>
        {title}
      </AppText>
      {note ? (
        <AppText variant="caption" color="secondary">
          {note}
        </AppText>
      ) : null}
      {actionLabel && <Button variant="text" label={actionLabel} onPress={onAction} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  title: { flexShrink: 1 },
  action: { marginVertical: -10, marginHorizontal: -SPACING.sm },
});
