import { initializeFirebase } from '../src/platform/firebase.web';
import { startServiceWorker } from '../src/platform/worker/serviceWorker';
import { connectEmulators, createFirebaseConfig } from './emulatorClient';

/** A host of its own gives the worker its own limit of six connections. */
const EMULATOR_HOST = 'worker.localhost';

const { projectId, ports } = JSON.parse(process.env.EMULATOR_CONFIG);

startServiceWorker(() => {
  const firebase = initializeFirebase(createFirebaseConfig(projectId));
  connectEmulators(firebase, { host: EMULATOR_HOST, ports });
  return firebase;
});
