import { PACKET_TYPE } from '../../src/services/bluetooth/link/packet';
import {
  BENCHMARK_RADIO,
  createBluetoothPhones,
  FIRST_SYNC_BUDGET_MS,
  LATER_CHANGE_BUDGET_MS,
  measureSyncDurations,
  waitForResult,
} from './support/bluetoothScenario';
import {
  advanceTime,
  expectConvergence,
  getOutcomes,
  setUpFakeTimers,
  startSessions,
  stopSessions,
} from './support/syncScenario';

setUpFakeTimers();

const WAITING_HOST = { hostAnswers: { comparingCode: null } };

describe.each([
  ['ios', 'ios'],
  ['ios', 'android'],
  ['android', 'ios'],
  ['android', 'android'],
])('an %s host and an %s joiner', (hostOs, joinerOs) => {
  const createPhones = (radioOptions) =>
    createBluetoothPhones({ hostOptions: { os: hostOs }, joinerOptions: { os: joinerOs }, radioOptions });

  async function createPhonesComparingCode() {
    const phones = await createPhones();
    startSessions(phones, WAITING_HOST);
    await advanceTime(2000);
    return phones;
  }

  test.each([
    ['a clean link', {}],
    ['lost packets', { lossRate: 0.2 }],
    ['duplicated packets', { duplicateRate: 0.3 }],
    ['a full queue', { queueCapacity: 1 }],
    ['20-byte packets', { mtu: 23 }],
    ['all faults at once', { mtu: 23, lossRate: 0.2, duplicateRate: 0.2, queueCapacity: 2 }],
  ])('pair and sync over %s', async (_, radioOptions) => {
    const phones = await createPhones(radioOptions);
    for (let index = 0; index < 25; index += 1) {
      phones.host.addAppointment({ title: `موعد 产检 ${index}` });
      phones.joiner.setTaskStatus(`task-${index}`, 'done');
    }

    startSessions(phones);
    await waitForResult(phones);

    expectConvergence(phones);
  });

  test('time out when they move out of range without a disconnect event', async () => {
    const phones = await createPhonesComparingCode();

    phones.radio.isInRange = false;
    await advanceTime(15000);

    expect(getOutcomes(phones)).toEqual(['silenceTimeout', 'silenceTimeout']);
  });

  test('deliver the reason for a failure before they close the link', async () => {
    const phones = await createPhonesComparingCode();

    phones.host.session.rejectCode();
    await advanceTime(1000);

    expect(getOutcomes(phones)).toEqual(['wrongCode', 'wrongCode']);
  });

  test('sync again in swapped roles right after stopping', async () => {
    const phones = await createPhonesComparingCode();
    await stopSessions(phones);

    startSessions({ host: phones.joiner, joiner: phones.host });
    await waitForResult(phones);

    expectConvergence(phones);
  });

  test('release every listener, timer and the advertisement when stopped', async () => {
    const phones = await createPhonesComparingCode();

    await stopSessions(phones);
    await advanceTime(2000);

    expect(phones.host.bluetooth.countListeners() + phones.joiner.bluetooth.countListeners()).toBe(0);
    expect(jest.getTimerCount()).toBe(0);
    expect(phones.radio.peripheral).toBeNull();
  });
});

test('a frame that takes longer than 15 s is no silence', async () => {
  const phones = await createBluetoothPhones({ radioOptions: { mtu: 23, packetIntervalMs: 60 } });
  for (let index = 0; index < 10; index += 1) phones.host.addAppointment({ location: '产'.repeat(120) });

  startSessions(phones);

  expect(await waitForResult(phones)).toBeGreaterThan(15000);
  expectConvergence(phones);
});

test('a disconnect event fails the joiner at once', async () => {
  const phones = await createBluetoothPhones();
  startSessions(phones, WAITING_HOST);
  await advanceTime(2000);

  await phones.joiner.bluetooth.reactNative.NativeModules.BlePlx.cancelDeviceConnection();

  expect(phones.joiner.getState().errorReason).toBe('linkDropped');
});

test("a short packet and a third phone's packet do not disturb the host", async () => {
  const phones = await createBluetoothPhones();
  startSessions(phones, WAITING_HOST);
  await advanceTime(2000);
  const otherLinkId = phones.radio.packets[0][1] ^ 1;

  for (const bytes of [[], [PACKET_TYPE.close], [PACKET_TYPE.close, otherLinkId, 0, 0]]) {
    phones.radio.peripheral.receiveWrite(Buffer.from(bytes).toString('base64'));
  }

  expect(phones.host.getState().status).toBe('comparingCode');
});

test('the transfers fit their budgets in simulated time', async () => {
  const phones = await createBluetoothPhones({ radioOptions: BENCHMARK_RADIO });

  const { firstSyncMs, laterChangeMs } = await measureSyncDurations(phones);

  expectConvergence(phones);
  expect(firstSyncMs).toBeLessThanOrEqual(FIRST_SYNC_BUDGET_MS);
  expect(laterChangeMs).toBeLessThanOrEqual(LATER_CHANGE_BUDGET_MS);
});
