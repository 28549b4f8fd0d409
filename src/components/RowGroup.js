import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../constants/theme';
import { Card } from './Card';

function Divider() {
  return <View style={styles.divider} />;
}

/** A card of rows with dividers between them. */
export function RowGroup({ children, ...cardProps }) {
  return (
    <Card hasPadding={false} {...cardProps}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

/** One row of a virtualized list. Consecutive ones look like a `RowGroup`. */
export function GroupedRow({ isFirst, isLast, children }) {
  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  divider: { height: 1, marginHorizontal: SPACING.lg, backgroundColor: COLORS.divider },
  row: { backgroundColor: COLORS.surface },
  firstRow: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastRow: {
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
    marginBottom: SPACING.md,
  },
});
