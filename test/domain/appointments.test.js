import { getNextAppointment } from '../../src/domain/appointments';

const START_AT = '2027-03-01T08:00:00.000Z';

test('an appointment that starts exactly now is the next one', () => {
  const appointments = [{ startAt: '2027-03-01T07:59:00.000Z' }, { startAt: START_AT }];

  expect(getNextAppointment(appointments, new Date(START_AT))).toBe(appointments[1]);
});
