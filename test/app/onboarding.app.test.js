import { screen } from '@testing-library/react-native';
import { getProfile } from '../../src/database/profileRepository';
import { launchApp } from '../support/launchApp';
import { pickDate, press } from '../support/userActions';

async function launchAtDateStep() {
  const app = await launchApp();
  await press('Continue');
  return app;
}

async function finishFromDateStep() {
  await press('Continue');
  await press('Continue');
  await press("I understand, let's start");
}

test('acceptance check 1: a due date 140 days ahead shows week 20, day 0 and 140 days left', async () => {
  await launchAtDateStep();

  await pickDate('Due date', '2027-05-30');
  await finishFromDateStep();

  expect(screen.getByRole('heading', { name: 'Week 20, day 0' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'days to go' })).toHaveTextContent(/^140days to go/);
});

test('the profile survives a restart', async () => {
  const app = await launchAtDateStep();
  await pickDate('Due date', '2027-05-30');
  await finishFromDateStep();

  await app.restart();

  expect(screen.getByText('Week 20, day 0')).toBeOnTheScreen();
});

test('the last period previews a due date 280 days later', async () => {
  await launchAtDateStep();

  await press('Last period');
  await pickDate('First day of the last period', '2026-11-29');

  expect(screen.getByText('Week 6, day 0')).toBeOnTheScreen();
  expect(screen.getByText('Due on 5 September 2027')).toBeOnTheScreen();
});

test('a last period in the future is refused with its cause', async () => {
  await launchAtDateStep();

  await press('Last period');
  await pickDate('First day of the last period', '2027-01-11');
  await press('Continue');

  expect(screen.getByText(/This date is in the future/)).toBeOnTheScreen();
});

test('a partner can skip the date and is then asked for it on Home', async () => {
  const app = await launchAtDateStep();

  await press("I'm the partner, we'll sync the date");
  await press('Continue');
  await press("I understand, let's start");

  expect(getProfile(app.database)).toMatchObject({ role: 'partner', dueDate: null });
  expect(screen.getByText('Set the due date')).toBeOnTheScreen();
});

test('a partner without a date is offered the sync before the date form', async () => {
  await launchApp({ scenario: 'noDate' });

  const [firstAction, secondAction] = screen.getAllByText(/partner's phone|Set the due date/);

  expect(firstAction).toHaveTextContent("Get it from your partner's phone");
  expect(secondAction).toHaveTextContent('Set the due date');
});

test('a mother who skipped the date returns to the date step', async () => {
  await launchAtDateStep();
  await press("I'm the partner, we'll sync the date");

  await press("I'm the mother");
  await press('Continue');

  expect(screen.getByText('When is the baby due?')).toBeOnTheScreen();
});

test('going back to the language step keeps the entered date', async () => {
  await launchAtDateStep();
  await pickDate('Due date', '2027-05-30');

  await press('Back');
  await press('Continue');

  expect(screen.getByText('Due on 30 May 2027')).toBeOnTheScreen();
});
