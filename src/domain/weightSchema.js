import { z } from 'zod';
import { parseDecimalInput } from './numberInput';

const MIN_KG = 30;
const MAX_KG = 250;

const kilogramSchema = z
  .number('me.weight.errors.notANumber')
  .min(MIN_KG, 'me.weight.errors.outOfRange')
  .max(MAX_KG, 'me.weight.errors.outOfRange')
  .refine((kg) => Number(kg.toFixed(1)) === kg, 'me.weight.errors.tooManyDecimals');

/** Returns the schema that turns the form's `{ kg, date }`, with `kg` as typed, into a weight entry. */
export function createWeightSchema(today) {
  return z.object({
    kg: z
      .string()
      .trim()
      .min(1, 'me.weight.errors.required')
      .transform(parseDecimalInput)
      .pipe(kilogramSchema),
    date: z.iso.date('dateRequired').refine((date) => date <= today, 'me.weight.errors.dateInFuture'),
  });
}
