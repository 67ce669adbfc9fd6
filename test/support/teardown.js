const teardownCallbacks = [];

/** Runs `callback` after the current test, later registrations first. */
export function registerTeardown(callback) {
  teardownCallbacks.push(callback);
}

export async function runTeardown() {
  while (teardownCallbacks.length > 0) {
    await teardownCallbacks.pop()();
  }
}
