import { MINUTE_MS } from './durations';

/** @typedef {import('../types/ModelTypes').Conversation} Conversation */

const FRESH_CODE_AGE_MS = 10 * MINUTE_MS;

/** @param {Conversation} conversation */
export function isConversationUnread({ unreadCount, isMarkedUnread }) {
  return unreadCount > 0 || isMarkedUnread;
}

/** Returns the last message's code until it is `FRESH_CODE_AGE_MS` old, or null. */
export function getFreshCode({ lastMessage, lastMessageAt }, nowMs) {
  const isFresh = nowMs - lastMessageAt < FRESH_CODE_AGE_MS;
  return isFresh ? (lastMessage?.detectedCode ?? null) : null;
}
