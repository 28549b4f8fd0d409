import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { useIsMotionReduced } from '../../../components/useIsMotionReduced';
import { COLORS, RADII, SPACING, TONES } from '../../../constants/theme';
import { useLocale } from '../../../i18n/LocaleProvider';
import { useRecords } from '../../../store/contentHooks';

const OPTION_SIZE = 48;
const OPTION_GAP = SPACING.sm;
const EDGE_PADDING = SPACING.lg;

function WeekOption({ week, label, isSelected, isCurrent, onPress }) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      onPress={onPress}
      style={[styles.option, isCurrent && styles.currentOption, isSelected && styles.selectedOption]}
    >
      <AppText variant="label" color={isSelected ? 'inverse' : 'primary'} maxFontSizeMultiplier={1.5}>
        {week}
      </AppText>
    </Touchable>
  );
}

/**
 * A row of all weeks that keeps `selectedWeek` centred. The origin and sign of a right-to-left scroll offset differ
 * between platforms, so the scroll view is always left to right and Arabic reverses the order of its options.
 */
export function WeekPicker({ selectedWeek, currentWeek, onSelect }) {
  const { t } = useTranslation();
  const { isRightToLeft } = useLocale();
  const isMotionReduced = useIsMotionReduced();
  const scrollRef = useRef(null);
  const hasScrolledRef = useRef(false);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);

  const weeks = useRecords('weeks').map(({ week }) => week);
  if (isRightToLeft) weeks.reverse();
  const selectedCenter =
    EDGE_PADDING + weeks.indexOf(selectedWeek) * (OPTION_SIZE + OPTION_GAP) + OPTION_SIZE / 2;

  useEffect(() => {
    if (viewportWidth === 0 || contentWidth === 0) return;
    const x = Math.max(0, Math.min(selectedCenter - viewportWidth / 2, contentWidth - viewportWidth));
    scrollRef.current.scrollTo({ x, animated: hasScrolledRef.current && !isMotionReduced });
    hasScrolledRef.current = true;
  }, [selectedCenter, viewportWidth, contentWidth, isMotionReduced]);

  return (
    <View
      role="radiogroup"
      aria-label={t('learn.week.pickerLabel')}
      style={[styles.picker, { direction: 'ltr' }]}
    >
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
        onContentSizeChange={setContentWidth}
        contentContainerStyle={styles.options}
      >
        {weeks.map((week) => (
          <WeekOption
            key={week}
            week={week}
            label={t(week === currentWeek ? 'learn.week.currentLabel' : 'learn.week.label', { week })}
            isSelected={week === selectedWeek}
            isCurrent={week === currentWeek}
            onPress={() => onSelect(week)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { paddingBottom: SPACING.sm },
  options: { gap: OPTION_GAP, paddingHorizontal: EDGE_PADDING },
  option: {
    width: OPTION_SIZE,
    height: OPTION_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    backgroundColor: COLORS.translucentSurface,
  },
  currentOption: { borderWidth: 2, borderColor: TONES.coral.color },
  selectedOption: { backgroundColor: TONES.coral.color },
});
