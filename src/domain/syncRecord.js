// A record is `{ kind, id, updatedAt, updatedBy }` plus the shared fields of its kind.
import { z } from 'zod';
import { sharedAppointmentSchema } from './appointmentSchema';

/** The allowlist: no other stored value leaves the phone. The order is part of the protocol. */
export const SHARED_FIELDS_BY_KIND = {
  dueDate: ['dueDate'],
  appointment: ['type', 'title', 'startAt', 'location', 'deleted'],
  taskState: ['status', 'completedAt'],
};
export const RECORD_KINDS = Object.keys(SHARED_FIELDS_BY_KIND);

export const idSchema = z.string().regex(/^[\w-]{1,64}$/);

function createRecordSchema(kind, shape) {
  const envelopeShape = { id: idSchema, updatedAt: z.int().nonnegative(), updatedBy: idSchema };
  return z.strictObject({ kind: z.literal(kind), ...envelopeShape, ...shape });
}

const recordSchema = z.union([
  createRecordSchema('dueDate', { id: z.literal(1), dueDate: z.iso.date() }),
  createRecordSchema('appointment', { ...sharedAppointmentSchema.shape, deleted: z.literal(false) }),
  createRecordSchema('appointment', {
    type: z.null(),
    title: z.null(),
    startAt: z.null(),
    location: z.null(),
    deleted: z.literal(true),
  }),
  createRecordSchema('taskState', {
    status: z.enum(['open', 'done', 'skipped']),
    completedAt: z.iso.datetime({ precision: 3 }).nullable(),
  }),
]);

function getFieldNames(kind) {
  return ['kind', 'id', 'updatedAt', 'updatedBy', ...SHARED_FIELDS_BY_KIND[kind]];
}

/** Returns the record's values as an array, which is a third shorter on the wire than an object. */
export function encodeRecord(record) {
  return getFieldNames(record.kind).map((field) => record[field]);
}

export function getCanonicalJson(record) {
  return JSON.stringify(encodeRecord(record));
}

/** Returns the record that `encodeRecord` turned into `values`, or null if `values` is invalid. */
export function decodeRecord(values) {
  if (!Array.isArray(values) || !RECORD_KINDS.includes(values[0])) return null;
  const entries = getFieldNames(values[0]).map((field, index) => [field, values[index]]);
  const { data: record } = recordSchema.safeParse(Object.fromEntries(entries));

  // The comparison rejects extra values and text that the schema would trim.
  return record && getCanonicalJson(record) === JSON.stringify(values) ? record : null;
}
