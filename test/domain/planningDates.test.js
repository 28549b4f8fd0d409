import { getPlanningDates } from '../../src/domain/planningDates';
import { cases } from '../fixtures/planningDateCases.json';

test.each(cases)('published example $id', ({ input, expected }) => {
  expect(getPlanningDates(input)).toMatchObject(expected);
});

test.each([
  ['firstNameDeadline', '2027-01-31', '2027-02-28'],
  ['privateInsuranceDeadline', '2027-01-15', '2027-03-15'],
  ['japaneseNotificationDeadline', '2027-01-15', '2027-04-14'],
  ['residencePermitDeadline', '2027-08-31', '2028-02-29'],
  ['childBenefitDeadline', '2027-03-01', '2027-09-30'],
  ['u2StartDate', '2027-01-15', '2027-01-17'],
  ['u2EndDate', '2027-01-15', '2027-01-24'],
  ['u4StartDate', '2027-01-15', '2027-03-15'],
  ['u4EndDate', '2027-01-15', '2027-05-14'],
])('%s for a birth on %s is %s', (field, birthDate, expectedDate) => {
  expect(getPlanningDates({ dueDate: birthDate, birthDate })[field]).toBe(expectedDate);
});
