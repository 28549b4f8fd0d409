import { AppState } from 'react-native';
import { launchApp } from '../../support/launchApp';
import { openTab, press } from '../../support/userActions';

/** Opens the Sync screen on a phone with no other phone in range. `methods` replace those of its transport. */
export async function openSyncScreen(methods) {
  AppState.currentState = 'active';
  const transport = {
    advertise: jest.fn(async () => {}),
    scan: jest.fn(async () => {}),
    onFrame() {},
    send() {},
    close: jest.fn(async () => {}),
    ...methods,
  };
  const app = await launchApp({
    scenario: 'week20',
    services: { createSyncTransport: jest.fn(() => transport) },
  });
  await openTab('Me');
  await press('Partner sync');
  return { ...app, transport };
}
