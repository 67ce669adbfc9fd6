/** @typedef {import('./ModelTypes').Message} Message */
/** @typedef {import('./ModelTypes').Conversation} Conversation */
/** @typedef {import('../storage/transaction').Transaction} Transaction */

/**
 * The receiver's messages. A function without a `transaction` parameter takes
 * the storage lock itself. Expired messages are hidden until they are purged.
 *
 * @typedef {object} MessageStore
 * @property {import('./RuntimeTypes').Store<InboxState>} inbox
 * @property {() => Promise<void>} loadViews Loads, or reloads, the Inbox and the open threads.
 *   Resolves when the first screenful is ready.
 * @property {(conversationId: string) => string} getConversationKey An opaque key that is safe in a URL.
 * @property {(conversationKey: string, options?: { anchorMessageId?: string }) => Thread} openThread
 *   An unknown key loads with a null `conversation`.
 * @property {(query: string, onProgress: (progress: SearchProgress) => void) => () => void} searchMessages
 *   Searches message bodies. Returns a function that cancels the search.
 * @property {(conversationId: string) => Promise<Conversation | null>} loadConversation
 * @property {(conversationKey: string) => Promise<Conversation | null>} loadConversationByKey
 * @property {(conversationId: string, changes: ConversationChanges) => Promise<void>} updateConversation
 *   Ignores an absent conversation.
 * @property {(conversationId: string) => Promise<Deletion>} deleteConversation
 * @property {(messageId: string) => Promise<Deletion>} deleteMessage
 * @property {() => Promise<void>} clearMessages
 * @property {(serverTimeMs: number) => Promise<void>} purgeExpired
 * @property {(transaction: Transaction, entries: MessageEntry[]) => Promise<Message[]>} addMessages
 *   Inserts the messages whose id is absent, and returns those.
 * @property {(transaction: Transaction, messageId: string) => Promise<Message | null>} getMessage
 * @property {(transaction: Transaction, conversationId: string) => Promise<Conversation | null>} getConversation
 * @property {(transaction: Transaction, messageId: string, changes: Partial<Message>) => Promise<void>} updateMessage
 *   A changed `createdAt` moves the message.
 * @property {(transaction: Transaction, conversationId: string, displayName: string) => Promise<void>} setDisplayName
 * @property {(transaction: Transaction, conversationId: string, throughMessageId?: string) => Promise<Message | null>} markRead
 *   Marks all messages read, or those up to `throughMessageId` (none if that message is absent).
 *   Returns the newest message that it changed.
 * @property {() => void} close
 */

/**
 * @typedef {object} MessageEntry
 * @property {Message} message
 * @property {string | null} displayName Null keeps the conversation's name.
 */

/** @typedef {Partial<Pick<Conversation, 'draft' | 'isPinned' | 'isMuted' | 'isArchived' | 'isMarkedUnread'>>} ConversationChanges */

/**
 * @typedef {object} Deletion
 * @property {() => Promise<void>} undoDeletion Works for at least 30 seconds. Once the messages
 *   are erased, rejects with `error.reason` `undo_expired`.
 */

/**
 * @typedef {object} InboxState
 * @property {Conversation[]} conversations Pinned first, then newest first; archived ones included.
 * @property {boolean} isLoaded The first screenful is ready.
 * @property {boolean} isComplete Every conversation is loaded.
 */

/**
 * A live window on one conversation. It opens around `anchorMessageId`, or
 * else the first unread message, or else the newest.
 *
 * @typedef {object} Thread
 * @property {import('./RuntimeTypes').Store<ThreadState>} store
 * @property {() => Promise<void>} loadOlder
 * @property {() => Promise<void>} loadNewer
 * @property {() => Promise<void>} loadNewest Moves the window to the end.
 * @property {() => void} close
 */

/**
 * @typedef {object} ThreadState
 * @property {boolean} isLoaded
 * @property {Conversation | null} conversation
 * @property {Message[]} messages Oldest first.
 * @property {string | null} firstUnreadMessageId As it was on opening.
 * @property {boolean} hasOlder
 * @property {boolean} hasNewer
 */

/** @typedef {Pick<Message, 'id' | 'conversationId' | 'body' | 'createdAt'>} SearchMatch */

/**
 * @typedef {object} SearchProgress
 * @property {SearchMatch[]} messages The matches so far, newest first.
 * @property {number} fraction From 0 to 1.
 * @property {boolean} isComplete
 * @property {boolean} isTruncated The search stopped at its result limit.
 */

export {};
