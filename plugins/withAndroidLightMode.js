const { withMainApplication } = require('expo/config-plugins');
const insertLineAfter = require('./insertLineAfter');

const DELEGATE = 'androidx.appcompat.app.AppCompatDelegate';

/** Keeps native dialogs and the navigation bar light while the phone is in dark mode. */
module.exports = function withAndroidLightMode(config) {
  return withMainApplication(config, (modConfig) => {
    modConfig.modResults.contents = insertLineAfter(
      modConfig.modResults.contents,
      'super.onCreate()',
      `    ${DELEGATE}.setDefaultNightMode(${DELEGATE}.MODE_NIGHT_NO)`,
    );
    return modConfig;
  });
};
