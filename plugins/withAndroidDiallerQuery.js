const { withAndroidManifest } = require('expo/config-plugins');

const DIALLER_INTENT = {
  action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
  data: [{ $: { 'android:scheme': 'tel' } }],
};

/** Lets `Linking.canOpenURL` see the dialler. The template and libraries declare the browser and speech queries. */
module.exports = function withAndroidDiallerQuery(config) {
  return withAndroidManifest(config, (modConfig) => {
    const [{ intent: intents }] = modConfig.modResults.manifest.queries;
    const hasQuery = intents.some((intent) => intent.data?.[0].$['android:scheme'] === 'tel');
    if (!hasQuery) intents.push(DIALLER_INTENT);
    return modConfig;
  });
};
