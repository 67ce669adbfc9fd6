import {
  loadCatalog,
  readCatalog,
  removeCatalogEntry,
  setCatalogEntry,
} from './catalog';
import { loadRecord, updateRecord } from './conversations';
import { getExpiryPosition, isExpired } from './expiry';
import { readRoot } from './indexPages';
import { listEntries, updateIndex } from './messageIndex';
import { getConversationRow, getIndexRow, getMessageRow } from './rowKeys';
import { loadSummary, updateSummary } from './summary';

const ERASE_BATCH_SIZE = 200;

/**
 * Erases the messages of an index in batches. A batch's rows are removed one
 * commit before its entries, so a kill leaves no body that no index refers to.
 *
 * @param {import('./messageStore').StoreContext} context
 * @param {string} indexRow
 * @param {object} [options]
 * @param {import('./indexPages').Position} [options.max] The last position to erase.
 * @param {(transaction: object) => Promise<void>} [options.onIndexUpdate]
 */
export async function eraseMessages(
  { database, throwIfClosed },
  indexRow,
  { max, onIndexUpdate } = {},
) {
  async function eraseBatch() {
    const removed = await database.runTransaction(async transaction => {
      const query = { max, limit: ERASE_BATCH_SIZE };
      const entries = await listEntries(transaction, indexRow, query);
      entries.forEach(({ id }) => transaction.remove(getMessageRow(id)));
      return entries;
    });
    await database.runTransaction(async transaction => {
      // A message that was stored again between the commits keeps its entry.
      const [root, ...rows] = await transaction.getMany([
        indexRow,
        ...removed.map(({ id }) => getMessageRow(id)),
      ]);
      if (root && removed.length > 0) {
        await updateIndex(transaction, indexRow, {
          removed: removed.filter((_, index) => rows[index] === null),
        });
      }
      await onIndexUpdate?.(transaction);
    });
    return removed.length;
  }

  while ((await eraseBatch()) === ERASE_BATCH_SIZE) {
    throwIfClosed();
  }
}

/** Raises the conversation's bound in the catalog, or removes its empty rows. */
async function compactConversation(transaction, conversationKey, serverTimeMs) {
  const indexRow = getIndexRow(conversationKey);
  const record = await loadRecord(transaction, conversationKey);
  const [oldestItem] = await readRoot(transaction, indexRow);
  if (oldestItem || record?.conversation) {
    const oldestMessageAt = oldestItem?.createdAt ?? serverTimeMs;
    await setCatalogEntry(transaction, conversationKey, oldestMessageAt);
    return;
  }
  await removeCatalogEntry(transaction, conversationKey);
  transaction.remove(indexRow);
  if (!record?.preferences.isPinned && !record?.preferences.isMuted) {
    transaction.remove(getConversationRow(conversationKey));
  }
}

async function raiseSummaryBound(transaction) {
  const bounds = Object.values(await readCatalog(transaction));
  if (bounds.length > 0) {
    await updateSummary(transaction, { oldestMessageAt: Math.min(...bounds) });
  }
}

/** Returns false, after reading one row, when nothing is due at `serverTimeMs`. */
export async function purgeExpiredMessages(context, serverTimeMs) {
  const { database, throwIfClosed } = context;
  const summary = await database.runTransaction(loadSummary);
  if (!isExpired(summary.oldestMessageAt, serverTimeMs)) {
    return false;
  }
  const catalog = await loadCatalog(context);
  const dueKeys = Object.keys(catalog).filter(conversationKey =>
    isExpired(catalog[conversationKey], serverTimeMs),
  );
  for (const conversationKey of dueKeys) {
    await eraseMessages(context, getIndexRow(conversationKey), {
      max: getExpiryPosition(serverTimeMs),
      onIndexUpdate: transaction => updateRecord(transaction, conversationKey),
    });
    await database.runTransaction(transaction =>
      compactConversation(transaction, conversationKey, serverTimeMs),
    );
    throwIfClosed();
  }
  await database.runTransaction(raiseSummaryBound);
  return dueKeys.length > 0;
}
