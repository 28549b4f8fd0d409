import { z } from 'zod';

/** Returns a schema for typed text. Its issue messages are error keys, as `getFormErrors` expects. */
export function createOptionalTextSchema(maxLength) {
  return z.string().trim().max(maxLength, 'tooLong');
}

export function createRequiredTextSchema(maxLength) {
  return createOptionalTextSchema(maxLength).min(1, 'required');
}
