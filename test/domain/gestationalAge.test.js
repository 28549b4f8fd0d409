import { getBabyAge } from '../../src/domain/babyAge';
import { getGestationalAge } from '../../src/domain/gestationalAge';
import { getPregnancyStage } from '../../src/domain/pregnancyStage';
import { getBirthDateError, getDueDateError, getLmpDateError } from '../../src/domain/profileDateRules';

const TODAY = '2027-01-10';

test.each([
  ['2027-01-10T09:00', { week: 20, day: 0, remainingDayCount: 140 }],
  ['2027-01-16T23:59', { week: 20, day: 6, remainingDayCount: 134 }],
  ['2027-03-28T03:00', { week: 31, day: 0, remainingDayCount: 63 }],
  ['2027-05-30T00:00', { week: 40, day: 0, remainingDayCount: 0 }],
  ['2027-06-08T12:00', { week: 41, day: 2, remainingDayCount: -9 }],
])('due on 2027-05-30, the age at %s is %j', (localTime, expectedAge) => {
  expect(getGestationalAge({ dueDate: '2027-05-30', now: new Date(localTime) })).toMatchObject(expectedAge);
});

test.each([
  [{ dueDate: null }, 'noDate'],
  [{ dueDate: '2027-10-18' }, 'dateTooFar'],
  [{ dueDate: '2027-10-17' }, 'pregnant'],
  [{ dueDate: '2027-01-10' }, 'dueToday'],
  [{ dueDate: '2027-01-09' }, 'pastDue'],
  [{ dueDate: '2027-02-01', birthDate: '2027-01-05' }, 'born'],
  [{ dueDate: '2027-02-01', birthDate: '2027-01-05', hasPregnancyEnded: true }, 'ended'],
])('the stage of %j is %s', (profile, expectedStage) => {
  expect(getPregnancyStage(profile, TODAY)).toBe(expectedStage);
});

test.each([
  ['2026-12-10', 'dueDateTooEarly'],
  ['2026-12-11', null],
  ['2027-11-06', null],
  ['2027-11-07', 'dueDateTooLate'],
])('the error of due date %s is %s', (dueDate, expectedError) => {
  expect(getDueDateError(dueDate, TODAY)).toBe(expectedError);
});

test.each([
  ['2027-01-11', 'lmpDateInFuture'],
  ['2027-01-10', null],
  ['2026-03-05', 'lmpDateTooEarly'],
])('the error of LMP date %s is %s', (lmpDate, expectedError) => {
  expect(getLmpDateError(lmpDate, TODAY)).toBe(expectedError);
});

test.each([
  ['2027-01-11', 'birthDateInFuture'],
  ['2027-01-10', null],
  ['2026-01-10', 'birthDateImplausible'],
])('the error of birth date %s is %s', (birthDate, expectedError) => {
  expect(getBirthDateError(birthDate, { dueDate: '2027-01-20', today: TODAY })).toBe(expectedError);
});

test.each([
  ['2027-01-23', { unit: 'days', count: 13 }],
  ['2027-01-24', { unit: 'weeks', count: 2 }],
  ['2027-04-09', { unit: 'weeks', count: 12 }],
  ['2027-04-10', { unit: 'months', count: 3 }],
])('born on 2027-01-10, the age on %s is %j', (date, expectedAge) => {
  expect(getBabyAge('2027-01-10', date)).toMatchObject(expectedAge);
});
