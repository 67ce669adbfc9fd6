import { shallow } from 'zustand/vanilla/shallow';
import { RETENTION_MS } from '../../protocol/limits';
import { splitIntoChunks } from '../../utils/chunks';
import { MINUTE_MS } from '../../utils/durations';
import { createSearchPattern, foldSearchText } from '../../utils/searchText';
import { isExpired } from './expiry';
import { loadScanQueue, readScanBatch } from './messageScan';
import { MESSAGE_PREFIX, TRASH_QUEUE_ROW, getMessageRow } from './rowKeys';

export const MAX_SEARCH_RESULT_COUNT = 200;
export const SEARCH_CACHE_LIFETIME_MS = 5 * MINUTE_MS;

/** In UTF-16 code units, so the cache takes at most about 16 MB. */
const MAX_CACHE_SIZE = 8_000_000;
/** The size of a `SearchText` without its body. */
const TEXT_OVERHEAD_SIZE = 50;

const TEXTS_PER_SLICE = 1000;
const PROGRESS_STEP_COUNT = 50;

const INITIAL_PROGRESS = {
  messages: [],
  fraction: 0,
  isComplete: false,
  isTruncated: false,
};

/**
 * What earlier searches have decrypted.
 *
 * @typedef {object} SearchCache
 * @property {SearchText[]} texts The newest messages, newest first.
 * @property {import('./messageScan').ScanQueue | null} queue The scan's state after `texts`.
 * @property {number} size
 *
 * @typedef {{ id: string, createdAt: number, foldedBody: string }} SearchText
 */

/** @returns {SearchCache} */
function createCache() {
  return { texts: [], queue: null, size: 0 };
}

function createSearchText({ id, createdAt, body }) {
  return { id, createdAt, foldedBody: foldSearchText(body) };
}

function extendCache(cache, texts, queue) {
  cache.queue = queue;
  for (const text of texts) {
    cache.texts.push(text);
    cache.size += TEXT_OVERHEAD_SIZE + text.foldedBody.length;
  }
}

/** Yields every message's `SearchText`, newest first, and extends `cache`. */
async function* generateTextBatches(context, cache) {
  yield cache.texts;
  cache.queue ??= await loadScanQueue(context);
  let { queue } = cache;
  while (queue.length > 0) {
    context.throwIfClosed();
    const batch = await context.database.runTransaction(transaction =>
      readScanBatch(transaction, queue),
    );
    const texts = batch.rows.map(createSearchText);
    queue = batch.queue;
    if (cache.size < MAX_CACHE_SIZE) {
      extendCache(cache, texts, queue);
    }
    yield texts;
  }
}

/** @returns {Promise<import('../../types/MessageStoreTypes').SearchMatch[]>} */
async function readMatches(transaction, texts, { pattern, timeMs, limit }) {
  const isMatch = ({ foldedBody, createdAt }) =>
    foldedBody.search(pattern) !== -1 && !isExpired(createdAt, timeMs);
  const matchingChunks = await transaction.mapInSlices(
    splitIntoChunks(texts, TEXTS_PER_SLICE),
    chunk => chunk.filter(isMatch),
  );
  const matchingTexts = matchingChunks.flat().slice(0, limit);
  const rows = await transaction.getMany(
    matchingTexts.map(({ id }) => getMessageRow(id)),
  );
  return rows
    .filter(Boolean)
    .map(({ id, conversationId, body, createdAt }) => ({
      id,
      conversationId,
      body,
      createdAt,
    }));
}

/** Returns the part of the retention period that is newer than `createdAt`. */
function estimateFraction(createdAt, timeMs) {
  const fraction = Math.min(Math.max(timeMs - createdAt, 0) / RETENTION_MS, 1);
  return Math.floor(fraction * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT;
}

/** Searches `texts`, and returns the changes of a `SearchProgress` that has `oldMatches`. */
async function searchBatch(context, texts, pattern, oldMatches) {
  if (texts.length === 0) {
    return {};
  }
  const timeMs = context.getTimeMs();
  // One match beyond the limit shows that the results are truncated.
  const limit = MAX_SEARCH_RESULT_COUNT + 1 - oldMatches.length;
  const newMatches = await context.database.runTransaction(transaction =>
    readMatches(transaction, texts, { pattern, timeMs, limit }),
  );
  return {
    messages:
      newMatches.length === 0
        ? oldMatches
        : [...oldMatches, ...newMatches].slice(0, MAX_SEARCH_RESULT_COUNT),
    fraction: estimateFraction(texts.at(-1).createdAt, timeMs),
    isTruncated: newMatches.length === limit,
  };
}

/** @param {import('./messageStore').StoreContext} context */
export function createSearch(context) {
  const { logFailure, scheduleTask } = context;
  let cache = createCache();
  /** Searches run one at a time, because each extends `cache`. */
  let lastSearch = Promise.resolve();

  function clearCache() {
    cache = createCache();
  }

  function startSearch(query, onProgress) {
    const pattern = createSearchPattern(query);
    let progress = INITIAL_PROGRESS;
    let isCancelled = false;

    function reportProgress(changes) {
      const newProgress = { ...progress, ...changes };
      if (!isCancelled && !shallow(progress, newProgress)) {
        progress = newProgress;
        onProgress(progress);
      }
    }

    async function runSearch() {
      if (!pattern || isCancelled) {
        return;
      }
      for await (const texts of generateTextBatches(context, cache)) {
        reportProgress(
          await searchBatch(context, texts, pattern, progress.messages),
        );
        if (isCancelled || progress.isTruncated) {
          return;
        }
      }
    }

    async function expireCache() {
      if (lastSearch === search) {
        clearCache();
      }
    }

    const search = lastSearch.then(runSearch).catch(logFailure);
    lastSearch = search;
    search.then(() => {
      scheduleTask(expireCache, SEARCH_CACHE_LIFETIME_MS);
      reportProgress({ fraction: 1, isComplete: true });
    });
    return () => {
      isCancelled = true;
    };
  }

  /** A deletion and its undo change only trash and index rows. */
  function applyCommit(changes) {
    const hasChangedMessages = [...changes.keys()].some(
      row => row.startsWith(MESSAGE_PREFIX) || row.startsWith(TRASH_QUEUE_ROW),
    );
    if (hasChangedMessages) {
      clearCache();
    }
  }

  return { startSearch, applyCommit, clearCache };
}
