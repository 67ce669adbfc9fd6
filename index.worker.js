import { initializeFirebase } from './src/platform/firebase.web';
import { FIREBASE_CONFIG } from './src/platform/firebaseConfig';
import { startServiceWorker } from './src/platform/worker/serviceWorker';

startServiceWorker(() => initializeFirebase(FIREBASE_CONFIG));
