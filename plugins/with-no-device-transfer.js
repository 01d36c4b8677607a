const { cp } = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const withRulesFile = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const resources = await AndroidConfig.Paths.getResourceFolderAsync(
        mod.modRequest.projectRoot,
      );
      const rules = require.resolve('./data-extraction-rules.xml');
      await cp(rules, path.join(resources, 'xml', 'data_extraction_rules.xml'));
      return mod;
    },
  ]);

const withRulesInManifest = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return mod;
  });

/** Since Android 12, `allowBackup: false` no longer stops a phone-to-phone copy of the data. */
module.exports = (config) => withRulesInManifest(withRulesFile(config));
