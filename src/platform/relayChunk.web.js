import { createRelayClient } from '../relay/relayClient';
import { initializeFirebase } from './firebase.web';
import { FIREBASE_CONFIG } from './firebaseConfig';

/** Import this file only with `import()`, which keeps Firebase out of the first bundle. */
export function createFirebaseRelayClient() {
  return createRelayClient(initializeFirebase(FIREBASE_CONFIG));
}
