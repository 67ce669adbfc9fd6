const { EMULATOR_PORTS, PROJECT_ID } = require('../emulatorConfig');
const CALLABLE_NAMES = require('../callableNames.json');

const FUNCTIONS_URL = `http://127.0.0.1:${EMULATOR_PORTS.functions}/${PROJECT_ID}/us-central1`;

/** The emulator never answers a request whose process failed to start in time. */
const REQUEST_TIMEOUT_MS = 30_000;

/**
 * The emulator starts a process for each function on its first request, which
 * takes seconds. These requests have no user, so each is refused.
 */
async function warmUpFunctions() {
  for (const functionName of CALLABLE_NAMES) {
    await fetch(`${FUNCTIONS_URL}/${functionName}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ data: {} }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    }).catch(error =>
      console.warn(`Warm-up of ${functionName} failed: ${error.message}`),
    );
  }
}

if (require.main === module) {
  warmUpFunctions();
}

module.exports = { warmUpFunctions };
