import { Mutex } from 'async-mutex';
import { FirebaseError } from 'firebase/app';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator, disableNetwork } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { createRelayClient } from '../src/relay/relayClient';
import { AppError } from '../src/utils/AppError';
import CALLABLE_NAMES from './callableNames.json';

/** The emulators accept any API key. */
export function createFirebaseConfig(projectId) {
  return { projectId, apiKey: 'emulator-api-key' };
}

/** Call this in the same task that initialised `firebase`. */
export function connectEmulators(firebase, { host, ports }) {
  connectAuthEmulator(firebase.auth, `http://${host}:${ports.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(firebase.firestore, host, ports.firestore);
  connectFunctionsEmulator(firebase.functions, host, ports.functions);
}

/** A test can terminate Firestore while it is reconnecting. */
function ignoreTermination(error) {
  if (error.code !== 'failed-precondition') {
    throw error;
  }
}

/** Returns the real relay client, cut off while `network` is offline. */
export function createEmulatorRelayClient(firebase, network) {
  const { auth, firestore } = firebase;
  const relayClient = createRelayClient(firebase);

  // Overlapping resets would enable the network twice, which breaks its streams.
  const resetMutex = new Mutex();

  function resetConnection() {
    return resetMutex.runExclusive(async () => {
      if (network.isOnline()) {
        await relayClient.resetConnection();
      }
      // The network can also go offline during the reset.
      if (!network.isOnline()) {
        await disableNetwork(firestore);
      }
    });
  }

  function createCallable(functionName) {
    return async request => {
      if (!network.isOnline()) {
        throw new AppError(
          'no_network',
          `${functionName} failed with functions/internal`,
        );
      }
      return relayClient[functionName](request);
    };
  }

  if (!network.isOnline()) {
    disableNetwork(firestore);
  }
  network.onChange(isOnline =>
    isOnline
      ? resetConnection().catch(ignoreTermination)
      : disableNetwork(firestore),
  );

  return {
    ...relayClient,
    ...Object.fromEntries(
      CALLABLE_NAMES.map(name => [name, createCallable(name)]),
    ),
    async signIn() {
      await auth.authStateReady();
      if (!network.isOnline() && auth.currentUser === null) {
        throw new FirebaseError(
          'auth/network-request-failed',
          'signIn needs the network to create a user',
        );
      }
      return relayClient.signIn();
    },
    resetConnection,
  };
}
