import { countSecondsBetween, formatTimer } from '../../src/domain/duration';

test.each([
  [0, '0:00'],
  [59.9, '0:59'],
  [600, '10:00'],
  [3787, '1:03:07'],
])('%d seconds are shown as %s', (durationSec, expectedText) => {
  expect(formatTimer(durationSec)).toBe(expectedText);
});

test('a duration across the DST change counts elapsed time', () => {
  expect(countSecondsBetween(new Date('2027-03-28T01:55'), new Date('2027-03-28T03:05'))).toBe(600);
});

test('a clock that was set back gives no negative duration', () => {
  expect(countSecondsBetween('2027-01-10T09:00:00Z', '2027-01-10T08:00:00Z')).toBe(0);
});
