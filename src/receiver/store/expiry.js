import { RETENTION_MS } from '../../protocol/limits';

/** Returns true when a message created at `createdAt` is past its expiry. */
export function isExpired(createdAt, timeMs) {
  return createdAt + RETENTION_MS < timeMs;
}

/** Returns a position between the expired messages and all others. */
export function getExpiryPosition(timeMs) {
  return { createdAt: timeMs - RETENTION_MS, seq: -Infinity, id: '' };
}

/** Returns the conversation of `record` as shown at `timeMs`, or null. */
export function getVisibleConversation(record, timeMs) {
  const conversation = record?.conversation ?? null;
  if (!conversation || !isExpired(conversation.lastMessageAt, timeMs)) {
    return conversation;
  }
  return conversation.draft === ''
    ? null
    : { ...conversation, lastMessage: null, unreadCount: 0 };
}
