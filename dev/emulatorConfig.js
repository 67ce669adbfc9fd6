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

module.exports = { CONFIG_FILE, EMULATOR_PORTS, PROJECT_ID };
