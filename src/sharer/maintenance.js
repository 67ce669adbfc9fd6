import { MINUTE_MS } from '../utils/durations';
import { isBatteryLow } from '../utils/phoneNotices';

const CHECK_INTERVAL_MS = MINUTE_MS;

/**
 * Catches up on whatever no event announces: settings, missed queue events and
 * the hourly presence. Timers stop while the phone sleeps, so the service's
 * alarm triggers it too.
 *
 * @param {import('../types/RuntimeTypes').Core} core
 */
export function startMaintenance(
  { scope, services },
  { drainTask, links, refreshPhoneStatus, store },
) {
  const { foregroundService, sms, visibility } = services;

  const task = scope.createTask('maintain_sharer', async () => {
    drainTask.requestRun();
    await refreshPhoneStatus();
    links.listSessions().forEach(session => session.publishHeartbeat());
  });

  scope.startInterval(task.requestRun, CHECK_INTERVAL_MS);
  scope.addCleanup(foregroundService.onAlarm(task.requestRun));
  scope.addCleanup(sms.onSimsChanged(task.requestRun));
  scope.addCleanup(visibility.onChange(task.requestRun));
  scope.addCleanup(
    store.subscribe((state, previous) => {
      if (isBatteryLow(state.battery) !== isBatteryLow(previous.battery)) {
        links.listSessions().forEach(session => session.publishPresence());
      }
    }),
  );
}
