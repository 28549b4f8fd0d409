import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export function BackButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="arrow-left"
      label={t('common.back')}
      variant="round"
      onPress={() => navigation.goBack()}
    />
  );
}

/** The bar of a pushed screen: back, its title and one optional `action`. */
export function ScreenHeader({ title, action }) {
  return (
    <View style={styles.bar}>
      <BackButton />
      <AppText variant="label" role="heading" isCentered maxFontSizeMultiplier={1.4} style={styles.title}>
        {title}
      </AppText>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  title: { flex: 1 },
  action: { minWidth: SIZES.touchTarget },
});
