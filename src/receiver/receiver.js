import { createStore } from 'zustand/vanilla';
import { AppError } from '../utils/AppError';
import { SECOND_MS } from '../utils/durations';
import { createEmitter } from '../utils/emitter';
import { loadLinkManager, UNKNOWN_PHONE } from './linkManager';
import { startMaintenance } from './maintenance';
import { createMessageStore } from './store/messageStore';

/** Browsers and iOS give a background wake about 30 seconds. */
const SYNC_TIMEOUT_MS = 20 * SECOND_MS;

/**
 * Loads the receiver's stored state. Nothing is fetched before `startReceiving`.
 *
 * @param {import('../types/RuntimeTypes').Core} core
 * @returns {Promise<{ receiver: import('../types/ReceiverTypes').Receiver, startReceiving: () => void }>}
 */
export async function loadReceiver(core) {
  const { database, scope, serverClock, services } = core;
  const { clock, logger } = services;
  const store = createStore(() => ({ link: null, phone: UNKNOWN_PHONE }));
  const messageEmitter = createEmitter();
  const messages = createMessageStore({
    database,
    clock,
    logger,
    getTimeMs: serverClock.getTimeMs,
  });
  scope.addCleanup(messages.close);
  let pushToken;

  await messages.loadViews();
  const linkManager = await loadLinkManager(core, {
    store,
    messages,
    getPushToken: () => pushToken,
    onMessagesReceived: messageEmitter.emit,
  });
  const purge = startMaintenance(core, { linkManager, messages });

  function requireSession() {
    const session = linkManager.getSession();
    if (session === null) {
      throw new AppError('not_linked', 'this receiver has no link');
    }
    return session;
  }

  const syncTask = scope.createTask('sync_messages', async () => {
    await linkManager.getSession()?.exchangeWaitingEnvelopes();
    await linkManager.waitForLinkChanges();
  });

  function syncMessages() {
    syncTask.requestRun();
    return new Promise((resolve, reject) => {
      const error = new AppError(
        'no_network',
        `sync did not finish in ${SYNC_TIMEOUT_MS} ms`,
      );
      const cancelTimeout = scope.startTimer(
        () => reject(error),
        SYNC_TIMEOUT_MS,
      );
      syncTask.waitUntilIdle().then(cancelTimeout).then(resolve);
    });
  }

  const receiver = {
    store,
    messages,
    linkWithCode: linkManager.linkWithCode,
    unlinkDevice: linkManager.unlinkDevice,
    dismissEndReason: linkManager.dismissEndReason,
    sendReply: async input => requireSession().sendReply(input),
    retryReply: async (messageId, options) =>
      requireSession().retryReply(messageId, options),
    markRead: async conversationId => requireSession().markRead(conversationId),
    listContacts: async () => linkManager.getSession()?.listContacts() ?? [],
    testConnection: async () => requireSession().testConnection(),
    syncMessages,
    waitForPurge: purge.waitUntilIdle,
    setPushToken(token) {
      pushToken = token;
      linkManager.getSession()?.uploadPushToken();
    },
    onMessagesReceived: messageEmitter.subscribe,
  };
  return { receiver, startReceiving: linkManager.resumeStoredLink };
}
