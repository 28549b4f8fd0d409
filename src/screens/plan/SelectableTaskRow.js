import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CheckMark } from '../../components/CheckMark';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { openPlanItem, TaskCaption } from '../../components/tasks/TaskRow';
import { SPACING } from '../../constants/theme';

export function SelectableTaskRow({ item, isSelected, onToggle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.row}>
      <ListRow
        role="checkbox"
        aria-checked={isSelected}
        leading={<CheckMark isChecked={isSelected} isSquare tone="blue" />}
        overline={!item.isPersonal && t(`plan.parents.${item.task.parent}`)}
        title={item.task.title}
        trailing={null}
        onPress={onToggle}
        style={styles.selection}
      >
        <TaskCaption item={item} />
      </ListRow>
      <IconButton
        icon="information-outline"
        tone="blue"
        label={t('plan.review.openTask', { title: item.task.title })}
        onPress={() => openPlanItem(navigation, item)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: SPACING.xs },
  selection: { flex: 1, paddingEnd: 0 },
});
