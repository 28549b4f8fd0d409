import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CheckMark } from '../../components/CheckMark';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { openPlanItem, TaskCaption } from '../../components/tasks/TaskRow';
import { useHasLargeText } from '../../components/windowLayout';
import { SPACING } from '../../constants/theme';

export function SelectableTaskRow({ item, isSelected, onToggle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();

  return (
    <View style={styles.row}>
      <ListRow
        role="checkbox"
        aria-checked={isSelected}
        picture={<CheckMark isChecked={isSelected} isSquare tone="blue" />}
        overline={!item.isPersonal && t(`plan.parents.${item.task.parent}`)}
        title={item.task.title}
        trailing={null}
        onPress={onToggle}
        style={[styles.selection, !hasLargeText && styles.selectionBesideButton]}
      >
        <TaskCaption item={item} />
      </ListRow>
      <View style={hasLargeText && styles.cornerButton}>
        <IconButton
          icon="information-outline"
          tone="blue"
          label={t('plan.review.openTask', { title: item.task.title })}
          onPress={() => openPlanItem(navigation, item)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: SPACING.xs },
  selection: { flex: 1 },
  selectionBesideButton: { paddingEnd: 0 },
  // With large text the check mark has its own line, whose end is free.
  cornerButton: { position: 'absolute', top: 0, end: SPACING.xs },
});
