import { createTask } from './task';

/**
 * Owns tasks, timers and subscriptions, and ends them together.
 *
 * @typedef {object} Scope
 * @property {(cleanup: () => void) => () => void} addCleanup Returns a function that unregisters `cleanup`.
 * @property {(taskName: string, callback: () => Promise<void>) => import('./task').Task} createTask
 *   The task skips its backoff when the network changes.
 * @property {(callback: () => void, delayMs: number) => () => void} startTimer
 * @property {(callback: () => void, intervalMs: number) => void} startInterval
 * @property {() => Scope} createChild
 * @property {() => boolean} isClosed
 * @property {() => void} close
 */

/**
 * @param {Pick<import('../types/ServiceTypes').Services, 'clock' | 'logger' | 'network'>} services
 * @returns {Scope}
 */
export function createScope(services) {
  const cleanups = new Set();
  let isClosed = false;

  function addCleanup(cleanup) {
    if (isClosed) {
      cleanup();
    } else {
      cleanups.add(cleanup);
    }
    return () => cleanups.delete(cleanup);
  }

  function startTimer(callback, delayMs) {
    const cancelTimer = services.clock.startTimer(() => {
      cleanups.delete(cancelTimer);
      callback();
    }, delayMs);
    addCleanup(cancelTimer);
    return () => {
      cleanups.delete(cancelTimer);
      cancelTimer();
    };
  }

  function startInterval(callback, intervalMs) {
    startTimer(() => {
      startInterval(callback, intervalMs);
      callback();
    }, intervalMs);
  }

  return {
    addCleanup,
    startTimer,
    startInterval,
    createTask(taskName, callback) {
      const task = createTask(services, taskName, callback);
      addCleanup(task.close);
      addCleanup(services.network.onChange(task.skipBackoff));
      return task;
    },
    createChild() {
      const child = createScope(services);
      const detachChild = addCleanup(child.close);
      child.addCleanup(detachChild);
      return child;
    },
    isClosed: () => isClosed,
    close() {
      isClosed = true;
      cleanups.forEach(cleanup => cleanup());
      cleanups.clear();
    },
  };
}
