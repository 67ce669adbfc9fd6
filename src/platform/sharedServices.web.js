import { createClockService } from './clock';
import { createLocaleService } from './locale.web';
import { createLoggerService } from './logger';
import { createNetworkService } from './network.web';
import { createPermissionService } from './permissions.web';
import { createSecureStorageService } from './secureStorage.web';
import { createStorageService } from './storage.web';

/** Creates the services that are the same in a tab and in the service worker. */
export function createSharedServices() {
  return {
    storage: createStorageService(),
    secureStorage: createSecureStorageService(),
    clock: createClockService(),
    network: createNetworkService(),
    locale: createLocaleService(),
    logger: createLoggerService(),
    permissions: createPermissionService(),
    systemSettings: null,
    screenLock: null,
    sms: null,
    foregroundService: null,
    contacts: null,
  };
}
