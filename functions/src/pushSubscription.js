const v = require('valibot');

/** The browsers' push services. A leading dot matches any subdomain. */
const PUSH_HOSTS = [
  'android.googleapis.com',
  'fcm.googleapis.com',
  'jmt17.google.com',
  'updates.push.services.mozilla.com',
  '.notify.windows.com',
  '.push.apple.com',
];

const TOKEN_SCHEMA = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    endpoint: v.pipe(v.string(), v.url()),
    keys: v.object({ p256dh: v.string(), auth: v.string() }),
  }),
);

function isEndpointAllowed(endpoint, allowedHosts) {
  // `host` includes any port other than 443, so other ports do not match.
  const { protocol, host } = new URL(endpoint);
  return (
    protocol === 'https:' &&
    allowedHosts.some(allowedHost =>
      allowedHost.startsWith('.')
        ? host.endsWith(allowedHost)
        : host === allowedHost,
    )
  );
}

/**
 * Returns the PushSubscription that `token` serialises, or null when `token` is
 * malformed or its endpoint is not an HTTPS URL on one of `allowedHosts`.
 */
function parseSubscription(token, allowedHosts = PUSH_HOSTS) {
  const { success, output } = v.safeParse(TOKEN_SCHEMA, token);
  return success && isEndpointAllowed(output.endpoint, allowedHosts)
    ? output
    : null;
}

module.exports = { parseSubscription };
