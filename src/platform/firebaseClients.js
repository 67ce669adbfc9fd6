import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFunctions } from 'firebase/functions';
import { installAuthFetch } from './authFetch';
import { createFirestore } from './firestore';

/** Creates the Firebase clients. Auth saves the anonymous user in `persistence`. */
export function createFirebaseClients(config, persistence) {
  installAuthFetch();
  const app = initializeApp(config);
  return {
    app,
    auth: initializeAuth(app, { persistence }),
    firestore: createFirestore(app),
    functions: getFunctions(app),
  };
}
