import { addDaysToDate } from '../../src/domain/calendarDate';
import { getFormErrors } from '../../src/domain/formErrors';
import { createChartPoints, getLabelledIndexes, getWeightAxisRange } from '../../src/domain/weightChart';
import { createWeightSchema } from '../../src/domain/weightSchema';

const TODAY = '2027-01-10';
const schema = createWeightSchema(TODAY);

const createEntry = (daysAgo, kg = 68) => ({ date: addDaysToDate(TODAY, -daysAgo), kg });

test('every weight from 30.0 to 250.0 with one decimal is accepted unchanged', () => {
  const weights = Array.from({ length: 2201 }, (_, index) => (300 + index) / 10);

  expect(weights.map((kg) => schema.parse({ kg: kg.toFixed(1), date: TODAY }).kg)).toEqual(weights);
});

test.each([
  ['29.9', 'outOfRange'],
  ['250.1', 'outOfRange'],
  ['-68', 'outOfRange'],
  ['68,400,0', 'notANumber'],
  ['68.401', 'tooManyDecimals'],
  ['  ', 'required'],
])('the weight %j is refused as %s', (kg, errorName) => {
  expect(getFormErrors(schema, { kg, date: TODAY }).kg.key).toBe(`me.weight.errors.${errorName}`);
});

test('3,000 entries are drawn with at most 60 points that keep both ends and a peak', () => {
  const entries = Array.from({ length: 3000 }, (_, index) => createEntry(index, index === 1234 ? 90 : 68));

  const points = createChartPoints(entries);

  expect(points.length).toBeLessThanOrEqual(60);
  expect(points[0]).toMatchObject(entries.at(-1));
  expect(points.at(-1)).toMatchObject(entries[0]);
  expect(points).toContainEqual(expect.objectContaining(entries[1234]));
});

test('equal weights get an axis around them', () => {
  expect(getWeightAxisRange([{ kg: 68 }, { kg: 68 }])).toEqual({ min: 67, max: 69 });
});

test('dates that lie close together on the time axis share one label', () => {
  const points = createChartPoints([0, 1, 2, 50, 99, 100].map((daysAgo) => createEntry(daysAgo)));

  expect(getLabelledIndexes(points, 0.25)).toEqual([0, 2, 5]);
});
