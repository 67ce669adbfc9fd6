/**
 * @typedef {object} SearchRow
 * @property {string} key
 * @property {'heading' | 'conversation' | 'message'} type
 * @property {import('../types/ModelTypes').Conversation} [conversation]
 * @property {import('../types/MessageStoreTypes').SearchMatch} [message]
 */

/** The `key` of a heading is also its key under `search` in the translations. */
function createSection(key, rows) {
  return rows.length === 0 ? [] : [{ key, type: 'heading' }, ...rows];
}

/**
 * Lists `matchingConversations` and then `matchingMessages`, each under a
 * heading. A message is left out if its conversation has been deleted.
 *
 * @returns {SearchRow[]}
 */
export function buildSearchRows({
  conversations,
  matchingConversations,
  matchingMessages,
}) {
  const conversationsById = new Map(
    conversations.map(conversation => [conversation.id, conversation]),
  );
  const conversationRows = matchingConversations.map(conversation => ({
    key: `conversation:${conversation.id}`,
    type: 'conversation',
    conversation,
  }));
  const messageRows = matchingMessages
    .map(message => ({
      key: message.id,
      type: 'message',
      conversation: conversationsById.get(message.conversationId),
      message,
    }))
    .filter(row => row.conversation);
  return [
    ...createSection('conversations', conversationRows),
    ...createSection('texts', messageRows),
  ];
}
