import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip, ChipRow } from '../../components/Chip';
import { DateTile } from '../../components/DateTile';
import { ListRow } from '../../components/ListRow';
import { useTaskLabels } from '../../components/tasks/useTaskLabels';
import { SPACING } from '../../constants/theme';

/** A bundled task's window as calendar dates, what it is counted from, and its status. */
export function TaskDateCard({ item, tone }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getStatusChipProps, getDateRangeLabel, getBasisLabel } = useTaskLabels();
  const { window, task } = item;
  const chips = (
    <ChipRow style={styles.chips}>
      <Chip {...getStatusChipProps(item)} />
    </ChipRow>
  );

  return (
    <Card tone={tone} hasPadding={false}>
      {window ? (
        <ListRow
          leading={<DateTile date={window.endDate} tone={tone} />}
          title={getDateRangeLabel(window)}
          subtitle={task.dateNote}
        >
          <AppText variant="caption" color="secondary">
            {getBasisLabel(task.windowAnchor, window)}
          </AppText>
          {chips}
        </ListRow>
      ) : (
        <ListRow
          icon="calendar-edit"
          tone={tone}
          title={t('home.noDate.action')}
          subtitle={t('plan.task.noDate')}
          onPress={() => navigation.navigate('DueDateSettings')}
        >
          {item.status !== 'open' && chips}
        </ListRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  chips: { marginTop: SPACING.xs },
});
