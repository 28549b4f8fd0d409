import { z } from 'zod';
import { APPOINTMENT_TYPES, MAX_LOCATION_LENGTH, MAX_NOTE_LENGTH, MAX_TITLE_LENGTH } from './appointments';
import { createOptionalTextSchema, createRequiredTextSchema } from './textSchema';

/** The only appointment fields that reach the partner's phone. */
export const sharedAppointmentSchema = z.strictObject({
  type: z.enum(APPOINTMENT_TYPES),
  title: createRequiredTextSchema(MAX_TITLE_LENGTH),
  startAt: z.iso.datetime({ precision: 3, error: 'dateRequired' }),
  location: createOptionalTextSchema(MAX_LOCATION_LENGTH),
});

export const appointmentFormSchema = sharedAppointmentSchema.extend({
  privateNote: createOptionalTextSchema(MAX_NOTE_LENGTH),
});
