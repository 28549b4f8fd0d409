// Hermes has no global `crypto`. It is removed before the modules load, as libraries detect it on import.
Object.defineProperty(globalThis, 'crypto', { value: undefined, configurable: true });

const { createPhones, expectConvergence, setUpFakeTimers, syncPhones } = require('./support/syncScenario');

setUpFakeTimers();

test('pairing and sync need no global crypto object', async () => {
  const phones = await createPhones();
  phones.host.addAppointment();

  await syncPhones(phones);

  expectConvergence(phones);
});
