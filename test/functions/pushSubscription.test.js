import { parseSubscription } from '../../functions/src/pushSubscription';

// `parseSubscription` is pure: no test here makes a request.
const keys = { p256dh: 'public-key', auth: 'auth-secret' };

test.each([
  'https://fcm.googleapis.com/fcm/send/id',
  'https://android.googleapis.com/id',
  'https://jmt17.google.com/fcm/send/id',
  'https://updates.push.services.mozilla.com/wpush/v2/id',
  'https://wns2-par02p.notify.windows.com/w/?token=id',
  'https://web.push.apple.com/id',
])('accepts the endpoint %s', endpoint => {
  const token = JSON.stringify({ endpoint, expirationTime: null, keys });

  expect(parseSubscription(token)).toEqual({ endpoint, keys });
});

test.each([
  'http://fcm.googleapis.com/id',
  'https://fcm.googleapis.com:8443/id',
  'https://fcm.googleapis.com.push.invalid/id',
  'https://fcm.googleapis.com@push.invalid/id',
  'https://push.invalid/web.push.apple.com',
  'https://other.fcm.googleapis.com/id',
  'https://notpush.apple.com/id',
  'fcm.googleapis.com',
])('refuses the endpoint %s', endpoint => {
  expect(parseSubscription(JSON.stringify({ endpoint, keys }))).toBeNull();
});

test.each([
  '',
  'not JSON',
  'null',
  '{"endpoint":"https://web.push.apple.com/id"}',
])('refuses the malformed token %p', token => {
  expect(parseSubscription(token)).toBeNull();
});
