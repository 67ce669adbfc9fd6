// Exports the dev page in production mode and serves it. Starts no emulators.
const path = require('node:path');
const { WEB_PORT } = require('../emulatorConfig');
const { exportDevPage, serveDevPage } = require('./pageExport');

const DEFAULT_DIRECTORY = path.join(__dirname, '..', 'dist', String(WEB_PORT));

async function previewDevPage(outputDirectory) {
  await exportDevPage(outputDirectory);
  await serveDevPage(outputDirectory);
  console.log(`Serving the dev page at http://localhost:${WEB_PORT}`);
}

previewDevPage(path.resolve(process.argv[2] ?? DEFAULT_DIRECTORY));
