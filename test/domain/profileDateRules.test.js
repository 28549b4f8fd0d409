import { getBirthDateError, getDueDateError, getLmpDateError } from '../../src/domain/profileDateRules';

const TODAY = '2027-01-10';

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
