const { TestEnvironment } = require('jest-environment-node');
const adminFirestore = require('./adminFirestore');

/** Resolves Firebase to its Node build, which can reach the emulators. */
module.exports = class PhoneEnvironment extends TestEnvironment {
  customExportConditions = ['node', 'require', 'react-native'];

  async setup() {
    await super.setup();
    this.global.nodeGlobals = { fetch, performance };
    // The Admin SDK loads here, outside the React Native globals of the preset.
    this.global.adminFirestore = adminFirestore;
  }
};
