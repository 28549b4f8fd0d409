import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** Android rejects while the app has no activity. There is then no window to keep on. */
function ignoreMissingActivity() {}

/** The screen stays on while at least one `tag` is active. Neither function rejects. */
export const keepAwake = {
  activate: (tag) => activateKeepAwakeAsync(tag).catch(ignoreMissingActivity),
  deactivate: (tag) => deactivateKeepAwake(tag).catch(ignoreMissingActivity),
};
