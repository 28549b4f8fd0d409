import { getPregnancyStage } from '../../src/domain/pregnancyStage';

const TODAY = '2027-01-10';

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
