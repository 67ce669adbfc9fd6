import Constants from 'expo-constants';
import { createClipboardService } from './clipboard.web';
import { createDeviceService } from './device.web';
import { createHapticsService } from './haptics.web';
import { createNotificationService } from './notifications.web';
import { createPushService } from './push.web';
import QrScanner from './QrScanner.web';
import { createSharedServices } from './sharedServices.web';
import { createVisibilityService } from './visibility.web';

/** @returns {import('../types/ServiceTypes').Services} */
export function createPlatformServices() {
  return {
    ...createSharedServices(),
    // `import()` keeps Firebase out of the first bundle.
    loadRelayClient: async () =>
      (await import('./firebaseRelay')).getRelayClient(),
    visibility: createVisibilityService(),
    device: createDeviceService(Constants.expoConfig.version),
    clipboard: createClipboardService(),
    haptics: createHapticsService(),
    notifications: createNotificationService(),
    push: createPushService(),
    QrScanner,
  };
}
