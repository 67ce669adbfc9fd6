const { TestEnvironment } = require('jest-environment-node');
const adminFirestore = require('./adminFirestore');

/**
 * The Firestore emulator closes connections without announcing it, and Node,
 * unlike a browser or a phone, fails a request that reuses one.
 */
function fetchOnNewConnection(...fetchArguments) {
  const request = new Request(...fetchArguments);
  request.headers.set('Connection', 'close');
  return fetch(request);
}

/** Gives the phone presets what Firebase needs to reach the emulators. */
module.exports = class PhoneEnvironment extends TestEnvironment {
  customExportConditions = ['node', 'require', 'react-native'];

  async setup() {
    await super.setup();
    this.global.nodeGlobals = { fetch: fetchOnNewConnection, performance };
    // The Admin SDK loads here, outside the React Native globals of the preset.
    this.global.adminFirestore = adminFirestore;
  }
};
