import { AppError, getErrorCode } from '../../utils/AppError';

/**
 * Runs the store's background work.
 *
 * @typedef {object} Scheduler
 * @property {(task: () => Promise<void>, delayMs: number) => void} scheduleTask
 *   Ignores a `task` that is already scheduled.
 * @property {() => void} throwIfClosed Ends a long loop with `store_closed` after `stopTasks`.
 * @property {(error: Error) => void} logFailure
 * @property {() => void} stopTasks
 */

/** @returns {Scheduler} */
export function createScheduler({ clock, logger }) {
  const cancellersByTask = new Map();
  let isStopped = false;

  function logFailure(error) {
    if (!isStopped) {
      logger.logWarning('store_task_failed', { code: getErrorCode(error) });
    }
  }

  function scheduleTask(task, delayMs) {
    if (isStopped || cancellersByTask.has(task)) {
      return;
    }
    const cancelTimer = clock.startTimer(() => {
      cancellersByTask.delete(task);
      task().catch(logFailure);
    }, delayMs);
    cancellersByTask.set(task, cancelTimer);
  }

  function throwIfClosed() {
    if (isStopped) {
      throw new AppError('store_closed', 'the message store has been closed');
    }
  }

  function stopTasks() {
    isStopped = true;
    cancellersByTask.forEach(cancelTimer => cancelTimer());
  }

  return { scheduleTask, throwIfClosed, logFailure, stopTasks };
}
