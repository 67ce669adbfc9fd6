import { RETENTION_MS } from '../../protocol/limits';
import { getBucketRow } from './catalog';
import { groupItems } from './collections';
import {
  applyNewMessage,
  createPreview,
  listConversationRows,
  loadRecord,
  saveRecord,
  updateRecord,
} from './conversations';
import {
  comparePositions,
  countUnread,
  getPosition,
  readRoot,
} from './indexPages';
import {
  createEntry,
  findEntry,
  listAppendRows,
  markEntriesRead,
  updateIndex,
} from './messageIndex';
import { getConversationRow, getIndexRow, getMessageRow } from './rowKeys';
import { loadSummary } from './summary';

/** Combines a message's row with the read state in its index entry. */
export function decodeMessage({ previousPosition, ...message }, entry) {
  return message.direction === 'in'
    ? { ...message, read: entry.unreadCount === 0 }
    : message;
}

/** Returns the first of `entries` for each message id that is not stored. */
async function filterAbsent(transaction, entries) {
  const entriesById = groupItems(entries, ({ message }) => message.id);
  const uniqueEntries = [...entriesById.values()].map(group => group[0]);
  const rows = await transaction.getMany(
    uniqueEntries.map(({ message }) => getMessageRow(message.id)),
  );
  return uniqueEntries.filter((_, index) => rows[index] === null);
}

/**
 * Reads, in one storage call, the catalog bucket of each new conversation and
 * the pages of each index whose root overflows.
 */
async function prefetchInsertionRows(transaction, entriesByKey) {
  const rows = [];
  for (const [conversationKey, entries] of entriesByKey) {
    const record = await transaction.get(getConversationRow(conversationKey));
    if (!record?.conversation) {
      rows.push(getBucketRow(conversationKey));
    }
    const indexRow = getIndexRow(conversationKey);
    rows.push(...(await listAppendRows(transaction, indexRow, entries.length)));
  }
  await transaction.getMany(rows);
}

async function insertMessages(transaction, conversationKey, entries) {
  const record = await loadRecord(transaction, conversationKey);
  for (const { message } of entries) {
    transaction.set(getMessageRow(message.id), message);
  }
  await updateIndex(transaction, getIndexRow(conversationKey), {
    added: entries.map(({ message }) => createEntry(message)),
  });
  await saveRecord(
    transaction,
    conversationKey,
    entries.reduce(applyNewMessage, record),
  );
}

/**
 * The store's operations on messages, each within the caller's transaction.
 *
 * @param {(conversationId: string) => string} getConversationKey
 */
export function createMessageOperations(getConversationKey) {
  /** Returns null for a message that is absent or deleted. */
  async function locateMessage(transaction, messageId) {
    const row = await transaction.get(getMessageRow(messageId));
    if (!row) {
      return null;
    }
    const conversationKey = getConversationKey(row.conversationId);
    const record = await loadRecord(transaction, conversationKey);
    const findEntryAt = position =>
      findEntry(transaction, getIndexRow(conversationKey), {
        min: position,
        max: position,
      });
    // On iOS, a kill can store a long row's new `createdAt` and not its new entry.
    const entry =
      (await findEntryAt(row)) ??
      (row.previousPosition && (await findEntryAt(row.previousPosition)));
    return entry
      ? { message: decodeMessage(row, entry), entry, conversationKey, record }
      : null;
  }

  async function getMessage(transaction, messageId) {
    return (await locateMessage(transaction, messageId))?.message ?? null;
  }

  async function addMessages(transaction, entries) {
    const getKey = ({ message }) => getConversationKey(message.conversationId);
    const conversationKeys = await transaction.mapInSlices(entries, getKey);
    await transaction.getMany([
      ...entries.map(({ message }) => getMessageRow(message.id)),
      ...[...new Set(conversationKeys)].flatMap(listConversationRows),
    ]);
    await loadSummary(transaction);
    const newEntries = await filterAbsent(transaction, entries);
    const entriesByKey = groupItems(newEntries, getKey);
    await prefetchInsertionRows(transaction, entriesByKey);
    for (const [conversationKey, group] of entriesByKey) {
      await transaction.yieldToUi();
      await insertMessages(transaction, conversationKey, group);
    }
    return newEntries.map(({ message }) => message);
  }

  async function updateMessage(transaction, messageId, changes) {
    const location = await locateMessage(transaction, messageId);
    if (!location) {
      return;
    }
    const { entry, conversationKey, record } = location;
    const row = { ...location.message, ...changes };
    const newEntry = createEntry(row);
    const isMoved = comparePositions(entry, newEntry) !== 0;
    if (isMoved) {
      row.expiresAt = row.createdAt + RETENTION_MS;
      row.previousPosition = getPosition(entry);
    }
    transaction.set(getMessageRow(messageId), row);
    if (isMoved || entry.unreadCount !== newEntry.unreadCount) {
      await updateIndex(transaction, getIndexRow(conversationKey), {
        removed: [entry],
        added: [newEntry],
      });
    }
    const isPreviewed = record?.conversation?.lastMessage?.id === messageId;
    await updateRecord(
      transaction,
      conversationKey,
      isPreviewed ? { lastMessage: createPreview(row) } : {},
    );
  }

  /** Returns the newest message that it changed, or null. */
  async function markReadThrough(transaction, conversationKey, max) {
    const indexRow = getIndexRow(conversationKey);
    const entry = await findEntry(transaction, indexRow, {
      max,
      isNewestFirst: true,
      isUnreadOnly: true,
    });
    if (!entry) {
      return null;
    }
    await markEntriesRead(transaction, indexRow, entry);
    await updateRecord(transaction, conversationKey);
    return getMessage(transaction, entry.id);
  }

  async function markRead(transaction, conversationId, throughMessageId) {
    const conversationKey = getConversationKey(conversationId);
    if (throughMessageId === undefined) {
      await updateRecord(transaction, conversationKey, {
        isMarkedUnread: false,
      });
      return markReadThrough(transaction, conversationKey, null);
    }
    const items = await readRoot(transaction, getIndexRow(conversationKey));
    if (countUnread(items) === 0) {
      return null;
    }
    const location = await locateMessage(transaction, throughMessageId);
    return location?.conversationKey === conversationKey
      ? markReadThrough(transaction, conversationKey, location.entry)
      : null;
  }

  return { locateMessage, getMessage, addMessages, updateMessage, markRead };
}
