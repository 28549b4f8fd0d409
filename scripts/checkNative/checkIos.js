const assert = require('node:assert/strict');
const path = require('node:path');
const { test } = require('node:test');
const { default: plist } = require('@expo/plist');
const { BLUETOOTH_LIBRARIES, IOS_PERMISSION_KEYS, LANGUAGE_CODES } = require('./expectations');
const { ROOT_DIRECTORY, getLinkedLibraries, readText } = require('./nativeProject');

/** The source file in which each library names its directory under Documents. */
const DIRECTORY_SOURCES = {
  SQLite: 'expo-sqlite/ios/SQLiteModule.swift',
  ExpoAudio: 'expo-audio/ios/AudioUtils.swift',
};

module.exports = function checkIos(projectDirectory) {
  const appDirectory = path.join(projectDirectory, 'ios/Adebar');
  const infoPlist = plist.parse(readText(appDirectory, 'Info.plist'));
  const xcodeProject = readText(projectDirectory, 'ios/Adebar.xcodeproj/project.pbxproj');
  const findInfoKeys = (pattern) => Object.keys(infoPlist).filter((key) => pattern.test(key));

  function readPermissionText(language, key) {
    const strings = readText(appDirectory, `Supporting/${language}.lproj/InfoPlist.strings`);
    return strings.match(new RegExp(`${key}"? = "(.+)";`))[1];
  }

  test('iOS: only the microphone, Bluetooth and the development launcher ask for permission', () => {
    const expectedKeys = [...IOS_PERMISSION_KEYS, 'NSLocalNetworkUsageDescription'];
    assert.deepEqual(findInfoKeys(/UsageDescription$/).sort(), expectedKeys.sort());
  });

  test("iOS: a build phase strips the launcher's local network keys from release builds", () => {
    // The phase deletes only these default values.
    assert.match(infoPlist.NSLocalNetworkUsageDescription, /Expo Dev Launcher/);
    assert.deepEqual(infoPlist.NSBonjourServices, ['_expo._tcp']);
    assert.match(xcodeProject, /Strip Local Network Keys for Release/);
  });

  test('iOS: each language has its own permission texts', () => {
    for (const key of IOS_PERMISSION_KEYS) {
      const texts = LANGUAGE_CODES.map((language) => readPermissionText(language, key));
      assert.equal(new Set(texts).size, LANGUAGE_CODES.length);
      assert.equal(infoPlist[key], readPermissionText('en', key));
    }
  });

  test('iOS: the six languages are declared', () => {
    assert.deepEqual(infoPlist.CFBundleLocalizations, LANGUAGE_CODES);
  });

  test('iOS: the layout direction is left to I18nManager', () => {
    assert.deepEqual(findInfoKeys(/^ExpoLocalization_\w+RTL$/), []);
  });

  test('iOS: there is no background mode', () => {
    assert.equal(infoPlist.UIBackgroundModes, undefined);
  });

  test('iOS: the app may ask whether the phone can dial', () => {
    assert.deepEqual(infoPlist.LSApplicationQueriesSchemes, ['tel']);
  });

  test("iOS: the libraries' database and recording directories are excluded from backup at launch", () => {
    const appDelegate = readText(appDirectory, 'AppDelegate.swift');
    assert.match(appDelegate, /^ +excludeUserDataFromBackup\(\)$/m);
    assert.match(appDelegate, /isExcludedFromBackup = true/);
    for (const [directoryName, sourcePath] of Object.entries(DIRECTORY_SOURCES)) {
      const librarySource = readText(ROOT_DIRECTORY, 'node_modules', sourcePath);
      assert.ok(librarySource.includes(`appendingPathComponent("${directoryName}")`), sourcePath);
      assert.ok(appDelegate.includes(`"${directoryName}"`), directoryName);
    }
  });

  test('iOS: the privacy manifest declares no collection and no tracking', () => {
    const privacyManifest = plist.parse(readText(appDirectory, 'PrivacyInfo.xcprivacy'));
    assert.deepEqual(privacyManifest.NSPrivacyCollectedDataTypes, []);
    assert.deepEqual(privacyManifest.NSPrivacyTrackingDomains, []);
    assert.equal(privacyManifest.NSPrivacyTracking, false);
    assert.match(xcodeProject, /PrivacyInfo\.xcprivacy in Resources/);
  });

  test('iOS: the app adopts the scene life cycle, which the iOS 27 SDK requires', () => {
    assert.match(JSON.stringify(infoPlist.UIApplicationSceneManifest), /EXExpoAppSceneDelegate/);
    assert.match(readText(appDirectory, 'AppDelegate.swift'), /ExpoReactNativeFactoryProvider/);
  });

  test('iOS: the app is portrait and light', () => {
    assert.doesNotMatch(infoPlist.UISupportedInterfaceOrientations.join(), /Landscape/);
    assert.equal(infoPlist.UIUserInterfaceStyle, 'Light');
  });

  test('iOS: the icon and the splash screen have their images', () => {
    assert.match(
      readText(appDirectory, 'Images.xcassets/AppIcon.appiconset/Contents.json'),
      /1024x1024@1x\.png/,
    );
    assert.match(readText(appDirectory, 'SplashScreen.storyboard'), /image="SplashScreenLogo"/);
  });

  test('iOS: both Bluetooth libraries are linked', () => {
    const libraries = getLinkedLibraries('ios');
    for (const name of BLUETOOTH_LIBRARIES) assert.match(libraries.get(name).podspecPath, /\.podspec$/);
  });
};
