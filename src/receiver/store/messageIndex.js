/**
 * The order and read state of one conversation's messages: a copy-on-write
 * B+ tree whose root row also holds the newest entries, so that most inserts
 * touch no page.
 */
import { findUpperBound, groupItems } from './collections';
import {
  comparePositions,
  getPosition,
  isReference,
  listNewestPageRows,
  readPage,
  readRoot,
  takePage,
  writePages,
  writeRoot,
} from './indexPages';

/** @typedef {import('./indexPages').IndexItem} IndexItem */
/** @typedef {import('./indexPages').Position} Position */

/**
 * Keeps the root row under 1,024 characters. Pages are never updated in place,
 * so a change of the index is atomic on iOS too.
 */
const MAX_ROOT_ENTRY_COUNT = 6;

/** @returns {IndexItem} */
export function createEntry(message) {
  const isUnread = message.direction === 'in' && !message.read;
  return { ...getPosition(message), unreadCount: isUnread ? 1 : 0 };
}

function canMatch(item, nextItem, { min, max, isUnreadOnly }) {
  if (isUnreadOnly && item.unreadCount === 0) {
    return false;
  }
  if (max && comparePositions(item, max) > 0) {
    return false;
  }
  const upperBound = isReference(item) ? nextItem : item;
  return !min || !upperBound || comparePositions(upperBound, min) >= 0;
}

/**
 * @param {object} [query]
 * @param {Position | null} [query.min] Inclusive.
 * @param {Position | null} [query.max] Inclusive.
 * @param {number} [query.limit]
 * @param {boolean} [query.isNewestFirst]
 * @param {boolean} [query.isUnreadOnly]
 * @returns {Promise<IndexItem[]>}
 */
export async function listEntries(reader, indexRow, query = {}) {
  const { limit = Infinity, isNewestFirst = false } = query;
  const entries = [];

  async function collectEntries(items) {
    const candidates = items.filter((item, index) =>
      canMatch(item, items[index + 1], query),
    );
    for (const item of isNewestFirst ? candidates.reverse() : candidates) {
      if (entries.length >= limit) {
        return;
      }
      if (isReference(item)) {
        await collectEntries(await readPage(reader, item));
      } else {
        entries.push(item);
      }
    }
  }

  await collectEntries(await readRoot(reader, indexRow));
  return entries;
}

/** Returns the first entry that `listEntries` would, or null. */
export async function findEntry(reader, indexRow, query) {
  const [entry] = await listEntries(reader, indexRow, { ...query, limit: 1 });
  return entry ?? null;
}

/** Returns the page rows that `updateIndex` reads to append `addedCount` entries. */
export async function listAppendRows(reader, indexRow, addedCount) {
  const items = await readRoot(reader, indexRow);
  const entryCount = items.filter(item => !isReference(item)).length;
  return entryCount + addedCount > MAX_ROOT_ENTRY_COUNT
    ? listNewestPageRows(await reader.get(indexRow))
    : [];
}

function editEntries(entries, edits) {
  const editedIds = new Set(edits.map(edit => edit.id));
  return [
    ...entries.filter(entry => !editedIds.has(entry.id)),
    ...edits.filter(edit => !edit.isRemoval),
  ].sort(comparePositions);
}

/** Returns the items that replace those of the page at `reference`. */
async function editPage(transaction, reference, edits) {
  const items = await takePage(transaction, reference);
  if (!isReference(items[0])) {
    return editEntries(items, edits);
  }
  const editsByChildIndex = groupItems(edits, edit =>
    Math.max(findUpperBound(items, edit, comparePositions) - 1, 0),
  );
  const children = await Promise.all(
    items.map(async (child, index) => {
      const childEdits = editsByChildIndex.get(index);
      return childEdits
        ? writePages(
            transaction,
            await editPage(transaction, child, childEdits),
          )
        : child;
    }),
  );
  return children.flat();
}

/** Returns the reference to the edited tree, or null when it is empty. */
async function editTree(transaction, tree, edits) {
  if (edits.length === 0) {
    return tree;
  }
  let items = tree
    ? await editPage(transaction, tree, edits)
    : editEntries([], edits);
  while (items.length > 1 || (items.length === 1 && !isReference(items[0]))) {
    items = writePages(transaction, items);
  }
  return items[0] ?? null;
}

function createRemoval(entry) {
  return { ...entry, isRemoval: true };
}

/** Returns root items in which the newest entry of `tree` is inline. */
async function promoteNewestEntry(transaction, indexRow, tree) {
  await writeRoot(transaction, indexRow, [tree]);
  const entry = await findEntry(transaction, indexRow, { isNewestFirst: true });
  return entry
    ? [await editTree(transaction, tree, [createRemoval(entry)]), entry]
    : [];
}

/**
 * Adds and removes entries. Afterwards, the last root item is the newest entry.
 *
 * @param {{ added?: IndexItem[], removed?: IndexItem[] }} changes
 *   An added entry replaces one at the same position.
 */
export async function updateIndex(
  transaction,
  indexRow,
  { added = [], removed = [] },
) {
  const items = await readRoot(transaction, indexRow);
  const oldTree = items.find(isReference) ?? null;
  const oldEntries = items.filter(item => !isReference(item));
  const edits = [...removed.map(createRemoval), ...added];
  const isInTree = edit =>
    oldTree !== null && comparePositions(edit, oldEntries[0]) < 0;

  const entries = editEntries(
    oldEntries,
    edits.filter(edit => !isInTree(edit)),
  );
  const overflowCount =
    entries.length > MAX_ROOT_ENTRY_COUNT ? entries.length - 1 : 0;
  const tree = await editTree(transaction, oldTree, [
    ...edits.filter(isInTree),
    ...entries.slice(0, overflowCount),
  ]);
  const newItems =
    tree && entries.length === 0
      ? await promoteNewestEntry(transaction, indexRow, tree)
      : [tree, ...entries.slice(overflowCount)];
  await writeRoot(transaction, indexRow, newItems.filter(Boolean));
}

async function markItemsRead(transaction, items, max) {
  const markedItems = await Promise.all(
    items.map(async (item, index) => {
      if (item.unreadCount === 0 || comparePositions(item, max) > 0) {
        return item;
      }
      const nextItem = items[index + 1];
      const isCovered = nextItem && comparePositions(nextItem, max) <= 0;
      if (isCovered || !isReference(item)) {
        return { ...item, unreadCount: 0 };
      }
      const children = await takePage(transaction, item);
      return writePages(
        transaction,
        await markItemsRead(transaction, children, max),
      );
    }),
  );
  return markedItems.flat();
}

/** Marks the entries up to and including position `max` read. */
export async function markEntriesRead(transaction, indexRow, max) {
  const items = await readRoot(transaction, indexRow);
  const markedItems = await markItemsRead(transaction, items, max);
  await writeRoot(transaction, indexRow, markedItems);
}
