// Checks the native projects that app.json and plugins/ generate, and the bundles in dist/.
const path = require('node:path');
const checkAndroid = require('./checkAndroid');
const checkBundles = require('./checkBundles');
const checkIos = require('./checkIos');
const { ROOT_DIRECTORY, prebuildTemporaryCopy } = require('./nativeProject');

async function checkNative() {
  const projectDirectory = prebuildTemporaryCopy();
  await checkAndroid(projectDirectory);
  checkIos(projectDirectory);
  checkBundles(path.join(ROOT_DIRECTORY, 'dist'));
}

checkNative();
