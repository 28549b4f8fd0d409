import milestones from '../../src/data/milestones/index.json';
import { getCurrentMilestones, scheduleMilestones } from '../../src/domain/milestoneSchedule';

const DUE_DATE = '2027-05-30';

test.each([
  ['2027-06-08', true],
  ['2027-06-09', false],
])('on %s the milestone for a U2 window that ends on 8 June is current: %s', (today, isExpectedCurrent) => {
  const scheduledMilestones = scheduleMilestones(milestones, { dueDate: DUE_DATE, birthDate: DUE_DATE });

  const currentIds = getCurrentMilestones(scheduledMilestones, today).map(({ id }) => id);

  expect(currentIds.includes('u2-window-ends')).toBe(isExpectedCurrent);
});

test('no after-birth milestone is current while no birth is recorded', () => {
  const currentMilestones = getCurrentMilestones(
    scheduleMilestones(milestones, { dueDate: DUE_DATE }),
    '2027-06-08',
  );

  expect(currentMilestones.map(({ id }) => id)).toEqual(['induction-offered']);
});

test('an early birth removes the pregnancy milestones after it', () => {
  const scheduledMilestones = scheduleMilestones(milestones, { dueDate: DUE_DATE, birthDate: '2027-04-27' });

  expect(scheduledMilestones.map(({ id }) => id)).not.toContain('due-date');
});
