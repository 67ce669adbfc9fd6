import { createContactService } from './contacts';
import { createForegroundService } from './foregroundService';
import { createSmsService } from './sms';

/** Creates the services that exist only on Android. */
export function createAndroidServices() {
  return {
    sms: createSmsService(),
    foregroundService: createForegroundService(),
    contacts: createContactService(),
  };
}
