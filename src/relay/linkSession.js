import { createEnvelopeReader } from './envelopeReader';
import { createLinkContext } from './linkContext';
import { maintainListener } from './listener';
import { createOutbox } from './outbox';
import {
  createPresenceWriter,
  PEER_PRESENCE_RECORD,
  watchPeerPresence,
} from './presence';
import { createUploader } from './uploader';

/**
 * A `LinkContext`, extended with the members that `createLinkSession` lists.
 *
 * @typedef {ReturnType<typeof createLinkSession>} LinkSession
 */

/**
 * Reliable delivery in both directions over one link, for either role. Nothing
 * is read from the relay before `startListening`.
 *
 * @param {import('../types/RuntimeTypes').Core} core
 * @param {import('./linkStorage').Link} link
 * @param {import('./linkContext').LinkHandlers} handlers
 */
export function createLinkSession(core, link, handlers) {
  const context = createLinkContext(core, link, handlers);
  const { scope, linkStorage, getClient } = context;
  const outbox = createOutbox(context);
  const { uploadTask, uploadCommit, reconcileTask } = createUploader(
    context,
    outbox,
  );
  const presence = createPresenceWriter(context);
  const reader = createEnvelopeReader(context, {
    onAcknowledged: presence.schedulePresence,
    onQueueEmpty: reportSyncState,
  });
  let isConnected = false;

  function reportSyncState() {
    handlers.onSyncChange?.(!isConnected || reader.hasBacklog());
  }

  function onPeerPresence(listener) {
    scope.addCleanup(
      linkStorage.onRecordChange(
        PEER_PRESENCE_RECORD,
        value => value && listener(value),
      ),
    );
  }

  function handleEnvelopes(documents) {
    reader.queueDocuments(documents);
    if (!isConnected) {
      isConnected = true;
      // The peer answers presence by uploading again what the relay has purged.
      presence.publishHeartbeat();
      reconcileTask.requestRun();
    }
    reportSyncState();
  }

  function startListening() {
    maintainListener(scope, 'watch_channel', {
      getClient,
      attachListener: (client, observer) =>
        client.watchChannel(link.channelId, observer),
      onValue(channel) {
        context.setChannel(channel);
        uploadTask.requestRun();
      },
    });
    maintainListener(scope, 'watch_envelopes', {
      getClient,
      attachListener: (client, observer) =>
        client.watchEnvelopes(link.channelId, reader.types, observer),
      onValue: handleEnvelopes,
      onDisconnect() {
        isConnected = false;
        reportSyncState();
      },
    });
    watchPeerPresence(context);
    onPeerPresence(reconcileTask.requestRun);
    scope.addCleanup(
      core.settings.subscribe((settings, previous) => {
        if (settings.deviceName !== previous.deviceName) {
          presence.schedulePresence();
        }
      }),
    );
  }

  return {
    ...context,
    publishPresence: presence.publishPresence,
    schedulePresence: presence.schedulePresence,
    publishHeartbeat: presence.publishHeartbeat,
    startListening,
    /** Returns true from the envelope listener's first server snapshot until it loses the server. */
    isConnected: () => isConnected,
    /** Adds an envelope to the outbox, and returns its `seq`. */
    async sendEnvelope(transaction, type, payload) {
      transaction.afterCommit(uploadCommit);
      return outbox.addEntry(transaction, type, payload);
    },
    cancelEnvelopes: outbox.removeEntries,
    removeExpiredEnvelopes: outbox.removeExpired,
    uploadEnvelopes: uploadTask.requestRun,
    waitForUploads: uploadTask.waitUntilIdle,
    onPeerPresence,
    /** Resolves when every envelope on the relay is stored and acknowledged. */
    async fetchWaitingEnvelopes() {
      if (!scope.isClosed()) {
        await context.fetchChannel();
      }
      if (scope.isClosed()) {
        return;
      }
      const client = await getClient();
      reader.queueDocuments(
        await client.fetchEnvelopes(link.channelId, reader.types),
      );
      await reader.waitUntilIdle();
      presence.publishPresence();
      await presence.waitForPresence();
    },
  };
}
