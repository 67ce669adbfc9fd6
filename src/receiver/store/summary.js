import { splitIntoChunks } from '../../utils/chunks';
import { PURGE_DUE } from './catalog';
import { isSameJson } from './collections';
import {
  CONVERSATION_PREFIX,
  MESSAGE_PREFIX,
  STORE_PREFIX,
  SUMMARY_ROW,
} from './rowKeys';

export const FIRST_SCREEN_ROW_COUNT = 16;

const CLEAR_BATCH_SIZE = 500;

/**
 * @typedef {object} Summary
 * @property {InboxRank[]} firstScreen The top of the Inbox. It is a cache, which each full load corrects.
 * @property {number} oldestMessageAt A lower bound on the catalog's values.
 * @property {number} [sweptAt] The time of the last sweep for orphaned rows.
 *
 * @typedef {[conversationKey: string, isPinned: boolean, lastMessageAt: number]} InboxRank
 */
const EMPTY_SUMMARY = { firstScreen: [], oldestMessageAt: PURGE_DUE };

/** @returns {InboxRank} */
export function createRank(conversationKey, { isPinned, lastMessageAt }) {
  return [conversationKey, isPinned, lastMessageAt];
}

/** Sorts pinned conversations first, then the newest. */
export function compareRanks(
  [leftKey, isLeftPinned, leftTimeMs],
  [rightKey, isRightPinned, rightTimeMs],
) {
  return (
    Number(isRightPinned) - Number(isLeftPinned) ||
    rightTimeMs - leftTimeMs ||
    Number(leftKey > rightKey) - Number(leftKey < rightKey)
  );
}

async function removeAllRows(transaction) {
  const rows = await transaction.listKeys(STORE_PREFIX);
  rows.filter(row => row !== SUMMARY_ROW).forEach(transaction.remove);
  // Removed last, so that `isClearPending` outlasts an interrupted removal.
  if (rows.includes(SUMMARY_ROW)) {
    transaction.remove(SUMMARY_ROW);
  }
}

/**
 * First completes a pending `clearStore`, so call it before other reads.
 *
 * @returns {Promise<Summary>}
 */
export async function loadSummary(transaction) {
  if ((await transaction.get(SUMMARY_ROW))?.isClearPending) {
    await removeAllRows(transaction);
  }
  return (await transaction.get(SUMMARY_ROW)) ?? EMPTY_SUMMARY;
}

/** @param {Partial<Summary>} changes */
export async function updateSummary(transaction, changes) {
  const summary = await loadSummary(transaction);
  const newSummary = { ...summary, ...changes };
  if (!isSameJson(summary, newSummary)) {
    transaction.set(SUMMARY_ROW, newSummary);
  }
}

/** A `conversation` that is null or archived leaves the first screen. */
export async function updateFirstScreen(
  transaction,
  conversationKey,
  conversation,
) {
  const { firstScreen } = await loadSummary(transaction);
  const ranks = firstScreen.filter(([key]) => key !== conversationKey);
  if (conversation && !conversation.isArchived) {
    ranks.push(createRank(conversationKey, conversation));
  }
  await updateSummary(transaction, {
    firstScreen: ranks.sort(compareRanks).slice(0, FIRST_SCREEN_ROW_COUNT),
  });
}

async function markClearPending(transaction) {
  const hasSummary = (await transaction.get(SUMMARY_ROW)) !== null;
  if (hasSummary) {
    transaction.set(SUMMARY_ROW, { isClearPending: true });
  }
  return hasSummary;
}

/** Stops when another transaction has completed the removal. */
async function removeRowsInBatches({ database, throwIfClosed }, prefix) {
  const rows = await database.runTransaction(({ listKeys }) =>
    listKeys(prefix),
  );
  for (const batch of splitIntoChunks(rows, CLEAR_BATCH_SIZE)) {
    const isPending = await database.runTransaction(async transaction => {
      const summary = await transaction.get(SUMMARY_ROW);
      if (summary?.isClearPending) {
        batch.forEach(transaction.remove);
      }
      return summary?.isClearPending;
    });
    const isLastBatch = batch.length < CLEAR_BATCH_SIZE;
    if (!isPending || isLastBatch) {
      return;
    }
    throwIfClosed();
  }
}

/** Removes every row, even when storage is too full to accept the marker. */
export async function clearStore(context) {
  const { runTransaction } = context.database;
  const isMarked = await runTransaction(markClearPending).catch(() => false);
  if (!isMarked) {
    await runTransaction(removeAllRows);
    return;
  }
  // Conversations are removed first, which empties the Inbox.
  await removeRowsInBatches(context, CONVERSATION_PREFIX);
  await removeRowsInBatches(context, MESSAGE_PREFIX);
  await runTransaction(loadSummary);
}
