import { SECOND_MS } from '../utils/durations';

const REATTACH_DELAY_MS = SECOND_MS;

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
export function maintainListener(
  scope,
  taskName,
  { getClient, attachListener, onValue, onDisconnect = () => {} },
) {
  let unsubscribe = () => {};
  scope.addCleanup(() => unsubscribe());

  async function listenUntilError() {
    const client = await getClient();
    if (scope.isClosed()) {
      return;
    }
    let hasReceivedValue = false;
    const error = await new Promise(onError => {
      unsubscribe = attachListener(client, {
        onValue(value) {
          hasReceivedValue = true;
          onValue(value);
        },
        onDisconnect,
        onError,
      });
    });
    if (!hasReceivedValue) {
      throw error;
    }
    // A listener that has worked starts with a fresh backoff.
    task.scheduleRun(REATTACH_DELAY_MS);
  }

  const task = scope.createTask(taskName, () =>
    listenUntilError().finally(onDisconnect),
  );
  task.requestRun();
}
