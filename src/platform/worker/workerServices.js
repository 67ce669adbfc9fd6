import { deleteApp } from 'firebase/app';
import { createDispatcher } from '../../notifications/dispatcher';
import { createRelayClient } from '../../relay/relayClient';
import { AppError } from '../../utils/AppError';
import { createDeviceService } from '../device.web';
import { createNotificationDisplay } from '../notificationDisplay.web';
import { createSharedServices } from '../sharedServices.web';

const sharedServices = createSharedServices();

/** Only a tab creates the anonymous user, so that the two never race to create one each. */
async function restoreUser(auth) {
  await auth.authStateReady();
  if (auth.currentUser === null) {
    throw new AppError('signed_out', 'auth.currentUser is null');
  }
  return auth.currentUser.uid;
}

async function getPushToken() {
  const subscription = await self.registration.pushManager.getSubscription();
  return subscription && JSON.stringify(subscription);
}

/**
 * Creates the services for one service worker event, and the dispatchers that
 * pass the event to the notifier.
 *
 * @param {() => ReturnType<typeof import('../firebase.web').initializeFirebase>} createFirebase
 */
export function createWorkerServices(createFirebase) {
  const firebase = createFirebase();
  const responses = createDispatcher();
  const wakes = createDispatcher();

  return {
    services: {
      ...sharedServices,
      loadRelayClient: async () => ({
        ...createRelayClient(firebase),
        signIn: () => restoreUser(firebase.auth),
      }),
      visibility: { isVisible: () => false, onChange: () => () => {} },
      device: createDeviceService(),
      notifications: {
        ...createNotificationDisplay(async () => self.registration),
        onResponse: responses.setHandler,
      },
      push: { register: getPushToken, onWake: wakes.setHandler },
    },
    dispatchResponse: responses.dispatchEvent,
    dispatchWake: wakes.dispatchEvent,
    closeFirebase: () => deleteApp(firebase.app),
  };
}
