import { AppError, getErrorCode } from '../../utils/AppError';

const TIME_SLICE_MS = 12;

/**
 * Runs the store's background work.
 *
 * @typedef {object} Scheduler
 * @property {(task: () => Promise<void>, delayMs: number) => void} scheduleTask
 *   Ignores a `task` that is already scheduled.
 * @property {() => Promise<void>} yieldToUi Waits for a timer once per time slice.
 *   Rejects with `store_closed` after `stopTasks`.
 * @property {(error: Error) => void} logFailure
 * @property {() => void} stopTasks
 */

/** @returns {Scheduler} */
export function createScheduler({ clock, logger }) {
  const cancellersByTask = new Map();
  let sliceStartMs = clock.getMonotonicMs();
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

  async function yieldToUi() {
    if (clock.getMonotonicMs() - sliceStartMs >= TIME_SLICE_MS) {
      await new Promise(resolve => clock.startTimer(resolve, 0));
      sliceStartMs = clock.getMonotonicMs();
    }
    if (isStopped) {
      throw new AppError('store_closed', 'the message store has been closed');
    }
  }

  function stopTasks() {
    isStopped = true;
    cancellersByTask.forEach(cancelTimer => cancelTimer());
  }

  return { scheduleTask, yieldToUi, logFailure, stopTasks };
}
