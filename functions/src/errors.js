const { HttpsError } = require('firebase-functions/https');

/**
 * The app reads `internal`, `unavailable` and `deadline-exceeded` as a network
 * failure, so no reason maps to them.
 */
const ERROR_CODES_BY_REASON = {
  already_used: 'already-exists',
  expired: 'failed-precondition',
  invalid_request: 'invalid-argument',
  link_limit: 'resource-exhausted',
  malformed: 'not-found',
  not_redeemed: 'failed-precondition',
  rate_limited: 'resource-exhausted',
  unauthenticated: 'unauthenticated',
  unlinked: 'failed-precondition',
  wrong_role: 'permission-denied',
};

/** Returns the error of a refused request. The app reads `details.reason`. */
function createRequestError(reason, message, details = {}) {
  return new HttpsError(ERROR_CODES_BY_REASON[reason], message, {
    reason,
    ...details,
  });
}

module.exports = { createRequestError };
