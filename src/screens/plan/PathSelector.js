import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ProgressRing } from '../../components/ProgressRing';
import { Touchable } from '../../components/Touchable';
import { PATH_APPEARANCES } from '../../constants/appearances';
import { COLORS, RADII, SHADOWS, SPACING, TONES } from '../../constants/theme';
import { getPlanProgress, PLAN_PATHS } from '../../domain/planItems';

function PathTab({ path, progress, isSelected, onPress }) {
  const { t } = useTranslation();
  const { icon, tone } = PATH_APPEARANCES[path];
  const { color, tint } = TONES[tone];
  const label = t(`plan.paths.${path}.short`);

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={`${label}, ${t('plan.progress', progress)}`}
      onPress={onPress}
      style={[styles.tab, isSelected && styles.selectedTab]}
    >
      <ProgressRing
        progress={progress.doneCount / Math.max(progress.totalCount, 1)}
        size={48}
        strokeWidth={4}
        color={color}
        trackColor={isSelected ? tint : COLORS.surface}
      >
        <Icon name={icon} color={color} />
      </ProgressRing>
      <AppText variant="chip" isCentered maxFontSizeMultiplier={1.1}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** The four paths as segments, each with its share of done tasks, above the selected path's name. */
export function PathSelector({ items, value, onChange }) {
  const { t } = useTranslation();
  const getPathProgress = (path) => getPlanProgress(items.filter((item) => item.path === path));

  return (
    <View style={styles.selector}>
      <View role="tablist" style={styles.tabs}>
        {PLAN_PATHS.map((path) => (
          <PathTab
            key={path}
            path={path}
            progress={getPathProgress(path)}
            isSelected={path === value}
            onPress={() => onChange(path)}
          />
        ))}
      </View>
      <View style={styles.summary}>
        <AppText
          variant="small"
          weight="medium"
          color={PATH_APPEARANCES[value].tone}
          style={styles.pathTitle}
        >
          {t(`plan.paths.${value}.title`)}
        </AppText>
        <AppText variant="caption" color="secondary">
          {t('plan.progress', getPathProgress(value))}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  selector: { padding: SPACING.xs, borderRadius: RADII.card, backgroundColor: COLORS.track },
  tabs: { flexDirection: 'row' },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
  selectedTab: { backgroundColor: COLORS.surface, ...SHADOWS.card },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  pathTitle: { flexShrink: 1 },
});
