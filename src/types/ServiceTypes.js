/**
 * Everything that the app needs from its platform. An entry file builds these
 * and passes them to `createRuntime`.
 *
 * @typedef {object} Services
 * @property {() => Promise<import('../relay/relayClient').RelayClient>} loadRelayClient
 * @property {StorageService} storage
 * @property {SecureStorageService} secureStorage
 * @property {ClockService} clock
 * @property {NetworkService} network
 * @property {VisibilityService} visibility
 * @property {DeviceService} device
 * @property {LocaleService} locale
 * @property {LoggerService} logger
 * @property {PermissionService} permissions
 * @property {{ openPage: (page: SettingsPage) => Promise<void> } | null} systemSettings Null on web.
 * @property {ScreenLockService | null} screenLock Null on web.
 * @property {{ copyText: (text: string) => Promise<void> }} clipboard
 * @property {{ playSuccess: () => void, playSelection: () => void }} haptics
 * @property {import('./NotificationTypes').NotificationService} notifications
 * @property {import('./NotificationTypes').PushService} push
 * @property {import('./SmsTypes').SmsService | null} sms Android only.
 * @property {import('./SmsTypes').ForegroundService | null} foregroundService Android only.
 * @property {ContactService | null} contacts Android only.
 * @property {import('react').ComponentType<QrScannerProps>} QrScanner
 */

/** @typedef {() => void} Unsubscribe */

/**
 * Durable strings by key. Browser tabs and the service worker share one.
 *
 * @typedef {object} StorageService
 * @property {(keys: string[]) => Promise<Array<string | null>>} getMany
 * @property {(entries: Array<[string, string]>) => Promise<void>} setMany
 * @property {(keys: string[]) => Promise<void>} removeMany
 * @property {(prefix: string) => Promise<string[]>} listKeys Scans every key on a phone.
 * @property {<T>(callback: () => Promise<T>) => Promise<T>} runExclusive
 *   Holds the lock that all users of this storage share. Not re-entrant.
 * @property {(keys: string[]) => void} publishChangedKeys Notifies other contexts only.
 * @property {(listener: (keys: string[]) => void) => Unsubscribe} onKeysChanged
 */

/**
 * Small secrets. `getItem` returns null for a missing entry and rejects when
 * an entry can't be read at the moment.
 *
 * @typedef {object} SecureStorageService
 * @property {(name: string) => Promise<string | null>} getItem
 * @property {(name: string, value: string) => Promise<void>} setItem
 * @property {(name: string) => Promise<void>} removeItem
 */

/**
 * @typedef {object} ClockService
 * @property {() => number} getTimeMs The device's wall clock, which can be wrong or jump.
 * @property {() => number} getMonotonicMs Never jumps; can stop while the device sleeps.
 * @property {(callback: () => void, delayMs: number) => () => void} startTimer
 *   Returns a function that cancels the timer.
 */

/**
 * @typedef {object} NetworkService
 * @property {() => boolean} isOnline
 * @property {(listener: (isOnline: boolean) => void) => Unsubscribe} onChange
 *   Also fires when the device moves from one network to another.
 */

/**
 * @typedef {object} VisibilityService
 * @property {() => boolean} isVisible True while the app or tab is in the foreground.
 * @property {(listener: (isVisible: boolean) => void) => Unsubscribe} onChange
 */

/**
 * @typedef {object} DeviceService
 * @property {import('./ModelTypes').PlatformName} platform
 * @property {string} appVersion
 * @property {string} privacyPolicyUrl Empty when the build has none.
 * @property {boolean} isInstallRequired True in an iPhone's browser, outside the Home Screen app.
 * @property {() => Promise<string>} getDefaultName For example "Pixel 8" or "Chrome on Mac".
 * @property {() => Promise<import('./ModelTypes').Battery | null>} getBattery
 */

/**
 * @typedef {object} LocaleService
 * @property {() => string[]} getLanguageTags BCP 47 tags in order of preference.
 * @property {(language: { code: string, direction: 'ltr' | 'rtl' }) => Promise<{ isRestartRequired: boolean }>} applyLanguage
 *   Sets the layout direction. A phone reloads the app at most once for it.
 *   Only the mounted UI calls this.
 */

/**
 * @typedef {object} LoggerService
 * @property {(eventName: string, details?: object) => void} logWarning
 *   `details` never holds a body, an address, a name or a key.
 */

/** @typedef {'receiveSms' | 'sendSms' | 'phoneState' | 'contacts' | 'notifications' | 'camera'} PermissionName */

/**
 * `denied` can be requested again. `blocked` needs the system settings, and
 * `restricted` needs Android's "Allow restricted settings" first.
 * `unavailable` means that the platform lacks the feature.
 *
 * @typedef {'granted' | 'undetermined' | 'denied' | 'blocked' | 'restricted' | 'unavailable'} PermissionStatus
 */

/**
 * @typedef {object} PermissionService
 * @property {(name: PermissionName) => Promise<PermissionStatus>} getStatus
 * @property {(name: PermissionName) => Promise<PermissionStatus>} requestPermission
 */

/** @typedef {'app' | 'notifications' | 'dateTime' | 'battery' | 'hibernation' | 'security' | 'messagingApp'} SettingsPage */

/**
 * @typedef {object} ScreenLockService
 * @property {() => Promise<boolean>} isAvailable True when a passcode or biometric is enrolled.
 * @property {(promptMessage: string) => Promise<boolean>} authenticateUser
 * @property {(isHidden: boolean) => Promise<void>} setAppSwitcherHidden
 */

/**
 * @typedef {object} ContactService
 * @property {() => Promise<import('./ModelTypes').Contact[]>} listContacts
 *   One entry per phone number. Requires the contacts permission.
 * @property {(listener: () => void) => Unsubscribe} onChange Requires the contacts permission.
 */

/**
 * A camera preview that fills its parent.
 *
 * @typedef {object} QrScannerProps
 * @property {(text: string) => void} onScan Called for every decoded frame.
 * @property {() => void} onError The camera could not start.
 * @property {() => void} onLoadError A browser could not download the decoder.
 */

export {};
