import { ForegroundServiceModule } from '../../modules/sms';
import { wrapNativeEvent } from './nativeEvent';

/** @returns {import('../types/SmsTypes').ForegroundService} */
export function createForegroundService() {
  return {
    startService: notification =>
      ForegroundServiceModule.startService(notification),
    stopService: () => ForegroundServiceModule.stopService(),
    extendWakeLock: () => ForegroundServiceModule.extendWakeLock(),
    onAlarm: wrapNativeEvent(ForegroundServiceModule, 'onAlarm'),
  };
}
