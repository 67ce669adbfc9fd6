import { splitIntoChunks } from '../../utils/chunks';
import {
  getBucketRow,
  loadCatalog,
  readCatalog,
  removeCatalogEntry,
  setCatalogEntry,
} from './catalog';
import {
  listConversationRows,
  loadRecord,
  updateRecord,
} from './conversations';
import { eraseMessages } from './erase';
import { getExpiryPosition, isExpired } from './expiry';
import { readRoot } from './indexPages';
import { getConversationRow, getIndexRow } from './rowKeys';
import { loadSummary, updateSummary } from './summary';

const CONVERSATIONS_PER_TRANSACTION = 24;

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

async function purgeConversations(context, conversationKeys, serverTimeMs) {
  const rows = [
    ...conversationKeys.flatMap(listConversationRows),
    ...conversationKeys.map(getBucketRow),
  ];
  await eraseMessages(context, conversationKeys.map(getIndexRow), {
    max: getExpiryPosition(serverTimeMs),
    async onIndexUpdate(transaction) {
      await transaction.getMany(rows);
      await transaction.mapInSlices(conversationKeys, conversationKey =>
        updateRecord(transaction, conversationKey),
      );
    },
  });
  // A later commit, so that a record whose removal is lost is already empty.
  await context.database.runTransaction(async transaction => {
    await transaction.getMany(rows);
    await transaction.mapInSlices(conversationKeys, conversationKey =>
      compactConversation(transaction, conversationKey, serverTimeMs),
    );
  });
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
  for (const chunk of splitIntoChunks(dueKeys, CONVERSATIONS_PER_TRANSACTION)) {
    await purgeConversations(context, chunk, serverTimeMs);
    throwIfClosed();
  }
  await database.runTransaction(raiseSummaryBound);
  return dueKeys.length > 0;
}
