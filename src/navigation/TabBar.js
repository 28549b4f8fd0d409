import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { COLORS, RADII, SHADOWS, SIZES, SPACING, TONES } from '../constants/theme';

const TAB_ICONS = {
  Home: 'home-heart',
  Plan: 'format-list-checks',
  Calendar: 'calendar-month-outline',
  Learn: 'book-open-page-variant-outline',
  Me: 'account-heart-outline',
};

const TabButton = memo(function TabButton({ routeName, isSelected, navigate }) {
  const { t } = useTranslation();
  const label = t(`common.tabs.${routeName}`);

  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => navigate(routeName)}
      style={styles.tab}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        <Icon
          name={TAB_ICONS[routeName]}
          size={24}
          color={isSelected ? TONES.coral.color : COLORS.secondaryText}
        />
      </View>
      <AppText
        variant="chip"
        weight={isSelected ? 'medium' : 'regular'}
        color={isSelected ? 'coral' : 'secondary'}
        isCentered
        maxFontSizeMultiplier={1.1}
      >
        {label}
      </AppText>
    </Touchable>
  );
});

export function TabBar({ state, navigation, insets }) {
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => (
        <TabButton
          key={key}
          routeName={name}
          isSelected={index === state.index}
          navigate={navigation.navigate}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', backgroundColor: COLORS.surface, ...SHADOWS.tabBar },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xxs, minHeight: SIZES.tabBar },
  pill: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    overflow: 'hidden',
  },
  selectedPill: { backgroundColor: TONES.coral.tint },
});
