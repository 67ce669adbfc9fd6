import { bytesToHex, randomBytes } from '@noble/ciphers/utils.js';
import { splitIntoChunks } from '../../utils/chunks';
import { getPageRow } from './rowKeys';

const MAX_PAGE_ITEM_COUNT = 32;
const PAGE_ID_BYTE_COUNT = 8;

/**
 * A message's entry or, with `pageId`, a reference to a page of items. A
 * reference has the position of the oldest entry below it.
 *
 * @typedef {Position & { unreadCount: number, pageId?: string }} IndexItem
 * @typedef {{ createdAt: number, seq: number, id: string }} Position
 */

export function comparePositions(left, right) {
  return (
    left.createdAt - right.createdAt ||
    left.seq - right.seq ||
    Number(left.id > right.id) - Number(left.id < right.id)
  );
}

export function getPosition({ createdAt, seq, id }) {
  return { createdAt, seq, id };
}

export function isReference(item) {
  return item?.pageId !== undefined;
}

export function countUnread(items) {
  return items.reduce((total, item) => total + item.unreadCount, 0);
}

function encodeItem({ createdAt, seq, id, unreadCount, pageId }) {
  const fields = [createdAt, seq, id, unreadCount];
  return pageId === undefined ? fields : [...fields, pageId];
}

function decodeItem([createdAt, seq, id, unreadCount, pageId]) {
  return { createdAt, seq, id, unreadCount, pageId };
}

/**
 * An `unreadCount` of 0 in `reference` overrides the counts in the page, so
 * marking a subtree read rewrites none of its pages.
 */
export async function readPage(reader, reference) {
  const page = (await reader.get(getPageRow(reference.pageId))) ?? [];
  const items = page.map(decodeItem);
  return reference.unreadCount === 0
    ? items.map(item => ({ ...item, unreadCount: 0 }))
    : items;
}

/** Reads a page and removes its row; the caller writes a replacement. */
export async function takePage(transaction, reference) {
  const items = await readPage(transaction, reference);
  transaction.remove(getPageRow(reference.pageId));
  return items;
}

/** Stores `items` in new pages of even size, and returns their references. */
export function writePages(transaction, items) {
  if (items.length === 0) {
    return [];
  }
  const pageCount = Math.ceil(items.length / MAX_PAGE_ITEM_COUNT);
  const pageSize = Math.ceil(items.length / pageCount);
  return splitIntoChunks(items, pageSize).map(pageItems => {
    const pageId = bytesToHex(randomBytes(PAGE_ID_BYTE_COUNT));
    transaction.set(getPageRow(pageId), pageItems.map(encodeItem));
    return { ...pageItems[0], unreadCount: countUnread(pageItems), pageId };
  });
}

/** @returns {Promise<IndexItem[]>} At most one reference, then the newest entries. */
export async function readRoot(reader, indexRow) {
  const root = await reader.get(indexRow);
  return root?.items.map(decodeItem) ?? [];
}

async function listNewestPageIds(reader, item) {
  if (!isReference(item)) {
    return [];
  }
  const children = await readPage(reader, item);
  return [item.pageId, ...(await listNewestPageIds(reader, children.at(-1)))];
}

export async function writeRoot(transaction, indexRow, items) {
  const oldPageIds = (await transaction.get(indexRow))?.newestPageIds ?? [];
  const isSameTree = oldPageIds[0] === items[0]?.pageId;
  transaction.set(indexRow, {
    items: items.map(encodeItem),
    newestPageIds: isSameTree
      ? oldPageIds
      : await listNewestPageIds(transaction, items[0]),
  });
}

/** Returns the rows of the newest page at each level below the stored `root`. */
export function listNewestPageRows(root) {
  return root?.newestPageIds.map(getPageRow) ?? [];
}

/** Reads each index's path to its newest entries, in two storage calls. */
export async function prefetchNewestPages(reader, indexRows) {
  const roots = await reader.getMany(indexRows);
  await reader.getMany(roots.flatMap(listNewestPageRows));
}

/** Reads each index's path to its oldest entries, in one storage call per level. */
export async function prefetchOldestPages(reader, indexRows) {
  let pages = (await reader.getMany(indexRows)).map(root => root?.items);
  while (pages.length > 0) {
    const references = pages
      .filter(page => page?.length > 0)
      .map(([firstItem]) => decodeItem(firstItem))
      .filter(isReference);
    pages = await reader.getMany(
      references.map(({ pageId }) => getPageRow(pageId)),
    );
  }
}
