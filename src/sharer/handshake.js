import { base64 } from '@scure/base';
import {
  createKeyPair,
  deriveCheckNumber,
  deriveSharedKey,
} from '../protocol/keys';
import { CONFIRMATION_TIMEOUT_MS } from '../protocol/limits';
import { deriveLinkCode, generateLinkSecret } from '../protocol/linkCode';
import { getLinkErrorReason } from '../relay/linkErrors';
import { keepListening } from '../relay/listener';
import { readPresenceDocument } from '../relay/presence';

/**
 * The life of one link code, from its creation to the check number. Its
 * secrets stay in memory, so a code ends with the process.
 *
 * @param {import('../types/RuntimeTypes').Core} core `core.scope` closes when the code is withdrawn.
 * @param {object} callbacks
 * @param {(channel: { channelId: string, uid: string }) => Promise<void>} callbacks.saveChannel
 *   Called before the relay learns of the channel.
 * @param {(state: import('../types/SharerTypes').LinkingState) => void} callbacks.onStateChange
 */
export function startHandshake(
  { connection, scope, services },
  { saveChannel, onStateChange },
) {
  const { clock, logger } = services;
  const linkSecret = generateLinkSecret();
  const keyPair = createKeyPair();
  const { channelId, nonce, fullCode, shortCode } = deriveLinkCode(
    linkSecret,
    keyPair.publicKey,
  );
  const getClient = async () => (await connection.signIn()).client;
  let cancelExpiry = null;
  let isRedeemed = false;
  let peer = null;

  function reportState(state) {
    if (!scope.isClosed()) {
      onStateChange(state);
    }
  }

  function endHandshake(state) {
    reportState(state);
    scope.close();
  }

  function reportNoNetwork() {
    if (cancelExpiry === null) {
      reportState({ step: 'failed', errorReason: 'no_network' });
    }
  }

  async function requestCode() {
    const { client, uid } = await connection.signIn();
    await saveChannel({ channelId, uid });
    const { issuedAtServer, expiresAtServer } = await client.createLinkCode({
      channelId,
      nonce,
      sharerEphemeralPublicKey: base64.encode(keyPair.publicKey),
    });
    const lifetimeMs = expiresAtServer - issuedAtServer;
    cancelExpiry = scope.startTimer(
      () => endHandshake({ step: 'code_expired' }),
      lifetimeMs,
    );
    const expiresAtMonotonicMs = clock.getMonotonicMs() + lifetimeMs;
    reportState({
      step: 'showing_code',
      fullCode,
      shortCode,
      expiresAtMonotonicMs,
    });
  }

  const codeTask = scope.createTask('create_link_code', async () => {
    try {
      if (cancelExpiry === null) {
        await requestCode();
      }
    } catch (error) {
      if (error.reason === 'no_network') {
        reportNoNetwork();
        throw error;
      }
      endHandshake({ step: 'failed', errorReason: getLinkErrorReason(error) });
    }
  });

  /** The receiver's presence decrypts only if both sides derived the same key. */
  function watchReceiver({ linkId, sharerId, receiverId, receiverPublicKey }) {
    const peerPublicKey = base64.decode(receiverPublicKey);
    const sharedKey = deriveSharedKey({
      role: 'sharer',
      linkSecret,
      keyPair,
      peerPublicKey,
    });
    const sender = { sharedKey, linkId, senderRole: 'receiver' };
    const link = {
      role: 'sharer',
      channelId,
      linkId,
      uid: sharerId,
      peerUid: receiverId,
    };
    keepListening(scope, 'watch_new_receiver', {
      getClient,
      attachListener: (client, observer) =>
        client.watchPresence(channelId, receiverId, observer),
      onValue(document) {
        const presence = readPresenceDocument(sender, document, logger);
        if (presence && peer === null) {
          peer = {
            link,
            sharedKey,
            presence,
            seenAtMonotonicMs: clock.getMonotonicMs(),
          };
          const { name: deviceName, platform } = presence;
          reportState({
            step: 'confirming',
            checkNumber: deriveCheckNumber(sharedKey),
            deviceName,
            platform,
          });
        }
      },
    });
  }

  function handleRedemption(channel) {
    isRedeemed = true;
    cancelExpiry?.();
    scope.startTimer(
      () => endHandshake({ step: 'failed', errorReason: 'expired' }),
      CONFIRMATION_TIMEOUT_MS,
    );
    try {
      watchReceiver(channel);
    } catch {
      logger.logWarning('invalid_receiver_public_key');
      endHandshake({ step: 'failed', errorReason: 'unknown' });
    }
  }

  // The code is requested once this listener is live, so no redemption is missed.
  keepListening(scope, 'watch_new_channel', {
    getClient,
    attachListener: (client, observer) =>
      client.watchChannel(channelId, observer),
    onValue(channel) {
      if (channel === null) {
        codeTask.requestRun();
      } else if (channel.state === 'unlinked') {
        endHandshake({ step: 'failed', errorReason: 'cancelled' });
      } else if (channel.used && !isRedeemed) {
        handleRedemption(channel);
      }
    },
    onDisconnect: reportNoNetwork,
  });

  return {
    /** Returns the link as of now, and its key. Requires the `confirming` step. */
    getResult() {
      const { link, sharedKey, presence, seenAtMonotonicMs } = peer;
      const linkedAt = Math.round(
        presence.lastSeenAt + clock.getMonotonicMs() - seenAtMonotonicMs,
      );
      return {
        link: {
          ...link,
          linkedAt,
          name: presence.name,
          platform: presence.platform,
        },
        sharedKey,
      };
    },
  };
}
