import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

/** Creates the Firebase clients. The anonymous user is kept across restarts. */
export function initializeFirebase(config) {
  const app = initializeApp(config);
  return {
    app,
    auth: initializeAuth(app, {
      persistence: getReactNativePersistence(AsyncStorage),
    }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
}
