import { createStore } from 'zustand/vanilla';
import { createEmitter } from '../../src/utils/emitter';

/** A `ForegroundService`. It is running while it has a notification. */
export function createFakeForegroundService() {
  const store = createStore(() => ({ notification: null }));
  const alarmEmitter = createEmitter();
  let wakeLockCount = 0;

  const service = {
    startService: async notification => store.setState({ notification }),
    stopService: async () => store.setState({ notification: null }),
    extendWakeLock() {
      wakeLockCount += 1;
    },
    onAlarm: alarmEmitter.subscribe,
  };

  return {
    ...service,

    service,
    store,
    isRunning: () => store.getState().notification !== null,
    getNotification: () => store.getState().notification,
    getWakeLockCount: () => wakeLockCount,
    fireAlarm: () => alarmEmitter.emit(),
  };
}
