import { createFakeBluetoothPhone } from '../../fakes/bluetooth/fakeBluetoothPhone';
import { createFakeRadio } from '../../fakes/bluetooth/fakeRadio';
import { createSyncPhone } from './syncPhone';
import { advanceTime, getOutcomes, startSessions } from './syncScenario';

const POLL_INTERVAL_MS = 10;
const WAIT_TIMEOUT_MS = 180000;

/** One 180-byte packet per 30 ms in each direction. */
export const BENCHMARK_RADIO = { mtu: 183, packetIntervalMs: 30 };
export const FIRST_SYNC_BUDGET_MS = 6000;
export const LATER_CHANGE_BUDGET_MS = 1000;

async function createBluetoothPhone(radio, options) {
  const bluetooth = createFakeBluetoothPhone({ radio, os: 'android', ...options });
  return Object.assign(await createSyncPhone(bluetooth.transport), { bluetooth });
}

/** Returns two new phones with the real Bluetooth transport on native fakes, and their `radio`. */
export async function createBluetoothPhones({ hostOptions, joinerOptions, radioOptions } = {}) {
  const radio = createFakeRadio(radioOptions);
  const host = await createBluetoothPhone(radio, hostOptions);
  const joiner = await createBluetoothPhone(radio, joinerOptions);
  return { host, joiner, radio };
}

/** Resolves with the elapsed time once both sessions have synced or failed. */
export async function waitForResult({ host, joiner }, wait = advanceTime) {
  const startMs = Date.now();
  const hasResult = (phone) => ['synced', 'failed'].includes(phone.getState().status);

  while (!hasResult(host) || !hasResult(joiner)) {
    if (Date.now() - startMs > WAIT_TIMEOUT_MS)
      throw new Error(`No result: ${getOutcomes({ host, joiner })}`);
    await wait(POLL_INTERVAL_MS);
  }
  return Date.now() - startMs;
}

/**
 * Measures a first sync of 60 appointments and 70 task states from the start of both sessions, pairing
 * included, and then one later change. Each time ends when both phones have verified the result.
 */
export async function measureSyncDurations(phones, wait) {
  const { host } = phones;
  for (let index = 0; index < 60; index += 1)
    host.addAppointment({ title: `Ultrasound screening no. ${index}` });
  for (let index = 0; index < 70; index += 1) host.setTaskStatus(`register-at-hospital-${index}`, 'done');
  host.updateProfile({ dueDate: '2027-05-30' });

  startSessions(phones);
  const firstSyncMs = await waitForResult(phones, wait);

  host.addAppointment();
  host.session.notifyLocalChange();
  const laterChangeMs = await waitForResult(phones, wait);
  return { firstSyncMs, laterChangeMs };
}
