import { createAndroidServices } from './androidServices';
import { createClipboardService } from './clipboard';
import { createClockService } from './clock';
import { createDeviceService } from './device';
import { initializeFirebase } from './firebase';
import { FIREBASE_CONFIG } from './firebaseConfig';
import { createHapticsService } from './haptics';
import { createLocaleService } from './locale';
import { createLoggerService } from './logger';
import { createNetworkService } from './network';
import { createNotificationService } from './notifications';
import { createPermissionService } from './permissions';
import { createPushService } from './push';
import QrScanner from './QrScanner';
import { createRelayLoader } from './relayLoader';
import { createScreenLockService } from './screenLock';
import { createSecureStorageService } from './secureStorage';
import { createStorageService } from './storage';
import { createSystemSettingsService } from './systemSettings';
import { createVisibilityService } from './visibility';

/** @returns {import('../types/ServiceTypes').Services} */
export function createPlatformServices() {
  const secureStorage = createSecureStorageService();
  const clock = createClockService();
  return {
    loadRelayClient: createRelayLoader(
      () => initializeFirebase(FIREBASE_CONFIG),
      clock,
    ),
    storage: createStorageService(),
    secureStorage,
    clock,
    network: createNetworkService(),
    visibility: createVisibilityService(),
    device: createDeviceService(),
    locale: createLocaleService(secureStorage),
    logger: createLoggerService(),
    permissions: createPermissionService(),
    systemSettings: createSystemSettingsService(),
    screenLock: createScreenLockService(),
    clipboard: createClipboardService(),
    haptics: createHapticsService(),
    notifications: createNotificationService(),
    push: createPushService(),
    QrScanner,
    ...createAndroidServices(),
  };
}
