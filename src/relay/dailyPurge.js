import { DAY_MS, MINUTE_MS } from '../utils/durations';

/**
 * Calls `purge` after the first time measurement of the process, and then once
 * a day. It runs only just after a measurement, so a clock jump deletes nothing.
 *
 * @param {Pick<import('../types/RuntimeTypes').Core, 'scope' | 'serverClock'>} core
 * @param {(serverTimeMs: number) => Promise<void>} purge
 */
export function startDailyPurge({ scope, serverClock }, purge) {
  let lastPurgeAt = -Infinity;
  const isDue = () => serverClock.getTimeMs() - lastPurgeAt >= DAY_MS;

  const task = scope.createTask('purge', async () => {
    if (isDue() && serverClock.isSynchronized(MINUTE_MS)) {
      const serverTimeMs = serverClock.getMeasuredTimeMs();
      await purge(serverTimeMs);
      lastPurgeAt = serverTimeMs;
    }
  });
  scope.addCleanup(serverClock.onMeasured(task.requestRun));
  task.requestRun();

  return { isDue, waitUntilIdle: task.waitUntilIdle };
}
