import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useServices } from '../context/ServicesContext';
import { useShowToast } from './overlayStore';
import { defineStore } from './storeRegistry';

export const useLinkStore = defineStore((set, get, { services: { connectivity, linkOpener } }) => ({
  /** The link that waits for a connection, or null. */
  pendingUrl: null,

  async openLink(url) {
    const isConnected = await connectivity.isConnected();
    set({ pendingUrl: isConnected ? null : url });
    if (isConnected) await linkOpener.openWebPage(url);
  },

  async openPendingLink() {
    if (AppState.currentState === 'background' || !(await connectivity.isConnected())) return;
    const { pendingUrl } = get();
    set({ pendingUrl: null });
    if (pendingUrl) await linkOpener.openWebPage(pendingUrl);
  },

  cancelPendingLink: () => set({ pendingUrl: null }),
}));

/** Returns `openLink(url)`. Offline, the link waits for a connection. */
export function useOpenLink() {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const openLink = useLinkStore((state) => state.openLink);
  return (url) => openLink(url).catch(() => showToast({ message: t('common.errors.linkFailed') }));
}

/** Opens the pending link once the app is both online and in the foreground. Mount it once. */
export function usePendingLinkRetry() {
  const { t } = useTranslation();
  const { connectivity } = useServices();
  const showToast = useShowToast();
  const pendingUrl = useLinkStore((state) => state.pendingUrl);
  const openPendingLink = useLinkStore((state) => state.openPendingLink);

  useEffect(() => {
    if (!pendingUrl) return undefined;
    const retryLink = () =>
      openPendingLink().catch(() => showToast({ message: t('common.errors.linkFailed') }));
    const unsubscribe = connectivity.subscribe(retryLink);
    const appStateSubscription = AppState.addEventListener('change', retryLink);
    return () => {
      unsubscribe();
      appStateSubscription.remove();
    };
  }, [connectivity, openPendingLink, pendingUrl, showToast, t]);
}
