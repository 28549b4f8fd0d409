import { getRandomValues, randomUUID } from 'expo-crypto';

export const random = {
  createUuid: () => randomUUID(),
  // expo-crypto's getRandomBytes can fall back to Math.random in development; getRandomValues cannot.
  getBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
};
