// Exports the dev page in production mode and serves it. Starts no emulators.
const { once } = require('node:events');
const { writeFile } = require('node:fs/promises');
const { createServer } = require('node:http');
const path = require('node:path');
const sirv = require('sirv');
const { finishWebExport } = require('../../scripts/finishWebExport');
const { CLIENT_CONFIG, WEB_PORT } = require('../emulatorConfig');
const { runCommand } = require('./commands');
const { copyPublicDirectory } = require('./environment');

const DEFAULT_DIRECTORY = path.join(__dirname, '..', 'dist', String(WEB_PORT));

/** Content-Security-Policy sources for the device frames and the emulators. */
const LOCAL_SOURCES = ['http://*.localhost:*'];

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

async function previewDevPage(outputDirectory) {
  await exportDevPage(outputDirectory);
  const server = createServer(
    sirv(outputDirectory, { dev: true, single: true }),
  );
  await once(server.listen(WEB_PORT, '127.0.0.1'), 'listening');
  console.log(`Serving the dev page at http://localhost:${WEB_PORT}`);
}

previewDevPage(path.resolve(process.argv[2] ?? DEFAULT_DIRECTORY));
