import { getBabyAge } from '../../src/domain/babyAge';

test.each([
  ['2027-01-23', { unit: 'days', count: 13 }],
  ['2027-01-24', { unit: 'weeks', count: 2 }],
  ['2027-04-09', { unit: 'weeks', count: 12 }],
  ['2027-04-10', { unit: 'months', count: 3 }],
])('born on 2027-01-10, the age on %s is %j', (date, expectedAge) => {
  expect(getBabyAge('2027-01-10', date)).toMatchObject(expectedAge);
});
