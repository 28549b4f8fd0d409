const fs = require('node:fs');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

/** Writes `contents` to `relativePath` under android/app/src. */
module.exports = function withAndroidSourceFile(config, { relativePath, contents }) {
  return withDangerousMod(config, [
    'android',
    (modConfig) => {
      const filePath = path.join(modConfig.modRequest.platformProjectRoot, 'app/src', relativePath);
      fs.mkdirSync(path.dirname(filePath), { recursive: true });
      fs.writeFileSync(filePath, contents);
      return modConfig;
    },
  ]);
};
