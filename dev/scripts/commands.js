const { spawnSync } = require('node:child_process');
const { EMULATOR_OPTIONS } = require('../emulatorConfig');
const { ROOT_DIRECTORY, TOOL_ENVIRONMENT } = require('./environment');

/** Runs `command` in the project root. If it fails, this process exits with its status. */
function runCommand(command, environment) {
  const { status } = spawnSync(command, {
    cwd: ROOT_DIRECTORY,
    env: { ...TOOL_ENVIRONMENT, ...environment },
    shell: true,
    stdio: 'inherit',
  });
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}

function runWithEmulators(command) {
  const script = `node dev/scripts/warmUpFunctions.js && ${command}`;
  runCommand(
    `firebase emulators:exec ${EMULATOR_OPTIONS} --log-verbosity SILENT ${JSON.stringify(script)}`,
  );
}

module.exports = { runCommand, runWithEmulators };
