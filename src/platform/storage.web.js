import { unwrap } from 'idb';
import { createConnector, STORE_NAME } from './indexedDb.web';
import { subscribeToEvents } from './events.web';

/** Names the database, its Web Lock and its BroadcastChannel. */
const STORAGE_NAME = 'textferry';

/** @returns {import('../types/ServiceTypes').StorageService} */
export function createStorageService() {
  const connectDatabase = createConnector(STORAGE_NAME);
  const channel = new BroadcastChannel(STORAGE_NAME);

  /**
   * Makes one request for each of `items`, all in one transaction. The store is
   * unwrapped, because a promise per request costs more than the request.
   */
  async function runRequests(mode, items, makeRequest) {
    const transaction = (await connectDatabase()).transaction(STORE_NAME, mode);
    const store = unwrap(transaction.store);
    const requests = items.map(item => makeRequest(store, item));
    transaction.commit();
    await transaction.done;
    return requests.map(request => request.result);
  }

  return {
    async getMany(keys) {
      const values = await runRequests('readonly', keys, (store, key) =>
        store.get(key),
      );
      return values.map(value => value ?? null);
    },
    async setMany(entries) {
      await runRequests('readwrite', entries, (store, [key, value]) =>
        store.put(value, key),
      );
    },
    async removeMany(keys) {
      await runRequests('readwrite', keys, (store, key) => store.delete(key));
    },
    async listKeys(prefix) {
      const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
      return (await connectDatabase()).getAllKeys(STORE_NAME, range);
    },
    runExclusive: callback =>
      navigator.locks.request(STORAGE_NAME, () => callback()),
    publishChangedKeys: keys => channel.postMessage(keys),
    onKeysChanged: listener =>
      subscribeToEvents(channel, ['message'], event => listener(event.data)),
  };
}
