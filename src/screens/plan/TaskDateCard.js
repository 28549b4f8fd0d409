import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { DateTile } from '../../components/DateTile';
import { ListRow } from '../../components/ListRow';
import { useTaskLabels } from '../../components/tasks/useTaskLabels';
import { SPACING } from '../../constants/theme';
import { SetDueDateCard } from './SetDueDateCard';

/** A bundled task's window as calendar dates, its status, and what the dates are counted from. */
export function TaskDateCard({ item, tone }) {
  const { t } = useTranslation();
  const { getStatusChipProps, getDateRangeLabel, getBasisLabel } = useTaskLabels();
  const { window, task } = item;
  const statusChip = <Chip {...getStatusChipProps(item)} style={styles.chip} />;

  if (!window) {
    return (
      <SetDueDateCard tone={tone} subtitle={t('plan.task.noDate')}>
        {item.status !== 'open' && statusChip}
      </SetDueDateCard>
    );
  }

  // The chip of an upcoming task only repeats the dates of the title.
  const isChipRedundant = item.timing === 'upcoming' && !window.isProvisional;

  return (
    <Card tone={tone} hasPadding={false}>
      <ListRow picture={<DateTile date={window.endDate} tone={tone} />} title={getDateRangeLabel(window)}>
        {!isChipRedundant && statusChip}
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
