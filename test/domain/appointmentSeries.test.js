import { getSeriesStartTimes } from '../../src/domain/appointmentSeries';

const FIRST_START_AT = '2027-03-01T08:00:00.000Z';

test('a series keeps 09:00 local time across the change to summer time', () => {
  const startTimes = getSeriesStartTimes({
    firstStartAt: FIRST_START_AT,
    intervalWeeks: 4,
    appointmentCount: 3,
  });

  expect(startTimes).toEqual([FIRST_START_AT, '2027-03-29T07:00:00.000Z', '2027-04-26T07:00:00.000Z']);
});

test('a series of 11 appointments is refused', () => {
  expect(() =>
    getSeriesStartTimes({ firstStartAt: FIRST_START_AT, intervalWeeks: 1, appointmentCount: 11 }),
  ).toThrow('appointmentCount must be 1 to 10, received 11');
});
