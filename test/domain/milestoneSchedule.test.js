import milestones from '../../src/data/milestones/index.json';
import { getCurrentMilestones, scheduleMilestones } from '../../src/domain/milestoneSchedule';

const DUE_DATE = '2027-05-30';

test('the milestone for the last days of the U2 is over after its last day', () => {
  const scheduledMilestones = scheduleMilestones(milestones, { dueDate: DUE_DATE, birthDate: DUE_DATE });

  expect(getCurrentMilestones(scheduledMilestones, '2027-06-09')).toEqual([]);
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
