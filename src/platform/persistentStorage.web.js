/**
 * Asks the browser not to evict the link's keys and messages. It waits for a
 * link because Firefox shows a prompt.
 *
 * @param {import('../types/RuntimeTypes').Runtime} runtime Not started yet.
 */
export function persistStorageOnceLinked(runtime) {
  let isRequested = false;

  function requestPersistence({ link }) {
    if (link.status === 'active' && !isRequested) {
      isRequested = true;
      navigator.storage.persist();
    }
  }

  runtime.store.subscribe(({ receiver }, previousState) => {
    if (receiver && receiver !== previousState.receiver) {
      receiver.store.subscribe(requestPersistence);
      requestPersistence(receiver.store.getState());
    }
  });
}
