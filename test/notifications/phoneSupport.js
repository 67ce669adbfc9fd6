import { Platform } from 'react-native';
import {
  installNativeModules,
  removeResponseListeners,
  resetSystem,
  system,
} from './nativeModuleMocks';
import { createBackgroundPair } from './notifierSupport';

/** Loads the adapters late, because Expo binds its native modules on import. */
function createPhoneServices() {
  installNativeModules();
  removeResponseListeners();
  return {
    notifications:
      require('../../src/platform/notifications').createNotificationService(),
    push: require('../../src/platform/push').createPushService(),
  };
}

/** Like `createBackgroundPair`, with the phone's real adapters on mocked native modules. */
export async function createPhonePair() {
  resetSystem();
  const pair = await createBackgroundPair({
    platform: Platform.OS,
    fakes: createPhoneServices(),
  });
  const { receiverDevice } = pair;

  return {
    ...pair,
    /** Relays an SMS and returns its notification as the system holds it. */
    async postNotification(fields) {
      const { tag } = await pair.relayAndNotify(fields);
      return system.notifications.get(tag);
    },
    async killApp() {
      removeResponseListeners();
      await receiverDevice.killProcess();
    },
    /** Loads the services of a new process. The caller starts its runtime. */
    async loadApp() {
      Object.assign(receiverDevice.fakes, createPhoneServices());
      await receiverDevice.restartProcess({ isStarted: false });
      return receiverDevice.runtime;
    },
  };
}
