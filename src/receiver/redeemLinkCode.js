import { base64 } from '@scure/base';
import { createKeyPair, deriveSharedKey } from '../protocol/keys';
import { deriveLinkCode, parseLinkCode } from '../protocol/linkCode';
import { HANDSHAKE_KEY_NAME } from '../storage/keyNames';
import { AppError } from '../utils/AppError';

/** The nonce binds the key to the secret, so the relay can't substitute its own. */
async function fetchSharerPublicKey(client, { channelId, linkSecret }) {
  const { nonce, sharerEphemeralPublicKey } = await client.resolveLinkCode({
    channelId,
  });
  const sharerPublicKey = base64.decode(sharerEphemeralPublicKey);
  if (deriveLinkCode(linkSecret, sharerPublicKey).nonce !== nonce) {
    throw new AppError(
      'malformed',
      `the nonce of channel ${channelId} does not match its public key`,
    );
  }
  return sharerPublicKey;
}

/** A second try of a code reuses the key pair, in case the first response was lost. */
async function loadKeyPair(secureStorage, channelId) {
  const stored = JSON.parse(await secureStorage.getItem(HANDSHAKE_KEY_NAME));
  if (stored?.channelId === channelId) {
    return createKeyPair(base64.decode(stored.privateKey));
  }
  const keyPair = createKeyPair();
  await secureStorage.setItem(
    HANDSHAKE_KEY_NAME,
    JSON.stringify({
      channelId,
      privateKey: base64.encode(keyPair.privateKey),
    }),
  );
  return keyPair;
}

/**
 * Runs the receiver's half of the handshake.
 *
 * @param {import('../types/RuntimeTypes').Core} core
 * @returns {Promise<{ link: import('../relay/linkStorage').Link, sharedKey: Uint8Array }>}
 */
export async function redeemLinkCode({ connection, services }, text) {
  const code = parseLinkCode(text);
  const { channelId, linkSecret } = code;
  const { client, uid } = await connection.signIn();
  const sharerPublicKey =
    code.sharerPublicKey ?? (await fetchSharerPublicKey(client, code));
  const keyPair = await loadKeyPair(services.secureStorage, channelId);
  const { linkId, sharerId } = await client.redeemCode({
    channelId,
    nonce: deriveLinkCode(linkSecret, sharerPublicKey).nonce,
    receiverPublicKey: base64.encode(keyPair.publicKey),
  });
  return {
    link: { role: 'receiver', channelId, linkId, uid, peerUid: sharerId },
    sharedKey: deriveSharedKey({
      role: 'receiver',
      linkSecret,
      keyPair,
      peerPublicKey: sharerPublicKey,
    }),
  };
}
