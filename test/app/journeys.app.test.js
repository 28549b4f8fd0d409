import { fireEvent, screen } from '@testing-library/react-native';
import { getRecords } from '../../src/data/content';
import { getProfile } from '../../src/database/profileRepository';
import { getTaskStatuses } from '../../src/database/taskStateRepository';
import { advanceTime, launchApp } from '../support/launchApp';
import { changeAppState, openTab, pickDate, press } from '../support/userActions';

async function recordBirth(birthDate) {
  await press('Our baby is here');
  await pickDate('Birth date', birthDate);
  await press('Save');
}

test('first launch in week 6: the first steps are due and nothing is overdue', async () => {
  await launchApp({ scenario: 'week6' });

  expect(screen.getByText('Book your first checkup')).toBeOnTheScreen();
  expect(screen.queryByText(/overdue/i)).toBeNull();
});

describe('first launch in week 30', () => {
  test('all overdue tasks are marked done in four taps', async () => {
    await launchApp({ scenario: 'week30' });

    await press(/overdue tasks to review/);
    await press('Select all');
    await press('Mark as done');
    await press('Done');

    expect(screen.queryByText(/overdue tasks? to review/)).toBeNull();
  });

  test('tailoring skips a proposal only after the user confirms it', async () => {
    const { database } = await launchApp({ scenario: 'week30' });
    await press('Tailor your plan');
    await press('Mother and father, in a civil marriage');
    await press('Show suggestions');
    expect(getTaskStatuses(database)).toEqual({});

    await press('Skip the selected tasks');

    expect(getTaskStatuses(database)).toMatchObject({ 'acknowledge-paternity': 'skipped' });
  });

  test('twins extend maternity protection to 12 weeks', async () => {
    await launchApp({ scenario: 'week30' });
    await press('Tailor your plan');
    await press('Yes', { index: 0 });
    await press('Back');

    await press('Your dates');

    expect(screen.getByText('13 June 2027')).toBeOnTheScreen();
  });
});

describe('the doctor moves the due date by nine days', () => {
  async function moveDueDate() {
    const app = await launchApp({ scenario: 'typical' });
    const statusesBefore = getTaskStatuses(app.database);
    await press('Your dates');
    await press('Sunday, 30 May 2027');
    await pickDate('Due date', '2027-06-08');
    await press('Save');
    return { ...app, statusesBefore };
  }

  test('the timeline and the task show the same moved dates', async () => {
    await moveDueDate();

    await press('13 – 19 April 2027');

    expect(screen.getByText("Give the partner's parental leave notice")).toBeOnTheScreen();
    expect(screen.getByText('13 – 19 April 2027')).toBeOnTheScreen();
  });

  test('completed tasks and appointments stay', async () => {
    const { database, statusesBefore } = await moveDueDate();

    await press('Back');

    expect(screen.getByText(/Tomorrow, 09:00/)).toBeOnTheScreen();
    expect(getTaskStatuses(database)).toEqual(statusesBefore);
  });
});

describe('still pregnant at 41+2', () => {
  test('Home says that the due date has passed and asks about the birth', async () => {
    await launchApp({ scenario: 'pastDue' });

    expect(screen.getByText('Due date passed')).toBeOnTheScreen();
    expect(screen.getByText('Is your baby here?')).toBeOnTheScreen();
  });

  test('the checks after the due date are a next step', async () => {
    await launchApp({ scenario: 'pastDue' });

    expect(screen.getByText('Book checks after the due date')).toBeOnTheScreen();
  });

  test('the plan opens on the after-birth path with nothing overdue', async () => {
    await launchApp({ scenario: 'pastDue' });

    await openTab('Plan');

    expect(screen.getByText('After-birth administration')).toBeOnTheScreen();
    expect(screen.queryByText(/overdue/i)).toBeNull();
  });
});

describe('birth at 35+2, due on 2027-02-07', () => {
  test('a birth date in the future is refused', async () => {
    await launchApp({ scenario: 'week36' });

    await recordBirth('2027-01-11');

    expect(screen.getByText('The birth date cannot be in the future.')).toBeOnTheScreen();
  });

  test("Home shows the baby's age and the after-birth steps", async () => {
    await launchApp({ scenario: 'week36' });

    await recordBirth('2027-01-05');

    expect(screen.getByText('5 days old')).toBeOnTheScreen();
    expect(screen.getByText('Register the birth')).toBeOnTheScreen();
  });

  test('removing the birth date also removes its 12-week protection', async () => {
    const { database } = await launchApp({ scenario: 'born' });
    await press('Born on 5 January 2027');
    await press(/Maternity protection lasts 12 weeks/);
    await press('Save');

    await press('Born on 5 January 2027');
    await press('Remove the birth date');

    expect(getProfile(database)).toMatchObject({ birthDate: null, hasExtendedProtection: false });
  });

  test('maternity protection gains the 33 days lost before the birth', async () => {
    await launchApp({ scenario: 'born' });

    await press('Your dates');

    expect(screen.getByText('4 April 2027')).toBeOnTheScreen();
  });

  test('at three months Home shows the Elterngeld deadline', async () => {
    await launchApp({ scenario: 'born' });

    jest.setSystemTime(new Date('2027-04-20T09:00'));
    await changeAppState('active');

    expect(screen.getByText('3 months old')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Apply for parental allowance' })).toHaveTextContent(
      /by 4 May/,
    );
  });
});

describe('a loss in week 14', () => {
  const PREGNANCY_TEXT = /SSW|[Ww]eeks? \d|days to go|general estimate|Your dates|Milestone|July 2027/;

  async function endPregnancy() {
    await launchApp({ scenario: 'week14' });
    await press('Get help');
    await press('The pregnancy has ended');
    await press('Hide the countdown and plan');
  }

  test('Home offers support and rights information', async () => {
    await endPregnancy();

    expect(screen.getByText('Care and your rights')).toBeOnTheScreen();
  });

  test.each(['Home', 'Plan', 'Calendar', 'Learn', 'Me'])(
    '%s shows no counter, task, milestone or date',
    async (tabName) => {
      const bundledTitles = ['tasks', 'milestones']
        .flatMap((collection) => getRecords(collection, 'en'))
        .map(({ title }) => title);
      await endPregnancy();

      await openTab(tabName);

      expect(screen.queryAllByText(PREGNANCY_TEXT)).toEqual([]);
      expect(bundledTitles.filter((title) => screen.queryByText(title))).toEqual([]);
    },
  );

  test('a double tap does not bring the countdown back', async () => {
    const { database } = await launchApp({ scenario: 'week14' });
    await press('Get help');
    await press('The pregnancy has ended');
    const button = screen.getByRole('button', { name: 'Hide the countdown and plan' });

    fireEvent.press(button);
    await advanceTime(20);
    fireEvent.press(button);
    await advanceTime();

    expect(getProfile(database).hasPregnancyEnded).toBe(true);
  });

  test('it can be undone', async () => {
    await endPregnancy();

    await press('Get help');
    await press('The pregnancy has ended');
    await press('Show the countdown and plan again');

    expect(screen.getByText('Week 14, day 0')).toBeOnTheScreen();
  });
});
