import { AppError } from '../utils/AppError';
import { createLinkStorage } from './linkStorage';
import { PEER_PRESENCE_RECORD } from './presence';

/**
 * What a role does with a link's traffic.
 *
 * @typedef {object} LinkHandlers
 * @property {(transaction: object, envelopes: import('./envelopeReader').OpenedEnvelope[]) => Promise<void>} applyEnvelopes
 *   Must be idempotent: a kill before the acknowledgement repeats the call.
 * @property {(transaction: object, presence: object, previous: object | null) => Promise<void>} applyPeerPresence
 * @property {(transaction: object) => Promise<object>} getPresenceFields
 * @property {() => void} [onChannelChange]
 * @property {(isSyncing: boolean) => void} [onSyncChange] True while the envelope listener is
 *   connecting, or a backlog is being stored. A value can repeat.
 * @property {() => void} onUnlinked The server confirmed that the channel is unlinked or gone.
 * @property {() => void} onBroken The key or the counters are missing, or the uid changed.
 * @property {(seqs: number[]) => Promise<void>} [onRefusedAsPaused]
 */

const isEnded = channel => channel === null || channel.state === 'unlinked';

/** @typedef {ReturnType<typeof createLinkContext>} LinkContext */

/**
 * Narrows `core` to one link: its storage and relay access check that the link
 * is intact, and its scope closes when the link ends.
 *
 * @param {import('../types/RuntimeTypes').Core} core
 * @param {import('./linkStorage').Link} link
 * @param {LinkHandlers} handlers
 */
export function createLinkContext(core, link, handlers) {
  const scope = core.scope.createChild();
  const linkStorage = createLinkStorage(core, link);
  let channel = null;
  let isBroken = false;

  /** Stops all work for the link, and deletes nothing. */
  function markBroken() {
    if (!scope.isClosed()) {
      isBroken = true;
      scope.close();
      handlers.onBroken();
    }
  }

  async function verifyIntact(transaction) {
    const isIntact = await linkStorage.isIntact(transaction);
    if (!isIntact) {
      markBroken();
    }
    return isIntact;
  }

  async function getClient() {
    const { client, uid } = await core.connection.signIn();
    if (uid !== link.uid) {
      markBroken();
      throw new AppError(
        'link_broken',
        'the current uid differs from link.uid',
      );
    }
    return client;
  }

  /** Reads the link's records `prefetchNames` in the same storage call as its counters. */
  function runTransaction(callback, prefetchNames = []) {
    return core.database.runTransaction(async transaction => {
      await transaction.getMany([
        linkStorage.deliveryKey,
        ...prefetchNames.map(linkStorage.getRecordKey),
      ]);
      if (scope.isClosed() || !(await verifyIntact(transaction))) {
        throw new AppError(
          'link_broken',
          `channel ${link.channelId} is no longer linked`,
        );
      }
      return callback(transaction);
    });
  }

  function setChannel(nextChannel) {
    if (scope.isClosed()) {
      return;
    }
    channel = nextChannel;
    if (isEnded(channel)) {
      scope.close();
      handlers.onUnlinked();
    } else {
      handlers.onChannelChange?.();
    }
  }

  return {
    services: core.services,
    database: core.database,
    settings: core.settings,
    serverClock: core.serverClock,
    connection: core.connection,
    scope,
    link,
    linkStorage,
    handlers,
    getClient,
    runTransaction,
    verifyIntact,
    markBroken,
    isBroken: () => isBroken,
    /** Returns the last channel document from the server, or null before the first. */
    getChannel: () => channel,
    setChannel,
    /** Reads the channel from the server, and ends the link if the channel has ended. */
    async fetchChannel() {
      const client = await getClient();
      const fetchedChannel = await client.fetchChannel(link.channelId);
      // Any other state is left to the listener, whose value can be newer.
      if (isEnded(fetchedChannel)) {
        setChannel(fetchedChannel);
      }
      return fetchedChannel;
    },
    getSender: async senderRole => ({
      sharedKey: await linkStorage.loadSharedKey(),
      linkId: link.linkId,
      senderRole,
    }),
    getPeerPresence: transaction =>
      transaction.get(linkStorage.getRecordKey(PEER_PRESENCE_RECORD)),
  };
}
