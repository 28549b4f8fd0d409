import {
  createBundledItems,
  getNearDeadlines,
  getNextSteps,
  getPlanProgress,
} from '../../src/domain/planItems';

const DUE_DATE = '2027-05-30';
const TASK = { id: 'task', windowStartWeek: 12, windowEndWeek: 16, windowAnchor: 'dueDate' };
const AFTER_BIRTH_TASK = { ...TASK, windowStartWeek: 40, windowEndWeek: 41, windowAnchor: 'birthDate' };

function createItems(tasks, today, { statuses = {}, ...profile } = {}) {
  return createBundledItems({ tasks, statuses, profile: { dueDate: DUE_DATE, ...profile }, today });
}

const createItem = (task, today, options) => createItems([task], today, options)[0];

test.each([
  ['2026-11-14', 'upcoming'],
  ['2026-11-15', 'now'],
  ['2026-12-19', 'now'],
  ['2026-12-20', 'overdue'],
])('on %s a task for weeks 12 to 16 is %s', (today, expectedTiming) => {
  expect(createItem(TASK, today).timing).toBe(expectedTiming);
});

test('without a due date a task is neither due nor overdue', () => {
  expect(createItem(TASK, '2027-01-10', { dueDate: null }).timing).toBe('unscheduled');
});

test('an optional task is never overdue', () => {
  expect(createItem({ ...TASK, isOptional: true }, '2027-01-10').timing).toBe('past');
});

test('a task that only matters before the birth is not overdue after it', () => {
  const item = createItem({ ...TASK, isBeforeBirthOnly: true }, '2027-06-01', { birthDate: DUE_DATE });

  expect(item.timing).toBe('past');
});

test('an after-birth task is not overdue while no birth is recorded', () => {
  expect(createItem(AFTER_BIRTH_TASK, '2027-07-01')).toMatchObject({
    timing: 'now',
    window: { isProvisional: true },
  });
});

test('an after-birth window starts on the day of birth', () => {
  const item = createItem(AFTER_BIRTH_TASK, '2027-05-01', { birthDate: '2027-04-27' });

  expect(item.window).toMatchObject({ startDate: '2027-04-27', endDate: '2027-05-10', isProvisional: false });
});

test('a legal deadline ends the window on its exact day', () => {
  const task = { ...AFTER_BIRTH_TASK, deadlineId: 'birthNotificationDeadline' };

  expect(createItem(task, '2027-06-07', { birthDate: DUE_DATE })).toMatchObject({
    timing: 'overdue',
    window: { endDate: '2027-06-06' },
  });
});

test('the weeks of a window follow a deadline that an early birth moves', () => {
  const task = { ...AFTER_BIRTH_TASK, deadlineId: 'motherLeaveNoticeDeadline' };

  const item = createItem(task, '2027-05-01', { birthDate: '2027-04-27' });

  expect(item.window).toMatchObject({ endDate: '2027-06-06', endWeek: 45 });
});

test("a birth before the partner's notice window makes the notice due at once, not overdue", () => {
  const task = { ...TASK, windowStartWeek: 32, windowEndWeek: 32, deadlineId: 'partnerLeaveNoticeDeadline' };

  expect(createItem(task, '2027-03-22', { birthDate: '2027-03-20' })).toMatchObject({
    timing: 'now',
    window: { endDate: '2027-03-20' },
  });
});

test('the next steps are the three tasks whose windows end first', () => {
  const tasks = [25, 21, 30, 20].map((week) => ({ ...TASK, id: `until${week}`, windowEndWeek: week }));

  const nextSteps = getNextSteps(createItems(tasks, '2027-01-10'));

  expect(nextSteps.map((item) => item.id)).toEqual(['until20', 'until21', 'until25']);
});

test.each([
  ['2027-03-10', 0],
  ['2027-03-11', 1],
  ['2027-04-05', 0],
  ['2027-04-17', 1],
  ['2027-04-18', 0],
])('on %s a deadline of 10 April is listed %i times beside the next steps', (today, expectedCount) => {
  const task = { ...TASK, windowStartWeek: 32, windowEndWeek: 32, deadlineId: 'partnerLeaveNoticeDeadline' };

  expect(getNearDeadlines(createItems([task], today), today)).toHaveLength(expectedCount);
});

test('a deadline comes before a window that ends on the same day', () => {
  const task = { ...TASK, windowEndWeek: 32 };
  const tasks = [task, { ...task, id: 'notice', deadlineId: 'partnerLeaveNoticeDeadline' }];

  expect(getNextSteps(createItems(tasks, '2027-04-10')).map(({ id }) => id)).toEqual(['notice', 'task']);
});

test('a skipped task does not count towards progress', () => {
  const tasks = ['first', 'second', 'third'].map((id) => ({ ...TASK, id }));

  const items = createItems(tasks, '2027-01-10', { statuses: { first: 'done', second: 'skipped' } });

  expect(getPlanProgress(items)).toEqual({ doneCount: 1, totalCount: 2 });
});
