import { screen } from '@testing-library/react-native';
import { saveBookmark } from '../../src/database/bookmarkRepository';
import { insertSyncPeer, updateSyncPeer } from '../../src/database/syncPeerRepository';
import { createPhone, launchApp, startApp } from '../support/launchApp';
import { enterText, openTab, press } from '../support/userActions';

test('the Me tab summarizes the latest weight and movement session', async () => {
  await launchApp({ scenario: 'typical' });

  await openTab('Me');

  expect(screen.getByText('68.4 kg • Today')).toBeOnTheScreen();
  expect(screen.getByText('Last: Yesterday')).toBeOnTheScreen();
});

test('the Me tab summarizes the recordings, the bookmarks and the last sync', async () => {
  const phone = await createPhone({ scenario: 'interruptedLogs' });
  const lastSyncAt = new Date('2027-01-09T21:04').toISOString();
  saveBookmark(phone.database, { id: 'b', targetType: 'week', targetId: '20', createdAt: lastSyncAt });
  insertSyncPeer(phone.database, 'peer', new Date());
  updateSyncPeer(phone.database, { lastSyncAt });
  await startApp(phone);

  await openTab('Me');

  expect(screen.getByText('1 recording')).toBeOnTheScreen();
  expect(screen.getByText('1 saved')).toBeOnTheScreen();
  expect(screen.getByText('Last synced: Yesterday, 21:04')).toBeOnTheScreen();
});

test('the weight summary shows a weight that was just saved', async () => {
  await launchApp({ scenario: 'typical' });
  await openTab('Me');
  await press('Weight');
  await press('Add weight');

  await enterText('Weight in kg', '69.1');
  await press('Save');
  await press('Back');

  expect(screen.getByText('69.1 kg • Today')).toBeOnTheScreen();
});
