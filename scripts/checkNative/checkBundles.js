const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { test } = require('node:test');
const { readText } = require('./nativeProject');

const DEVELOPMENT_ONLY_PATH = /^(dev|test|e2e|scripts)\/|node_modules\/(sql\.js|react-native-web)\//;

/** Returns the source files of the bundle of `platform`, relative to the repository root. */
function readBundleSources(exportDirectory, platform) {
  const metadataPath = path.join(exportDirectory, 'metadata.json');
  assert.ok(fs.existsSync(metadataPath), `${metadataPath} is missing. Run "npm run export:native" first.`);
  const { bundle } = JSON.parse(readText(metadataPath)).fileMetadata[platform];
  const { sources } = JSON.parse(readText(exportDirectory, `${bundle}.map`));
  return sources.map((source) => source.replace(/^\//, ''));
}

module.exports = function checkBundles(exportDirectory) {
  for (const platform of ['android', 'ios']) {
    test(`${platform} bundle: nothing comes from dev/, test/ or sql.js`, () => {
      const sources = readBundleSources(exportDirectory, platform);
      assert.ok(
        sources.includes('src/services/nativeServices.js'),
        'The source map lacks the native services.',
      );
      assert.deepEqual(
        sources.filter((source) => DEVELOPMENT_ONLY_PATH.test(source)),
        [],
      );
    });
  }
};
