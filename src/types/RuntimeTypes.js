/**
 * @template T
 * @typedef {import('zustand/vanilla').StoreApi<T>} Store
 */

/**
 * The app without its screens: one per process or browser context.
 *
 * @typedef {object} Runtime
 * @property {import('./ServiceTypes').Services} services
 * @property {import('i18next').i18n} i18n Follows `settings.language`.
 * @property {Store<RuntimeState>} store
 * @property {() => Promise<void>} start Idempotent. Needs no network and never rejects.
 *   In `role_deferred`, it waits for `loadReceiver` to succeed.
 * @property {() => Promise<import('./ReceiverTypes').Receiver | null>} loadReceiver Finishes a deferred start first; rejects with `load_failed`.
 * @property {() => void} preloadReceiver Runs `loadReceiver` with backoff. Requires `role_deferred`.
 * @property {() => void} stop
 * @property {(changes: Partial<Settings>) => Promise<void>} updateSettings
 * @property {(role: Settings['role']) => Promise<void>} chooseRole Null returns to the role choice. Requires that no link exists.
 * @property {() => Promise<void>} resetDevice Erases all local data; the way out of `key_missing`.
 * @property {() => void} dismissStorageProblem
 * @property {() => number} getTimeMs The current server time, estimated.
 */

/** @typedef {import('./ModelTypes').Settings} Settings */

/**
 * @typedef {object} RuntimeState
 * @property {'loading' | 'role_deferred' | 'ready' | 'load_failed' | 'storage_failed' | 'key_missing' | 'unsupported_format'} status
 *   In `role_deferred`, a new browser shows Link Paste before the role and Firebase chunks have loaded.
 *   `load_failed` and `storage_failed` are retried with backoff.
 * @property {Settings} settings
 * @property {boolean} isOffline There is no network, or sign-in is failing.
 * @property {'storage_failed' | 'corrupt_record' | null} storageProblem
 * @property {boolean} hasPendingUnlinks An `unlink` envelope is waiting for upload.
 * @property {import('./SharerTypes').Sharer | null} sharer
 * @property {import('./ReceiverTypes').Receiver | null} receiver
 * @property {ReceiverNotifier | null} notifier Set together with `receiver`.
 */

/**
 * What both roles are built on.
 *
 * @typedef {object} Core
 * @property {import('./ServiceTypes').Services} services
 * @property {import('../utils/scope').Scope} scope Closes when the role or the runtime stops.
 * @property {import('../storage/database').Database} database
 * @property {Store<Settings>} settings
 * @property {import('../relay/connection').Connection} connection
 * @property {import('../relay/serverClock').ServerClock} serverClock
 * @property {import('../relay/unlinkOutbox').UnlinkOutbox} unlinkOutbox
 */

/**
 * @typedef {object} ReceiverNotifier
 * @property {Store<NotifierState>} store
 * @property {() => Promise<void>} requestPermission Call it directly from a tap.
 * @property {(conversationId: string | null) => void} setVisibleConversation
 * @property {() => void} clearOpenRequest
 */

/**
 * @typedef {object} NotifierState
 * @property {import('./ServiceTypes').PermissionStatus | null} permissionStatus Null until it is known.
 * @property {{ conversationId: string | null, codeToCopy: string | null } | null} openRequest
 *   A tapped notification that the UI has yet to act on. A null `conversationId` opens the Inbox.
 */

export {};
