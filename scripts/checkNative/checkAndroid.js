const assert = require('node:assert/strict');
const path = require('node:path');
const { test } = require('node:test');
const { getQueriedIntents, mergePermissions, readManifests, readXml } = require('./androidManifests');
const { ANDROID_RELEASE_PERMISSIONS, BLUETOOTH_LIBRARIES, LANGUAGE_CODES } = require('./expectations');
const { getAndroidLibraryDirectories, getLinkedLibraries, readText } = require('./nativeProject');

module.exports = async function checkAndroid(projectDirectory) {
  const appDirectory = path.join(projectDirectory, 'android/app');
  const mainDirectory = path.join(appDirectory, 'src/main');
  const gradleDirectories = [appDirectory, ...getAndroidLibraryDirectories()];
  const releaseManifests = await readManifests(gradleDirectories, 'release');
  const releasePermissions = mergePermissions(releaseManifests);
  const debugPermissions = mergePermissions(await readManifests(gradleDirectories, 'debug'));
  const [application] = (await readXml(mainDirectory, 'AndroidManifest.xml')).manifest.application;

  test('Android: the release build has only the permissions in use, and no INTERNET', () => {
    assert.deepEqual([...releasePermissions.keys()].sort(), ANDROID_RELEASE_PERMISSIONS);
  });

  test('Android: the debug build keeps INTERNET', () => {
    assert.ok(debugPermissions.has('INTERNET'));
  });

  test('Android: location is requested only up to Android 11, for scanning', () => {
    assert.equal(releasePermissions.get('ACCESS_COARSE_LOCATION')['android:maxSdkVersion'], '30');
    assert.equal(releasePermissions.get('ACCESS_FINE_LOCATION')['android:maxSdkVersion'], '30');
    assert.equal(releasePermissions.get('BLUETOOTH_SCAN')['android:usesPermissionFlags'], 'neverForLocation');
  });

  test('Android: no manifest declares a service', () => {
    const services = releaseManifests.flatMap((manifest) => manifest.application?.[0].service ?? []);
    assert.deepEqual(services, []);
  });

  test('Android: the speech engine and the browser are visible', () => {
    const queriedIntents = getQueriedIntents(releaseManifests);
    const missingIntents = [
      'android.intent.action.TTS_SERVICE',
      'android.support.customtabs.action.CustomTabsService',
      'android.intent.action.VIEW https',
    ].filter((intent) => !queriedIntents.includes(intent));
    assert.deepEqual(missingIntents, []);
  });

  test('Android: backup and device transfer exclude all data', async () => {
    const rules = await readXml(mainDirectory, 'res/xml/data_extraction_rules.xml');
    assert.equal(application.$['android:allowBackup'], 'false');
    assert.equal(application.$['android:dataExtractionRules'], '@xml/data_extraction_rules');
    for (const sectionName of ['cloud-backup', 'device-transfer']) {
      const [{ exclude }] = rules['data-extraction-rules'][sectionName];
      const excludedPaths = exclude.map(({ $ }) => `${$.domain}/${$.path}`);
      assert.deepEqual(excludedPaths, ['root/.', 'file/.', 'database/.', 'sharedpref/.', 'external/.']);
    }
  });

  test('Android: the six languages are declared', async () => {
    const { locale: locales } = (await readXml(mainDirectory, 'res/xml/locales_config.xml'))['locale-config'];
    assert.equal(application.$['android:localeConfig'], '@xml/locales_config');
    assert.deepEqual(
      locales.map(({ $ }) => $['android:name']),
      LANGUAGE_CODES,
    );
  });

  test('Android: right-to-left layout is supported, and left to I18nManager', () => {
    assert.equal(application.$['android:supportsRtl'], 'true');
    assert.doesNotMatch(readText(mainDirectory, 'res/values/strings.xml'), /ExpoLocalization_\w+RTL/);
  });

  test('Android: the app is portrait and light', () => {
    assert.equal(application.activity[0].$['android:screenOrientation'], 'portrait');
    assert.match(readText(mainDirectory, 'java/app/adebar/MainApplication.kt'), /MODE_NIGHT_NO/);
  });

  test('Android: the adaptive icon has all three layers', async () => {
    const icon = await readXml(mainDirectory, 'res/mipmap-anydpi-v26/ic_launcher.xml');
    assert.deepEqual(Object.keys(icon['adaptive-icon']).sort(), [
      '$',
      'background',
      'foreground',
      'monochrome',
    ]);
  });

  test('Android: the splash screen shows the logo', () => {
    assert.match(readText(mainDirectory, 'res/values/styles.xml'), /@drawable\/splashscreen_logo/);
  });

  test('Android: both Bluetooth libraries are linked', () => {
    const libraries = getLinkedLibraries('android');
    for (const name of BLUETOOTH_LIBRARIES) assert.match(libraries.get(name).packageInstance, /Package\(\)$/);
  });
};
