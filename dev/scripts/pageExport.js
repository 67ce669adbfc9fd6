const { once } = require('node:events');
const { writeFile } = require('node:fs/promises');
const { createServer } = require('node:http');
const path = require('node:path');
const sirv = require('sirv');
const { finishWebExport } = require('../../scripts/finishWebExport');
const { CLIENT_CONFIG, WEB_PORT } = require('../emulatorConfig');
const { runCommand } = require('./commands');
const { copyPublicDirectory } = require('./environment');

/** The devices and, on other ports, the emulators. */
const LOCAL_SOURCES = ['http://*.localhost:*'];

/** Builds the dev entry in production mode into `outputDirectory`. */
async function exportDevPage(outputDirectory) {
  copyPublicDirectory();
  runCommand(
    `npx expo export --platform web --output-dir "${outputDirectory}" dev`,
  );
  await writeFile(
    path.join(outputDirectory, 'emulators.json'),
    JSON.stringify(CLIENT_CONFIG),
  );
  await finishWebExport({
    outputDirectory,
    workerEntryFile: path.join(__dirname, '..', 'serviceWorker.js'),
    workerEnvironment: { EMULATOR_CONFIG: JSON.stringify(CLIENT_CONFIG) },
    connectSources: LOCAL_SOURCES,
    frameSources: LOCAL_SOURCES,
  });
}

/** Serves an export on `WEB_PORT` and returns the listening server. */
async function serveDevPage(outputDirectory) {
  const server = createServer(
    sirv(outputDirectory, { dev: true, single: true }),
  );
  await once(server.listen(WEB_PORT, '127.0.0.1'), 'listening');
  return server;
}

module.exports = { exportDevPage, serveDevPage };
