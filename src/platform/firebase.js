import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';
import { createFirebaseClients } from './firebaseClients';

export function initializeFirebase(config) {
  return createFirebaseClients(config, getReactNativePersistence(AsyncStorage));
}
