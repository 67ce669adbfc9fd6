const { TestEnvironment } = require('jest-environment-node');

/** Resolves Firebase to its Node build, which can reach the emulators. */
module.exports = class PhoneEnvironment extends TestEnvironment {
  customExportConditions = ['node', 'require', 'react-native'];

  async setup() {
    await super.setup();
    this.global.nodeFetch = fetch;
  }
};
