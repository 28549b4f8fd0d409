import { screen } from '@testing-library/react-native';
import { createI18n } from '../../src/i18n/createI18n';
import { advanceTime, launchApp } from '../support/launchApp';
import { changeAppState, press } from '../support/userActions';

const { t } = createI18n('en');
const queryEntry = (id) => screen.queryByText(t(`plan.keyDates.${id}.title`));

async function launchKeyDates(scenario) {
  await launchApp({ scenario });
  await press('Your dates');
}

test('the timeline starts at the first date that has not passed', async () => {
  await launchKeyDates('week30');

  expect(queryEntry('diabetesTest')).toBeNull();
  expect(queryEntry('thirdUltrasound')).toBeOnTheScreen();
});

test('"Earlier dates" counts the overdue ones and expands them', async () => {
  await launchKeyDates('week30');

  expect(screen.getByRole('button', { name: /Earlier dates/, expanded: false })).toHaveTextContent(/overdue/);
  await press('Earlier dates');

  expect(queryEntry('diabetesTest')).toBeOnTheScreen();
});

test('when all dates have passed, all are shown', async () => {
  await launchKeyDates('born');

  jest.setSystemTime(new Date('2027-12-01T09:00'));
  await changeAppState('active');
  await advanceTime();

  expect(screen.queryByText('Earlier dates')).toBeNull();
  expect(queryEntry('u2')).toBeOnTheScreen();
});

test('a window that has begun stands above a later deadline inside it', async () => {
  await launchKeyDates('born');

  const [firstEntry] = screen.getAllByText(/U2 checkup|Last day to report the birth/);

  expect(firstEntry).toHaveTextContent(/U2/);
});

test('a range across the new year names both years', async () => {
  await launchKeyDates('typical');

  expect(screen.getByText('27 Dec 2026 – 23 Jan 2027')).toBeOnTheScreen();
});
