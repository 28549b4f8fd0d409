import { fireEvent, screen } from '@testing-library/react-native';
import { getActiveSession, listMovementSessions } from '../../src/database/movementRepository';
import { advanceTime } from '../support/launchApp';
import { launchAtMeEntry, openFromMe } from '../support/meActions';
import { blockWrites } from '../support/testDatabase';
import { changeAppState, press } from '../support/userActions';

const MINUTE_MS = 60_000;

async function launchWithSession() {
  const app = await launchAtMeEntry('Movements');
  const startTimeMs = Date.now();
  await press('Start session');
  return {
    ...app,
    setElapsedMinutes: (minuteCount) => jest.setSystemTime(startTimeMs + minuteCount * MINUTE_MS),
  };
}

async function tapCounter(tapCount) {
  for (let index = 0; index < tapCount; index += 1)
    fireEvent.press(screen.getByText('Tap for each movement'));
  await advanceTime(0);
}

test('acceptance check 10: seven taps are saved with their duration and without a judgment', async () => {
  const app = await launchWithSession();

  await tapCounter(7);
  app.setElapsedMinutes(2.5);
  await press('Finish');

  expect(listMovementSessions(app.database)).toMatchObject([{ count: 7, durationSec: 150 }]);
  expect(screen.getByText('7 movements')).toBeOnTheScreen();
  expect(screen.getByText('09:00 • 2 min 30 s')).toBeOnTheScreen();
  expect(screen.getByText(/gives no assessment. Contact your midwife or doctor/)).toBeOnTheScreen();
  expect(screen.queryByText(/\b(normal|good|great|healthy|low|high|goal|enough|well done)\b/i)).toBeNull();
});

test('each tap gives haptic feedback', async () => {
  const app = await launchWithSession();

  await tapCounter(3);

  expect(app.services.haptics.confirmTap).toHaveBeenCalledTimes(3);
});

test('the timer includes the time in which the phone was locked', async () => {
  const app = await launchWithSession();

  await changeAppState('background');
  app.setElapsedMinutes(10);
  await changeAppState('active');
  await advanceTime(500);

  expect(screen.getByText('10:00')).toBeOnTheScreen();
});

test('3 taps, a killed app, 4 taps and a finish at 12 minutes give 7 taps in 720 s', async () => {
  const app = await launchWithSession();
  await tapCounter(3);

  app.setElapsedMinutes(10);
  await app.restart();
  await openFromMe('Session running');
  await press('Continue session');
  await tapCounter(4);
  app.setElapsedMinutes(12);
  await press('Finish');

  expect(listMovementSessions(app.database)).toMatchObject([{ count: 7, durationSec: 720 }]);
});

test('undo removes the last tap', async () => {
  await launchWithSession();
  await tapCounter(3);

  await press('Undo last tap');

  expect(screen.getByLabelText('Tap for each movement, 2 movements')).toBeOnTheScreen();
});

test('a forgotten session can be finished at its last tap', async () => {
  const app = await launchAtMeEntry('Movements', { scenario: 'interruptedLogs' });

  await press('Continue session');
  await press('Finish at the last tap');

  expect(listMovementSessions(app.database)).toMatchObject([{ count: 3, durationSec: 660 }]);
});

test('a discarded session leaves nothing behind', async () => {
  const app = await launchWithSession();
  await tapCounter(2);

  await press('Discard session');
  await press('Discard');

  expect(screen.getByText('Start session')).toBeOnTheScreen();
  expect(getActiveSession(app.database)).toBeNull();
  expect(listMovementSessions(app.database)).toEqual([]);
});

test('a failed finish shows a message and keeps the session running', async () => {
  const app = await launchWithSession();
  await tapCounter(2);
  blockWrites(app);

  await press('Finish');

  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Tap for each movement, 2 movements')).toBeOnTheScreen();
});

test('past sessions stand under one heading per day', async () => {
  await launchAtMeEntry('Movements', { scenario: 'typical' });

  expect(screen.getAllByRole('heading', { name: 'Yesterday' })).toHaveLength(1);
  expect(screen.getByRole('heading', { name: 'Thu 7 Jan' })).toBeOnTheScreen();
});

test('a deleted session comes back with undo', async () => {
  await launchAtMeEntry('Movements', { scenario: 'typical' });

  await press('Delete the session at 21:10');
  expect(screen.queryByText('9 movements')).toBeNull();
  await press('Undo');

  expect(screen.getByText('9 movements')).toBeOnTheScreen();
});
