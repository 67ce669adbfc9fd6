const LINK_ERROR_REASONS = [
  'malformed',
  'expired',
  'already_used',
  'no_network',
  'link_limit',
  'wrong_role',
  'rate_limited',
  'storage_failed',
];

/** @returns {import('../types/ModelTypes').LinkErrorReason} */
export function getLinkErrorReason(error) {
  return LINK_ERROR_REASONS.includes(error.reason) ? error.reason : 'unknown';
}
