import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteApp, getApps } from 'firebase/app';
import {
  connectEmulators,
  createFirebaseConfig,
} from '../../dev/emulatorClient';
import { EMULATOR_PORTS, PROJECT_ID } from '../../dev/emulatorConfig';
import { initializeFirebase } from '../../src/platform/firebase';
import {
  createRelayLoader,
  MAX_RESTORE_FAILURE_COUNT,
  RESTORE_TIMEOUT_MS,
} from '../../src/platform/relayLoader';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  ),
);

// Jest would load Auth's Node build, which has no React Native persistence.
jest.mock('firebase/auth', () =>
  jest.requireActual('../../node_modules/@firebase/auth/dist/rn'),
);

const NOT_RESTORED_ERROR = { reason: 'user_not_restored' };

const clock = { getTimeMs: jest.fn() };
const deleteApps = () => Promise.all(getApps().map(deleteApp));

function createFirebase() {
  const firebase = initializeFirebase(createFirebaseConfig(PROJECT_ID));
  connectEmulators(firebase, { host: '127.0.0.1', ports: EMULATOR_PORTS });
  return firebase;
}

/** Returns the `loadRelayClient` of a new process with the same storage. */
async function startProcess() {
  await deleteApps();
  return createRelayLoader(createFirebase, clock);
}

const signIn = async loadRelayClient => (await loadRelayClient()).signIn();

/** Answers every request with status 503 until the returned function is called. */
function startOutage() {
  const body = JSON.stringify({ error: { message: 'UNAVAILABLE' } });
  const fetchSpy = jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation(async () => new Response(body, { status: 503 }));
  return () => fetchSpy.mockRestore();
}

async function failToLoad(loadRelayClient, attemptCount) {
  for (let index = 0; index < attemptCount; index += 1) {
    await expect(loadRelayClient()).rejects.toMatchObject(NOT_RESTORED_ERROR);
  }
}

let savedUid;
let loadRelayClient;

beforeEach(async () => {
  clock.getTimeMs.mockReturnValue(0);
  await AsyncStorage.clear();
  savedUid = await signIn(await startProcess());
  loadRelayClient = await startProcess();
});

afterEach(async () => {
  if (jest.isMockFunction(fetch)) {
    fetch.mockRestore();
  }
  await deleteApps();
});

test('restores the saved user after a restart', async () => {
  expect(await signIn(loadRelayClient)).toBe(savedUid);
});

test('gives overlapping calls the same client', async () => {
  const clients = await Promise.all([loadRelayClient(), loadRelayClient()]);

  expect(clients[0]).toBe(clients[1]);
});

test('restores the saved user once an outage has ended', async () => {
  const endOutage = startOutage();
  await failToLoad(loadRelayClient, 2);

  endOutage();

  expect(await signIn(loadRelayClient)).toBe(savedUid);
});

test('keeps the saved user when the process dies during an outage', async () => {
  const endOutage = startOutage();
  await failToLoad(loadRelayClient, 1);

  endOutage();

  expect(await signIn(await startProcess())).toBe(savedUid);
});

test.each([
  [MAX_RESTORE_FAILURE_COUNT, RESTORE_TIMEOUT_MS - 1],
  [MAX_RESTORE_FAILURE_COUNT - 1, RESTORE_TIMEOUT_MS],
])('still rejects after %i failures in %i ms', async (count, elapsedMs) => {
  startOutage();
  await failToLoad(loadRelayClient, count);

  clock.getTimeMs.mockReturnValue(elapsedMs);

  await expect(loadRelayClient()).rejects.toMatchObject(NOT_RESTORED_ERROR);
});

test('replaces a user that the server has deleted', async () => {
  await fetch(
    `http://127.0.0.1:${EMULATOR_PORTS.auth}/identitytoolkit.googleapis.com/v1/projects/${PROJECT_ID}/accounts:delete`,
    {
      method: 'POST',
      headers: {
        Authorization: 'Bearer owner',
        'Content-Type': 'application/json',
      },
      body: JSON.stringify({ localId: savedUid }),
    },
  );
  await failToLoad(loadRelayClient, MAX_RESTORE_FAILURE_COUNT);

  clock.getTimeMs.mockReturnValue(RESTORE_TIMEOUT_MS);

  expect(await signIn(loadRelayClient)).not.toBe(savedUid);
});

test('removes the saved user on sign-out', async () => {
  await (await loadRelayClient()).signOut();

  expect(await signIn(await startProcess())).not.toBe(savedUid);
});
