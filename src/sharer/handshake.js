import { base64 } from '@scure/base';
import {
  createKeyPair,
  deriveCheckNumber,
  deriveSharedKey,
} from '../protocol/keys';
import { CONFIRMATION_TIMEOUT_MS } from '../protocol/limits';
import { deriveLinkCode, generateLinkSecret } from '../protocol/linkCode';
import { getLinkErrorReason } from '../relay/linkErrors';
import { maintainListener } from '../relay/listener';
import { readPresenceDocument } from '../relay/presence';

/** The receiver writes its presence a moment after redeeming the code. */
const PRESENCE_POLL_INTERVAL_MS = 400;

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
  let isCodeCreated = false;
  let redeemedChannel = null;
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
    if (!isCodeCreated) {
      reportState({ step: 'failed', errorReason: 'no_network' });
    }
  }

  function expireUnusedCode() {
    if (redeemedChannel === null) {
      endHandshake({ step: 'code_expired' });
    }
  }

  async function createCode() {
    const { client, uid } = await connection.signIn();
    await saveChannel({ channelId, uid });
    const { issuedAtServer, expiresAtServer } = await client.createLinkCode({
      channelId,
      nonce,
      sharerEphemeralPublicKey: base64.encode(keyPair.publicKey),
    });
    isCodeCreated = true;
    const lifetimeMs = expiresAtServer - issuedAtServer;
    scope.startTimer(expireUnusedCode, lifetimeMs);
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
      if (!isCodeCreated) {
        await createCode();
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
  function authenticateReceiver(document) {
    const { linkId, sharerId, receiverId, receiverPublicKey } = redeemedChannel;
    const peerPublicKey = base64.decode(receiverPublicKey);
    const sharedKey = deriveSharedKey({
      role: 'sharer',
      linkSecret,
      keyPair,
      peerPublicKey,
    });
    const presence = readPresenceDocument(
      { sharedKey, linkId, senderRole: 'receiver' },
      document,
      logger,
    );
    if (presence === null) {
      return;
    }
    const { name, platform, lastSeenAt } = presence;
    peer = {
      link: {
        role: 'sharer',
        channelId,
        linkId,
        uid: sharerId,
        peerUid: receiverId,
        name,
        platform,
      },
      sharedKey,
      monotonicToServerMs: lastSeenAt - clock.getMonotonicMs(),
    };
    reportState({
      step: 'confirming',
      checkNumber: deriveCheckNumber(sharedKey),
      deviceName: name,
      platform,
    });
  }

  const receiverTask = scope.createTask('authenticate_receiver', async () => {
    const document = await (
      await getClient()
    ).fetchPresence(channelId, redeemedChannel.receiverId);
    if (document === null) {
      receiverTask.scheduleRun(PRESENCE_POLL_INTERVAL_MS);
    } else {
      authenticateReceiver(document);
    }
  });

  function handleChannel(channel) {
    if (channel === null) {
      codeTask.requestRun();
    } else if (channel.state === 'unlinked') {
      endHandshake({ step: 'failed', errorReason: 'cancelled' });
    } else if (channel.used && redeemedChannel === null) {
      redeemedChannel = channel;
      scope.startTimer(
        () => endHandshake({ step: 'failed', errorReason: 'expired' }),
        CONFIRMATION_TIMEOUT_MS,
      );
      receiverTask.requestRun();
    }
  }

  // The code is created once this listener is live, so no redemption is missed.
  maintainListener(scope, 'watch_new_channel', {
    getClient,
    attachListener: (client, observer) =>
      client.watchChannel(channelId, observer),
    onValue: handleChannel,
    onDisconnect: reportNoNetwork,
  });

  return {
    /** Returns the link as of now, and its key. Requires the `confirming` step. */
    getResult() {
      const { link, sharedKey, monotonicToServerMs } = peer;
      const linkedAt = Math.round(clock.getMonotonicMs() + monotonicToServerMs);
      return { link: { ...link, linkedAt }, sharedKey };
    },
  };
}
