import { setTimeout as sleep } from 'node:timers/promises';
import { createTabSyncTransport } from '../../dev/services/tabSyncTransport';
import { waitForResult } from './support/bluetoothScenario';
import { createSyncPhone } from './support/syncPhone';
import { expectConvergence, startSessions } from './support/syncScenario';

test('two tabs pair and sync over a BroadcastChannel', async () => {
  const host = await createSyncPhone(createTabSyncTransport());
  const joiner = await createSyncPhone(createTabSyncTransport());
  host.addAppointment();

  startSessions({ host, joiner });
  await waitForResult({ host, joiner }, sleep);
  host.session.stop();
  joiner.session.stop();

  expectConvergence({ host, joiner });
});

test.each(['bluetoothOff', 'bluetoothDenied', 'bluetoothUnsupported'])(
  'the fault %s fails both roles',
  async (fault) => {
    const transport = createTabSyncTransport({ fault });

    await expect(transport.advertise()).rejects.toMatchObject({ reason: fault });
    await expect(transport.scan(() => {})).rejects.toMatchObject({ reason: fault });
  },
);
