import { screen } from '@testing-library/react-native';
import { getRecord } from '../../src/data/content';
import { advanceTime, launchApp } from '../support/launchApp';
import { changeAppState, enterText, openTab, pickDate, press } from '../support/userActions';

const TASK = getRecord('tasks', 'tell-employer', 'en');
const LINK = getRecord('resources', TASK.linkIds[0], 'en');
const OFFLINE_MESSAGE = 'No connection; link will open when online';

async function openTask(options) {
  const app = await launchApp({ scenario: 'typical', ...options });
  await openTab('Plan');
  await openTab(/^Work,/);
  await press(TASK.title);
  return app;
}

async function pressLinkOffline() {
  const { services } = await openTask();
  services.connectivity.setOnline(false);
  await press(LINK.title);
  return services;
}

async function goOnline(services) {
  services.connectivity.setOnline(true);
  await advanceTime();
}

afterEach(() => changeAppState('active'));

test('acceptance check 4: a task for weeks 12 to 16 is overdue in week 20', async () => {
  await openTask();

  expect(screen.getByText('Weeks 12–16')).toBeOnTheScreen();
  expect(screen.getByText(/^Overdue/)).toBeOnTheScreen();
});

test('acceptance check 4: marking it done clears the marker and lists the related tasks', async () => {
  await openTask();

  await press('Mark as done');

  expect(screen.queryByText(/^Overdue/)).toBeNull();
  expect(screen.getByText(getRecord('tasks', TASK.relatedIds[0], 'en').title)).toBeOnTheScreen();
});

test('acceptance check 12: offline, a link shows the message and the app stays usable', async () => {
  await pressLinkOffline();

  await press('Back');

  expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByText('Your plan')).toBeOnTheScreen();
});

test('a waiting link opens once when the connection returns', async () => {
  const services = await pressLinkOffline();

  await goOnline(services);

  expect(services.linkOpener.openWebPage.mock.calls).toEqual([[LINK.url]]);
});

test('a cancelled link does not open', async () => {
  const services = await pressLinkOffline();

  await press('Cancel');
  await goOnline(services);

  expect(services.linkOpener.openWebPage).not.toHaveBeenCalled();
});

test('a waiting link does not open in the background', async () => {
  const services = await pressLinkOffline();

  await changeAppState('background');
  await goOnline(services);

  expect(services.linkOpener.openWebPage).not.toHaveBeenCalled();
});

test('a skipped task is no longer overdue', async () => {
  await openTask();

  await press("Doesn't apply to us");

  expect(screen.queryByText(/^Overdue/)).toBeNull();
});

test('a phrase is spoken in German', async () => {
  const { services } = await openTask();

  await press('Listen in German');

  expect(services.speech.speak).toHaveBeenCalledWith(TASK.germanPhrase, 'de');
});

test('a phrase says when no German voice is installed', async () => {
  await openTask({ services: { speech: { speak: async () => 'noVoice', stop() {} } } });

  await press('Listen in German');

  expect(screen.getByText(/No German voice is installed/)).toBeOnTheScreen();
});

test('a German term opens its glossary entry', async () => {
  const term = getRecord('glossary', TASK.termId, 'en');
  await openTask();

  await press(term.germanTerm);

  expect(screen.getByRole('heading', { name: `${term.article} ${term.germanTerm}` })).toBeOnTheScreen();
});

test('a checklist tick survives a restart', async () => {
  const openHospitalBag = async () => {
    await openTab('Plan');
    await openTab(/^Birth,/);
    await press('Pack the hospital bag');
  };
  const app = await launchApp({ scenario: 'week34' });
  await openHospitalBag();
  await press(/^Mutterpass \(/);

  await app.restart();
  await openHospitalBag();

  expect(screen.getByText(/^1 of \d+$/)).toBeOnTheScreen();
});

test('a visit task prefills the appointment form', async () => {
  await launchApp({ scenario: 'typical' });
  await press('Have the second ultrasound');

  await press('Add appointment');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Have the second ultrasound');
  expect(screen.getByLabelText('Type: Ultrasound', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('a personal task that is due tomorrow appears on Home', async () => {
  await launchApp({ scenario: 'typical' });
  await openTab('Plan');
  await press('Add your own task');
  await enterText('What do you want to do?', 'Call the Standesamt');
  await pickDate('Date (optional)', '2027-01-11');
  await press('Save');

  await openTab('Home');

  expect(screen.getByText('Call the Standesamt')).toBeOnTheScreen();
});

describe.each([
  ['week34', 1],
  ['born', 0],
])('in scenario %s, an open task for weeks 29 to 37', (scenario, expectedCount) => {
  const { title } = getRecord('tasks', 'choose-name', 'en');

  async function openAfterBirthPath() {
    await launchApp({ scenario });
    await openTab('Plan');
    await openTab(/^After birth,/);
  }

  test(`has ${expectedCount} weeks label in its row`, async () => {
    await openAfterBirthPath();

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(screen.queryAllByText(/Weeks 29–37/)).toHaveLength(expectedCount);
  });

  test(`has ${expectedCount} weeks label on its screen`, async () => {
    await openAfterBirthPath();

    await press(title);

    expect(screen.getByText('Mark as done')).toBeOnTheScreen();
    expect(screen.queryAllByText('Weeks 29–37')).toHaveLength(expectedCount);
  });
});

test('the weeks of a task with a deadline do not reach past it', async () => {
  await launchApp({ scenario: 'pastDue' });

  await openTab('Plan');

  const { title } = getRecord('tasks', 'register-birth', 'en');
  expect(screen.getByRole('button', { name: new RegExp(title) })).toHaveTextContent(/Baby's week 1(?![–\d])/);
});

test('after the birth, an exact deadline replaces the weeks', async () => {
  await launchApp({ scenario: 'born' });

  await openTab('Plan');

  const row = screen.getByRole('button', { name: /U2 checkup/ });
  expect(row).toHaveTextContent(/by 14 Jan/);
  expect(row).not.toHaveTextContent(/Baby's week/);
});

test('Home names the last day of a deadline whose window has not begun', async () => {
  await launchApp({ scenario: 'week30' });

  expect(screen.getByText('From 24 Jan • by 30 Jan')).toBeOnTheScreen();
});

test('without a due date the plan leads to its form', async () => {
  await launchApp({ scenario: 'noDate' });
  await openTab('Plan');

  await press('Set the due date');

  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
});
