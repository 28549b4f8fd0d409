import { screen } from '@testing-library/react-native';
import { PAIRING_KEY_NAME } from '../../src/constants/storageKeys';
import { getSyncPeer } from '../../src/database/syncPeerRepository';
import { createPhone, startApp } from '../support/launchApp';
import { connectApps, launchPairedApps, launchTwoApps, pairApps } from './support/twoApps';

const CODE_LABEL = /^Pairing code: \d(, \d){5}$/;

const getCodeLabel = ({ view }) => view.getByLabelText(CODE_LABEL).props['aria-label'];

test('both phones show the same code, which a screen reader reads digit by digit', async () => {
  const apps = await launchTwoApps();

  await connectApps(apps);

  expect(getCodeLabel(apps.mother)).toBe(getCodeLabel(apps.partner));
});

test('the code stays visible while the other user has not confirmed it', async () => {
  const apps = await launchTwoApps();
  await connectApps(apps);

  await apps.mother.press('Yes, the codes match');

  expect(apps.mother.view.getByText('Waiting for your partner')).toBeOnTheScreen();
  expect(getCodeLabel(apps.mother)).toBe(getCodeLabel(apps.partner));
});

test('a rejected code is reported on both phones', async () => {
  const apps = await launchTwoApps();
  await connectApps(apps);

  await apps.partner.press('No, they are different');

  expect(screen.getAllByText('The codes did not match')).toHaveLength(2);
});

test('replacing the partner leads to the code', async () => {
  const apps = await launchTwoApps({ motherScenario: 'paired' });
  await connectApps(apps);

  await apps.mother.press('Replace the pairing');

  expect(screen.getAllByLabelText(CODE_LABEL)).toHaveLength(2);
});

test('keeping the partner is reported on both phones and keeps the pairing', async () => {
  const apps = await launchTwoApps({ motherScenario: 'paired' });
  const peer = getSyncPeer(apps.mother.database);
  await connectApps(apps);

  await apps.mother.press('Keep the current pairing');

  expect(screen.getAllByText('Paired with a different phone')).toHaveLength(2);
  expect(getSyncPeer(apps.mother.database)).toEqual(peer);
});

test('the Me tab and the Sync screen show the last sync time', async () => {
  const { mother } = await launchPairedApps();
  expect(mother.view.getByText('Last synced: Today, 09:00')).toBeOnTheScreen();

  await mother.press('Partner sync');

  expect(mother.view.getByText('Last synced: Today, 09:00')).toBeOnTheScreen();
});

test('cancelling the unpair dialog keeps the pairing', async () => {
  const { mother } = await launchPairedApps();

  await mother.press('Partner sync', 'Unpair', 'Cancel');

  expect(getSyncPeer(mother.database)).not.toBeNull();
});

test('unpairing closes the open connection, then deletes the peer and its key', async () => {
  const apps = await launchTwoApps();
  await pairApps(apps);
  const peersAtClose = [];
  jest.spyOn(apps.link.transports[0], 'close').mockImplementation(() => {
    peersAtClose.push(getSyncPeer(apps.mother.database));
  });

  await apps.mother.press('Unpair', 'Unpair');

  expect(peersAtClose).toEqual([expect.objectContaining({ peerDeviceId: expect.any(String) })]);
  expect(getSyncPeer(apps.mother.database)).toBeNull();
  expect(apps.mother.services.secureStorage.items.has(PAIRING_KEY_NAME)).toBe(false);
  expect(apps.mother.view.queryByText('Unpair')).toBeNull();
});

describe('at start-up', () => {
  test.each([
    ['without a peer is deleted', 'week20', false],
    ['with a peer is kept', 'paired', true],
  ])('a pairing key %s', async (description, scenario, isKept) => {
    const phone = await createPhone({ scenario });
    await phone.services.secureStorage.setItem(PAIRING_KEY_NAME, 'key');

    await startApp(phone);

    expect(phone.services.secureStorage.items.has(PAIRING_KEY_NAME)).toBe(isKept);
  });

  test.each([
    ['rejects', () => Promise.reject(new Error('The keychain is locked'))],
    ['never responds', () => new Promise(() => {})],
  ])('a secure storage that %s does not block the app', async (description, removeItem) => {
    await startApp(await createPhone({ scenario: 'week20', services: { secureStorage: { removeItem } } }));

    expect(screen.getByText('Week 20, day 0')).toBeOnTheScreen();
  });
});
