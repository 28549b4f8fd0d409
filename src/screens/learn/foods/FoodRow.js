import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { useIsSingleColumn } from '../../../components/windowLayout';
import { COLORS, SPACING } from '../../../constants/theme';

const GUIDANCE_APPEARANCES = {
  fine: { icon: 'check-circle-outline', tone: 'green' },
  heated: { icon: 'fire', tone: 'amber' },
  limit: { icon: 'scale-balance', tone: 'violet' },
  avoid: { icon: 'cancel', tone: 'coral' },
};

/** A food with its German name, its guidance and the reason. */
export function FoodRow({ food }) {
  const { t } = useTranslation();
  const isSingleColumn = useIsSingleColumn();

  return (
    <View style={styles.row}>
      <View style={styles.header}>
        <View style={[styles.names, isSingleColumn && styles.fullWidth]}>
          <AppText variant="label">{food.name}</AppText>
          {!food.name.includes(food.germanName) && (
            <AppText variant="small" weight="medium" color="blue" isGerman>
              {food.germanName}
            </AppText>
          )}
        </View>
        <Chip label={t(`learn.foods.guidance.${food.guidance}`)} {...GUIDANCE_APPEARANCES[food.guidance]} />
      </View>
      <AppText variant="small" color="secondary">
        {food.reason}
      </AppText>
      {food.isInferred && (
        <View style={styles.inferred}>
          <Icon name="approximately-equal" size={14} color={COLORS.secondaryText} />
          <AppText variant="chip" weight="regular" color="secondary" style={styles.inferredLabel}>
            {t('learn.foods.inferred')}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, paddingHorizontal: SPACING.lg, paddingVertical: 14 },
  header: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: 6 },
  names: { flexGrow: 1, flexBasis: 150 },
  fullWidth: { flexBasis: '100%' },
  inferred: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  inferredLabel: { flex: 1 },
});
