export const STORE_PREFIX = 'messages/';
export const MESSAGE_PREFIX = `${STORE_PREFIX}message/`;
export const CONVERSATION_PREFIX = `${STORE_PREFIX}conversation/`;
export const PAGE_PREFIX = `${STORE_PREFIX}page/`;

export const SUMMARY_ROW = `${STORE_PREFIX}summary`;
export const TRASH_QUEUE_ROW = `${STORE_PREFIX}trash`;

export const getMessageRow = messageId => MESSAGE_PREFIX + messageId;
export const getConversationRow = conversationKey =>
  CONVERSATION_PREFIX + conversationKey;
export const getIndexRow = conversationKey =>
  `${STORE_PREFIX}index/${conversationKey}`;
export const getPageRow = pageId => PAGE_PREFIX + pageId;
export const getCatalogRow = bucketIndex =>
  `${STORE_PREFIX}catalog/${bucketIndex}`;
export const getDeletionRow = deletionNumber =>
  `${TRASH_QUEUE_ROW}/${deletionNumber}`;
export const getDeletionIndexRow = deletionNumber =>
  `${getDeletionRow(deletionNumber)}/index`;
