import { createTimeout } from 'retry';
import { getErrorCode } from './AppError';
import { SECOND_MS } from './durations';

const BACKOFF = {
  factor: 2,
  minTimeout: 250,
  maxTimeout: 30 * SECOND_MS,
  randomize: true,
};

/**
 * Background work that never overlaps itself and repeats, with backoff, until
 * it succeeds.
 *
 * @typedef {object} Task
 * @property {() => void} requestRun Runs now, or once more after the current run.
 * @property {(delayMs: number) => void} scheduleRun Requests a run within `delayMs`.
 * @property {() => void} skipBackoff Runs now if the last run failed.
 * @property {() => Promise<void>} waitUntilIdle Resolves when every requested run has succeeded, or on `close`.
 * @property {() => void} close
 */

/**
 * @param {Pick<import('../types/ServiceTypes').Services, 'clock' | 'logger'>} services
 * @param {string} taskName
 * @param {() => Promise<void>} callback
 * @returns {Task}
 */
export function createTask({ clock, logger }, taskName, callback) {
  const idleCallbacks = [];
  let isClosed = false;
  let isRunning = false;
  let isRequested = false;
  let failureCount = 0;
  let timer = null;

  function cancelTimer() {
    timer?.cancel();
    timer = null;
  }

  function scheduleRun(delayMs) {
    const dueAtMs = clock.getMonotonicMs() + delayMs;
    if (isClosed || (timer && timer.dueAtMs <= dueAtMs)) {
      return;
    }
    cancelTimer();
    timer = { dueAtMs, cancel: clock.startTimer(requestRun, delayMs) };
  }

  function resolveIfIdle() {
    if (isClosed || (!isRunning && failureCount === 0)) {
      idleCallbacks.splice(0).forEach(resolve => resolve());
    }
  }

  async function runWhileRequested() {
    isRunning = true;
    while (isRequested && !isClosed) {
      isRequested = false;
      cancelTimer();
      try {
        await callback();
        failureCount = 0;
      } catch (error) {
        logger.logWarning('task_failed', {
          taskName,
          code: getErrorCode(error),
        });
        scheduleRun(createTimeout(failureCount, BACKOFF));
        failureCount += 1;
      }
    }
    isRunning = false;
    resolveIfIdle();
  }

  function requestRun() {
    isRequested = true;
    if (!isRunning) {
      runWhileRequested();
    }
  }

  return {
    requestRun,
    scheduleRun,
    skipBackoff() {
      if (failureCount > 0) {
        requestRun();
      }
    },
    waitUntilIdle: () =>
      new Promise(resolve => {
        idleCallbacks.push(resolve);
        resolveIfIdle();
      }),
    close() {
      isClosed = true;
      cancelTimer();
      resolveIfIdle();
    },
  };
}
