/**
 * Reads the messages of all conversations, newest first, by merging their
 * indexes in one queue. An index is read only as far as the scan has advanced.
 */
import { splitIntoChunks } from '../../utils/chunks';
import { loadCatalog } from './catalog';
import { findUpperBound } from './collections';
import {
  comparePositions,
  isReference,
  prefetchNewestPages,
  readRoot,
} from './indexPages';
import { listEntries } from './messageIndex';
import { getIndexRow, getMessageRow } from './rowKeys';

const ROWS_PER_TRANSACTION = 100;

/** The number of entries read from an index doubles with each refill. */
const FIRST_REFILL_COUNT = 32;
const MAX_REFILL_COUNT = 512;

/**
 * The entries that await reading, oldest first. If an index has older entries
 * than those in the queue, its oldest queued entry has a `refill`.
 *
 * @typedef {Array<import('./indexPages').Position & { refill?: Refill }>} ScanQueue
 * @typedef {{ indexRow: string, count: number }} Refill
 */

async function readRootEntries(transaction, indexRow) {
  const items = await readRoot(transaction, indexRow);
  if (!isReference(items[0])) {
    return items;
  }
  const [, oldestEntry, ...newerEntries] = items;
  const refill = { indexRow, count: FIRST_REFILL_COUNT };
  return [{ ...oldestEntry, refill }, ...newerEntries];
}

/** Returns `entry` without its `refill`, and the entries that precede it. */
async function readRefillEntries(transaction, entry) {
  const { indexRow, count } = entry.refill;
  const entries = await listEntries(transaction, indexRow, {
    max: entry,
    limit: count,
    isNewestFirst: true,
  });
  if (entries.length < count) {
    return entries;
  }
  const refill = { indexRow, count: Math.min(2 * count, MAX_REFILL_COUNT) };
  return [...entries.slice(0, -1), { ...entries.at(-1), refill }];
}

function insertEntries(queue, entries) {
  for (const entry of entries) {
    queue.splice(findUpperBound(queue, entry, comparePositions), 0, entry);
  }
}

/** Changes `queue` until its last `ROWS_PER_TRANSACTION` entries have no `refill`. */
async function refillQueue(transaction, queue) {
  const dueEntries = queue
    .slice(-ROWS_PER_TRANSACTION)
    .filter(entry => entry.refill);
  if (dueEntries.length === 0) {
    return;
  }
  await prefetchNewestPages(
    transaction,
    dueEntries.map(entry => entry.refill.indexRow),
  );
  for (const entry of dueEntries) {
    await transaction.yieldToUi();
    queue.splice(queue.lastIndexOf(entry), 1);
    insertEntries(queue, await readRefillEntries(transaction, entry));
  }
  await refillQueue(transaction, queue);
}

/**
 * @param {import('./messageStore').StoreContext} context
 * @returns {Promise<ScanQueue>}
 */
export async function loadScanQueue(context) {
  const indexRows = Object.keys(await loadCatalog(context)).map(getIndexRow);
  const queue = [];
  for (const chunk of splitIntoChunks(indexRows, ROWS_PER_TRANSACTION)) {
    context.throwIfClosed();
    await context.database.runTransaction(async transaction => {
      await transaction.getMany(chunk);
      for (const indexRow of chunk) {
        insertEntries(queue, await readRootEntries(transaction, indexRow));
      }
    });
  }
  return queue;
}

/** Returns the rows of the newest messages, and a new queue without them. */
export async function readScanBatch(transaction, oldQueue) {
  const queue = oldQueue.slice();
  await refillQueue(transaction, queue);
  const entries = queue.splice(-ROWS_PER_TRANSACTION).reverse();
  const rows = await transaction.getMany(
    entries.map(({ id }) => getMessageRow(id)),
  );
  return { rows: rows.filter(Boolean), queue };
}
