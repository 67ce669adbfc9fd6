import { deleteApp, getApps } from 'firebase/app';
import { createRelayClient } from '../relay/relayClient';
import { AppError } from '../utils/AppError';
import { MINUTE_MS } from '../utils/durations';

// A saved user counts as deleted on the server once both limits are passed.
// Every task retries on its own, so the attempts alone can pass in a minute.
export const MAX_RESTORE_FAILURE_COUNT = 20;
export const RESTORE_TIMEOUT_MS = 10 * MINUTE_MS;

/**
 * Returns a phone's `loadRelayClient`. It rejects while Auth fails to restore
 * the saved user, because signing in as a new one would break every link.
 *
 * @param {() => ReturnType<typeof import('./firebase').initializeFirebase>} createFirebase
 * @param {import('../types/ServiceTypes').ClockService} clock
 */
export function createRelayLoader(createFirebase, clock) {
  let clientPromise = null;
  let failureCount = 0;
  let firstFailureAt = null;

  function isUserDeleted() {
    return (
      failureCount > MAX_RESTORE_FAILURE_COUNT &&
      clock.getTimeMs() - firstFailureAt >= RESTORE_TIMEOUT_MS
    );
  }

  async function createClient() {
    const firebase = createFirebase();
    if (await firebase.hasUnrestoredUser()) {
      failureCount += 1;
      firstFailureAt ??= clock.getTimeMs();
      if (!isUserDeleted()) {
        throw new AppError(
          'user_not_restored',
          `Auth did not restore the saved user; failureCount is ${failureCount}`,
        );
      }
    }
    return createRelayClient(firebase);
  }

  return function loadRelayClient() {
    clientPromise ??= createClient().catch(async error => {
      // Auth reads the saved user only once per app.
      await Promise.all(getApps().map(deleteApp));
      clientPromise = null;
      throw error;
    });
    return clientPromise;
  };
}
