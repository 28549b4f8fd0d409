import { LinearGradient } from 'expo-linear-gradient';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BACKGROUND_GRADIENT, SPACING } from '../constants/theme';

/** The background, safe areas and keyboard handling of a screen, with a fixed `header` and `footer`. */
export function ScreenFrame({ header, footer, overlay, children }) {
  const insets = useSafeAreaInsets();

  return (
    <LinearGradient {...BACKGROUND_GRADIENT} style={styles.fill}>
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { paddingTop: insets.top }]}>
        {header}
        <View style={styles.fill}>{children}</View>
        {footer && (
          <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, SPACING.lg) }]}>
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
      {overlay}
    </LinearGradient>
  );
}

/** Returns the padding of scrolling content. Without a footer or tab bar it also clears the home indicator. */
export function useContentPadding({ isTab, hasFooter }) {
  const insets = useSafeAreaInsets();
  return {
    paddingHorizontal: SPACING.lg,
    paddingTop: isTab ? SPACING.lg : SPACING.xs,
    paddingBottom: SPACING.xl + (isTab || hasFooter ? 0 : insets.bottom),
  };
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
