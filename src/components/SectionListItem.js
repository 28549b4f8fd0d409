import { StyleSheet } from 'react-native';
import { SPACING } from '../constants/theme';
import { GroupedRow } from './RowGroup';
import { SectionHeader } from './SectionHeader';

/**
 * Flattens `sections` (`{ id, title, note?, rows }`, each row with an `id`) for a `ListScreen`. Sections without
 * rows are left out.
 */
export function flattenSections(sections) {
  return sections
    .filter(({ rows }) => rows.length > 0)
    .flatMap(({ id, title, note, rows }) => [
      { id, type: 'header', title, note },
      ...rows.map((row, index) => ({
        id: `${id}/${row.id}`,
        type: 'row',
        row,
        isFirst: index === 0,
        isLast: index === rows.length - 1,
      })),
    ]);
}

export const getSectionItemType = (item) => item.type;

/** One item of `flattenSections`: a heading, or `renderRow(row)` inside its section's card. */
export function SectionListItem({ item, renderRow }) {
  if (item.type === 'header')
    return <SectionHeader title={item.title} note={item.note} style={styles.header} />;

  return (
    <GroupedRow isFirst={item.isFirst} isLast={item.isLast}>
      {renderRow(item.row)}
    </GroupedRow>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.md },
});
