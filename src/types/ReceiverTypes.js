/** @typedef {import('./ModelTypes').Message} Message */

/**
 * @typedef {object} Receiver
 * @property {import('./RuntimeTypes').Store<ReceiverState>} store
 * @property {import('./MessageStoreTypes').MessageStore} messages
 * @property {(text: string) => Promise<void>} linkWithCode Takes a full or short code as typed.
 *   Resolves when `link.status` is `pending`; rejects with a `LinkErrorReason` in `error.reason`.
 * @property {() => Promise<void>} unlinkDevice Also cancels a pending link and discards a broken one.
 * @property {() => Promise<void>} dismissEndReason
 * @property {(reply: ReplyInput) => Promise<Message>} sendReply Resolves once the message is stored.
 *   Rejects with `error.reason`: `empty_body`, `too_long`, `invalid_address`, `sim_unavailable` or `storage_failed`.
 * @property {(messageId: string, options?: { simSlot?: number }) => Promise<void>} retryReply
 *   Without `simSlot`, uses the SIM of the failed attempt.
 * @property {(conversationId: string) => Promise<void>} markRead Also clears the badge on other receivers.
 * @property {() => Promise<import('./ModelTypes').Contact[]>} listContacts The SIM phone's contacts, if it shares them.
 * @property {() => Promise<number | null>} testConnection The round trip in milliseconds, or null after 10 seconds.
 * @property {() => Promise<void>} syncMessages Stores and acknowledges every waiting envelope.
 *   Rejects when the relay does not answer within 20 seconds.
 * @property {() => Promise<void>} waitForPurge A sync starts the purge when it is due.
 * @property {(token: string | null) => void} setPushToken Keeps the relay's copy up to date for the current link.
 * @property {(listener: (messages: Message[]) => void) => () => void} onMessagesReceived
 *   Fires once for inbound messages, in the context that stored them.
 */

/**
 * @typedef {object} ReplyInput
 * @property {string} address `conversation.address`, or a number as typed.
 * @property {string} body
 * @property {number} simSlot
 * @property {string} [conversationId] When replying in an existing conversation.
 * @property {string | null} [displayName] When a contact was picked.
 */

/**
 * @typedef {object} ReceiverState
 * @property {ReceiverLink} link
 * @property {PhoneState} phone
 */

/**
 * @typedef {object} ReceiverLink
 * @property {'none' | 'pending' | 'active' | 'broken'} status `broken`: the key is missing or the uid changed.
 * @property {string | null} checkNumber Set while `pending`.
 * @property {'unlinked' | 'cancelled' | 'expired' | null} endReason
 *   Why the last link ended, unless this device ended it.
 */

/**
 * Whether the SIM phone answers. `unknown`: this device can't reach the relay.
 *
 * @typedef {'checking' | 'online' | 'offline' | 'unknown'} Reachability
 */

/**
 * What the receiver knows about the SIM phone.
 *
 * @typedef {object} PhoneState
 * @property {string | null} name
 * @property {Reachability} reachability
 * @property {number | null} lastSeenAt
 * @property {import('./ModelTypes').Battery | null} battery
 * @property {boolean} isPaused
 * @property {import('./ModelTypes').SimSlot[]} sims
 * @property {import('./ModelTypes').PhoneIssue[]} issues Most serious first.
 * @property {number} contactRevision Changes whenever `listContacts` would return something else.
 * @property {boolean} isSyncing This device is connecting to the relay or storing a backlog.
 */

export {};
