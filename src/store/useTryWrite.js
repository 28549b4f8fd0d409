import { useTranslation } from 'react-i18next';
import { useOverlayStore, useShowToast } from './overlayStore';

/**
 * Returns `tryWrite(write, { message, undo })`. It runs the storage action `write` and resolves to whether
 * that succeeded. A failure shows the save error. A success shows `message`, with an undo button for `undo`.
 */
export function useTryWrite() {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const claimUndoableWrite = useOverlayStore((state) => state.claimUndoableWrite);

  return async function tryWrite(write, { message, undo } = {}) {
    if (undo && !claimUndoableWrite()) return false;
    try {
      await write();
    } catch {
      showToast({ message: t('common.errors.saveFailed') });
      return false;
    }
    if (message) showToast({ message, onUndo: undo && (() => tryWrite(undo)) });
    return true;
  };
}
