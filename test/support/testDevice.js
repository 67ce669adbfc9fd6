import { deleteApp, initializeApp } from 'firebase/app';
import { initializeAuth, updateCurrentUser } from 'firebase/auth';
import { setLogLevel, terminate } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { v4 as createUuid } from 'uuid';
import {
  connectEmulators,
  createEmulatorRelayClient,
  createFirebaseConfig,
} from '../../dev/emulatorClient';
import { EMULATOR_PORTS, PROJECT_ID } from '../../dev/emulatorConfig';
import { createFakeServices } from '../../dev/fakes/fakeServices';
import { createFirestore } from '../../src/platform/firestore';
import { createRuntime } from '../../src/runtime/runtime';
import { createProcessScope } from './processScope';
import { registerTeardown } from './teardown';
import { getTestTimeline } from './timeline';

// The SDK prints every refused write, and tests cause those on purpose.
setLogLevel('silent');

/** Creates a Firebase app on the emulators, with `savedUser` signed in. */
async function createFirebase(savedUser) {
  const app = initializeApp(createFirebaseConfig(PROJECT_ID), createUuid());
  const firebase = {
    app,
    auth: initializeAuth(app),
    firestore: createFirestore(app),
    functions: getFunctions(app),
  };
  connectEmulators(firebase, { host: '127.0.0.1', ports: EMULATOR_PORTS });
  await updateCurrentUser(firebase.auth, savedUser);
  return firebase;
}

/** Creates what one run of the app owns: a Firebase app and a runtime on `fakes`. */
async function createProcess({
  fakes,
  timeline,
  decorateRelayClient,
  savedUser,
}) {
  const firebase = await createFirebase(savedUser);
  const scope = createProcessScope();
  const services = scope.bindServices(fakes);
  const isConnected = () => scope.isAlive() && fakes.network.isOnline();
  const emulatorClient = createEmulatorRelayClient(firebase, services.network);
  const relayClient = decorateRelayClient(
    timeline.bindRelayClient(scope.bindService(emulatorClient), isConnected),
  );
  const runtime = createRuntime({
    ...services,
    // Bound a second time, so that a killed process reaches no spy or decorator.
    loadRelayClient: async () => scope.bindService(relayClient),
  });

  async function killProcess() {
    if (scope.isAlive()) {
      scope.killProcess();
      await terminate(firebase.firestore);
    }
  }

  registerTeardown(async () => {
    await killProcess();
    runtime.stop();
    await deleteApp(firebase.app);
  });
  return {
    firebase,
    relayClient,
    runtime,
    killProcess,
    isAlive: scope.isAlive,
  };
}

/**
 * @typedef {object} TestDeviceOptions
 * @property {'sharer' | 'receiver'} [role] Without it, the device is a fresh installation.
 * @property {boolean} [isStarted=true] False leaves `runtime.start()` to the test.
 * @property {object} [fakes] Replaces the fakes of the same names.
 * @property {(relayClient: object) => object} [decorateRelayClient] Applied in every process.
 * @property {import('firebase/auth').User} [savedUser] The user that Auth restores at the start.
 */

/**
 * Starts the real runtime on fake services and the Firebase emulators. The
 * device is destroyed after the current test.
 *
 * @param {TestDeviceOptions & import('../../dev/fakes/fakeServices').FakeServiceOptions} [options]
 */
export async function createTestDevice(options = {}) {
  const {
    role,
    isStarted = true,
    savedUser = null,
    decorateRelayClient = relayClient => relayClient,
  } = options;
  const fakes = { ...createFakeServices(options), ...options.fakes };
  const timeline = getTestTimeline();
  const processOptions = { fakes, timeline, decorateRelayClient };
  timeline.addClock(fakes.clock);
  let appProcess = await createProcess({ ...processOptions, savedUser });
  const getUser = () => appProcess.firebase.auth.currentUser;

  const device = {
    fakes,
    get runtime() {
      return appProcess.runtime;
    },
    get sharer() {
      return appProcess.runtime.store.getState().sharer;
    },
    get receiver() {
      return appProcess.runtime.store.getState().receiver;
    },
    /** The client of the current process, for `jest.spyOn`. */
    get relayClient() {
      return appProcess.relayClient;
    },
    getUid: () => getUser()?.uid ?? null,
    isAlive: () => appProcess.isAlive(),
    /** Takes effect synchronously, so a spy on a fake can call it. */
    killProcess: () => appProcess.killProcess(),
    async restartProcess(restartOptions = { isStarted: true }) {
      await appProcess.killProcess();
      appProcess = await createProcess({
        ...processOptions,
        savedUser: getUser(),
      });
      if (restartOptions.isStarted) {
        await appProcess.runtime.start();
      }
    },
    /** Starts a second process on the same storage and user. */
    openTab() {
      const { storage, secureStorage, clock, network } = fakes;
      return createTestDevice({
        platform: fakes.device.platform,
        savedUser: getUser(),
        fakes: {
          storage: storage.openConnection(),
          secureStorage,
          clock,
          network,
        },
      });
    },
  };

  if (isStarted) {
    await device.runtime.start();
  }
  if (role && device[role] === null) {
    await device.runtime.chooseRole(role);
  }
  return device;
}
