import { PURGE_DUE } from './catalog';
import { isSameJson } from './collections';
import { STORE_PREFIX, SUMMARY_ROW } from './rowKeys';

export const FIRST_SCREEN_ROW_COUNT = 16;

/**
 * @typedef {object} Summary
 * @property {InboxRank[]} firstScreen The top of the Inbox. It is a cache, which each full load corrects.
 * @property {number} oldestMessageAt A lower bound on the catalog's values.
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

/**
 * First completes a pending `clearStore`, so call it before other reads.
 *
 * @returns {Promise<Summary>}
 */
export async function loadSummary(transaction) {
  const summary = await transaction.get(SUMMARY_ROW);
  if (!summary?.isClearPending) {
    return summary ?? EMPTY_SUMMARY;
  }
  const rows = await transaction.listKeys(STORE_PREFIX);
  // The marker is removed last, so it outlasts an interrupted removal.
  rows.filter(row => row !== SUMMARY_ROW).forEach(transaction.remove);
  transaction.remove(SUMMARY_ROW);
  return EMPTY_SUMMARY;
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

/** Commits a marker, then removes every row of the store. */
export async function clearStore(database) {
  await database.runTransaction(async transaction => {
    const hasRows =
      (await transaction.get(SUMMARY_ROW)) !== null ||
      (await transaction.listKeys(STORE_PREFIX)).length > 0;
    if (hasRows) {
      transaction.set(SUMMARY_ROW, { isClearPending: true });
    }
  });
  await database.runTransaction(loadSummary);
}
