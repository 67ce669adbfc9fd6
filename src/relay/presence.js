import { openPresence, PEER_ROLES, sealPresence } from '../protocol/envelope';
import { HOUR_MS, SECOND_MS } from '../utils/durations';
import { maintainListener } from './listener';

export const PEER_PRESENCE_RECORD = 'peerPresence';

/** A write doubles as a time measurement when the last one is older than this. */
const MEASUREMENT_INTERVAL_MS = 30 * SECOND_MS;

const HEARTBEAT_INTERVAL_MS = HOUR_MS;

/** Changes within this time share one write. */
const DEBOUNCE_MS = 500;

/**
 * Publishes this device's presence.
 *
 * @param {import('./linkContext').LinkContext} context
 */
export function createPresenceWriter(context) {
  const { link, linkStorage, serverClock, services } = context;
  let lastWriteAt = -Infinity;

  async function sealNextPresence(transaction) {
    const state = await linkStorage.updateDeliveryState(
      transaction,
      ({ presenceSeq }) => ({
        presenceSeq: presenceSeq + 1,
      }),
    );
    return sealPresence(await context.getSender(link.role), {
      seq: state.presenceSeq,
      payload: {
        name: context.settings.getState().deviceName,
        platform: services.device.platform,
        ackedRanges: state.ackedRanges,
        ...(await context.handlers.getPresenceFields(transaction)),
      },
    });
  }

  const task = context.scope.createTask('publish_presence', async () => {
    lastWriteAt = services.clock.getTimeMs();
    const client = await context.getClient();
    const presence = await context.runTransaction(sealNextPresence);
    const writePresence = () =>
      client.writePresence(link.channelId, link.uid, presence);
    const readTimestamp = async () =>
      (await client.fetchPresence(link.channelId, link.uid)).lastSeenAt;
    await context.connection.resetWhileStalled(
      serverClock.isSynchronized(MEASUREMENT_INTERVAL_MS)
        ? writePresence()
        : serverClock.measureOffset(writePresence, readTimestamp),
    );
  });

  return {
    publishPresence: task.requestRun,
    schedulePresence: () => task.scheduleRun(DEBOUNCE_MS),
    /** Publishes unless this process has done so within the last hour. */
    publishHeartbeat() {
      // The absolute value also catches a clock that was set back.
      const ageMs = Math.abs(services.clock.getTimeMs() - lastWriteAt);
      if (ageMs >= HEARTBEAT_INTERVAL_MS) {
        task.requestRun();
      }
    },
    waitForPresence: task.waitUntilIdle,
  };
}

/**
 * Returns the authenticated content of a presence document, or null.
 *
 * @param {import('../protocol/envelope').Sender} sender
 */
export function readPresenceDocument(sender, document, logger) {
  try {
    return document && openPresence(sender, document);
  } catch (error) {
    logger.logWarning('presence_dropped', { code: error.reason });
    return null;
  }
}

/**
 * Stores each presence of the peer whose `seq` is above the last.
 *
 * @param {import('./linkContext').LinkContext} context
 */
export function watchPeerPresence(context) {
  const { link, linkStorage, scope, services } = context;
  let latestDocument = null;

  async function storePresence(transaction) {
    const sender = await context.getSender(PEER_ROLES[link.role]);
    const presence = readPresenceDocument(
      sender,
      latestDocument,
      services.logger,
    );
    const previous = await context.getPeerPresence(transaction);
    if (presence && presence.seq > (previous?.seq ?? 0)) {
      transaction.set(linkStorage.getRecordKey(PEER_PRESENCE_RECORD), presence);
      await context.handlers.applyPeerPresence(transaction, presence, previous);
    }
  }

  const storeTask = scope.createTask('store_presence', () =>
    context.runTransaction(storePresence),
  );
  maintainListener(scope, 'watch_presence', {
    getClient: context.getClient,
    attachListener: (client, observer) =>
      client.watchPresence(link.channelId, link.peerUid, observer),
    onValue(document) {
      latestDocument = document;
      storeTask.requestRun();
    },
  });
}
