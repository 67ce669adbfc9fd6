const v = require('valibot');
const { createRequestError } = require('./errors');

/** An unknown field's name comes from the caller and can have any length. */
const MAX_REPORTED_FIELD_LENGTH = 64;

function createStringSchema(pattern, format) {
  const message = `must be ${format}`;
  return v.pipe(v.string(message), v.regex(pattern, message));
}

function createRequestSchema(entries) {
  const fieldNames = Object.keys(entries).join(', ');
  return v.strictObject(
    entries,
    `is missing or unexpected; the request takes exactly ${fieldNames}`,
  );
}

const channelId = createStringSchema(
  /^[0-9a-f]{32}$/,
  '32 lower-case hexadecimal characters',
);
const nonce = createStringSchema(
  /^[0-9A-HJKMNP-TV-Z]{26}$/,
  '26 Crockford base32 characters',
);
const publicKey = createStringSchema(
  /^[A-Za-z0-9+/]{43}=$/,
  '32 bytes in base64',
);

const REQUEST_SCHEMAS = {
  createLinkCode: createRequestSchema({
    channelId,
    nonce,
    sharerEphemeralPublicKey: publicKey,
  }),
  resolveLinkCode: createRequestSchema({ channelId }),
  redeemCode: createRequestSchema({
    channelId,
    nonce,
    receiverPublicKey: publicKey,
  }),
  setLinkState: createRequestSchema({
    channelId,
    state: v.picklist(['active', 'paused'], 'must be "active" or "paused"'),
  }),
};

/** Returns the validated fields of a callable request, with the caller's `uid`. */
function parseRequest(schema, { auth, data }) {
  if (!auth) {
    throw createRequestError('unauthenticated', 'request has no ID token');
  }
  const result = v.safeParse(schema, data, { abortEarly: true });
  if (!result.success) {
    const [issue] = result.issues;
    const field = (v.getDotPath(issue) ?? 'data').slice(
      0,
      MAX_REPORTED_FIELD_LENGTH,
    );
    throw createRequestError('invalid_request', `${field} ${issue.message}`, {
      field,
    });
  }
  return { ...result.output, uid: auth.uid };
}

module.exports = { REQUEST_SCHEMAS, parseRequest };
