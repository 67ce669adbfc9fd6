import { PURGE_DUE, setCatalogEntry } from './catalog';
import { isSameJson } from './collections';
import {
  comparePositions,
  countUnread,
  getPosition,
  readRoot,
} from './indexPages';
import {
  SUMMARY_ROW,
  getConversationRow,
  getIndexRow,
  getMessageRow,
} from './rowKeys';
import { loadSummary, updateFirstScreen, updateSummary } from './summary';

const SNIPPET_CODE_POINT_COUNT = 120;

/**
 * @typedef {object} ConversationRecord
 * @property {import('../../types/ModelTypes').Conversation | null} conversation
 *   Null when it has neither a message nor a draft.
 * @property {{ isPinned: boolean, isMuted: boolean }} [preferences] Set while `conversation` is null.
 * @property {import('./indexPages').Position | null} [lastInbound] The message that set the address.
 * @property {number | null} [oldestMessageAt]
 */

/** The rows that any change of the conversation reads. */
export function listConversationRows(conversationKey) {
  return [
    SUMMARY_ROW,
    getConversationRow(conversationKey),
    getIndexRow(conversationKey),
  ];
}

/** @returns {Promise<ConversationRecord | null>} */
export async function loadRecord(transaction, conversationKey) {
  await transaction.getMany(listConversationRows(conversationKey));
  await loadSummary(transaction);
  return transaction.get(getConversationRow(conversationKey));
}

/** Returns `record`, or a new one for `message` if it has no conversation. */
function ensureRecord(record, message) {
  if (record?.conversation) {
    return record;
  }
  const conversation = {
    id: message.conversationId,
    address: message.address,
    displayName: null,
    unreadCount: 0,
    lastMessageAt: message.createdAt,
    lastInboundSlot: null,
    lastMessage: null,
    draft: '',
    isPinned: false,
    isMuted: false,
    isArchived: false,
    isMarkedUnread: false,
    ...record?.preferences,
  };
  return { conversation, lastInbound: null };
}

export function applyChanges(record, changes) {
  return { ...record, conversation: { ...record.conversation, ...changes } };
}

/** Returns `record` with the name, address and archive state after a new message. */
export function applyNewMessage(oldRecord, { message, displayName }) {
  const record = ensureRecord(oldRecord, message);
  const { conversation, lastInbound } = record;
  const changes = {
    displayName: displayName ?? conversation.displayName,
    isArchived: conversation.isArchived && conversation.isMuted,
  };
  const isNewestInbound =
    message.direction === 'in' &&
    (!lastInbound || comparePositions(message, lastInbound) > 0);
  if (!isNewestInbound) {
    return applyChanges(record, changes);
  }
  return applyChanges(
    { ...record, lastInbound: getPosition(message) },
    { ...changes, address: message.address, lastInboundSlot: message.simSlot },
  );
}

export function createPreview({ id, direction, status, body, detectedCode }) {
  const snippet = [...body].slice(0, SNIPPET_CODE_POINT_COUNT).join('');
  return { id, direction, status, snippet, detectedCode };
}

async function loadPreview(transaction, { lastMessage }, messageId) {
  if (lastMessage?.id === messageId) {
    return lastMessage;
  }
  const message = await transaction.get(getMessageRow(messageId));
  return message && createPreview(message);
}

/** Returns `record` with the fields that derive from the message index. */
async function deriveRecord(transaction, conversationKey, record) {
  const { conversation } = record;
  const items = await readRoot(transaction, getIndexRow(conversationKey));
  const lastEntry = items.at(-1);
  if (!lastEntry && conversation.draft === '') {
    const { isPinned, isMuted } = conversation;
    return { conversation: null, preferences: { isPinned, isMuted } };
  }
  return applyChanges(
    { ...record, oldestMessageAt: items[0]?.createdAt ?? null },
    {
      unreadCount: countUnread(items),
      lastMessageAt: lastEntry?.createdAt ?? conversation.lastMessageAt,
      lastMessage: lastEntry
        ? await loadPreview(transaction, conversation, lastEntry.id)
        : null,
    },
  );
}

async function lowerPurgeBound(transaction, conversationKey, oldestMessageAt) {
  const summary = await loadSummary(transaction);
  await setCatalogEntry(transaction, conversationKey, oldestMessageAt);
  await updateSummary(transaction, {
    oldestMessageAt: Math.min(summary.oldestMessageAt, oldestMessageAt),
  });
}

/**
 * Stores `record` after a change of it or of its index. An emptied record is
 * overwritten, not removed, because a kill can lose a commit's removals.
 */
export async function saveRecord(transaction, conversationKey, record) {
  const oldRecord = await loadRecord(transaction, conversationKey);
  const newRecord = await deriveRecord(transaction, conversationKey, record);
  if (isSameJson(oldRecord, newRecord)) {
    return;
  }
  const { conversation, oldestMessageAt } = newRecord;
  transaction.set(getConversationRow(conversationKey), newRecord);
  await updateFirstScreen(transaction, conversationKey, conversation);

  const purgeBound = oldestMessageAt ?? PURGE_DUE;
  if (purgeBound < (oldRecord?.oldestMessageAt ?? Infinity)) {
    await lowerPurgeBound(transaction, conversationKey, purgeBound);
  }
}

/** Applies `changes` and refreshes the derived fields. Ignores an absent conversation. */
export async function updateRecord(transaction, conversationKey, changes = {}) {
  const record = await loadRecord(transaction, conversationKey);
  if (record?.conversation) {
    await saveRecord(
      transaction,
      conversationKey,
      applyChanges(record, changes),
    );
  }
}

/** Rebuilds an unreadable record from its newest messages, if there are any. */
export async function recoverRecord(transaction, conversationKey) {
  if (await loadRecord(transaction, conversationKey)) {
    return;
  }
  const items = await readRoot(transaction, getIndexRow(conversationKey));
  const rows = await transaction.getMany(
    items.map(({ id }) => getMessageRow(id)),
  );
  const record = rows
    .filter(Boolean)
    .map(message => ({ message, displayName: null }))
    .reduce(applyNewMessage, null);
  if (record) {
    await saveRecord(transaction, conversationKey, record);
  }
}
