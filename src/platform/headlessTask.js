import { AppRegistry } from 'react-native';

/** Must equal `TASK_KEY` in HeadlessTask.kt. */
export const HEADLESS_TASK_KEY = 'KeepAlive';

/**
 * Registers the task that Android's foreground service runs. React Native
 * fires timers in the background only while a task is active, so this one
 * never resolves; the service finishes it when it stops.
 *
 * @param {import('../types/RuntimeTypes').Runtime} runtime
 */
export function registerHeadlessTask(runtime) {
  AppRegistry.registerHeadlessTask(HEADLESS_TASK_KEY, () => () => {
    runtime.start();
    return new Promise(() => {});
  });
}
