import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useTaskLabels } from '../../components/tasks/useTaskLabels';
import { PATH_APPEARANCES } from '../../constants/appearances';
import { COLORS, RADII, SPACING, TONES } from '../../constants/theme';
import { useToday } from '../../store/clockStore';

/** One date of the timeline. Its marker is filled once the date has begun. */
export function KeyDateEntry({ keyDate: { id, item, window }, isFirst, isLast }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getDateRangeLabel, getStatusChipProps } = useTaskLabels();
  const { icon, tone } = PATH_APPEARANCES[item.path];
  const hasBegun = useToday() >= window.startDate && !window.isProvisional;
  const hasStatusChip = item.status !== 'open' || item.timing === 'overdue';

  return (
    <View style={styles.entry}>
      <View style={styles.rail}>
        <View style={[styles.line, isFirst && styles.hiddenLine]} />
        <View style={[styles.marker, hasBegun && { backgroundColor: TONES[tone].color }]}>
          <Icon name={icon} size={16} color={hasBegun ? COLORS.inverseText : TONES[tone].color} />
        </View>
        <View style={[styles.line, isLast && styles.hiddenLine]} />
      </View>
      <Card hasPadding={false} style={styles.card}>
        <ListRow
          title={getDateRangeLabel(window)}
          titleColor={tone}
          onPress={() => navigation.navigate('Task', { id: item.id })}
        >
          <AppText variant="label">{t(`plan.keyDates.${id}.title`)}</AppText>
          <AppText variant="caption" color="secondary">
            {t(`plan.keyDates.${id}.basis`)}
          </AppText>
          {hasStatusChip && <Chip {...getStatusChipProps(item)} style={styles.chip} />}
          {!hasStatusChip && window.isProvisional && (
            <Chip label={t('plan.keyDates.provisional')} style={styles.chip} />
          )}
        </ListRow>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: 10 },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 3, backgroundColor: COLORS.surface },
  hiddenLine: { backgroundColor: COLORS.transparent },
  marker: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    backgroundColor: COLORS.surface,
  },
  card: { flex: 1, marginVertical: 5 },
  chip: { marginTop: SPACING.xs },
});
