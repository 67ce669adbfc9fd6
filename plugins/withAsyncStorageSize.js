const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Raises the size limit of AsyncStorage's database on Android from 6 MB to `sizeMb`. */
module.exports = function withAsyncStorageSize(config, { sizeMb }) {
  return withGradleProperties(config, gradleConfig => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeMb),
    );
    return gradleConfig;
  });
};
