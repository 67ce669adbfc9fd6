import {
  getAttemptOutcome,
  parseDeliveryStatus,
} from '../../src/sharer/radioResults';

const SEGMENTS = {
  noResult: { resultCode: null, delivery: 'pending' },
  sent: { resultCode: -1, delivery: 'pending' },
  rejected: { resultCode: 1, delivery: 'pending' },
  delivered: { resultCode: -1, delivery: 'delivered' },
  reportOnly: { resultCode: null, delivery: 'delivered' },
  undelivered: { resultCode: -1, delivery: 'failed' },
};

test.each([
  ['3gpp', 0x00, 'delivered'],
  ['3gpp', 0x1f, 'delivered'],
  ['3gpp', 0x20, 'pending'],
  ['3gpp', 0x3f, 'pending'],
  ['3gpp', 0x40, 'failed'],
  ['3gpp', -1, 'pending'],
  ['3gpp', null, 'pending'],
  ['3gpp2', 0x00020000, 'delivered'],
  ['3gpp2', 0x00000000, 'pending'],
  ['3gpp2', 0x02040000, 'pending'],
  ['3gpp2', 0x03040000, 'failed'],
])('reads the %s status %p as %s', (format, statusCode, expected) => {
  expect(parseDeliveryStatus({ format, statusCode })).toBe(expected);
});

test.each([
  [['sent', 'noResult'], null],
  [['rejected', 'noResult'], null],
  [['sent', 'sent'], 'sent'],
  [['sent', 'delivered'], 'sent'],
  [['delivered', 'reportOnly'], 'delivered'],
  [['sent', 'rejected', 'noResult'], 'partially_sent'],
  [['delivered', 'undelivered'], 'partially_sent'],
  [['sent', 'undelivered'], 'not_delivered'],
])('summarises the segments %j as %s', (names, expected) => {
  const outcome = getAttemptOutcome(names.map(name => SEGMENTS[name]));

  expect(outcome && (outcome.failureReason ?? outcome.status)).toBe(expected);
});

test.each([
  [1, 'radio_error'],
  [2, 'radio_off'],
  [4, 'no_service'],
  [5, 'send_limit'],
  [7, 'blocked_number'],
  [111, 'radio_error'],
])('explains result code %i as %s', (resultCode, expected) => {
  expect(
    getAttemptOutcome([{ resultCode, delivery: 'pending' }]).failureReason,
  ).toBe(expected);
});
