const fs = require('node:fs');
const path = require('node:path');
const { XML } = require('expo/config-plugins');
const { readText } = require('./nativeProject');

/** Returns the manifest files of a Gradle project for `buildType`, highest priority first. */
function getManifestPaths(projectDirectory, buildType) {
  // Some libraries replace their main manifest with this file for Android Gradle Plugin 7.3 and later.
  const hasNewManifest = fs.existsSync(path.join(projectDirectory, 'src/main/AndroidManifestNew.xml'));
  return [`${buildType}/AndroidManifest.xml`, `main/AndroidManifest${hasNewManifest ? 'New' : ''}.xml`]
    .map((relativePath) => path.join(projectDirectory, 'src', relativePath))
    .filter((manifestPath) => fs.existsSync(manifestPath));
}

async function readXml(...pathSegments) {
  return XML.parseXMLAsync(readText(...pathSegments));
}

/** Returns the parsed manifests that Gradle merges for `buildType`, in the order of `projectDirectories`. */
async function readManifests(projectDirectories, buildType) {
  const manifestPaths = projectDirectories.flatMap((directory) => getManifestPaths(directory, buildType));
  const documents = await Promise.all(manifestPaths.map((manifestPath) => readXml(manifestPath)));
  return documents.map(({ manifest }) => manifest);
}

/** Returns a map from permission name to attributes. As in Gradle's merger, the first declaration decides. */
function mergePermissions(manifests) {
  const declarations = manifests
    .flatMap((manifest) => [manifest['uses-permission'] ?? [], manifest['uses-permission-sdk-23'] ?? []])
    .flat()
    .map(({ $: attributes }) => [attributes['android:name'].replace('android.permission.', ''), attributes]);
  const decidingDeclarations = [...new Map(declarations.reverse())];
  return new Map(decidingDeclarations.filter(([, attributes]) => attributes['tools:node'] !== 'remove'));
}

/** Returns each queried intent as its action, followed by its URL scheme if it has one. */
function getQueriedIntents(manifests) {
  return manifests
    .flatMap((manifest) => manifest.queries ?? [])
    .flatMap((queries) => queries.intent ?? [])
    .map(({ action, data }) =>
      `${action[0].$['android:name']} ${data?.[0].$['android:scheme'] ?? ''}`.trim(),
    );
}

module.exports = { getQueriedIntents, mergePermissions, readManifests, readXml };
