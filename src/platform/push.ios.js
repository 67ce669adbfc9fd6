import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { createDispatcher } from '../notifications/dispatcher';

const SYNC_TASK_NAME = 'syncMessages';

/** The library's minimum. iOS usually runs the task far less often. */
const MINIMUM_INTERVAL_MINUTES = 15;

/**
 * The iPhone app has no push token and is woken by a `BGProcessingTask`. Call
 * this while the entry file loads, as `defineTask` requires.
 *
 * @returns {import('../types/NotificationTypes').PushService}
 */
export function createPushService() {
  const wakes = createDispatcher();

  defineTask(SYNC_TASK_NAME, async () => {
    await wakes.dispatchEvent({ source: 'refresh' });
    return BackgroundTaskResult.Success;
  });

  return {
    async register() {
      await registerTaskAsync(SYNC_TASK_NAME, {
        minimumInterval: MINIMUM_INTERVAL_MINUTES,
      });
      return null;
    },
    onWake: wakes.setHandler,
  };
}
