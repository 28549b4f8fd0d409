import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZES, SPACING } from '../constants/theme';
import { useLinkStore, usePendingLinkRetry } from '../store/linkStore';
import { useOverlayStore } from '../store/overlayStore';
import { Snackbar } from './Snackbar';
import { useHasLargeText } from './windowLayout';

const TOAST_DURATION_MS = 6000;
/** The height of a footer button whose label has two lines at 200%. */
const LARGE_TEXT_FOOTER_HEIGHT = 112;

function Toast({ toast }) {
  const { t } = useTranslation();
  const hideToast = useOverlayStore((state) => state.hideToast);

  useEffect(() => {
    const timeoutId = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast, hideToast]);

  function undoAction() {
    hideToast();
    toast.onUndo();
  }

  return (
    <Snackbar message={toast.message} actionLabel={t('common.undo')} onAction={toast.onUndo && undoAction} />
  );
}

/** Shows the current toast and the notice of a link that waits, above the tab bar, footer or keyboard. */
export function SnackbarHost() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const toast = useOverlayStore((state) => state.toast);
  const pendingUrl = useLinkStore((state) => state.pendingUrl);
  const cancelPendingLink = useLinkStore((state) => state.cancelPendingLink);
  const footerHeight = useHasLargeText() ? LARGE_TEXT_FOOTER_HEIGHT : SIZES.tabBar;
  usePendingLinkRetry();

  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.host]}>
      <View style={[styles.stack, { marginBottom: insets.bottom + footerHeight + SPACING.lg }]}>
        {toast && <Toast toast={toast} />}
        {pendingUrl && (
          <Snackbar
            message={t('common.linkOffline')}
            actionLabel={t('common.cancel')}
            onAction={cancelPendingLink}
          />
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  host: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
  stack: { gap: SPACING.sm, marginHorizontal: SPACING.lg, pointerEvents: 'box-none' },
});
