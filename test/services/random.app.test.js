import { random } from '../../src/services/random';

// The fake has no `getRandomBytes`, which can fall back to `Math.random`.
jest.mock('expo-crypto', () => ({
  getRandomValues: (typedArray) => typedArray.fill(7),
  randomUUID: () => '3b241101-e2bb-4255-8caf-4136c566a962',
}));

test('bytes come from the native generator', () => {
  expect(random.getBytes(4)).toEqual(Uint8Array.of(7, 7, 7, 7));
});

test('a UUID comes from the native generator', () => {
  expect(random.createUuid()).toBe('3b241101-e2bb-4255-8caf-4136c566a962');
});
