const withAndroidSourceFile = require('./withAndroidSourceFile');

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`;

/**
 * Removes the INTERNET permission from release builds. A build type's manifest outranks the main manifest and
 * those of libraries. Debug builds keep the permission, as they load the bundle from Metro.
 */
module.exports = function withAndroidOfflineRelease(config) {
  return withAndroidSourceFile(config, {
    relativePath: 'release/AndroidManifest.xml',
    contents: RELEASE_MANIFEST,
  });
};
