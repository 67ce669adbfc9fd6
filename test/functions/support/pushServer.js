import {
  createDecipheriv,
  createECDH,
  hkdfSync,
  randomBytes,
} from 'node:crypto';
import { once } from 'node:events';
import { Agent, createServer } from 'node:https';
import { buffer } from 'node:stream/consumers';

const SALT_LENGTH = 16;
const KEY_ID_OFFSET = 21;
const TAG_LENGTH = 16;
const PADDING_DELIMITER = 2;

/** Decrypts a single-record `aes128gcm` Web Push body, as a browser does. */
function decryptBody(body, { keyPair, authSecret }) {
  const salt = body.subarray(0, SALT_LENGTH);
  const recordOffset = KEY_ID_OFFSET + body[KEY_ID_OFFSET - 1];
  const senderKey = body.subarray(KEY_ID_OFFSET, recordOffset);
  const keyInfo = Buffer.concat([
    Buffer.from('WebPush: info\0'),
    keyPair.getPublicKey(),
    senderKey,
  ]);
  const inputKey = Buffer.from(
    hkdfSync(
      'sha256',
      keyPair.computeSecret(senderKey),
      authSecret,
      keyInfo,
      32,
    ),
  );
  const deriveBytes = (label, length) =>
    Buffer.from(
      hkdfSync(
        'sha256',
        inputKey,
        salt,
        `Content-Encoding: ${label}\0`,
        length,
      ),
    );

  const decipher = createDecipheriv(
    'aes-128-gcm',
    deriveBytes('aes128gcm', 16),
    deriveBytes('nonce', 12),
  );
  decipher.setAuthTag(body.subarray(-TAG_LENGTH));
  const record = Buffer.concat([
    decipher.update(body.subarray(recordOffset, -TAG_LENGTH)),
    decipher.final(),
  ]);
  return record.subarray(0, record.lastIndexOf(PADDING_DELIMITER)).toString();
}

/**
 * Starts a push service with one subscription on the loopback interface. Its
 * TLS uses a pre-shared key, so it needs no certificate.
 */
export async function startPushServer() {
  const psk = randomBytes(32);
  const tlsOptions = {
    ciphers: 'PSK-AES128-GCM-SHA256',
    maxVersion: 'TLSv1.2',
  };
  const keyPair = createECDH('prime256v1');
  const authSecret = randomBytes(16);
  const keys = {
    p256dh: keyPair.generateKeys('base64url'),
    auth: authSecret.toString('base64url'),
  };
  const requests = [];
  let statusCode = 201;

  const server = createServer(
    { ...tlsOptions, pskCallback: () => psk },
    async (request, response) => {
      requests.push({ headers: request.headers, body: await buffer(request) });
      response.writeHead(statusCode, { Location: '/message' }).end();
    },
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const host = `127.0.0.1:${server.address().port}`;

  return {
    host,
    requests,
    token: JSON.stringify({
      endpoint: `https://${host}/subscription`,
      expirationTime: null,
      keys,
    }),
    agent: new Agent({
      ...tlsOptions,
      pskCallback: () => ({ psk, identity: 'test' }),
      checkServerIdentity: () => undefined,
    }),
    decryptBody: body => decryptBody(body, { keyPair, authSecret }),
    setStatusCode(value) {
      statusCode = value;
    },
    close: () => once(server.close(), 'close'),
  };
}
