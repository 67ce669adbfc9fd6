import { initializeFirebase } from '../src/platform/firebase';
import {
  connectEmulators,
  createEmulatorRelayClient,
  createFirebaseConfig,
} from './emulatorClient';

let relayClient;

/** Connects to the emulators on the host of the dev server at `serverOrigin`. */
export async function loadRelayClient(serverOrigin, network) {
  const response = await fetch(`${serverOrigin}/emulators.json`);
  const { projectId, ports } = await response.json();
  if (!relayClient) {
    const firebase = initializeFirebase(createFirebaseConfig(projectId));
    connectEmulators(firebase, { host: new URL(serverOrigin).hostname, ports });
    relayClient = createEmulatorRelayClient(firebase, network);
  }
  return relayClient;
}
