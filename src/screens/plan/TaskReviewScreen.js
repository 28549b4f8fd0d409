import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { TailoringRow } from '../../components/tasks/PlanToolRows';
import { useChangeTaskStatus } from '../../components/tasks/useChangeTaskStatus';
import { SPACING } from '../../constants/theme';
import { getItemsWithTiming } from '../../domain/planItems';
import { isProposedForSkipping } from '../../domain/tailoring';
import { usePlanItems } from '../../store/planStore';
import { useProfile } from '../../store/profileStore';
import { SelectableTaskRow } from './SelectableTaskRow';

function useReviewItems(listId) {
  const items = usePlanItems();
  const { tailoringAnswers } = useProfile();
  if (listId === 'overdue') return getItemsWithTiming(items, 'overdue');
  return items.filter(
    (item) => item.status === 'open' && isProposedForSkipping(item.task, tailoringAnswers ?? {}),
  );
}

/** Marks several tasks at once. The route's `id` is 'overdue', or 'tailoring' for the preselected proposals. */
export function TaskReviewScreen({ navigation, route }) {
  const { t } = useTranslation();
  const changeStatus = useChangeTaskStatus();
  const { tailoringAnswers } = useProfile();
  const listId = route.params.id;
  const isOverdueList = listId === 'overdue';
  const items = useReviewItems(listId);
  const itemIds = items.map((item) => item.id);
  const [selectedIds, setSelectedIds] = useState(isOverdueList ? [] : itemIds);
  const selectedItems = items.filter((item) => selectedIds.includes(item.id));
  const areAllSelected = selectedItems.length === items.length;

  function toggleSelection(id) {
    setSelectedIds(
      selectedIds.includes(id) ? selectedIds.filter((selectedId) => selectedId !== id) : [...selectedIds, id],
    );
  }

  async function applyStatus(status) {
    const isSaved = await changeStatus(selectedItems, status);
    if (isSaved && !isOverdueList) navigation.goBack();
  }

  if (items.length === 0) {
    return (
      <Screen
        title={t(`plan.review.${listId}.title`)}
        footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
      >
        <EmptyState
          spot="allDone"
          title={t(`plan.review.${listId}.emptyTitle`)}
          message={t(`plan.review.${listId}.emptyMessage`)}
        />
      </Screen>
    );
  }

  const buttonProps = { disabled: selectedItems.length === 0, style: styles.action };
  const footer = (
    <View style={styles.actions}>
      <Button
        {...buttonProps}
        variant={isOverdueList ? 'surface' : 'primary'}
        label={isOverdueList ? t('plan.task.skip') : t('plan.review.tailoring.skip')}
        onPress={() => applyStatus('skipped')}
      />
      {isOverdueList && (
        <Button {...buttonProps} label={t('plan.task.markDone')} onPress={() => applyStatus('done')} />
      )}
    </View>
  );

  return (
    <Screen title={t(`plan.review.${listId}.title`)} footer={footer}>
      <AppText style={styles.message}>{t(`plan.review.${listId}.message`)}</AppText>
      {!tailoringAnswers && (
        <RowGroup>
          <TailoringRow />
        </RowGroup>
      )}
      <SectionHeader
        title={t('plan.review.selection', { selectedCount: selectedItems.length, totalCount: items.length })}
        actionLabel={areAllSelected ? t('plan.review.selectNone') : t('plan.review.selectAll')}
        onAction={() => setSelectedIds(areAllSelected ? [] : itemIds)}
      />
      <RowGroup>
        {items.map((item) => (
          <SelectableTaskRow
            key={item.id}
            item={item}
            isSelected={selectedIds.includes(item.id)}
            onToggle={() => toggleSelection(item.id)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: SPACING.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: SPACING.sm },
});
