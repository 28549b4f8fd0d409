import { seedInterruptedLogs } from '../../dev/scenarios/logSamples';
import { seedManyAppointments } from '../../dev/scenarios/planSamples';
import { getRecord } from '../../src/data/content';
import { listAppointments, updateAppointment } from '../../src/database/appointmentRepository';
import { updateProfile } from '../../src/database/profileRepository';
import { listRecordings } from '../../src/database/recordingRepository';
import { writeTaskStatus } from '../../src/database/taskStateRepository';
import { advanceTime } from '../support/launchApp';
import { nodeRandom } from '../support/testDatabase';
import { closeResults, connectApps, launchPairedApps, launchTwoApps, pairApps } from './support/twoApps';

const MIDWIFE_TASK_TITLE = getRecord('tasks', 'find-midwife', 'en').title;

const createSeedContext = ({ database }) => ({
  database,
  random: nodeRandom,
  now: new Date(),
  today: '2027-01-10',
});

async function addAppointment(app, { title, location = '', privateNote = '' }) {
  await app.press('Calendar', 'Add appointment', /^Date:/, /^Monday, 11 January/);
  await app.enterText('Title', title);
  await app.enterText('Location (optional)', location);
  await app.enterText('Private note (optional)', privateNote);
  await app.press('Save');
}

async function renameAppointment(app, oldTitle, newTitle) {
  await app.press('Calendar', oldTitle, 'Edit appointment');
  await app.enterText('Title', newTitle);
  await app.press('Save', 'Back');
}

async function launchAppsWithSharedAppointment(fields) {
  const apps = await launchTwoApps();
  await addAppointment(apps.mother, fields);
  await pairApps(apps);
  await closeResults(apps);
  return apps;
}

test('acceptance check 7: the partner gets an appointment, but no note and no recording', async () => {
  const { mother, partner } = await launchPairedApps();
  seedInterruptedLogs(createSeedContext(mother));
  await addAppointment(mother, { title: 'Second scan', location: 'Klinikum', privateNote: 'Ask about iron' });

  await connectApps({ mother, partner });
  await partner.press('Done', 'Calendar', 'Second scan');

  const [appointment] = listAppointments(mother.database);
  expect(appointment.privateNote).toBe('Ask about iron');
  expect(listAppointments(partner.database)).toEqual([{ ...appointment, privateNote: '' }]);
  expect(partner.view.getByText('Klinikum')).toBeOnTheScreen();
  expect(partner.view.queryByText('Ask about iron')).toBeNull();
  expect([mother, partner].map(({ database }) => listRecordings(database).length)).toEqual([1, 0]);
});

test("acceptance check 8: after both edit a title, the partner later, both show the partner's title", async () => {
  const { mother, partner } = await launchAppsWithSharedAppointment({ title: 'Scan' });
  await renameAppointment(mother, 'Scan', 'Title by mother');
  await advanceTime(60_000);
  await renameAppointment(partner, 'Scan', 'Title by partner');

  await connectApps({ mother, partner });
  expect(mother.view.getByText('Previously: Title by mother')).toBeOnTheScreen();
  await closeResults({ mother, partner });

  for (const app of [mother, partner]) {
    await app.press('Calendar');
    expect(app.view.getByText('Title by partner')).toBeOnTheScreen();
    expect(app.view.queryByText('Title by mother')).toBeNull();
  }
});

test('a partner who skipped the date gets it from the first sync', async () => {
  const { mother, partner } = await launchTwoApps();
  await mother.press('Me', 'Partner sync', 'Host');
  await partner.press("Get it from your partner's phone", 'Join', 'Nearby phone 1', 'Yes, the codes match');
  await mother.press('Yes, the codes match');
  expect(partner.view.getByText('30 May 2027')).toBeOnTheScreen();

  await partner.press('Done');

  expect(partner.view.getByText('Week 20, day 0')).toBeOnTheScreen();
});

test('a changed due date is listed first, with its old and new value', async () => {
  const apps = await launchPairedApps();
  writeTaskStatus(apps.mother.database, 'find-midwife', 'done', new Date());
  updateProfile(apps.mother.database, { dueDate: '2027-06-02' }, new Date());

  await connectApps(apps);

  const texts = apps.partner.view.getAllByText(new RegExp(`2027|${MIDWIFE_TASK_TITLE}`));
  expect(texts).toHaveLength(3);
  expect(texts[0]).toHaveTextContent('2 June 2027');
  expect(texts[1]).toHaveTextContent('Previously: 30 May 2027');
});

