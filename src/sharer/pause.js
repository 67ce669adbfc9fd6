const PAUSE_KEY = 'sharer/pause';

/**
 * `resumeCount` counts the ends of pauses. A reply carries the count that its
 * receiver knew, so one that was tapped before the latest resume is refused
 * without comparing two devices' clocks.
 */
const INITIAL_STATE = { isPaused: false, resumeCount: 0 };

/**
 * Follows the native capture state, which the service's notification can also
 * change.
 *
 * @param {import('../types/RuntimeTypes').Core} core
 */
export function createPause({ database, scope, services }, store) {
  const { sms } = services;

  /** Returns the current state, and stores it if it has changed. */
  async function syncState(transaction) {
    const { isPaused } = await sms.getCaptureState();
    store.setState({ isPaused });
    const previous = (await transaction.get(PAUSE_KEY)) ?? INITIAL_STATE;
    if (isPaused === previous.isPaused) {
      return previous;
    }
    const state = {
      isPaused,
      resumeCount: previous.resumeCount + (isPaused ? 0 : 1),
    };
    transaction.set(PAUSE_KEY, state);
    return state;
  }

  const syncTask = scope.createTask('sync_pause', () =>
    database.runTransaction(syncState),
  );
  scope.addCleanup(sms.onPauseChanged(syncTask.requestRun));

  return {
    syncState,
    async setPaused(isPaused) {
      await sms.setPaused(isPaused);
      await database.runTransaction(syncState);
    },
  };
}
