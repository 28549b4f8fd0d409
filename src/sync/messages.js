import { z } from 'zod';
import { idSchema } from '../domain/syncRecord';
import { PEER_REASON_BY_REASON } from './syncError';

export const PROTOCOL_VERSION = 1;
export const BATCH_SIZE = 10;

const createHexSchema = (byteCount) => z.string().regex(new RegExp(`^[0-9a-f]{${byteCount * 2}}$`));
const createMessageSchema = (type, shape) => z.strictObject({ type: z.literal(type), ...shape });

export const hashSchema = createHexSchema(32);
const countSchema = z.int().nonnegative();
const keyShareShape = { publicKey: hashSchema, nonce: createHexSchema(16), keyProof: hashSchema.nullable() };
const abortSchema = createMessageSchema('abort', { reason: z.enum(Object.values(PEER_REASON_BY_REASON)) });

/** The messages of the key agreement. They contain no stable identifier. */
export const plainMessageSchema = z.discriminatedUnion('type', [
  // Loose, so that the `hello` of any later version is still recognised.
  z.looseObject({ type: z.literal('hello'), version: countSchema }),
  createMessageSchema('hostShare', keyShareShape),
  createMessageSchema('joinerShare', keyShareShape),
  abortSchema,
]);

export const encryptedMessageSchema = z.discriminatedUnion('type', [
  createMessageSchema('pairingReady'),
  createMessageSchema('codeConfirmed', { deviceId: idSchema }),
  createMessageSchema('handshake', { clockMs: z.int() }),
  // Records are validated one by one, so that an invalid record does not reject its batch.
  createMessageSchema('batch', {
    seq: countSchema,
    records: z.array(z.unknown()).max(BATCH_SIZE),
    remainingCount: countSchema,
  }),
  createMessageSchema('ack', { seq: countSchema, remainingCount: countSchema }),
  createMessageSchema('digest', {
    digest: hashSchema,
    receivedBatchCount: countSchema,
    skippedCount: countSchema,
    hasResent: z.boolean(),
  }),
  abortSchema,
]);
