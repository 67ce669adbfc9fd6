import { MINUTE_MS } from '../../utils/durations';

/** Bounds the cache's size, and the time that a deleted address stays in memory. */
const CACHE_LIFETIME_MS = MINUTE_MS;

/**
 * Returns `database.hashKey` with a cache. The hash is slow without a JIT, and
 * each step of receiving a message needs it.
 *
 * @param {import('./messageStore').StoreContext} context
 */
export function createConversationKeyCache({ database, scheduleTask }) {
  const keysById = new Map();
  const clearCache = async () => keysById.clear();

  return function getConversationKey(conversationId) {
    if (!keysById.has(conversationId)) {
      keysById.set(conversationId, database.hashKey(conversationId));
      scheduleTask(clearCache, CACHE_LIFETIME_MS);
    }
    return keysById.get(conversationId);
  };
}
