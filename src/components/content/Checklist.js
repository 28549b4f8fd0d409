import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../constants/theme';
import { useChecklistStore, useTickedItemIds } from '../../store/checklistStore';
import { useRecord } from '../../store/contentHooks';
import { useTryWrite } from '../../store/useTryWrite';
import { AppText } from '../AppText';
import { CheckMark } from '../CheckMark';
import { Chip } from '../Chip';
import { Touchable } from '../Touchable';
import { RichText } from './RichText';

function ChecklistItem({ markup, isTicked, onToggle }) {
  return (
    <Touchable role="checkbox" aria-checked={isTicked} onPress={onToggle} style={styles.row}>
      <CheckMark isChecked={isTicked} isSquare />
      <RichText markup={markup} color={isTicked ? 'secondary' : 'primary'} isStatic style={styles.text} />
    </Touchable>
  );
}

/** A bundled checklist whose ticks are stored on this phone. */
export function Checklist({ checklistId }) {
  const { t } = useTranslation();
  const tryWrite = useTryWrite();
  const { title, itemIds, items } = useRecord('checklists', checklistId);
  const tickedItemIds = useTickedItemIds(checklistId);
  const setTick = useChecklistStore((state) => state.setTick);
  const doneCount = itemIds.filter((itemId) => tickedItemIds.includes(itemId)).length;

  return (
    <View>
      <View style={[styles.row, styles.header]}>
        <AppText variant="label" role="heading" aria-level={2} style={styles.title}>
          {title}
        </AppText>
        <Chip
          label={t('common.countOfTotal', { doneCount, totalCount: itemIds.length })}
          tone={doneCount === itemIds.length ? 'green' : 'grey'}
          style={styles.count}
        />
      </View>
      {itemIds.map((itemId) => {
        const isTicked = tickedItemIds.includes(itemId);
        const toggleTick = () => tryWrite(() => setTick({ checklistId, itemId }, !isTicked));
        return (
          <ChecklistItem key={itemId} markup={items[itemId]} isTicked={isTicked} onToggle={toggleTick} />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.touchTarget,
    paddingVertical: 6,
  },
  header: { flexWrap: 'wrap', rowGap: SPACING.xs },
  title: { flexGrow: 1, flexBasis: '66%' },
  text: { flex: 1, minWidth: 0 },
  count: { alignSelf: 'center' },
});