test('a title with SQL, markup and interpolation syntax syncs as typed', async () => {
  const title = "'); DROP TABLE <b>{{x}} $t(a)";
  const apps = await launchAppsWithSharedAppointment({ title });
  await renameAppointment(apps.partner, title, 'Scan');

  await connectApps(apps);

  expect(apps.mother.view.getByText(`Previously: ${title}`)).toBeOnTheScreen();
});

test('an appointment that the partner deleted keeps its private note until it is dismissed', async () => {
  const { mother, partner } = await launchAppsWithSharedAppointment({
    title: 'Scan',
    privateNote: 'Ask about iron',
  });
  await partner.press('Calendar', 'Scan', 'Delete', 'Delete appointment');

  await connectApps({ mother, partner });
  expect(mother.view.getByText('Removed')).toBeOnTheScreen();
  await mother.press('Done', 'Calendar');

  expect(mother.view.queryByText('Scan')).toBeNull();
  expect(mother.view.getByText('Removed by your partner')).toBeOnTheScreen();
  expect(mother.view.getByText('Ask about iron')).toBeOnTheScreen();
  await mother.press('Dismiss this note');
  expect(mother.view.queryByText('Removed by your partner')).toBeNull();
});

test('a moved appointment shows its old time and its old location', async () => {
  const apps = await launchPairedApps({ motherScenario: 'typical' });
  const { id } = listAppointments(apps.mother.database).find(({ type }) => type === 'midwife');
  updateAppointment(
    apps.mother.database,
    id,
    { startAt: '2027-01-20T09:00:00.000Z', location: 'Klinikum' },
    new Date(),
  );

  await connectApps(apps);

  expect(apps.partner.view.getByText('Wed 20 Jan, 10:00 • Klinikum')).toBeOnTheScreen();
  expect(apps.partner.view.getByText('Previously: Tue 19 Jan, 16:30')).toBeOnTheScreen();
  expect(apps.partner.view.getByText('Previously: no location')).toBeOnTheScreen();
});

test("a task that the partner completed counts in the other phone's plan at once", async () => {
  const { mother, partner } = await launchPairedApps();
  await mother.press('Plan');
  expect(mother.view.getByText(/^0 of \d+ done/)).toBeOnTheScreen();
  writeTaskStatus(partner.database, 'find-midwife', 'done', new Date());

  await connectApps({ mother, partner });
  await mother.press('Done', 'Plan');

  expect(mother.view.getByText(/^1 of \d+ done/)).toBeOnTheScreen();
});

test('an undo during an open connection reaches the other phone', async () => {
  const { mother, partner } = await launchPairedApps();
  await partner.press('Partner sync', 'Host');
  await mother.press('Plan', MIDWIFE_TASK_TITLE, 'Mark as done', 'Back');
  await mother.press('Me', 'Partner sync', 'Join', 'Nearby phone 1');
  expect(partner.view.getByText(MIDWIFE_TASK_TITLE)).toBeOnTheScreen();

  await mother.press('Undo');

  expect(partner.view.queryByText(MIDWIFE_TASK_TITLE)).toBeNull();
});

test('a task with an unknown id is not listed', async () => {
  const apps = await launchTwoApps();
  writeTaskStatus(apps.partner.database, 'task-of-a-later-release', 'done', new Date());

  await pairApps(apps);

  expect(apps.mother.view.getByText('There is nothing new to show on this phone.')).toBeOnTheScreen();
});

test('after the pregnancy has ended, the result lists appointments but no due date and no task', async () => {
  const apps = await launchTwoApps({ motherScenario: 'ended', partnerScenario: 'typical' });
  updateProfile(apps.partner.database, { dueDate: '2027-06-02' }, new Date(Date.now() + 1000));

  await pairApps(apps);

  expect(apps.mother.view.getByText('Appointments')).toBeOnTheScreen();
  expect(apps.mother.view.queryByText(/^(Due date|Tasks)$/)).toBeNull();
});

test('a long first sync lists four appointments, and more on request', async () => {
  const apps = await launchTwoApps();
  seedManyAppointments(createSeedContext(apps.mother), 60);

  await pairApps(apps);
  expect(apps.partner.view.getAllByText(/^Termin/)).toHaveLength(4);
  await apps.partner.press('Show more (56)');

  expect(apps.partner.view.getAllByText(/^Termin/)).toHaveLength(24);
});
