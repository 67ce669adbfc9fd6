/**
 * Keeps a Firestore listener attached until `scope` closes. An error ends a
 * listener for good, so it is attached again with backoff.
 *
 * @param {import('../utils/scope').Scope} scope
 * @param {string} taskName
 * @param {object} options
 * @param {() => Promise<import('./relayClient').RelayClient>} options.getClient
 * @param {(client: import('./relayClient').RelayClient, observer: object) => () => void} options.attachListener
 * @param {(value: any) => void} options.onValue
 * @param {() => void} [options.onDisconnect]
 */
export function keepListening(
  scope,
  taskName,
  { getClient, attachListener, onValue, onDisconnect = () => {} },
) {
  let unsubscribe = () => {};
  scope.addCleanup(() => unsubscribe());

  async function listenUntilError() {
    const client = await getClient();
    await new Promise((_resolve, onError) => {
      if (!scope.isClosed()) {
        unsubscribe = attachListener(client, {
          onValue,
          onDisconnect,
          onError,
        });
      }
    });
  }

  scope
    .createTask(taskName, () => listenUntilError().finally(onDisconnect))
    .requestRun();
}
