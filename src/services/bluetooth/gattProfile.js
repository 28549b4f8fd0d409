/** The host offers one service with one characteristic: the joiner writes to it and the host notifies. */
export const SERVICE_UUID = '70677d7c-c9b6-4e1e-be41-b59cba487d24';
export const CHARACTERISTIC_UUID = '7087785c-bf83-443c-9bc6-b5c660a093ee';

/** Both native modules exchange characteristic values as base64. */
export function encodeValue(bytes) {
  return btoa(String.fromCharCode(...bytes));
}

export function decodeValue(base64) {
  return Uint8Array.from(atob(base64 ?? ''), (character) => character.charCodeAt(0));
}
