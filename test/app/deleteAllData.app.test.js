import { screen } from '@testing-library/react-native';
import { seedInterruptedLogs } from '../../dev/scenarios/logSamples';
import { PAIRING_KEY_NAME, PREFERENCES_KEY } from '../../src/constants/storageKeys';
import { saveBookmark } from '../../src/database/bookmarkRepository';
import { setChecklistTick } from '../../src/database/checklistRepository';
import { savePersonalTask } from '../../src/database/personalTaskRepository';
import { insertSyncPeer } from '../../src/database/syncPeerRepository';
import { createPhone, startApp } from '../support/launchApp';
import { openFromMe } from '../support/meActions';
import { createTestDatabase, nodeRandom } from '../support/testDatabase';
import { enterText, press } from '../support/userActions';

const STORED_TEXTS = [
  'Praxis am Park',
  'Mutterpass!',
  'Schlaflied',
  'Paint the cot',
  '2027-05-30',
  'partner-phone',
];

function countRowsByTable(database) {
  const tables = database.getAll("SELECT name FROM sqlite_master WHERE type = 'table'");
  const countRows = (name) => database.getFirst(`SELECT COUNT(*) AS rowCount FROM ${name}`).rowCount;
  return Object.fromEntries(tables.map(({ name }) => [name, countRows(name)]));
}

function findTextsInFile(database) {
  const fileContent = Buffer.from(database.exportFile());
  return STORED_TEXTS.filter((text) => fileContent.includes(text));
}

/** Launches a phone with a row in every table, preferences, a key, a recording's file and an orphaned file. */
async function launchWithAllData() {
  const phone = await createPhone({ scenario: 'typical' });
  const { database, services } = phone;
  seedInterruptedLogs({ database, random: nodeRandom, today: '2027-01-10' });
  saveBookmark(database, {
    id: 'b',
    targetType: 'week',
    targetId: '20',
    createdAt: new Date().toISOString(),
  });
  setChecklistTick(database, { checklistId: 'hospital-bag', itemId: 'item' }, true);
  savePersonalTask(database, { id: 't', title: 'Paint the cot', path: 'birth', date: null, status: 'open' });
  insertSyncPeer(database, 'partner-phone', new Date());
  services.recordingFiles.files.set('missing.aac', 1000).set('orphaned.aac', 1000);
  await services.secureStorage.setItem(PAIRING_KEY_NAME, 'key');
  await services.settingsStorage.setItem(PREFERENCES_KEY, '{"isLanguageConfirmed":true,"storyFontSize":25}');
  await startApp(phone);
  await openFromMe('Settings');
  return phone;
}

async function confirmDeletion(typedText = 'delete') {
  await press('Delete all data');
  await enterText('Type “delete” to confirm', typedText);
  await press('Delete everything');
}

test('every table ends up as in a new installation', async () => {
  const { database } = await launchWithAllData();
  expect(Object.values(countRowsByTable(database))).not.toContain(0);

  await confirmDeletion();

  expect(countRowsByTable(database)).toEqual(countRowsByTable(await createTestDatabase()));
});

test('the preferences, the pairing key and all audio files, orphaned ones too, are removed', async () => {
  const { services } = await launchWithAllData();

  await confirmDeletion();

  expect(services.settingsStorage.items.size).toBe(0);
  expect(services.secureStorage.items.size).toBe(0);
  expect(services.recordingFiles.files.size).toBe(0);
});

test('no deleted text remains in the database file', async () => {
  const { database } = await launchWithAllData();
  expect(findTextsInFile(database)).toEqual(STORED_TEXTS);

  await confirmDeletion();

  expect(findTextsInFile(database)).toEqual([]);
});

test.each(['delete', ' DELETE ', 'Delete\u00a0'])(
  'typing %j leads back to the start of onboarding',
  async (text) => {
    await launchWithAllData();

    await confirmDeletion(text);

    expect(screen.getByText('Welcome to Adebar')).toBeOnTheScreen();
  },
);

test.each(['', 'delet'])('typing %j deletes nothing', async (text) => {
  const { database, services } = await launchWithAllData();

  await confirmDeletion(text);

  expect(screen.getByText('Please type the word “delete”.')).toBeOnTheScreen();
  expect(findTextsInFile(database)).toEqual(STORED_TEXTS);
  expect(services.recordingFiles.files.size).toBe(2);
});

test('a file that cannot be deleted gives a message instead of a false success', async () => {
  const { services } = await launchWithAllData();
  jest.spyOn(services.recordingFiles, 'deleteAllFiles').mockImplementation(() => {
    throw new Error('Unable to delete file');
  });

  await confirmDeletion();

  expect(screen.getByText(/Not everything could be deleted/)).toBeOnTheScreen();
});
