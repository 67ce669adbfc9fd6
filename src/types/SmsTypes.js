/**
 * The SIM phone's radio and its durable event queue (`modules/sms`).
 *
 * @typedef {object} SmsService
 * @property {() => Promise<CaptureState>} getCaptureState
 * @property {(linkIds: string[]) => Promise<void>} setLinkIds
 * @property {(isPaused: boolean) => Promise<void>} setPaused
 * @property {(maxCount: number) => Promise<SmsEvent[]>} readEvents Oldest first.
 * @property {(eventIds: string[]) => Promise<void>} acknowledgeEvents Removes them from the queue.
 * @property {(request: SendRequest) => Promise<void>} sendSms Resolves once the radio has the
 *   request. Rejects with the `code` `ERR_SIM_UNAVAILABLE` or `ERR_PERMISSION_DENIED`.
 * @property {() => Promise<import('./ModelTypes').SimSlot[]>} listSims Empty without the phone permission.
 * @property {() => Promise<SystemStatus>} getSystemStatus
 * @property {(listener: () => void) => Unsubscribe} onEventQueued
 * @property {(listener: () => void) => Unsubscribe} onPauseChanged The service's notification changed `isPaused`.
 * @property {(listener: () => void) => Unsubscribe} onSimsChanged
 */

/** @typedef {import('./ServiceTypes').Unsubscribe} Unsubscribe */

/**
 * Decides which links an arriving SMS is captured for. It is the authority on
 * whether sharing is paused.
 *
 * @typedef {object} CaptureState
 * @property {string[]} linkIds
 * @property {boolean} isPaused
 */

/**
 * @typedef {object} SystemStatus
 * @property {boolean} isAutomaticTimeEnabled
 * @property {boolean} isBatteryOptimized
 * @property {boolean} isHibernationEnabled Android pauses the app when it is unused.
 */

/**
 * @typedef {object} SendRequest
 * @property {string} messageId
 * @property {number} attemptNumber
 * @property {string} address
 * @property {string} body
 * @property {number} subscriptionId
 */

/** @typedef {ReceivedEvent | SentEvent | DeliveryEvent} SmsEvent */

/**
 * @typedef {object} ReceivedEvent
 * @property {'received'} type
 * @property {string} eventId Never reused.
 * @property {string} messageId UUID.
 * @property {string[]} linkIds The links that were confirmed on arrival.
 * @property {string} address Empty when the network gave none.
 * @property {string} body All parts, joined.
 * @property {number | null} subscriptionId
 * @property {number} deviceTimeMs The device's wall clock on arrival.
 */

/**
 * @typedef {object} SegmentResult
 * @property {string} eventId Never reused.
 * @property {string} messageId
 * @property {number} attemptNumber
 * @property {number} segmentIndex From 0.
 * @property {number} segmentCount
 */

/**
 * `resultCode` is Android's: -1 is success.
 *
 * @typedef {SegmentResult & { type: 'sent', resultCode: number }} SentEvent
 */

/**
 * `statusCode` is `SmsMessage.getStatus()` of the report, or null when the
 * report could not be parsed.
 *
 * @typedef {SegmentResult & { type: 'delivery', format: '3gpp' | '3gpp2', statusCode: number | null }} DeliveryEvent
 */

/**
 * Keeps the JavaScript runtime alive on Android while the app is closed.
 *
 * @typedef {object} ForegroundService
 * @property {(notification: ServiceNotification) => Promise<void>} startService
 *   Starts the service, or updates its notification.
 * @property {() => Promise<void>} stopService
 * @property {() => void} extendWakeLock Keeps the processor awake for one minute.
 * @property {(listener: () => void) => Unsubscribe} onAlarm The periodic catch-up alarm.
 */

/**
 * @typedef {object} ServiceNotification
 * @property {string} channelName
 * @property {string} title
 * @property {string} body
 * @property {'pause' | 'resume' | null} action
 * @property {string | null} actionLabel
 */

export {};
