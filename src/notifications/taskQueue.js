import { Mutex } from 'async-mutex';
import { getErrorCode } from '../utils/AppError';

/**
 * Returns a function that runs notification tasks in order until `scope` closes.
 * A failure is logged and never reaches the code that stores or sends messages.
 */
export function createTaskQueue(scope, logger) {
  const mutex = new Mutex();

  return async function enqueueTask(task) {
    try {
      await mutex.runExclusive(() => (scope.isClosed() ? undefined : task()));
    } catch (error) {
      logger.logWarning('notification_failed', { code: getErrorCode(error) });
    }
  };
}
