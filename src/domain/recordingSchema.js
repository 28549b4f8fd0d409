import { z } from 'zod';
import { createOptionalTextSchema, createRequiredTextSchema } from './textSchema';

const MAX_NAME_LENGTH = 60;
const MAX_SPEAKER_LENGTH = 40;

export const recordingSchema = z.object({
  name: createRequiredTextSchema(MAX_NAME_LENGTH),
  speaker: createOptionalTextSchema(MAX_SPEAKER_LENGTH),
});
