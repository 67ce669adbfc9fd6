import { createRelayClient } from '../relay/relayClient';
import { initializeFirebase } from './firebase';
import { FIREBASE_CONFIG } from './firebaseConfig';

let relayClient = null;

/** Returns the one relay client of this process or tab. The first call initialises Firebase. */
export function getRelayClient() {
  relayClient ??= createRelayClient(initializeFirebase(FIREBASE_CONFIG));
  return relayClient;
}
