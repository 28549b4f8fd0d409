/** SQLite treats a negative `LIMIT` as none. */
export const NO_ROW_LIMIT = -1;
