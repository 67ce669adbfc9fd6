/**
 * The scroll state of a thread's list. Lengths are in dp.
 *
 * @typedef {object} ThreadPosition
 * @property {number} offset
 * @property {number} contentHeight
 * @property {number} viewportHeight
 * @property {boolean} isPinned The list stays at its end when either height changes.
 * @property {boolean} isFollowing A new message scrolls the list to its end.
 */

const PIN_DISTANCE = 8;
const FOLLOW_VIEWPORT_FRACTION = 0.25;

/** @returns {ThreadPosition} */
export function createPosition({ isPinned }) {
  const measurements = { offset: 0, contentHeight: 0, viewportHeight: 0 };
  return { ...measurements, isPinned, isFollowing: isPinned };
}

/**
 * Only scrolling up unpins, because a scroll event can report rows that were
 * added after the scroll.
 *
 * @param {ThreadPosition} previous
 * @param {Partial<ThreadPosition>} measurements Has `offset` after a scroll only.
 * @param {boolean} hasNewer The end of the list is not the end of the thread.
 * @returns {ThreadPosition}
 */
export function updatePosition(previous, measurements, hasNewer) {
  const position = { ...previous, ...measurements };
  if (hasNewer) {
    return { ...position, isPinned: false, isFollowing: false };
  }
  const { offset, contentHeight, viewportHeight } = position;
  const distance = contentHeight - viewportHeight - offset;
  const hasScrolledToEnd = 'offset' in measurements && distance <= PIN_DISTANCE;
  const isPinned =
    hasScrolledToEnd || (previous.isPinned && offset >= previous.offset);
  const isFollowing =
    isPinned || distance <= viewportHeight * FOLLOW_VIEWPORT_FRACTION;
  return { ...position, isPinned, isFollowing };
}
