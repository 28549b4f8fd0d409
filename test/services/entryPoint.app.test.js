import { render, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { openDatabaseAsync } from 'expo-sqlite';
import { AppRegistry } from 'react-native';
import { createPreviewServices } from '../../dev/services/previewServices';
import onboardingStrings from '../../src/i18n/locales/en/onboarding.json';
import { createNativeServices } from '../../src/services/nativeServices';
import { createFakeServices } from '../fakes/fakeServices';
import { openFakeSqliteConnection } from '../fakes/fakeSqliteConnection';
import { advanceTime } from '../support/launchApp';
import { press } from '../support/userActions';

// The adapters are real. These fakes stand in for the native modules that jest-expo does not cover.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-audio', () => ({ AudioQuality: {}, IOSOutputFormat: {} }));
jest.mock('expo-constants', () => ({
  __esModule: true,
  ...jest.requireActual('expo-constants'),
  default: { expoConfig: require('../../app.json').expo },
}));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

/** Returns each service's name, and `service.method` for each method of a service that is an object. */
function listMembers(services) {
  return Object.entries(services).flatMap(([name, service]) => [
    name,
    ...(typeof service === 'object' ? Object.keys(service).map((key) => `${name}.${key}`) : []),
  ]);
}

function createBrowserlessPreviewServices() {
  global.document = { documentElement: {} };
  global.localStorage = { getItem: () => null, setItem() {} };
  const services = createPreviewServices({ device: 'first', hasFault: () => false });
  delete global.document;
  return services;
}

test('index.js starts onboarding on the native services', async () => {
  openDatabaseAsync.mockResolvedValue(await openFakeSqliteConnection());
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const [moduleName, getRootComponent] = registerComponent.mock.lastCall;
  const RootComponent = getRootComponent();

  render(<RootComponent />);
  await advanceTime();
  await press('Continue');

  expect(moduleName).toBe('main');
  expect(screen.getByText(onboardingStrings.dueDate.title)).toBeOnTheScreen();
  expect(SplashScreen.hide).toHaveBeenCalled();
});

describe.each([
  ['the preview', createBrowserlessPreviewServices],
  ['Jest', () => createFakeServices({})],
])('the services of %s', (environmentName, createServices) => {
  test('have the names of the native services', () => {
    expect(Object.keys(createServices()).sort()).toEqual(Object.keys(createNativeServices()).sort());
  });

  test('have every method of the adapters', () => {
    // settingsStorage is AsyncStorage itself, of which the app uses three methods.
    const { settingsStorage, ...adapters } = createNativeServices();

    expect(listMembers(createServices())).toEqual(expect.arrayContaining(listMembers(adapters)));
  });
});
