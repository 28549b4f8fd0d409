export const ME_ROUTES = {};
