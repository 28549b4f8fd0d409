import appConfig from '../../app.json';
import { isRightToLeftLanguage } from '../../src/constants/languages';
import { PREFERENCES_KEY } from '../../src/constants/storageKeys';
import { seedScenario } from '../scenarios/seedScenario';
import { createBrowserAudio } from './browserAudio';
import { browserSpeech } from './browserSpeech';
import { BrowserTimePicker } from './BrowserTimePicker';
import { createDeviceStorage, toAsyncStorage } from './deviceStorage';
import { openPreviewDatabase } from './previewDatabase';
import { createPreviewSyncTransport } from './previewSyncTransport';

const random = {
  createUuid: () => crypto.randomUUID(),
  getBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
};

/** Returns a running clock that starts at the local time `startTime`, or at the real time. */
function createClock(startTime) {
  const offsetMs = startTime ? new Date(startTime).getTime() - Date.now() : 0;
  return { getNow: () => new Date(Date.now() + offsetMs) };
}

function createConnectivity(isForcedOffline) {
  return {
    isConnected: async () => !isForcedOffline && navigator.onLine,
    subscribe(listener) {
      window.addEventListener('online', listener);
      return () => window.removeEventListener('online', listener);
    },
  };
}

function createLayoutDirection(storage) {
  const isRightToLeft = storage.getItem('direction') === 'rtl';
  document.documentElement.dir = isRightToLeft ? 'rtl' : 'ltr';

  return {
    isRightToLeft: () => isRightToLeft,
    async reloadWithDirection(isNextRightToLeft) {
      storage.setItem('direction', isNextRightToLeft ? 'rtl' : 'ltr');
      window.location.reload();
    },
  };
}

/** Empties the simulated phone when the URL names another scenario or language. A plain reload keeps its data. */
function resetStorageForOptions(storage, { scenario, language }) {
  const setup = `${scenario}/${language}`;
  if (storage.getItem('setup') === setup) return;
  storage.clear();
  storage.setItem('setup', setup);
  if (language && isRightToLeftLanguage(language)) storage.setItem('direction', 'rtl');
}

/** Returns browser stand-ins with the shape of `createNativeServices()`. */
export function createPreviewServices(options) {
  const { scenario, language, device, hasFault } = options;
  const storage = createDeviceStorage(device);
  const clock = createClock(options.now);
  resetStorageForOptions(storage, options);

  function updateDocumentLanguage() {
    document.documentElement.lang =
      JSON.parse(storage.getItem(PREFERENCES_KEY))?.language ?? language ?? 'en';
  }
  updateDocumentLanguage();

  // Like expo-sqlite, a second call returns the open connection.
  let database;

  async function openDatabase() {
    if (hasFault('databaseUnreadable')) throw new Error('Simulated fault: databaseUnreadable');
    const seedDatabase =
      scenario &&
      ((newDatabase) => seedScenario(scenario, { database: newDatabase, random, now: clock.getNow() }));
    database ??= await openPreviewDatabase({ storage, seedDatabase, isReadOnly: hasFault('writeFailure') });
    return database;
  }

  return {
    ...createBrowserAudio(storage, hasFault),
    // A hidden tab stands for the other phone, so it does not count as the background.
    appLifecycle: { isInBackground: () => hasFault('appInBackground'), subscribe: () => () => {} },
    appVersion: appConfig.expo.version,
    clock,
    connectivity: createConnectivity(hasFault('offline')),
    createSyncTransport: () => createPreviewSyncTransport(hasFault),
    getDeviceLanguageTags: () => (language ? [language] : navigator.languages),
    getFontScale: () => options.fontScale,
    haptics: { confirmTap() {} },
    hideSplashScreen() {},
    keepAwake: { async activate() {}, async deactivate() {} },
    layoutDirection: createLayoutDirection(storage),
    linkOpener: {
      openWebPage: async (url) => window.open(url, '_blank', 'noopener'),
      callPhoneNumber: async (phoneNumber) => window.alert(`A phone would now dial ${phoneNumber}.`),
      openAppSettings: async () => window.alert('A phone would now open its settings.'),
    },
    openDatabase,
    random,
    secureStorage: toAsyncStorage(storage),
    settingsStorage: toAsyncStorage(storage, { onSet: updateDocumentLanguage }),
    speech: browserSpeech,
    systemSettings: {
      openBluetoothSettings: async () => window.alert('A phone would now open its Bluetooth settings.'),
      openLocationSettings: async () => window.alert('A phone would now open its location settings.'),
    },
    TimePicker: BrowserTimePicker,
  };
}
