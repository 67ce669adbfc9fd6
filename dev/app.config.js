const baseConfig = require('../app.base.config');

const { name, slug, version, userInterfaceStyle, android, ios } = baseConfig;

// Native projects are generated from the root config, so this one has no plugins.
module.exports = {
  name,
  slug,
  version,
  userInterfaceStyle,
  platforms: ['android', 'ios', 'web'],
  android: { package: android.package },
  ios: { bundleIdentifier: ios.bundleIdentifier },
  web: {
    ...baseConfig.web,
    favicon: require.resolve('../src/assets/favicon.png'),
  },
};
