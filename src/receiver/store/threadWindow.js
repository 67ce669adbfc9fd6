import { comparePositions, prefetchNewestPages } from './indexPages';
import { listEntries } from './messageIndex';

const INITIAL_MESSAGE_COUNT = 20;
const PAGE_MESSAGE_COUNT = 40;

/** How many messages precede the anchor, unless it is near the end. */
const CONTEXT_MESSAGE_COUNT = 5;

/**
 * A range of a conversation. Each bound is the nearest position outside the
 * range, or null when the range extends to that end of the conversation.
 *
 * @typedef {{ olderBound: Position | null, newerBound: Position | null }} ThreadWindow
 * @typedef {{ reader: object, indexRow: string, expiryPosition: Position }} WindowSource
 * @typedef {import('./indexPages').Position} Position
 */

function clampToUnexpired({ expiryPosition }, position) {
  return position && comparePositions(position, expiryPosition) > 0
    ? position
    : expiryPosition;
}

/** Returns the entry `count` entries before `max`, or null. */
async function findOlderBound(
  { reader, indexRow, expiryPosition },
  max,
  count,
) {
  const entries = await listEntries(reader, indexRow, {
    min: expiryPosition,
    max,
    limit: count + 1,
    isNewestFirst: true,
  });
  return entries[count] ?? null;
}

function listNewerEntries(source, min, limit) {
  return listEntries(source.reader, source.indexRow, {
    min: clampToUnexpired(source, min),
    limit,
  });
}

/**
 * @param {WindowSource} source
 * @returns {Promise<ThreadWindow>}
 */
export async function findNewestWindow(source) {
  await prefetchNewestPages(source.reader, [source.indexRow]);
  const olderBound = await findOlderBound(source, null, INITIAL_MESSAGE_COUNT);
  return { olderBound, newerBound: null };
}

export async function findWindowAround(source, anchor) {
  const maxCount = INITIAL_MESSAGE_COUNT - CONTEXT_MESSAGE_COUNT;
  const entries = await listNewerEntries(source, anchor, maxCount + 1);
  if (entries.length <= maxCount) {
    return findNewestWindow(source);
  }
  return {
    olderBound: await findOlderBound(source, anchor, CONTEXT_MESSAGE_COUNT + 1),
    newerBound: entries[maxCount],
  };
}

export async function extendOlder(source, { olderBound, newerBound }) {
  return {
    olderBound:
      olderBound &&
      (await findOlderBound(source, olderBound, PAGE_MESSAGE_COUNT)),
    newerBound,
  };
}

export async function extendNewer(source, { olderBound, newerBound }) {
  const entries = newerBound
    ? await listNewerEntries(source, newerBound, PAGE_MESSAGE_COUNT + 1)
    : [];
  return { olderBound, newerBound: entries[PAGE_MESSAGE_COUNT] ?? null };
}

/** Returns the window's unexpired entries, and whether others lie beyond it. */
export async function readWindow(source, { olderBound, newerBound }) {
  const min = clampToUnexpired(source, olderBound);
  const entries = await listEntries(source.reader, source.indexRow, {
    min,
    max: newerBound,
  });
  const bounds = [olderBound, newerBound].filter(Boolean);
  return {
    entries: entries.filter(entry =>
      bounds.every(bound => comparePositions(entry, bound) !== 0),
    ),
    hasOlder: min === olderBound,
    hasNewer: newerBound !== null,
  };
}
