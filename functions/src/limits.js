const MINUTE_MS = 60 * 1000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

const MAX_LINK_COUNT = 5;
const MAX_CODES_PER_HOUR = 60;

const CODE_LIFETIME_MS = 10 * MINUTE_MS;

/** How long the sharer has to confirm a redeemed code. */
const CONFIRMATION_TIMEOUT_MS = 10 * MINUTE_MS;

/**
 * A link ends when neither member has written its presence for this long. The
 * receiver then wipes its messages, so this must exceed their 30-day retention.
 */
const LINK_IDLE_TIMEOUT_MS = 365 * DAY_MS;

/**
 * How long an expired or unlinked channel is kept. After that, its code is
 * refused as `malformed` instead of `expired` or `already_used`.
 */
const CHANNEL_RETENTION_MS = DAY_MS;

const PURGE_TIMEOUT_MS = 9 * MINUTE_MS;

/**
 * An envelope that one hourly purge keeps is still under 24 hours old when the
 * next one ends.
 */
const ENVELOPE_PURGE_AGE_MS = 23 * HOUR_MS - PURGE_TIMEOUT_MS;

module.exports = {
  CHANNEL_RETENTION_MS,
  CODE_LIFETIME_MS,
  CONFIRMATION_TIMEOUT_MS,
  ENVELOPE_PURGE_AGE_MS,
  HOUR_MS,
  LINK_IDLE_TIMEOUT_MS,
  MAX_CODES_PER_HOUR,
  MAX_LINK_COUNT,
  PURGE_TIMEOUT_MS,
};
