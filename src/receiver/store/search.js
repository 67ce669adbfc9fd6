import { shallow } from 'zustand/vanilla/shallow';
import { splitIntoChunks } from '../../utils/chunks';
import { foldSearchText } from '../../utils/searchText';
import { loadCatalog } from './catalog';
import { findUpperBound } from './collections';
import { getExpiryPosition } from './expiry';
import { comparePositions, readRoot } from './indexPages';
import { listEntries } from './messageIndex';
import { readMessages } from './messages';
import { getIndexRow } from './rowKeys';

export const MAX_SEARCH_RESULT_COUNT = 200;

const ROWS_PER_TRANSACTION = 40;
const PROGRESS_STEP_COUNT = 50;

/**
 * A search keeps one cursor per conversation, sorted by position, and always
 * advances the newest.
 *
 * @typedef {object} Cursor
 * @property {string} indexRow
 * @property {import('./indexPages').Position} position The newest unsearched entry.
 * @property {number} oldestMessageAt
 * @property {number} newestMessageAt
 */

function compareCursors(left, right) {
  return comparePositions(left.position, right.position);
}

async function readCursors(transaction, indexRows, min) {
  await transaction.getMany(indexRows);
  const cursors = [];
  for (const indexRow of indexRows) {
    const items = await readRoot(transaction, indexRow);
    if (items.length > 0 && comparePositions(items.at(-1), min) > 0) {
      cursors.push({
        indexRow,
        position: items.at(-1),
        oldestMessageAt: items[0].createdAt,
        newestMessageAt: items.at(-1).createdAt,
      });
    }
  }
  return cursors;
}

/** Reads the next messages, and advances or removes their `cursors`. */
async function readBatch(transaction, cursors, min) {
  const batch = [];
  while (cursors.length > 0 && batch.length < ROWS_PER_TRANSACTION) {
    const cursor = cursors.pop();
    const count = ROWS_PER_TRANSACTION - batch.length;
    const entries = await listEntries(transaction, cursor.indexRow, {
      min,
      max: cursor.position,
      limit: count + 1,
      isNewestFirst: true,
    });
    batch.push(...entries.slice(0, count));
    if (entries.length > count) {
      const nextCursor = { ...cursor, position: entries[count] };
      const index = findUpperBound(cursors, nextCursor, compareCursors);
      cursors.splice(index, 0, nextCursor);
    }
  }
  return readMessages(transaction, batch);
}

/** Estimates progress from the part of each conversation's time span that is left. */
function estimateFraction(cursors, conversationCount) {
  const remainingCount = cursors.reduce(
    (total, { position, oldestMessageAt, newestMessageAt }) =>
      total +
      Math.max(position.createdAt - oldestMessageAt + 1, 0) /
        (newestMessageAt - oldestMessageAt + 1),
    0,
  );
  const fraction = 1 - remainingCount / conversationCount;
  return Math.floor(fraction * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT;
}

/** Returns true when no unsearched message can be among the results. */
function isSearchComplete(cursors, matches) {
  const firstExcess = matches[MAX_SEARCH_RESULT_COUNT];
  return (
    cursors.length === 0 ||
    (firstExcess !== undefined &&
      comparePositions(cursors.at(-1).position, firstExcess) < 0)
  );
}

/**
 * @param {import('./messageStore').StoreContext} context
 * @returns {() => void} Cancels the search.
 */
export function startSearch(context, query, onProgress) {
  const { database, getTimeMs, throwIfClosed, logFailure } = context;
  const foldedQuery = foldSearchText(query).trim();
  const min = getExpiryPosition(getTimeMs());
  let matches = [];
  let results = [];
  let lastProgress = null;
  let isCancelled = false;

  function reportProgress(fraction, isComplete) {
    const isTruncated = isComplete && matches.length > results.length;
    const progress = { messages: results, fraction, isComplete, isTruncated };
    if (!isCancelled && !shallow(lastProgress, progress)) {
      lastProgress = progress;
      onProgress(progress);
    }
  }

  function collectMatches(messages) {
    const newMatches = messages.filter(({ body }) =>
      foldSearchText(body).includes(foldedQuery),
    );
    if (newMatches.length > 0) {
      matches = [...matches, ...newMatches]
        .sort((left, right) => comparePositions(right, left))
        .slice(0, MAX_SEARCH_RESULT_COUNT + 1);
      results = matches.slice(0, MAX_SEARCH_RESULT_COUNT);
    }
  }

  async function loadCursors() {
    const catalog = await loadCatalog(context);
    const indexRows = Object.keys(catalog).map(getIndexRow);
    const cursors = [];
    for (const chunk of splitIntoChunks(indexRows, ROWS_PER_TRANSACTION)) {
      throwIfClosed();
      if (isCancelled) {
        break;
      }
      const chunkCursors = await database.runTransaction(transaction =>
        readCursors(transaction, chunk, min),
      );
      cursors.push(...chunkCursors);
    }
    return cursors.sort(compareCursors);
  }

  async function runSearch() {
    const cursors = foldedQuery === '' ? [] : await loadCursors();
    const conversationCount = cursors.length;
    while (!isCancelled && !isSearchComplete(cursors, matches)) {
      collectMatches(
        await database.runTransaction(transaction =>
          readBatch(transaction, cursors, min),
        ),
      );
      reportProgress(estimateFraction(cursors, conversationCount), false);
      throwIfClosed();
    }
  }

  runSearch()
    .catch(logFailure)
    .then(() => reportProgress(1, true));
  return () => {
    isCancelled = true;
  };
}
