import { AppError, getErrorCode } from '../utils/AppError';

/** @typedef {ReturnType<typeof startConnection>} Connection */

/**
 * Signs in with backoff, and keeps Firestore's streams alive on a phone.
 *
 * @param {import('../types/ServiceTypes').Services} services
 * @param {import('../utils/scope').Scope} scope
 * @param {(isOffline: boolean) => void} onOfflineChange
 */
export function startConnection(services, scope, onOfflineChange) {
  const { device, network, visibility } = services;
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

  scope.createTask('sign_in', signIn).requestRun();
  scope.addCleanup(network.onChange(reportStatus));
  reportStatus();

  // In a browser, Firestore follows network and visibility events by itself.
  if (device.platform !== 'web') {
    const resetTask = scope.createTask('reset_connection', async () => {
      await client?.resetConnection();
    });
    const resetIfTrue = isTrue => isTrue && resetTask.requestRun();
    scope.addCleanup(network.onChange(resetIfTrue));
    scope.addCleanup(visibility.onChange(resetIfTrue));
  }

  return { signIn };
}
