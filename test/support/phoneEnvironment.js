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
  pendingTimers = new Set();

  async setup() {
    await super.setup();
    this.global.nodeGlobals = { fetch: fetchOnNewConnection, performance };
    // The Admin SDK loads here, outside the React Native globals of the preset.
    this.global.adminFirestore = adminFirestore;
    this.global.setTimeout = (callback, delayMs, ...args) => {
      const timer = setTimeout(() => {
        this.pendingTimers.delete(timer);
        callback(...args);
      }, delayMs);
      this.pendingTimers.add(timer);
      return timer;
    };
  }

  /** Each closed Firestore stream leaves a 45 s timer, which would keep the worker alive. */
  async teardown() {
    this.pendingTimers.forEach(timer => clearTimeout(timer));
    await super.teardown();
  }
};
