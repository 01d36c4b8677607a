const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Raises the limit on all that AsyncStorage holds on Android, which is 6 MB by default. */
module.exports = (config, { megabytes }) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes),
    );
    return mod;
  });
