// Starts the emulators and Expo, and prints the URL of the dev page.
const { createWriteStream } = require('node:fs');
const { devNull } = require('node:os');
const { concurrently } = require('concurrently');
const { ROOT_DIRECTORY } = require('../../scripts/buildPaths');
const {
  EMULATOR_OPTIONS,
  EMULATOR_PORTS,
  WEB_PORT,
} = require('../emulatorConfig');
const { copyPublicDirectory, TOOL_ENVIRONMENT } = require('./environment');
const { exitIfPortInUse } = require('./ports');
const { warmUpFunctions } = require('./warmUpFunctions');

const PAGE_URL = `http://localhost:${WEB_PORT}`;

const SERVERS = [
  {
    name: 'The Firebase CLI',
    command: `firebase emulators:start ${EMULATOR_OPTIONS}`,
    env: TOOL_ENVIRONMENT,
    readyText: 'All emulators ready',
  },
  {
    name: 'Expo',
    command: `expo start dev --localhost --port ${WEB_PORT}`,
    env: { ...TOOL_ENVIRONMENT, BROWSER: 'none', EXPO_UNSTABLE_HEADLESS: '1' },
    readyText: 'Waiting on',
  },
];

/** The number of characters of a server's output that are shown when it exits. */
const MAX_OUTPUT_LENGTH = 4000;

let isStopping = false;

/** Resolves once `command` has printed `readyText`. Shows its output only if it exits by itself. */
function watchServer(command, readyText) {
  let output = '';
  command.close.subscribe(({ exitCode }) => {
    if (!isStopping) {
      isStopping = true;
      process.exitCode = 1;
      console.error(`${output}\n${command.name} exited with ${exitCode}.`);
    }
  });
  return new Promise(resolve => {
    function appendOutput(chunk) {
      output = output.slice(-MAX_OUTPUT_LENGTH) + chunk;
      if (output.includes(readyText)) {
        resolve();
      }
    }
    command.stdout.subscribe(appendOutput);
    command.stderr.subscribe(appendOutput);
  });
}

/** Makes Metro build the bundle now, so that the page opens at once. */
async function requestBundle() {
  const html = await (await fetch(PAGE_URL)).text();
  const [, bundlePath] = html.match(/<script src="([^"]+\.bundle[^"]*)"/);
  const response = await fetch(new URL(bundlePath, PAGE_URL));
  const body = await response.text();
  if (!response.ok) {
    console.error(JSON.parse(body).message);
  }
}

async function startServers() {
  await exitIfPortInUse([...Object.values(EMULATOR_PORTS), WEB_PORT]);
  console.log('Starting the Firebase emulators and Expo…');
  copyPublicDirectory();
  for (const signal of ['SIGHUP', 'SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      isStopping = true;
    });
  }
  const { commands, result } = concurrently(SERVERS, {
    cwd: ROOT_DIRECTORY,
    killOthersOn: ['failure', 'success'],
    outputStream: createWriteStream(devNull),
  });
  // `watchServer` reports the failure.
  result.catch(() => {});

  const [emulatorsReady, expoReady] = commands.map((command, index) =>
    watchServer(command, SERVERS[index].readyText),
  );
  // A failed warm-up only makes the first request slower.
  await Promise.allSettled([
    emulatorsReady.then(warmUpFunctions),
    expoReady.then(requestBundle),
  ]);
  if (!isStopping) {
    console.log(`\nTextferry is running at ${PAGE_URL}\nPress Ctrl-C to stop.`);
  }
}

startServers();
