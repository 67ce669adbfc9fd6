/**
 * Every conversation key, in a fixed number of hash buckets. A key maps to a
 * lower bound on the `createdAt` of its messages, so that the purge reads only
 * the conversations that can have expired ones.
 */
import { splitIntoChunks } from '../../utils/chunks';
import { CONVERSATION_PREFIX, getCatalogRow } from './rowKeys';

const BUCKET_COUNT = 64;
const BUCKETS_PER_TRANSACTION = 16;
const BUCKET_ROWS = Array.from({ length: BUCKET_COUNT }, (_, index) =>
  getCatalogRow(index),
);

/** A lower bound that makes the next purge visit the conversation. */
export const PURGE_DUE = 0;

export function getBucketRow(conversationKey) {
  return BUCKET_ROWS[parseInt(conversationKey.slice(0, 2), 16) % BUCKET_COUNT];
}

async function scanConversationKeys(transaction) {
  const rows = await transaction.listKeys(CONVERSATION_PREFIX);
  return rows.map(row => row.slice(CONVERSATION_PREFIX.length));
}

/** Writes empty buckets too, so that a missing one indicates corruption. */
function rebuildCatalog(transaction, conversationKeys) {
  const buckets = new Map(BUCKET_ROWS.map(row => [row, {}]));
  for (const conversationKey of conversationKeys) {
    buckets.get(getBucketRow(conversationKey))[conversationKey] = PURGE_DUE;
  }
  buckets.forEach((bucket, row) => transaction.set(row, bucket));
}

/** @returns {Promise<Record<string, number>>} The lower bounds by conversation key. */
export async function readCatalog(transaction) {
  if ((await transaction.getMany(BUCKET_ROWS)).includes(null)) {
    const conversationKeys = await scanConversationKeys(transaction);
    if (conversationKeys.length > 0) {
      rebuildCatalog(transaction, conversationKeys);
    }
  }
  return Object.assign({}, ...(await transaction.getMany(BUCKET_ROWS)));
}

/** Like `readCatalog`, but in several short transactions. */
export async function loadCatalog({ database, throwIfClosed }) {
  const catalog = {};
  for (const rows of splitIntoChunks(BUCKET_ROWS, BUCKETS_PER_TRANSACTION)) {
    const buckets = await database.runTransaction(({ getMany }) =>
      getMany(rows),
    );
    if (buckets.includes(null)) {
      return database.runTransaction(readCatalog);
    }
    Object.assign(catalog, ...buckets);
    throwIfClosed();
  }
  return catalog;
}

export async function setCatalogEntry(
  transaction,
  conversationKey,
  oldestMessageAt,
) {
  const row = getBucketRow(conversationKey);
  if ((await transaction.get(row)) === null) {
    rebuildCatalog(transaction, await scanConversationKeys(transaction));
  }
  const bucket = await transaction.get(row);
  transaction.set(row, { ...bucket, [conversationKey]: oldestMessageAt });
}

export async function removeCatalogEntry(transaction, conversationKey) {
  const row = getBucketRow(conversationKey);
  const bucket = await transaction.get(row);
  if (bucket) {
    const { [conversationKey]: removedBound, ...otherBounds } = bucket;
    transaction.set(row, otherBounds);
  }
}
