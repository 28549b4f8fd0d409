import { getGestationalAge } from '../../src/domain/gestationalAge';

test.each([
  ['2027-01-10T09:00', { week: 20, day: 0, remainingDayCount: 140 }],
  ['2027-01-16T23:59', { week: 20, day: 6, remainingDayCount: 134 }],
  ['2027-03-28T03:00', { week: 31, day: 0, remainingDayCount: 63 }],
  ['2027-05-30T00:00', { week: 40, day: 0, remainingDayCount: 0 }],
  ['2027-06-08T12:00', { week: 41, day: 2, remainingDayCount: -9 }],
])('due on 2027-05-30, the age at %s is %j', (localTime, expectedAge) => {
  expect(getGestationalAge({ dueDate: '2027-05-30', now: new Date(localTime) })).toMatchObject(expectedAge);
});
