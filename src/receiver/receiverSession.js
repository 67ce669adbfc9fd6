import { createLinkSession } from '../relay/linkSession';
import { createEnvelopeHandler } from './envelopeHandler';
import { createPhoneRecord, PHONE_RECORD } from './phoneRecord';
import { createPushTokenTask } from './pushToken';
import { createReachability } from './reachability';
import { createReadSync } from './readSync';
import { createReplyComposer } from './replyComposer';
import { createReplyQueue, QUEUE_RECORD } from './replyQueue';
import { createReplyStatusHandler } from './replyStatus';

/** @typedef {ReturnType<typeof createReceiverSession>} ReceiverSession */

/**
 * The receiver's end of its link.
 *
 * @param {import('../types/RuntimeTypes').Core} core
 * @param {import('../relay/linkStorage').Link} link
 */
export function createReceiverSession(
  core,
  link,
  {
    messages,
    activateLink,
    getPushToken,
    onMessagesReceived,
    onPhoneChange,
    onUnlinked,
    onBroken,
  },
) {
  const session = createLinkSession(core, link, {
    applyEnvelopes: (...handlerArguments) =>
      applyEnvelopes(...handlerArguments),
    applyPeerPresence: (...handlerArguments) =>
      readSync.applyPeerPresence(...handlerArguments),
    getPresenceFields: async transaction => ({
      probeCount: await reachability.getProbeCount(transaction),
      battery: null,
      readMarkers: await readSync.getOwnMarkers(transaction),
    }),
    onRefusedAsPaused: seqs =>
      session.runTransaction(async transaction => {
        // Just after a resume, the channel can lag behind the sharer's envelope.
        if ((await phoneRecord.getPhone(transaction)).isPaused) {
          await replyQueue.failRefusedReplies(transaction, seqs);
        }
      }),
    onSyncChange(isSyncing) {
      onPhoneChange({ isSyncing });
      reachability.probeIfReconnected();
    },
    onUnlinked,
    onBroken,
  });
  const phoneRecord = createPhoneRecord(session.linkStorage);
  const readSync = createReadSync(session, messages);
  const reachability = createReachability(session, value =>
    onPhoneChange({ reachability: value }),
  );
  const replyQueue = createReplyQueue(session, {
    messages,
    applyEarlyReports: (...handlerArguments) =>
      replyStatus.applyEarlyReports(...handlerArguments),
  });
  const replyStatus = createReplyStatusHandler(session, {
    messages,
    replyQueue,
  });
  const composer = createReplyComposer(session, {
    messages,
    phoneRecord,
    replyQueue,
  });
  const pushTokenTask = createPushTokenTask(session, getPushToken);
  const applyEnvelopes = createEnvelopeHandler({
    messages,
    activateLink,
    onMessagesReceived,
    applyReplyStatus: replyStatus.applyReplyStatus,
    phoneRecord,
    readSync,
  });

  const emitPhoneRecord = ({ sims, issues, isPaused, contactRevision }) =>
    onPhoneChange({ sims, issues, isPaused, contactRevision });
  const emitPresence = ({ name, lastSeenAt, battery }) =>
    onPhoneChange({ name, lastSeenAt, battery });
  session.scope.addCleanup(
    session.linkStorage.onRecordChange(
      PHONE_RECORD,
      phone => phone && emitPhoneRecord(phone),
    ),
  );
  session.onPeerPresence(emitPresence);

  async function submitReply(callback) {
    const result = await session.runTransaction(callback, [
      PHONE_RECORD,
      QUEUE_RECORD,
    ]);
    reachability.requestProbe();
    return result;
  }

  return {
    link,
    scope: session.scope,
    startListening: session.startListening,
    isBroken: session.isBroken,
    isConnected: session.isConnected,
    getChannel: session.getChannel,
    publishHeartbeat: session.publishHeartbeat,
    async loadPhoneState(transaction) {
      emitPhoneRecord(await phoneRecord.getPhone(transaction));
      const presence = await session.getPeerPresence(transaction);
      if (presence) {
        emitPresence(presence);
      }
    },
    startProbing: reachability.startProbing,
    testConnection: reachability.testConnection,
    uploadPushToken: pushTokenTask.requestRun,
    sendReply: input =>
      submitReply(transaction => composer.sendReply(transaction, input)),
    retryReply: (messageId, options) =>
      submitReply(transaction =>
        composer.retryReply(transaction, messageId, options),
      ),
    markRead: conversationId =>
      session.runTransaction(transaction =>
        readSync.markRead(transaction, conversationId),
      ),
    async listContacts() {
      const contacts = [];
      for (const pageKey of await session.runTransaction(
        phoneRecord.listContactPageKeys,
      )) {
        contacts.push(...((await core.database.readRecord(pageKey)) ?? []));
      }
      return contacts;
    },
    async exchangeWaitingEnvelopes() {
      await core.connection.reconnectAfterSuspension();
      await session.fetchWaitingEnvelopes();
      await replyQueue.waitUntilIdle();
      await session.waitForUploads();
      await pushTokenTask.waitUntilIdle();
    },
  };
}
