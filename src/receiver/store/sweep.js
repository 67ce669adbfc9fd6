/**
 * Mark-and-sweep collection of message and page rows that no index refers to.
 * A corrupt index row orphans both kinds, and a kill can orphan pages.
 */
import { splitIntoChunks } from '../../utils/chunks';
import { DAY_MS } from '../../utils/durations';
import { loadCatalog } from './catalog';
import { isReference, readPage, readRoot } from './indexPages';
import {
  MESSAGE_PREFIX,
  PAGE_PREFIX,
  STORE_PREFIX,
  SUMMARY_ROW,
  getIndexRow,
  getMessageRow,
  getPageRow,
} from './rowKeys';
import { updateSummary } from './summary';
import { readTrashQueue } from './trash';

export const SWEEP_INTERVAL_MS = 7 * DAY_MS;

const ROWS_PER_TRANSACTION = 50;

/** The first sweep follows the first purge that found something to erase. */
export function isSweepDue({ sweptAt, hasPurged, serverTimeMs }) {
  return sweptAt === undefined
    ? hasPurged
    : serverTimeMs - sweptAt >= SWEEP_INTERVAL_MS;
}

/**
 * Removes the rows of one index from `orphanedRows`, one page per transaction.
 * Restarts when a commit replaces the tree, because its old pages are gone.
 */
async function markIndex({ database, throwIfClosed }, indexRow, orphanedRows) {
  let treePageId = null;
  let references = [];

  function markItems(items) {
    for (const item of items) {
      orphanedRows.delete(
        isReference(item) ? getPageRow(item.pageId) : getMessageRow(item.id),
      );
    }
    return items.filter(isReference);
  }

  async function markNextPage(transaction) {
    const rootItems = await readRoot(transaction, indexRow);
    if (rootItems[0]?.pageId === treePageId) {
      const items = await readPage(transaction, references.pop());
      references.push(...markItems(items));
    } else {
      treePageId = rootItems[0]?.pageId;
      references = markItems(rootItems);
    }
  }

  do {
    throwIfClosed();
    await database.runTransaction(markNextPage);
  } while (references.length > 0);
}

/** A message that was stored again since the marking is kept. */
async function removeOrphanedRows(transaction, rows, locateMessage) {
  for (const row of rows) {
    const isIndexed =
      row.startsWith(MESSAGE_PREFIX) &&
      (await locateMessage(transaction, row.slice(MESSAGE_PREFIX.length)));
    if (!isIndexed) {
      transaction.remove(row);
    }
  }
}

/**
 * Removes nothing if the trash is in use at any time during the sweep; the
 * next purge then tries again.
 *
 * @param {import('./messageStore').StoreContext} context
 */
export async function sweepOrphanedRows(context, locateMessage, serverTimeMs) {
  const { runTransaction } = context.database;
  const { firstNumber } = await runTransaction(readTrashQueue);
  const runIfTrashUnused = callback =>
    runTransaction(async transaction => {
      if ((await readTrashQueue(transaction)).nextNumber === firstNumber) {
        await callback(transaction);
      }
    });

  const rows = await runTransaction(({ listKeys }) => listKeys(STORE_PREFIX));
  const orphanedRows = new Set(
    rows.filter(
      row => row.startsWith(MESSAGE_PREFIX) || row.startsWith(PAGE_PREFIX),
    ),
  );
  const catalog = await loadCatalog(context);
  for (const conversationKey of Object.keys(catalog)) {
    await markIndex(context, getIndexRow(conversationKey), orphanedRows);
  }

  for (const chunk of splitIntoChunks(
    [...orphanedRows],
    ROWS_PER_TRANSACTION,
  )) {
    context.throwIfClosed();
    await runIfTrashUnused(transaction =>
      removeOrphanedRows(transaction, chunk, locateMessage),
    );
  }
  await runIfTrashUnused(async transaction => {
    if (await transaction.get(SUMMARY_ROW)) {
      await updateSummary(transaction, { sweptAt: serverTimeMs });
    }
  });
}
