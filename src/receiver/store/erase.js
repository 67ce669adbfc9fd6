import { prefetchOldestPages } from './indexPages';
import { listEntries, updateIndex } from './messageIndex';
import { getMessageRow } from './rowKeys';

const MESSAGES_PER_TRANSACTION = 480;

const listMessageRows = entries => entries.map(({ id }) => getMessageRow(id));

/** Returns the entries of the removed rows, by index row. */
async function removeMessageRows(transaction, indexRows, query) {
  await prefetchOldestPages(transaction, indexRows);
  const entriesByIndexRow = new Map();
  for (const indexRow of indexRows) {
    const entries = await listEntries(transaction, indexRow, query);
    listMessageRows(entries).forEach(transaction.remove);
    entriesByIndexRow.set(indexRow, entries);
  }
  return entriesByIndexRow;
}

/** A message that has been stored again since `removeMessageRows` keeps its entry. */
async function removeEntries(transaction, entriesByIndexRow) {
  const indexRows = [...entriesByIndexRow.keys()];
  await transaction.getMany([
    ...indexRows,
    ...[...entriesByIndexRow.values()].flatMap(listMessageRows),
  ]);
  await prefetchOldestPages(transaction, indexRows);
  for (const [indexRow, entries] of entriesByIndexRow) {
    await transaction.yieldToUi();
    const rows = await transaction.getMany(listMessageRows(entries));
    const removed = entries.filter((_, index) => rows[index] === null);
    const hasRoot = (await transaction.get(indexRow)) !== null;
    if (hasRoot && removed.length > 0) {
      await updateIndex(transaction, indexRow, { removed });
    }
  }
}

/**
 * Erases the messages of `indexRows` in batches. A batch's rows are removed one
 * commit before its entries, so a kill leaves no body that no index refers to.
 *
 * @param {import('./messageStore').StoreContext} context
 * @param {string[]} indexRows
 * @param {object} [options]
 * @param {import('./indexPages').Position} [options.max] The last position to erase.
 * @param {(transaction: object) => Promise<void>} [options.onIndexUpdate]
 *   Runs in each transaction that removes entries.
 */
export async function eraseMessages(
  { database, throwIfClosed },
  indexRows,
  { max, onIndexUpdate } = {},
) {
  let pendingRows = indexRows;
  while (pendingRows.length > 0) {
    throwIfClosed();
    const limit = Math.ceil(MESSAGES_PER_TRANSACTION / pendingRows.length);
    const entriesByIndexRow = await database.runTransaction(transaction =>
      removeMessageRows(transaction, pendingRows, { max, limit }),
    );
    await database.runTransaction(async transaction => {
      await removeEntries(transaction, entriesByIndexRow);
      await onIndexUpdate?.(transaction);
    });
    pendingRows = pendingRows.filter(
      indexRow => entriesByIndexRow.get(indexRow).length === limit,
    );
  }
}
