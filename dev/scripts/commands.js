const { spawnSync } = require('node:child_process');
const { ROOT_DIRECTORY } = require('../../scripts/buildPaths');
const { EMULATOR_OPTIONS, EMULATOR_PORTS } = require('../emulatorConfig');
const { TOOL_ENVIRONMENT } = require('./environment');
const { exitIfPortInUse } = require('./ports');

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

/** Starts the emulators, runs `command` like `runCommand`, and stops them. */
async function runWithEmulators(command) {
  await exitIfPortInUse(Object.values(EMULATOR_PORTS));
  const script = `node dev/scripts/warmUpFunctions.js && ${command}`;
  runCommand(
    `firebase emulators:exec ${EMULATOR_OPTIONS} --log-verbosity SILENT ${JSON.stringify(script)}`,
  );
}

module.exports = { runCommand, runWithEmulators };
