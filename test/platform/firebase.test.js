import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteApp, getApps } from 'firebase/app';
import {
  connectEmulators,
  createFirebaseConfig,
} from '../../dev/emulatorClient';
import { EMULATOR_PORTS, PROJECT_ID } from '../../dev/emulatorConfig';
import { createRelayClient } from '../../src/relay/relayClient';
import { HOUR_MS } from '../../src/utils/durations';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  ),
);

// Jest would load Auth's Node build, which has no React Native persistence.
jest.mock('firebase/auth', () =>
  jest.requireActual('../../node_modules/@firebase/auth/dist/rn'),
);

// authFetch.js wraps the `fetch` that exists when it loads.
const nodeFetch = globalThis.fetch;
const fetchSpy = jest.spyOn(globalThis, 'fetch');
const { initializeFirebase } = require('../../src/platform/firebase');

const getRealTimeMs = Date.now;
const timeSpy = jest.spyOn(Date, 'now');

const deleteApps = () => Promise.all(getApps().map(deleteApp));

/** Returns the relay client of a new process with the same storage. */
async function startProcess() {
  await deleteApps();
  const firebase = initializeFirebase(createFirebaseConfig(PROJECT_ID));
  connectEmulators(firebase, { host: '127.0.0.1', ports: EMULATOR_PORTS });
  return createRelayClient(firebase);
}

const restartAndSignIn = async () => (await startProcess()).signIn();

/** Starts a process while Auth answers every request with the error `message`. */
async function restartDuringOutage(status, message) {
  fetchSpy.mockImplementation(
    async () =>
      new Response(JSON.stringify({ error: { message } }), { status }),
  );
  try {
    return await restartAndSignIn();
  } finally {
    fetchSpy.mockImplementation(nodeFetch);
  }
}

function expireIdToken() {
  timeSpy.mockImplementation(() => getRealTimeMs() + 2 * HOUR_MS);
}

function deleteUserOnServer(uid) {
  return nodeFetch(
    `http://127.0.0.1:${EMULATOR_PORTS.auth}/identitytoolkit.googleapis.com/v1/projects/${PROJECT_ID}/accounts:delete`,
    {
      method: 'POST',
      headers: {
        Authorization: 'Bearer owner',
        'Content-Type': 'application/json',
      },
      body: JSON.stringify({ localId: uid }),
    },
  );
}

let savedUid;

beforeEach(async () => {
  timeSpy.mockImplementation(getRealTimeMs);
  await AsyncStorage.clear();
  savedUid = await restartAndSignIn();
});

afterEach(deleteApps);

describe.each([
  ['a valid', () => {}],
  ['an expired', expireIdToken],
])('with %s ID token', (_, prepareToken) => {
  beforeEach(() => prepareToken());

  test('restores the saved user after a restart', async () => {
    expect(await restartAndSignIn()).toBe(savedUid);
  });

  test.each([
    [503, 'UNAVAILABLE'],
    [429, 'QUOTA_EXCEEDED'],
    [400, 'API key expired. Please renew the API key.'],
  ])('restores the saved user on status %i', async (status, message) => {
    expect(await restartDuringOutage(status, message)).toBe(savedUid);
  });

  test('still has the saved user at the start after an outage', async () => {
    await restartDuringOutage(503, 'UNAVAILABLE');

    expect(await restartAndSignIn()).toBe(savedUid);
  });

  test('replaces a user that the server has deleted', async () => {
    await deleteUserOnServer(savedUid);

    expect(await restartAndSignIn()).not.toBe(savedUid);
  });
});

test('restores the saved user when the server refuses only its ID token', async () => {
  expect(await restartDuringOutage(400, 'INVALID_ID_TOKEN')).toBe(savedUid);
});

test('removes the saved user on sign-out', async () => {
  await (await startProcess()).signOut();

  expect(await restartAndSignIn()).not.toBe(savedUid);
});
