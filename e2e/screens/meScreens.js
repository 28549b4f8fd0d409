export const ME_SCREENS = [];
