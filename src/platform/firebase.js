import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFunctions } from 'firebase/functions';
import { createFirestore } from './firestore';

/** Creates the Firebase clients. The anonymous user is kept across restarts. */
export function initializeFirebase(config) {
  const app = initializeApp(config);
  return {
    app,
    auth: initializeAuth(app, {
      persistence: getReactNativePersistence(AsyncStorage),
    }),
    firestore: createFirestore(app),
    functions: getFunctions(app),
  };
}
