import { fireEvent, screen } from '@testing-library/react-native';
import { seedManyWeights } from '../../dev/scenarios/logSamples';
import { listWeightEntries } from '../../src/database/weightRepository';
import { advanceTime, createPhone, startApp } from '../support/launchApp';
import { launchAtMeEntry, openFromMe } from '../support/meActions';
import { blockWrites, nodeRandom } from '../support/testDatabase';
import { enterText, pickDate, press } from '../support/userActions';

const getChart = () => screen.getByLabelText(/^Weight chart/);
const getDots = () => screen.queryAllByTestId(/^line-dot/).map(({ props }) => ({ x: props.cx, y: props.cy }));
const getDotPositions = (axis) => [...new Set(getDots().map((dot) => dot[axis]))];

async function addWeight(text, date) {
  await press('Add weight');
  await enterText('Weight in kg', text);
  if (date) await pickDate('Date', date);
  await press('Save');
}

test('acceptance check 9: 251 is refused; 68.4 is saved and the chart shows the point', async () => {
  const app = await launchAtMeEntry('Weight');

  await addWeight('251');
  expect(screen.getByText('Enter a weight between 30 and 250 kg.')).toBeOnTheScreen();
  await enterText('Weight in kg', '68.4');
  await press('Save');

  expect(listWeightEntries(app.database)).toMatchObject([{ date: '2027-01-10', kg: 68.4 }]);
  expect(getChart()).toHaveAccessibleName('Weight chart with one entry: 68.4 kg on 10 January 2027.');
  expect(getDotPositions('x')).toHaveLength(1);
  expect(screen.getByText('Today • SSW 20+0')).toBeOnTheScreen();
  expect(screen.getByText('No assessment')).toBeOnTheScreen();
});

test.each(['68,4', '٦٨٫٤', '６８．４'])('the weight %s is saved as 68.4', async (text) => {
  const app = await launchAtMeEntry('Weight');

  await addWeight(text);

  expect(listWeightEntries(app.database)).toMatchObject([{ kg: 68.4 }]);
});

test.each([
  ['68,4,1', /not a single number/],
  ['', /Please enter your weight/],
  ['68.45', /Use at most one decimal/],
])('the weight %j is refused with its cause', async (text, expectedMessage) => {
  const app = await launchAtMeEntry('Weight');

  await addWeight(text);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(listWeightEntries(app.database)).toEqual([]);
});

test('a future date is refused', async () => {
  await launchAtMeEntry('Weight');

  await addWeight('68.4', '2027-01-11');

  expect(screen.getByText(/This date is in the future/)).toBeOnTheScreen();
});

test('a weight added at 00:30 gets the local date, not the UTC date', async () => {
  const app = await launchAtMeEntry('Weight', { now: '2027-01-10T00:30:00' });

  await addWeight('68.4');

  expect(listWeightEntries(app.database)).toMatchObject([{ date: '2027-01-10' }]);
});

test('a double tap on Save adds one entry', async () => {
  const app = await launchAtMeEntry('Weight');
  await press('Add weight');
  await enterText('Weight in kg', '68.4');

  fireEvent.press(screen.getByText('Save'));
  await press('Save');

  expect(listWeightEntries(app.database)).toHaveLength(1);
});

test('a failed write shows a message and keeps the typed weight', async () => {
  blockWrites(await launchAtMeEntry('Weight'));

  await addWeight('68,4');

  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Weight in kg')).toHaveDisplayValue('68,4');
});

test('an edit replaces the entry', async () => {
  await launchAtMeEntry('Weight', { scenario: 'typical' });

  await press('67.6 kg');
  await enterText('Weight in kg', '67.9');
  await press('Save');

  expect(screen.getByText('67.9 kg')).toBeOnTheScreen();
  expect(screen.queryByText('67.6 kg')).toBeNull();
});

test('a deleted entry comes back with undo', async () => {
  await launchAtMeEntry('Weight', { scenario: 'typical' });

  await press('67.6 kg');
  await press('Delete');
  expect(screen.queryByText('67.6 kg')).toBeNull();
  await press('Undo');

  expect(screen.getByText('67.6 kg')).toBeOnTheScreen();
});

test('no entries show the empty state and no chart', async () => {
  await launchAtMeEntry('Weight');

  expect(screen.getByText('Your weight, over time')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Weight chart/)).toBeNull();
});

test('two equal entries draw a level line', async () => {
  await launchAtMeEntry('Weight');

  await addWeight('68');
  await addWeight('68', '2027-01-03');

  expect(getDotPositions('x')).toHaveLength(2);
  expect(getDotPositions('y')).toEqual([expect.any(Number)]);
});

test('points are spaced by their dates', async () => {
  await launchAtMeEntry('Weight');

  for (const date of ['2027-01-01', '2027-01-02', '2027-01-10']) await addWeight('68', date);

  const [firstX, secondX, lastX] = getDotPositions('x');
  expect((secondX - firstX) / (lastX - firstX)).toBeCloseTo(1 / 9);
});

test('a tap on the chart reads out the nearest entry', async () => {
  await launchAtMeEntry('Weight', { scenario: 'typical' });
  const [{ x, y }] = getDots();

  fireEvent(screen.getAllByTestId(/^line-dot/)[0], 'responderGrant', {
    nativeEvent: { locationX: x + 5, locationY: y },
    preventDefault() {},
  });
  await advanceTime(0);

  expect(screen.getByText('63.8')).toBeOnTheScreen();
});

test('no pregnancy week is shown after the pregnancy has ended', async () => {
  await launchAtMeEntry('Weight', { scenario: 'ended' });

  await addWeight('68.4');

  expect(screen.getByText('68.4 kg')).toBeOnTheScreen();
  expect(screen.queryByText(/SSW/)).toBeNull();
});

test('3,000 entries render only the first rows', async () => {
  const phone = await createPhone({ scenario: 'week20' });
  seedManyWeights({ database: phone.database, random: nodeRandom, today: '2027-01-10' }, 3000);
  await startApp(phone);

  await openFromMe('Weight');

  expect(screen.getAllByText(/^\d\d\.\d kg$/).length).toBeLessThan(100);
});
