import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { keepAwake } from '../../src/services/keepAwake';

jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));

test('deactivating one tag leaves the others active', async () => {
  const activeTags = new Set();
  activateKeepAwakeAsync.mockImplementation(async (tag) => activeTags.add(tag));
  deactivateKeepAwake.mockImplementation(async (tag) => activeTags.delete(tag));
  await keepAwake.activate('recording');
  await keepAwake.activate('story');

  await keepAwake.deactivate('story');

  expect([...activeTags]).toEqual(['recording']);
});

test.each([
  ['activate', activateKeepAwakeAsync],
  ['deactivate', deactivateKeepAwake],
])('%s resolves while Android has no activity', async (methodName, libraryFunction) => {
  libraryFunction.mockRejectedValueOnce(new Error('The current activity is no longer available'));

  await expect(keepAwake[methodName]('story')).resolves.toBeUndefined();
});
