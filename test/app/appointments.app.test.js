import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { listAppointments } from '../../src/database/appointmentRepository';
import { advanceTime, launchApp } from '../support/launchApp';
import { blockWrites } from '../support/testDatabase';
import { enterText, openTab, pickDate, press, pressDate } from '../support/userActions';

async function openNewAppointmentForm() {
  const app = await launchApp({ scenario: 'week20' });
  await press('Add appointment');
  return app;
}

async function selectType(type) {
  if (Platform.OS === 'ios') await press(/^Type:/);
  fireEvent(screen.getByLabelText('Type'), 'valueChange', type);
  await advanceTime();
}

async function openSeriesForm() {
  const app = await launchApp({ scenario: 'week20' });
  await openTab('Calendar');
  await press('Add series');
  return app;
}

async function addSeriesOfThree() {
  const app = await openSeriesForm();
  await pickDate('First date', '2027-03-01');
  await press('Save');
  return app;
}

test('acceptance check 2: an ultrasound tomorrow at 09:00 is on Home and has ultrasound guidance', async () => {
  await openNewAppointmentForm();
  await selectType('ultrasound');
  await pickDate('Date', '2027-01-11');
  await press('Save');

  await press('Tomorrow, 09:00');

  expect(screen.getByRole('heading', { name: 'Ultrasound' })).toBeOnTheScreen();
  expect(screen.getByText(/checks the heartbeat and measures the baby/)).toBeOnTheScreen();
});

test('acceptance check 3: a series every 4 weeks, 3 times, adds three appointments', async () => {
  await addSeriesOfThree();

  expect(screen.getAllByText(/, 09:00$/).map((text) => text.children.join(''))).toEqual([
    'Mon 1 Mar, 09:00',
    'Mon 29 Mar, 09:00',
    'Mon 26 Apr, 09:00',
  ]);
});

test('acceptance check 3: deleting the whole series removes all three', async () => {
  await addSeriesOfThree();
  await press('Mon 29 Mar, 09:00');

  await press('Delete');
  await press('Whole series (3)');

  expect(screen.getByText('No appointments yet')).toBeOnTheScreen();
});

test('deleting one appointment of a series keeps the others', async () => {
  const { database } = await addSeriesOfThree();
  await press('Mon 29 Mar, 09:00');

  await press('Delete');
  await press('Only this one');

  expect(listAppointments(database).map(({ startAt }) => startAt.slice(0, 10))).toEqual([
    '2027-03-01',
    '2027-04-26',
  ]);
});

test('a series takes no eleventh chosen date', async () => {
  const { database } = await openSeriesForm();
  await press('Choose dates');

  for (let day = 11; day <= 21; day += 1) await pressDate(`2027-01-${day}`);
  await press('Save');

  expect(listAppointments(database)).toHaveLength(10);
});

test('a typed title stays when the type changes', async () => {
  await openNewAppointmentForm();
  await enterText('Title', 'With Dr Weber');

  await selectType('midwife');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('With Dr Weber');
});

test('a title with SQL, markup and placeholders is shown as typed after a restart', async () => {
  const title = "'); DROP TABLE <b>{{x}} $t(a)";
  const app = await openNewAppointmentForm();
  await enterText('Title', title);
  await pickDate('Date', '2027-01-11');
  await press('Save');

  await app.restart();

  expect(screen.getByText(title)).toBeOnTheScreen();
});

test('a title of 81 characters gets an error that names the limit', async () => {
  await openNewAppointmentForm();
  await enterText('Title', 'a'.repeat(81));

  await press('Save');

  expect(screen.getByText('This is too long. The limit is 80 characters.')).toBeOnTheScreen();
});

test('a double tap on Save adds one appointment', async () => {
  const { database } = await openNewAppointmentForm();
  await pickDate('Date', '2027-01-11');

  fireEvent.press(screen.getByText('Save'));
  await press('Save');

  expect(listAppointments(database)).toHaveLength(1);
});

test('a failed write shows a message and keeps the form values', async () => {
  const { database } = await openNewAppointmentForm();
  await enterText('Title', 'Glucose test');
  await pickDate('Date', '2027-01-11');
  blockWrites({ database });

  await press('Save');

  expect(screen.getByText(/This could not be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Glucose test');
});

test('a time that DST skips shows the resolved time before saving', async () => {
  await openNewAppointmentForm();
  await pickDate('Date', '2027-03-28');

  await press(/^Time:/);
  await enterText('Time', '02:30');

  expect(screen.getByText(/will be saved for 03:30/)).toBeOnTheScreen();
});

test('leaving a changed form asks first and can keep the text', async () => {
  await openNewAppointmentForm();
  await enterText('Location (optional)', 'Praxis am Park');

  await press('Back');
  await press('Keep editing');

  expect(screen.getByLabelText('Location (optional)')).toHaveDisplayValue('Praxis am Park');
});

test('discarding a changed form returns to the previous screen', async () => {
  await openNewAppointmentForm();
  await enterText('Location (optional)', 'Praxis am Park');

  await press('Back');
  await press('Discard');

  expect(screen.getByText('Week 20, day 0')).toBeOnTheScreen();
});

test('an edit shows on the detail screen', async () => {
  await launchApp({ scenario: 'typical' });
  await press(/Tomorrow, 09:00/);
  await press('Edit appointment');

  await pickDate('Date', '2027-01-14');
  await press('Save');

  expect(screen.getByText('Thursday, 14 January 2027')).toBeOnTheScreen();
});

test('paging the calendar announces the new month to screen readers', async () => {
  await launchApp({ scenario: 'week20' });
  await openTab('Calendar');

  await press('Next month');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('February 2027');
});

test('a selected day lists its appointments by time alone', async () => {
  await launchApp({ scenario: 'typical' });
  await openTab('Calendar');

  await pressDate('2027-01-11');

  expect(screen.getByText(/^09:00/)).toBeOnTheScreen();
});
