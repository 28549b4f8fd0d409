const fs = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/** Dependencies of the app's libraries that run only on the build machine, in tests or in a browser. */
const BUILD_TOOL_PATTERNS = [
  /^@babel\/(?!runtime$)/,
  /^@expo\/(?!vector-icons$)/,
  /^@react-native\/(?!assets-registry$|js-polyfills$|normalize-colors$|virtualized-lists$)/,
  /^@(jest|types)\//,
  /^(babel|jest|metro)-(?!runtime$)/,
  /^(commander|expo-modules-autolinking|hermes-compiler|react-devtools-core|semver|sf-symbols-typescript)$/,
  /^(mdn-data|tinyglobby|ws|xml2js|yargs)$/,
];

function readManifest(packageDirectory) {
  return JSON.parse(fs.readFileSync(path.join(packageDirectory, 'package.json'), 'utf8'));
}

/** Follows Node's lookup, without `require.resolve`, which a package's `exports` can refuse. */
function findPackageDirectory(name, fromDirectory) {
  const directory = path.join(fromDirectory, 'node_modules', name);
  if (fs.existsSync(directory)) return directory;
  if (fromDirectory === ROOT_DIRECTORY) throw new Error(`Package ${name} is not installed.`);
  return findPackageDirectory(name, path.dirname(fromDirectory));
}

/** Returns `{ directory, manifest }` of the app's dependencies and of theirs, one for each name, sorted. */
module.exports = function findShippedPackages() {
  const packagesByName = new Map();
  const pendingDirectories = [ROOT_DIRECTORY];

  for (const parentDirectory of pendingDirectories) {
    for (const name of Object.keys(readManifest(parentDirectory).dependencies ?? {})) {
      if (packagesByName.has(name) || BUILD_TOOL_PATTERNS.some((pattern) => pattern.test(name))) continue;
      const directory = findPackageDirectory(name, parentDirectory);
      packagesByName.set(name, { directory, manifest: readManifest(directory) });
      pendingDirectories.push(directory);
    }
  }
  return [...packagesByName.keys()].sort().map((name) => packagesByName.get(name));
};
