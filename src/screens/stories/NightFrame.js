import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import { Illustration } from '../../components/Illustration';
import { NIGHT_COLORS, SPACING, TONES } from '../../constants/theme';
import { NIGHT_SKY_IMAGE } from '../../data/illustrations/storyImages';

/** The dim counterpart of `ScreenFrame`: a night sky, a bar with back and `headerAction`, and a `footer`. */
export function NightFrame({ headerAction, footer, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.frame, { paddingTop: insets.top }]}>
      {isFocused && <StatusBar style="light" />}
      <Illustration source={NIGHT_SKY_IMAGE} contentFit="cover" style={styles.sky} />
      <View style={styles.bar}>
        <IconButton
          icon="arrow-left"
          variant="tile"
          tone="night"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
        {headerAction}
      </View>
      {children}
      <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, SPACING.lg) }]}>{footer}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: NIGHT_COLORS.background },
  sky: { position: 'absolute', top: 0, width: '100%', aspectRatio: 1.3, opacity: 0.55 },
  bar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: TONES.night.tint,
  },
});
