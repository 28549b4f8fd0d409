import { screen } from '@testing-library/react-native';
import { getRecord } from '../../src/data/content';
import { launchLearn } from '../support/learnActions';
import { press } from '../support/userActions';

const openWeek = (scenario) => launchLearn(['Baby development'], { scenario });
const getSelectedWeek = () => screen.getByRole('radio', { checked: true });

test('the screen opens on the current week, with its figures labelled as estimates', async () => {
  await openWeek('week20');

  expect(getSelectedWeek()).toHaveAccessibleName('Week 20, your week');
  for (const text of ['Banana', '25 cm', 'head to heel', '320 g', /^General estimate/]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(screen.queryByText('Back to my week')).toBeNull();
});

test('the week before 20 is measured from head to bottom', async () => {
  await openWeek('week20');

  await press('Previous week');

  expect(getSelectedWeek()).toHaveAccessibleName('Week 19');
  expect(screen.getByText('head to bottom')).toBeOnTheScreen();
});

test('"Back to my week" returns from a picked week', async () => {
  await openWeek('week20');
  await press('Week 33');

  await press('Back to my week');

  expect(getSelectedWeek()).toHaveAccessibleName('Week 20, your week');
});

test.each([
  ['week4', 'Previous week'],
  ['week42', 'Next week'],
])('in %s, "%s" is disabled', async (scenario, label) => {
  await openWeek(scenario);

  expect(screen.getByRole('button', { name: label })).toBeDisabled();
});

test('week 40 lists the milestones of the pregnancy, not those that count from the birth', async () => {
  await openWeek('week40');

  expect(screen.getByText(getRecord('milestones', 'due-date', 'en').summary)).toBeOnTheScreen();
  expect(screen.queryByText(getRecord('milestones', 'yellow-booklet', 'en').summary)).toBeNull();
});

test.each(['noDate', 'week2', 'born'])(
  'in %s, the screen opens on week 4 without "my week"',
  async (scenario) => {
    await openWeek(scenario);

    expect(getSelectedWeek()).toHaveAccessibleName('Week 4');
    expect(screen.queryByText('Back to my week')).toBeNull();
  },
);
