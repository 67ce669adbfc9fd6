import { startDailyPurge } from '../relay/dailyPurge';
import { HOUR_MS, SECOND_MS } from '../utils/durations';

const CHECK_INTERVAL_MS = 30 * SECOND_MS;

/** The views hide expired messages by the time at which they were loaded. */
const MAX_VIEW_AGE_MS = HOUR_MS;

/**
 * The receiver's periodic work: the purge, the expiry of a pending link and
 * reloading the views. Returns the purge.
 *
 * @param {import('../types/RuntimeTypes').Core} core
 */
export function startMaintenance(core, { linkManager, messages }) {
  const { scope, serverClock, services } = core;
  const purge = startDailyPurge(core, messages.purgeExpired);
  let viewsLoadedAt = serverClock.getTimeMs();

  const reloadTask = scope.createTask('reload_views', () => {
    viewsLoadedAt = serverClock.getTimeMs();
    return messages.loadViews();
  });

  function reloadOutdatedViews() {
    if (Math.abs(serverClock.getTimeMs() - viewsLoadedAt) >= MAX_VIEW_AGE_MS) {
      reloadTask.requestRun();
    }
  }

  function runChecks() {
    linkManager.expirePendingLink();
    reloadOutdatedViews();
    if (purge.isDue()) {
      // Presence measures server time, which starts the purge.
      linkManager.getSession()?.publishHeartbeat();
    }
  }

  scope.startInterval(runChecks, CHECK_INTERVAL_MS);
  scope.addCleanup(serverClock.onMeasured(reloadOutdatedViews));
  // A suspended page can miss the service worker's change notices.
  scope.addCleanup(
    services.visibility.onChange(isVisible => {
      if (isVisible) {
        core.database.reloadWatchedRecords();
        reloadTask.requestRun();
      }
    }),
  );
  if (services.foregroundService) {
    scope.addCleanup(services.foregroundService.onAlarm(runChecks));
  }
  return purge;
}
