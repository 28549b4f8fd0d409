import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING, TONES } from '../../constants/theme';
import { joinLabels } from '../../i18n/formats';
import { AppText } from '../AppText';
import { useIsSingleColumn } from '../windowLayout';
import { RichText } from './RichText';

/** The markup length above which a cell would wrap into a tall, narrow strip. */
const MAX_COLUMN_CELL_LENGTH = 120;
const WIDE_CHARACTERS = /[\u3000-\u9fff]/g;

/** A Chinese or Japanese character is as wide as two Latin letters. */
const isLongCell = (cell) => cell.replace(WIDE_CHARACTERS, '__').length > MAX_COLUMN_CELL_LENGTH;

/** With long cells or in a single-column layout, the cells of each row stack, and one header names them in order. */
export function Table({ columns, rows, tone }) {
  const isStacked = useIsSingleColumn() || rows.flat().some(isLongCell);
  const headers = isStacked ? [joinLabels(...columns)] : columns;
  const rowStyle = [styles.row, isStacked && styles.stackedRow];
  const cellStyle = !isStacked && styles.cell;

  return (
    <View role="table" style={styles.table}>
      <View role="row" style={[rowStyle, { backgroundColor: TONES[tone].tint }]}>
        {headers.map((column, columnIndex) => (
          <View key={columnIndex} role="columnheader" style={cellStyle}>
            <AppText variant="caption" weight="medium" color={tone}>
              {column}
            </AppText>
          </View>
        ))}
      </View>
      {rows.map((cells, rowIndex) => (
        <View key={rowIndex} role="row" style={[rowStyle, styles.bodyRow]}>
          {cells.map((cell, columnIndex) => (
            <View key={columnIndex} role="cell" style={cellStyle}>
              <RichText markup={cell} variant="small" weight={columnIndex === 0 ? 'medium' : 'regular'} />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { borderRadius: RADII.tile, borderWidth: 1, borderColor: COLORS.divider, overflow: 'hidden' },
  row: { flexDirection: 'row', gap: SPACING.md, paddingHorizontal: SPACING.md, paddingVertical: 10 },
  stackedRow: { flexDirection: 'column', gap: SPACING.xs },
  bodyRow: { borderTopWidth: 1, borderColor: COLORS.divider },
  cell: { flex: 1 },
});
