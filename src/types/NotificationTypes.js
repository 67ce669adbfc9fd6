/** @typedef {import('./ServiceTypes').Unsubscribe} Unsubscribe */

/**
 * A notification as plain JSON. The platform stores it whole, outside the
 * app's encrypted storage, so it holds nothing private that it doesn't show.
 *
 * @typedef {object} AppNotification
 * @property {string} tag A notification replaces the one with the same tag.
 * @property {string} id Unique to this content.
 * @property {'conversation' | 'summary' | 'generic' | 'alert'} kind
 * @property {{ id: 'messages' | 'alerts', name: string }} channel
 * @property {string} title
 * @property {string} body
 * @property {NotificationAction[]} actions A platform shows those that it supports.
 * @property {boolean} isSilent
 * @property {boolean} isPersistent
 * @property {number} createdAt
 * @property {string[]} conversationKeys A tap opens the conversation if there is exactly one.
 * @property {number} messageCount
 * @property {string[]} previews The message texts in `body`, newest first.
 * @property {string | null} code The verification code for `copy_code`.
 */

/**
 * @typedef {object} NotificationAction
 * @property {'copy_code' | 'reply' | 'mark_read'} id
 * @property {string} label
 * @property {{ placeholder: string, submitLabel: string }} [textInput]
 */

/**
 * A platform can deliver the same response more than once.
 *
 * @typedef {object} NotificationResponse
 * @property {AppNotification} notification
 * @property {'open' | NotificationAction['id']} actionId
 * @property {boolean} opensApp The platform brings the app to the foreground.
 * @property {string} [text] What the user typed for `reply`.
 */

/**
 * @typedef {object} NotificationService
 * @property {(notification: AppNotification) => Promise<void>} showNotification
 *   Does nothing without the notification permission.
 * @property {(tag: string) => Promise<void>} dismissNotification
 * @property {() => Promise<AppNotification[]>} listNotifications Those on display.
 * @property {(conversationKey: string | null) => void} setVisibleKey The conversation in view in this context.
 * @property {() => Promise<string[]>} listVisibleKeys The conversations in view, in other tabs too.
 * @property {(handler: (response: NotificationResponse) => Promise<void>) => Unsubscribe} onResponse
 *   Also delivers the responses that arrived before this call.
 */

/**
 * The receiving half of push. The envelope trigger in `functions/` implements
 * `send(token, { linkId })`.
 *
 * @typedef {object} PushService
 * @property {() => Promise<string | null>} register Enables wakes. Returns the
 *   token that the server pushes to, or null where there is none.
 * @property {(handler: (wake: Wake) => Promise<void>) => Unsubscribe} onWake
 *   Also delivers the wakes that arrived before this call.
 */

/**
 * @typedef {object} Wake
 * @property {'push' | 'refresh'} source Browsers require a notification for
 *   every `push`. A `refresh` is a chance to sync that the system offers.
 */

export {};
