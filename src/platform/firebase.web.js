import { initializeApp } from 'firebase/app';
import { indexedDBLocalPersistence, initializeAuth } from 'firebase/auth';
import { getFunctions } from 'firebase/functions';
import { createFirestore } from './firestore';

/** Creates the Firebase clients. Tabs and the service worker share the anonymous user. */
export function initializeFirebase(config) {
  const app = initializeApp(config);
  return {
    app,
    auth: initializeAuth(app, { persistence: indexedDBLocalPersistence }),
    firestore: createFirestore(app),
    functions: getFunctions(app),
  };
}
