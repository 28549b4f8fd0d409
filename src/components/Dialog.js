import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, NIGHT_COLORS, RADII, SPACING } from '../constants/theme';
import { useLocale } from '../i18n/LocaleProvider';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/**
 * A bottom sheet that is open while mounted. Its close button, the scrim and Android's back button call
 * `onClose`. Toasts appear behind it, so it has to show its own errors. `isNight` dims it for the story view.
 */
export function Dialog({ title, isTitleGerman, message, isNight = false, onClose, children }) {
  const { t } = useTranslation();
  const { direction } = useLocale();
  const insets = useSafeAreaInsets();

  return (
    <Modal
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { direction, paddingTop: insets.top }]}>
        <Pressable style={styles.outside} onPress={onClose} accessible={false} tabIndex={-1} aria-hidden />
        <View style={[styles.sheet, isNight && styles.nightSheet]} onAccessibilityEscape={onClose}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: Math.max(insets.bottom, SPACING.xl) }]}
          >
            <View style={styles.header}>
              <AppText
                variant="heading"
                role="heading"
                color={isNight ? 'night' : 'primary'}
                isGerman={isTitleGerman}
                maxFontSizeMultiplier={1.7}
                style={styles.title}
              >
                {title}
              </AppText>
              <IconButton
                icon="close"
                label={t('common.close')}
                variant="tile"
                tone={isNight ? 'night' : 'grey'}
                onPress={onClose}
              />
            </View>
            {message && <AppText color={isNight ? 'night' : 'secondary'}>{message}</AppText>}
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: COLORS.scrim },
  outside: { flex: 1, minHeight: SPACING.xl },
  sheet: {
    flexShrink: 1,
    backgroundColor: COLORS.surface,
    borderTopLeftRadius: RADII.dialog,
    borderTopRightRadius: RADII.dialog,
  },
  nightSheet: { backgroundColor: NIGHT_COLORS.sheet },
  content: { gap: SPACING.md, padding: 20 },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1, minWidth: 0 },
});
