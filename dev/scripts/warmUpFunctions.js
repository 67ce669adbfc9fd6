const { EMULATOR_PORTS, PROJECT_ID } = require('../emulatorConfig');
const CALLABLE_NAMES = require('../callableNames.json');

const FUNCTIONS_URL = `http://127.0.0.1:${EMULATOR_PORTS.functions}/${PROJECT_ID}/us-central1`;

/**
 * The emulator starts a process for each function on its first request, which
 * takes seconds. These requests have no user, so each is refused.
 */
async function warmUpFunctions() {
  await Promise.all(
    CALLABLE_NAMES.map(functionName =>
      fetch(`${FUNCTIONS_URL}/${functionName}`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ data: {} }),
      }),
    ),
  );
}

if (require.main === module) {
  warmUpFunctions();
}

module.exports = { warmUpFunctions };
