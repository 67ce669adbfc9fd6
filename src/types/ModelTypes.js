/**
 * Shapes of the data that the app stores and shows. Every timestamp is server
 * time in milliseconds since the Unix epoch unless its description differs.
 */

/** @typedef {'sharer' | 'receiver'} Role */
/** @typedef {'android' | 'ios' | 'web'} PlatformName */
/** @typedef {'en' | 'ur' | 'ar' | 'hi' | 'es' | 'zh'} LanguageCode */

/**
 * @typedef {object} Settings
 * @property {Role | null} role
 * @property {LanguageCode | null} language Null follows the device.
 * @property {string} deviceName 1 to 60 characters.
 * @property {boolean} isPreviewEnabled Notifications show sender and text.
 * @property {boolean} isAppLockEnabled Phone receivers only.
 * @property {boolean} isContactSharingEnabled Sharer only.
 * @property {boolean} isNotificationPromptDismissed
 */

/**
 * @typedef {object} SimSlot
 * @property {number} slotIndex 1 or 2.
 * @property {string} carrierLabel May be empty.
 * @property {number} subscriptionId
 * @property {string | null} regionCode Upper-case ISO 3166 country code.
 */

/**
 * @typedef {object} Contact
 * @property {string} name
 * @property {string} address One phone number, as saved.
 */

/**
 * @typedef {object} Battery
 * @property {number} percent Integer from 0 to 100.
 * @property {boolean} isCharging
 */

/**
 * A setting of the SIM phone that needs attention.
 *
 * @typedef {'receive_sms_denied' | 'send_sms_denied' | 'phone_state_denied'
 *   | 'notifications_denied' | 'battery_optimized' | 'hibernation_enabled'
 *   | 'automatic_time_off'} PhoneIssue
 */

/**
 * Why a reply failed.
 * - `expired`: the sharer did not send it within 10 minutes.
 * - `result_timeout`, `partially_sent`: the text may have arrived.
 * - `not_delivered`: it was sent, and the carrier reported a failure.
 * - `send_limit`: Android's limit on SMS per minute was reached.
 * - `blocked_number`: fixed dialling or a short-code rule refused the address.
 *
 * @typedef {'expired' | 'paused' | 'sim_unavailable' | 'permission_denied'
 *   | 'too_long' | 'invalid_address' | 'no_service' | 'radio_off'
 *   | 'send_limit' | 'blocked_number' | 'radio_error' | 'not_delivered'
 *   | 'partially_sent' | 'result_timeout'} FailureReason
 */

/**
 * @typedef {object} Message
 * @property {string} id UUID, the same on every receiver.
 * @property {string} conversationId
 * @property {'in' | 'out'} direction
 * @property {string} address The other party, as received or dialled.
 * @property {string} body
 * @property {number | null} simSlot
 * @property {number | null} subscriptionId
 * @property {number} createdAt Arrival time, or the time of Send.
 * @property {number} seq Orders messages with the same `createdAt`.
 * @property {number} expiresAt `createdAt` plus 30 days.
 * @property {'queued' | 'sent' | 'delivered' | 'failed' | 'received'} status
 * @property {boolean} read
 * @property {string | null} detectedCode
 * @property {FailureReason | null} [failureReason] Outbound only.
 * @property {number} [attemptNumber] Outbound only; Retry raises it.
 * @property {number} [statusSeq] Outbound only; `seq` of the last status.
 */

/**
 * @typedef {object} Conversation
 * @property {string} id The normalised address.
 * @property {string} address Where a reply goes: the address as last received.
 * @property {string | null} displayName
 * @property {number} unreadCount
 * @property {number} lastMessageAt
 * @property {number | null} lastInboundSlot
 * @property {MessagePreview | null} lastMessage
 * @property {string} draft
 * @property {boolean} isPinned
 * @property {boolean} isMuted
 * @property {boolean} isArchived
 * @property {boolean} isMarkedUnread
 */

/**
 * @typedef {object} MessagePreview
 * @property {string} id
 * @property {Message['direction']} direction
 * @property {Message['status']} status
 * @property {string} snippet The start of the body.
 * @property {string | null} detectedCode
 */

/**
 * The `reason` of an error thrown while linking.
 *
 * @typedef {'malformed' | 'expired' | 'already_used' | 'no_network'
 *   | 'link_limit' | 'wrong_role' | 'rate_limited' | 'cancelled'
 *   | 'load_failed' | 'storage_failed' | 'unknown'} LinkErrorReason
 */

export {};
