import { Mutex } from 'async-mutex';
import { getErrorCode } from '../utils/AppError';

/**
 * Runs notification tasks in order. A failure is logged and never reaches the
 * code that stores or sends messages.
 */
export function createTaskQueue(logger) {
  const mutex = new Mutex();
  let isStopped = false;

  return {
    enqueueTask: task =>
      mutex
        .runExclusive(() => (isStopped ? undefined : task()))
        .catch(error =>
          logger.logWarning('notification_failed', {
            code: getErrorCode(error),
          }),
        ),
    stop() {
      isStopped = true;
    },
  };
}
