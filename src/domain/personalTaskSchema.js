import { z } from 'zod';
import { PLAN_PATHS } from './planItems';
import { createRequiredTextSchema } from './textSchema';

const MAX_TITLE_LENGTH = 120;

export const personalTaskSchema = z.object({
  title: createRequiredTextSchema(MAX_TITLE_LENGTH),
  path: z.enum(PLAN_PATHS),
  date: z.iso.date().nullable(),
});
