import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { PixelRatio } from 'react-native';
import { appLifecycle } from './appLifecycle';
import { createConnectivity } from './connectivity';
import { openDatabase } from './database';
import { haptics } from './haptics';
import { keepAwake } from './keepAwake';
import { layoutDirection } from './layoutDirection';
import { linkOpener } from './linkOpener';
import { player } from './player';
import { random } from './random';
import { createRecorder } from './recorder';
import { recordingFiles } from './recordingFiles';
import { secureStorage } from './secureStorage';
import { createSpeech } from './speech';
import { systemSettings } from './systemSettings';
import { TimePicker } from './TimePicker';

/** Returns everything that only a phone can run. The preview and the tests pass the same shape. */
export function createNativeServices() {
  SplashScreen.preventAutoHideAsync();

  return {
    appLifecycle,
    appVersion: Constants.expoConfig.version,
    clock: { getNow: () => new Date() },
    connectivity: createConnectivity(),
    // The Bluetooth modules are loaded on the first Host or Join.
    createSyncTransport: () => require('./bluetooth/bluetoothTransport').createBluetoothTransport(),
    getDeviceLanguageTags: () => getLocales().map((locale) => locale.languageTag),
    getFontScale: () => PixelRatio.getFontScale(),
    haptics,
    hideSplashScreen: SplashScreen.hide,
    keepAwake,
    layoutDirection,
    linkOpener,
    openDatabase,
    player,
    random,
    recorder: createRecorder(),
    recordingFiles,
    secureStorage,
    settingsStorage: AsyncStorage,
    speech: createSpeech(),
    systemSettings,
    TimePicker,
  };
}
