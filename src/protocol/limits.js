import { DAY_MS, MINUTE_MS } from '../utils/durations';

export const MAX_LINK_COUNT = 5;
export const MAX_DEVICE_NAME_LENGTH = 60;
export const MAX_READ_MARKER_COUNT = 200;
export const LOW_BATTERY_PERCENT = 20;

/** How long messages, outbox entries and send records are kept. */
export const RETENTION_MS = 30 * DAY_MS;

/** How long the user has to confirm a redeemed code. */
export const CONFIRMATION_TIMEOUT_MS = 10 * MINUTE_MS;

/** The sharer refuses a reply this long after the tap. */
export const SEND_DEADLINE_MS = 9.5 * MINUTE_MS;

/**
 * The receiver shows an unacknowledged reply as failed this long after the
 * tap. The margin over `SEND_DEADLINE_MS` absorbs both devices' offset errors.
 */
export const REPLY_TIMEOUT_MS = 10 * MINUTE_MS;

/** The sharer gives up on the radio's result this long after calling it. */
export const RESULT_TIMEOUT_MS = 10 * MINUTE_MS;
