import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { deleteApp, getApps } from 'firebase/app';
import { getAuth } from 'firebase/auth';
import { AppRegistry, Platform } from 'react-native';
import { createFakeServices } from '../dev/fakes/fakeServices';
import { HEADLESS_TASK_KEY } from '../src/platform/headlessTask';
import { WAIT_TIMEOUT_MS, waitUntil } from './support/waitUntil';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  registerRootComponent: jest.fn(),
}));
jest.mock('../modules/sms', () => {
  const { createNativeModuleMock } = jest.requireActual(
    './platform/kotlinSource',
  );
  return {
    SmsModule: createNativeModuleMock('Sms'),
    ForegroundServiceModule: createNativeModuleMock('ForegroundService'),
    AndroidPermissionsModule: createNativeModuleMock('AndroidPermissions'),
  };
});
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  ),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-device-info', () =>
  jest.requireActual(
    'react-native-device-info/jest/react-native-device-info-mock',
  ),
);
jest.mock('expo-contacts', () => ({}));
jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: () => null,
  setNotificationHandler: jest.fn(),
}));

// Jest loads Firebase's Node build, which has no React Native persistence.
jest.mock('firebase/auth', () => {
  const auth = jest.requireActual('firebase/auth');
  return { ...auth, getReactNativePersistence: () => auth.inMemoryPersistence };
});

// Points the real Firebase clients at the emulators.
jest.mock('../src/platform/firebase', () => ({
  initializeFirebase() {
    const { initializeFirebase } = jest.requireActual(
      '../src/platform/firebase',
    );
    const { connectEmulators, createFirebaseConfig } = jest.requireActual(
      '../dev/emulatorClient',
    );
    const { EMULATOR_PORTS, PROJECT_ID } = jest.requireActual(
      '../dev/emulatorConfig',
    );
    const firebase = initializeFirebase(createFirebaseConfig(PROJECT_ID));
    connectEmulators(firebase, { host: '127.0.0.1', ports: EMULATOR_PORTS });
    return firebase;
  },
}));

const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
require('../index');
const [Root] = registerRootComponent.mock.lastCall;
const { runtime } = Root().props;

const listServiceNames = services =>
  Object.keys(services)
    .filter(name => services[name] !== null)
    .sort();

afterAll(async () => {
  runtime.stop();
  await Promise.all(getApps().map(deleteApp));
});

test('the production entry opens the role choice', async () => {
  render(<Root />);

  expect(
    await screen.findByText(
      'Receive SMS here',
      {},
      { timeout: WAIT_TIMEOUT_MS },
    ),
  ).toBeOnTheScreen();
});

test('the production entry signs in anonymously', async () => {
  await runtime.services.loadRelayClient();

  const user = await waitUntil(() => getAuth().currentUser);

  expect(user.isAnonymous).toBe(true);
});

test('the production entry registers the headless task', () => {
  expect(registerHeadlessTask).toHaveBeenCalledWith(
    HEADLESS_TASK_KEY,
    expect.any(Function),
  );
});

test('the platform has the services that its fakes have', () => {
  const { camera, ...fakes } = createFakeServices({ platform: Platform.OS });
  const { loadRelayClient, ...services } = runtime.services;

  expect(listServiceNames(services)).toEqual(listServiceNames(fakes));
});

test('the relay client is created once', async () => {
  const { loadRelayClient } = runtime.services;

  expect(await loadRelayClient()).toBe(await loadRelayClient());
});
