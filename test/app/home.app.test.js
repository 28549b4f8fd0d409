import { fireEvent, screen } from '@testing-library/react-native';
import { getTaskStatuses } from '../../src/database/taskStateRepository';
import { advanceTime, createPhone, launchApp, startApp } from '../support/launchApp';
import { changeAppState, press } from '../support/userActions';

const MINUTE_MS = 60_000;

test('the day advances on return to the foreground', async () => {
  await launchApp({ scenario: 'week20', now: '2027-01-10T23:00' });

  jest.setSystemTime(new Date('2027-01-11T08:00'));
  await changeAppState('active');

  expect(screen.getByText('Week 20, day 1')).toBeOnTheScreen();
  expect(screen.getByText('139')).toBeOnTheScreen();
});

test('the day advances at midnight', async () => {
  await launchApp({ scenario: 'week20', now: '2027-01-10T23:59:30' });

  await advanceTime(MINUTE_MS);

  expect(screen.getByText('Week 20, day 1')).toBeOnTheScreen();
});

test('the next appointment moves on when one passes', async () => {
  const phone = await createPhone({ scenario: 'typical' });
  jest.setSystemTime(new Date('2027-01-11T08:59:30'));
  await startApp(phone);

  await advanceTime(MINUTE_MS);

  expect(screen.getByText('Tue 19 Jan, 16:30')).toBeOnTheScreen();
});

test.each([
  ['week2', 'These are the very first weeks'],
  ['week20', 'general estimate'],
  ['week34', 'This week in Germany'],
  ['week40', 'Due today'],
  ['dateTooFar', 'Please check your date'],
  ['nothingDue', 'Nothing is due right now'],
])('scenario %s shows "%s"', async (scenario, expectedText) => {
  await launchApp({ scenario });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each(['week3', 'week43'])('scenario %s has no size comparison', async (scenario) => {
  await launchApp({ scenario });

  expect(screen.queryByText('general estimate')).toBeNull();
});

test.each([
  ['week40', 0],
  ['pastDue', 1],
])('scenario %s offers the past-due guidance %i times', async (scenario, expectedCount) => {
  await launchApp({ scenario });

  expect(screen.queryAllByText(/^Still pregnant\? That is common/)).toHaveLength(expectedCount);
});

test('the week notation is explained on tap', async () => {
  await launchApp({ scenario: 'week20' });

  await press('SSW 20+0 • 21. SSW');

  expect(screen.getByText(/The week you are in, which is one higher/)).toBeOnTheScreen();
});

test('a task completed on Home returns with undo', async () => {
  await launchApp({ scenario: 'typical' });
  fireEvent.press(screen.getByRole('checkbox', { name: 'Have the second ultrasound' }));
  await advanceTime();
  expect(screen.queryByText('Have the second ultrasound')).toBeNull();

  await press('Undo');

  expect(screen.getByText('Have the second ultrasound')).toBeOnTheScreen();
});

test('a double tap on a checkbox completes one task', async () => {
  const { database } = await launchApp({ scenario: 'week14' });

  fireEvent.press(screen.getAllByRole('checkbox')[0]);
  await advanceTime(100);
  fireEvent.press(screen.getAllByRole('checkbox')[0]);
  await advanceTime();

  expect(Object.values(getTaskStatuses(database))).toEqual(['done']);
});
