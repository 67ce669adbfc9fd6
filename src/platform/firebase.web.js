import { indexedDBLocalPersistence } from 'firebase/auth';
import { createFirebaseClients } from './firebaseClients';

/** Tabs and the service worker share the anonymous user through IndexedDB. */
export function initializeFirebase(config) {
  return createFirebaseClients(config, indexedDBLocalPersistence);
}
