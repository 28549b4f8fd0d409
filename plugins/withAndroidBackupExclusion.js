const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');
const withAndroidSourceFile = require('./withAndroidSourceFile');

/** Android walks each domain separately, so excluding `root` alone would leave the others in. */
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const EXCLUSIONS = STORAGE_DOMAINS.map((domain) => `    <exclude domain="${domain}" path="." />`).join('\n');

const EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

/** Excludes all data from device-to-device transfer, which ignores `allowBackup` from Android 12 on. */
module.exports = function withAndroidBackupExclusion(config) {
  const configWithRules = withAndroidSourceFile(config, {
    relativePath: 'main/res/xml/data_extraction_rules.xml',
    contents: EXTRACTION_RULES,
  });

  return withAndroidManifest(configWithRules, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
};
