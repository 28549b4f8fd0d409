const { withAppDelegate } = require('expo/config-plugins');
const insertLineAfter = require('./insertLineAfter');

/** The directories in which expo-sqlite and expo-audio store files. AsyncStorage excludes its own. */
const EXCLUSION_METHOD = `
  private func excludeUserDataFromBackup() {
    let documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    for directoryName in ["SQLite", "ExpoAudio"] {
      var directoryUrl = documentsUrl.appendingPathComponent(directoryName, isDirectory: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      do {
        try FileManager.default.createDirectory(at: directoryUrl, withIntermediateDirectories: true)
        try directoryUrl.setResourceValues(resourceValues)
      } catch {
        NSLog("Could not exclude %@ from backup: %@", directoryName, error.localizedDescription)
      }
    }
  }`;

/** Marks the database and the recordings as excluded from backup on every launch, before JavaScript starts. */
module.exports = function withIosBackupExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    const sourceWithMethod = insertLineAfter(
      modConfig.modResults.contents,
      'var reactNativeFactory: RCTReactNativeFactory?',
      EXCLUSION_METHOD,
    );
    modConfig.modResults.contents = insertLineAfter(
      sourceWithMethod,
      'let delegate = ReactNativeDelegate()',
      '    excludeUserDataFromBackup()',
    );
    return modConfig;
  });
};
