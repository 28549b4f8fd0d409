export const LEARN_ROUTES = {};
