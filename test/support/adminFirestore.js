const { initializeApp } = require('firebase-admin/app');
const { getFirestore, Timestamp } = require('firebase-admin/firestore');
const { EMULATOR_PORTS, PROJECT_ID } = require('../../dev/emulatorConfig');

process.env.FIRESTORE_EMULATOR_HOST = `127.0.0.1:${EMULATOR_PORTS.firestore}`;
process.env.METADATA_SERVER_DETECTION = 'none';

/** The emulator's Firestore through the Admin SDK, which bypasses the rules. */
const firestore = getFirestore(
  initializeApp({ projectId: PROJECT_ID }, 'test-support'),
);

module.exports = { firestore, Timestamp };
