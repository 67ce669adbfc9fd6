import { isSameDay } from 'date-fns/isSameDay';
import { MINUTE_MS } from './durations';
import { getCalendarDate } from './localTime';

/** @typedef {import('../types/ModelTypes').Message} Message */

/**
 * One bubble and what is drawn around it.
 *
 * @typedef {object} ThreadRow
 * @property {Message} message
 * @property {boolean} startsDay A day separator precedes the bubble.
 * @property {boolean} startsUnread The unread divider precedes the bubble.
 * @property {boolean} startsGroup
 * @property {boolean} joinsPrevious Nothing separates it from the bubble above.
 * @property {boolean} hasFooter Time, SIM and status follow the bubble.
 */

const MAX_GROUP_GAP_MS = 5 * MINUTE_MS;

function continuesGroup(previous, message) {
  return (
    message.direction === previous.direction &&
    message.simSlot === previous.simSlot &&
    message.createdAt - previous.createdAt < MAX_GROUP_GAP_MS
  );
}

/** A failed message never shares a footer, because it has its own Retry. */
function sharesFooter(previous, message) {
  return message.status === previous.status && message.status !== 'failed';
}

function describeBoundary(previous, message, firstUnreadMessageId) {
  const startsDay =
    !previous ||
    !isSameDay(
      getCalendarDate(previous.createdAt),
      getCalendarDate(message.createdAt),
    );
  const startsUnread = message.id === firstUnreadMessageId;
  const startsGroup =
    startsDay || startsUnread || !continuesGroup(previous, message);
  const joinsPrevious = !startsGroup && sharesFooter(previous, message);
  return { startsDay, startsUnread, startsGroup, joinsPrevious };
}

/**
 * @param {Message[]} messages Oldest first.
 * @param {string | null} firstUnreadMessageId
 * @returns {ThreadRow[]} One row per message.
 */
export function buildThreadRows(messages, firstUnreadMessageId) {
  const boundaries = messages.map((message, index) =>
    describeBoundary(messages[index - 1], message, firstUnreadMessageId),
  );
  return messages.map((message, index) => ({
    message,
    ...boundaries[index],
    hasFooter: !boundaries[index + 1]?.joinsPrevious,
  }));
}
