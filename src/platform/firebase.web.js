import { initializeApp } from 'firebase/app';
import { indexedDBLocalPersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

/** Creates the Firebase clients. Tabs and the service worker share the anonymous user. */
export function initializeFirebase(config) {
  const app = initializeApp(config);
  return {
    app,
    auth: initializeAuth(app, { persistence: indexedDBLocalPersistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
}
