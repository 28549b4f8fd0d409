export const SYNC_SCREENS = [];
