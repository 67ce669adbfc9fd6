import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFunctions } from 'firebase/functions';
import { createFirestore } from './firestore';

const USER_KEY_PREFIX = 'firebase:authUser:';

/**
 * Auth checks the saved user online as it starts, and removes it after any
 * server error, even a 503. This keeps that user in storage for another attempt.
 */
function initializeRetainingAuth(app) {
  let isStarting = true;
  let retainedKey = null;

  async function removeItem(key) {
    if (isStarting && key.startsWith(USER_KEY_PREFIX)) {
      retainedKey = key;
    } else {
      await AsyncStorage.removeItem(key);
    }
  }

  const auth = initializeAuth(app, {
    persistence: getReactNativePersistence({ ...AsyncStorage, removeItem }),
  });
  const startup = auth.authStateReady().then(() => {
    isStarting = false;
  });

  async function hasUnrestoredUser() {
    await startup;
    return (
      retainedKey !== null && (await AsyncStorage.getItem(retainedKey)) !== null
    );
  }

  return { auth, hasUnrestoredUser };
}

/** Creates the Firebase clients. The anonymous user is kept across restarts. */
export function initializeFirebase(config) {
  const app = initializeApp(config);
  return {
    app,
    ...initializeRetainingAuth(app),
    firestore: createFirestore(app),
    functions: getFunctions(app),
  };
}
