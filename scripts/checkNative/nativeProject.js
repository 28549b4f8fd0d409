const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const PREBUILD_INPUTS = ['app.json', 'package.json', 'index.js', 'plugins', 'assets/images/brand'];
const EXPO_ENVIRONMENT = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

function runTool(toolName, toolArguments, workingDirectory) {
  return execFileSync(path.join(ROOT_DIRECTORY, 'node_modules/.bin', toolName), toolArguments, {
    cwd: workingDirectory,
    env: EXPO_ENVIRONMENT,
    encoding: 'utf8',
  });
}

/** Generates android/ and ios/ in a temporary directory, which is deleted on exit. Returns its path. */
function prebuildTemporaryCopy() {
  const projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'adebar-prebuild-'));
  process.on('exit', () => fs.rmSync(projectDirectory, { recursive: true }));

  for (const input of PREBUILD_INPUTS) {
    fs.cpSync(path.join(ROOT_DIRECTORY, input), path.join(projectDirectory, input), { recursive: true });
  }
  fs.symlinkSync(path.join(ROOT_DIRECTORY, 'node_modules'), path.join(projectDirectory, 'node_modules'));
  runTool('expo', ['prebuild', '--no-install'], projectDirectory);
  return projectDirectory;
}

function runAutolinking(command, platform) {
  const toolArguments = [command, '--platform', platform, '--json'];
  return JSON.parse(runTool('expo-modules-autolinking', toolArguments, ROOT_DIRECTORY));
}

/** Returns the linked React Native libraries of `platform`, as a map from package name to link settings. */
function getLinkedLibraries(platform) {
  const { dependencies } = runAutolinking('react-native-config', platform);
  return new Map(Object.values(dependencies).map(({ name, platforms }) => [name, platforms[platform]]));
}

/** Returns the Gradle project directory of React Native and of every linked library and Expo module. */
function getAndroidLibraryDirectories() {
  const expoProjects = runAutolinking('resolve', 'android').modules.flatMap(({ projects = [] }) => projects);
  return [
    path.join(ROOT_DIRECTORY, 'node_modules/react-native/ReactAndroid'),
    ...[...getLinkedLibraries('android').values(), ...expoProjects].map(({ sourceDir }) => sourceDir),
  ];
}

function readText(...pathSegments) {
  return fs.readFileSync(path.join(...pathSegments), 'utf8');
}

module.exports = {
  ROOT_DIRECTORY,
  getAndroidLibraryDirectories,
  getLinkedLibraries,
  prebuildTemporaryCopy,
  readText,
};
