import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../constants/theme';
import { useProfileStore } from '../../store/profileStore';
import { AppText } from '../AppText';
import { CheckMark } from '../CheckMark';
import { Chip } from '../Chip';
import { TermSpan } from '../content/RichText';
import { ListRow } from '../ListRow';
import { Touchable } from '../Touchable';
import { useChangeTaskStatus } from './useChangeTaskStatus';
import { useTaskLabels } from './useTaskLabels';

export function openPlanItem(navigation, item) {
  navigation.navigate(item.isPersonal ? 'PersonalTask' : 'Task', { id: item.id });
}

/** The line under a task's title: its German term and its weeks. */
export function TaskCaption({ item }) {
  const { t } = useTranslation();
  const { getWeeksLabel } = useTaskLabels();
  const weeksLabel = !item.isPersonal && getWeeksLabel(item);

  return (
    <AppText variant="caption" color="secondary">
      {item.isPersonal ? (
        t('plan.personal.caption')
      ) : (
        <>
          <TermSpan termId={item.task.termId} isStatic />
          {weeksLabel && ` • ${weeksLabel}`}
        </>
      )}
    </AppText>
  );
}

/** A plan item that can be completed in place or opened. `isCompact` shows only its title and timing. */
export function TaskRow({ item, isCompact = false }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const role = useProfileStore((state) => state.profile.role);
  const changeStatus = useChangeTaskStatus();
  const statusChipProps = useTaskLabels().getStatusChipProps(item);
  const isOtherParentsTask = !item.isPersonal && ![role, 'both'].includes(item.task.parent);
  const isDone = item.status === 'done';

  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={isDone}
        aria-label={item.task.title}
        onPress={() => changeStatus([item], isDone ? 'open' : 'done')}
        style={styles.checkbox}
      >
        <CheckMark isChecked={isDone} />
      </Touchable>
      <ListRow
        title={item.task.title}
        titleColor={item.status === 'open' ? 'primary' : 'secondary'}
        overline={isOtherParentsTask && t(`plan.parents.${item.task.parent}`)}
        subtitle={isCompact && statusChipProps.label}
        onPress={() => openPlanItem(navigation, item)}
        style={styles.details}
      >
        {!isCompact && <TaskCaption item={item} />}
        {!isCompact && <Chip {...statusChipProps} style={styles.chip} />}
      </ListRow>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  checkbox: { width: SIZES.button, alignItems: 'center', justifyContent: 'center' },
  details: { flex: 1, paddingHorizontal: 0, paddingEnd: SPACING.md },
  chip: { marginTop: SPACING.xs },
});
