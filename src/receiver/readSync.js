import { RETENTION_MS } from '../protocol/limits';
import { mergeReadMarkers } from '../protocol/readMarkers';
import { startDailyPurge } from '../relay/dailyPurge';

/**
 * Shares what has been read with the other receivers. Markers travel in
 * presence: this device's to the sharer, and the others' back from it.
 *
 * @param {import('../relay/linkSession').LinkSession} session
 * @param {import('../types/MessageStoreTypes').MessageStore} messages
 */
export function createReadSync(session, messages) {
  const recordKey = session.linkStorage.getRecordKey('readMarkers');
  const getOwnMarkers = async transaction =>
    (await transaction.get(recordKey)) ?? [];

  async function applyMarkers(transaction, markers) {
    for (const { conversationId, messageId } of markers) {
      await messages.markRead(transaction, conversationId, messageId);
    }
  }

  /** A marker holds an address, so it expires with its message. */
  async function removeExpiredMarkers(transaction, serverTimeMs) {
    const markers = await getOwnMarkers(transaction);
    const currentMarkers = markers.filter(
      ({ createdAt }) => createdAt + RETENTION_MS > serverTimeMs,
    );
    if (currentMarkers.length < markers.length) {
      transaction.set(recordKey, currentMarkers);
      transaction.afterCommit(session.schedulePresence);
    }
  }

  startDailyPurge(session, serverTimeMs =>
    session.runTransaction(transaction =>
      removeExpiredMarkers(transaction, serverTimeMs),
    ),
  );

  return {
    getOwnMarkers,

    async markRead(transaction, conversationId) {
      const message = await messages.markRead(transaction, conversationId);
      if (message === null) {
        return;
      }
      const marker = {
        conversationId,
        messageId: message.id,
        createdAt: message.createdAt,
        readAt: session.serverClock.getLowerBoundMs(),
      };
      transaction.set(
        recordKey,
        mergeReadMarkers([...(await getOwnMarkers(transaction)), marker]),
      );
      transaction.afterCommit(session.schedulePresence);
    },

    applyPeerPresence(transaction, presence, previous) {
      const knownIds = new Set(
        previous?.readMarkers.map(marker => marker.messageId),
      );
      return applyMarkers(
        transaction,
        presence.readMarkers.filter(marker => !knownIds.has(marker.messageId)),
      );
    },

    /** Applies the markers that arrived before `newMessages` did. */
    async applyToNewMessages(transaction, newMessages) {
      const presence = await session.getPeerPresence(transaction);
      const coversNewMessage = marker =>
        newMessages.some(
          message =>
            message.id === marker.messageId ||
            (message.conversationId === marker.conversationId &&
              message.createdAt <= marker.createdAt),
        );
      await applyMarkers(
        transaction,
        presence?.readMarkers.filter(coversNewMessage) ?? [],
      );
    },
  };
}
