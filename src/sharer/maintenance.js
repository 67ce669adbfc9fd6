import { HOUR_MS, MINUTE_MS } from '../utils/durations';
import { isBatteryLow } from './phoneStatus';

const CHECK_INTERVAL_MS = MINUTE_MS;
const HEARTBEAT_INTERVAL_MS = HOUR_MS;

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
  const { clock, foregroundService, sms, visibility } = services;
  let lastHeartbeatAt = clock.getTimeMs();

  function sendHeartbeat() {
    lastHeartbeatAt = clock.getTimeMs();
    links.listSessions().forEach(session => session.publishPresence());
  }

  const task = scope.createTask('maintain_sharer', async () => {
    drainTask.requestRun();
    await refreshPhoneStatus();
    // The absolute value also catches a clock that was set back.
    if (
      Math.abs(clock.getTimeMs() - lastHeartbeatAt) >= HEARTBEAT_INTERVAL_MS
    ) {
      sendHeartbeat();
    }
  });

  scope.startInterval(task.requestRun, CHECK_INTERVAL_MS);
  scope.addCleanup(foregroundService.onAlarm(task.requestRun));
  scope.addCleanup(sms.onSimsChanged(task.requestRun));
  scope.addCleanup(visibility.onChange(task.requestRun));
  scope.addCleanup(
    store.subscribe((state, previous) => {
      if (isBatteryLow(state.battery) !== isBatteryLow(previous.battery)) {
        sendHeartbeat();
      }
    }),
  );
}
