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

function getItemRow(item) {
  return isReference(item) ? getPageRow(item.pageId) : getMessageRow(item.id);
}

/** Returns the message and page rows that the indexes at `indexRows` refer to. */
async function markRows({ database, throwIfClosed }, indexRows) {
  const markedRows = new Set();
  /** The unread roots and pages. A root has no `reference`. */
  const nodes = indexRows.map(indexRow => ({ indexRow }));

  async function markNode(transaction, { indexRow, reference }) {
    const pageItems = reference ? await readPage(transaction, reference) : [];
    // A page is missing once a commit has replaced it. The root leads to its replacement.
    const items =
      pageItems.length > 0 ? pageItems : await readRoot(transaction, indexRow);
    for (const item of items) {
      const row = getItemRow(item);
      if (isReference(item) && !markedRows.has(row)) {
        nodes.push({ indexRow, reference: item });
      }
      markedRows.add(row);
    }
  }

  while (nodes.length > 0) {
    throwIfClosed();
    const batch = nodes.splice(0, ROWS_PER_TRANSACTION);
    await database.runTransaction(async transaction => {
      await transaction.getMany(
        batch.map(({ indexRow, reference }) =>
          reference ? getItemRow(reference) : indexRow,
        ),
      );
      await transaction.mapInSlices(batch, node => markNode(transaction, node));
    });
  }
  return markedRows;
}

async function findOrphanedRows(context) {
  // Listed before the marking, so that a row written meanwhile is kept.
  const rows = await context.database.runTransaction(({ listKeys }) =>
    listKeys(STORE_PREFIX),
  );
  const indexRows = Object.keys(await loadCatalog(context)).map(getIndexRow);
  const markedRows = await markRows(context, indexRows);
  return rows.filter(
    row =>
      !markedRows.has(row) &&
      (row.startsWith(MESSAGE_PREFIX) || row.startsWith(PAGE_PREFIX)),
  );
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

  const orphanedRows = await findOrphanedRows(context);
  for (const chunk of splitIntoChunks(orphanedRows, ROWS_PER_TRANSACTION)) {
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
