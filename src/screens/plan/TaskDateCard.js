import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { DateTile } from '../../components/DateTile';
import { ListRow } from '../../components/ListRow';
import { useTaskLabels } from '../../components/tasks/useTaskLabels';
import { SPACING } from '../../constants/theme';

/** A bundled task's window as calendar dates, its status, and what the dates are counted from. */
export function TaskDateCard({ item, tone }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getStatusChipProps, getDateRangeLabel, getBasisLabel } = useTaskLabels();
  const { window, task } = item;
  const statusChip = <Chip {...getStatusChipProps(item)} style={styles.chip} />;

  if (!window) {
    return (
      <Card tone={tone} hasPadding={false}>
        <ListRow
          icon="calendar-edit"
          tone={tone}
          title={t('home.noDate.action')}
          subtitle={t('plan.task.noDate')}
          onPress={() => navigation.navigate('DueDateSettings')}
        >
          {item.status !== 'open' && statusChip}
        </ListRow>
      </Card>
    );
  }

  return (
    <Card tone={tone} hasPadding={false}>
      <ListRow picture={<DateTile date={window.endDate} tone={tone} />} title={getDateRangeLabel(window)}>
        {statusChip}
      </ListRow>
      <View style={styles.notes}>
        {task.dateNote && <AppText variant="small">{task.dateNote}</AppText>}
        <AppText variant="caption" color="secondary">
          {getBasisLabel(task.windowAnchor, window)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  chip: { marginTop: SPACING.xxs },
  notes: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
