const { readFileSync } = require('node:fs');
const path = require('node:path');

/** A `demo-` project never reaches a real Firebase service. */
const PROJECT_ID = 'demo-textferry';

/** Set FIREBASE_CONFIG_FILE to a copy of firebase.json to use other ports. */
const CONFIG_FILE = path.resolve(
  __dirname,
  '..',
  process.env.FIREBASE_CONFIG_FILE ?? 'firebase.json',
);

const { emulators } = JSON.parse(readFileSync(CONFIG_FILE, 'utf8'));

const EMULATOR_PORTS = {
  auth: emulators.auth.port,
  firestore: emulators.firestore.port,
  functions: emulators.functions.port,
};

/** What the dev entry fetches from /emulators.json. */
const CLIENT_CONFIG = { projectId: PROJECT_ID, ports: EMULATOR_PORTS };

/** The options of `firebase emulators:start` and `firebase emulators:exec`. */
const EMULATOR_OPTIONS = `--only auth,firestore,functions --project ${PROJECT_ID} --config "${CONFIG_FILE}"`;

/** The port of the dev page. */
const WEB_PORT = Number(process.env.WEB_PORT ?? 8081);

module.exports = {
  CLIENT_CONFIG,
  EMULATOR_OPTIONS,
  EMULATOR_PORTS,
  PROJECT_ID,
  WEB_PORT,
};
