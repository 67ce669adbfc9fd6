/**
 * @typedef {object} Sharer
 * @property {import('./RuntimeTypes').Store<SharerState>} store
 * @property {() => Promise<void>} createLinkCode Also refreshes. Reports failure through `linking`.
 * @property {() => Promise<void>} confirmLink The check numbers match.
 * @property {() => Promise<void>} cancelLinking Withdraws an unconfirmed code and returns to `idle`.
 * @property {(isPaused: boolean) => Promise<void>} setPaused
 * @property {(channelId: string) => Promise<void>} unlinkDevice
 * @property {() => Promise<void>} refreshPhoneStatus Rereads permissions, SIMs and system settings.
 * @property {() => void} dismissFailedReply
 */

/**
 * @typedef {object} SharerState
 * @property {LinkedDevice[]} devices Oldest link first.
 * @property {LinkingState} linking
 * @property {boolean} isPaused
 * @property {number | null} lastRelayedAt
 * @property {import('./ModelTypes').SimSlot[]} sims
 * @property {import('./ModelTypes').PhoneIssue[]} issues Most serious first.
 * @property {import('./ModelTypes').Battery | null} battery
 * @property {boolean} canReadContacts
 * @property {FailedReply | null} failedReply The most recent one.
 */

/**
 * @typedef {object} LinkedDevice
 * @property {string} channelId
 * @property {string} linkId
 * @property {string} name
 * @property {import('./ModelTypes').PlatformName} platform
 * @property {number} linkedAt
 * @property {number} lastSeenAt
 * @property {boolean} isBroken This phone lost the link's key or its uid; the device must be linked again.
 */

/**
 * @typedef {object} LinkingState
 * @property {'idle' | 'creating' | 'showing_code' | 'code_expired' | 'confirming' | 'linked' | 'failed'} step
 * @property {string} [fullCode] In `showing_code`: 128 characters, the QR payload.
 * @property {string} [shortCode] In `showing_code`: 24 characters.
 * @property {number} [expiresAtMonotonicMs] In `showing_code`; compare with `clock.getMonotonicMs()`.
 * @property {string} [checkNumber] In `confirming`: four digits.
 * @property {string} [deviceName] In `confirming` and `linked`.
 * @property {import('./ModelTypes').PlatformName} [platform] In `confirming` and `linked`.
 * @property {import('./ModelTypes').LinkErrorReason} [errorReason] In `failed`. `no_network` is retried with backoff.
 */

/**
 * @typedef {object} FailedReply
 * @property {string} messageId
 * @property {string} address
 * @property {string | null} displayName
 * @property {import('./ModelTypes').FailureReason} failureReason
 */

export {};
