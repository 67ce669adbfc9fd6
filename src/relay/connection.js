import { AppError, getErrorCode } from '../utils/AppError';
import { MINUTE_MS, SECOND_MS } from '../utils/durations';

const MIN_STALL_TIMEOUT_MS = 30 * SECOND_MS;
const MAX_STALL_TIMEOUT_MS = 10 * MINUTE_MS;

/** @typedef {ReturnType<typeof startConnection>} Connection */

/**
 * Keeps Firestore's streams alive on a phone. `startSignIn` loads Firebase and
 * signs in with backoff.
 *
 * @param {Pick<import('../types/RuntimeTypes').Core, 'scope' | 'serverClock' | 'services'>} core
 * @param {(isOffline: boolean) => void} onOfflineChange
 */
export function startConnection(
  { scope, serverClock, services },
  onOfflineChange,
) {
  const { device, foregroundService, network, visibility } = services;
  let client = null;
  let pendingSignIn = null;
  let isSignInFailing = false;

  function reportStatus() {
    onOfflineChange(isSignInFailing || !network.isOnline());
  }

  async function attemptSignIn() {
    try {
      client ??= await services.loadRelayClient();
      const uid = await client.signIn();
      isSignInFailing = false;
      return { client, uid };
    } catch (cause) {
      isSignInFailing = true;
      throw new AppError(
        'no_network',
        `sign-in failed with ${getErrorCode(cause)}`,
        { cause },
      );
    }
  }

  /**
   * Returns the client and the current uid. Once a user exists, this makes no
   * request.
   *
   * @returns {Promise<{ client: import('./relayClient').RelayClient, uid: string }>}
   * @throws {AppError} `no_network`.
   */
  function signIn() {
    pendingSignIn ??= attemptSignIn().finally(() => {
      pendingSignIn = null;
      reportStatus();
    });
    return pendingSignIn;
  }

  const signInTask = scope.createTask('sign_in', signIn);
  scope.addCleanup(network.onChange(reportStatus));
  reportStatus();

  const resetTask = scope.createTask('reset_connection', async () => {
    await client?.resetConnection();
  });

  // In a browser, Firestore follows network and visibility events by itself.
  if (device.platform !== 'web') {
    scope.addCleanup(
      network.onChange(isOnline => isOnline && resetTask.requestRun()),
    );
    scope.addCleanup(
      visibility.onChange(isVisible => isVisible && resetTask.requestRun()),
    );
  }
  if (foregroundService) {
    // Sleep desynchronises the clock, and can end the streams without an error.
    scope.addCleanup(
      foregroundService.onAlarm(
        () => !serverClock.isSynchronized() && resetTask.requestRun(),
      ),
    );
  }

  /** A phone that wakes in the background has dead streams that still answer from memory. */
  async function reconnectAfterSuspension() {
    if (device.platform !== 'web' && !visibility.isVisible()) {
      resetTask.requestRun();
      await resetTask.waitUntilIdle();
    }
  }

  /**
   * Settles like `request`. A stream can die without an error, so the
   * connection is reset while it is pending, and the SDK sends it again. The
   * timeout doubles, so that a slow upload can finish.
   */
  function resetWhileStalled(request) {
    let cancelTimer;

    function startStallTimer(timeoutMs) {
      cancelTimer = scope.startTimer(() => {
        if (network.isOnline()) {
          resetTask.requestRun();
        }
        startStallTimer(Math.min(2 * timeoutMs, MAX_STALL_TIMEOUT_MS));
      }, timeoutMs);
    }

    startStallTimer(MIN_STALL_TIMEOUT_MS);
    return request.finally(() => cancelTimer());
  }

  return {
    signIn,
    startSignIn: signInTask.requestRun,
    reconnectAfterSuspension,
    resetWhileStalled,
  };
}
