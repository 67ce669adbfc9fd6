import { createConversationKeyCache } from './conversationKeyCache';
import { updateRecord } from './conversations';
import { getVisibleConversation } from './expiry';
import { createInboxView } from './inboxView';
import { createMessageOperations } from './messages';
import { purgeExpiredMessages } from './purge';
import { getConversationRow } from './rowKeys';
import { createScheduler } from './scheduler';
import { createSearch } from './search';
import { clearStore, loadSummary } from './summary';
import { isSweepDue, sweepOrphanedRows } from './sweep';
import { createThreadView } from './threadView';
import { createTrash } from './trash';

/**
 * What the parts of the store share.
 *
 * @typedef {import('./scheduler').Scheduler & {
 *   database: import('../../storage/database').Database,
 *   getTimeMs: () => number,
 * }} StoreContext
 */

/**
 * docs/storage.md describes the rows.
 *
 * @param {object} dependencies
 * @param {import('../../storage/database').Database} dependencies.database
 * @param {import('../../types/ServiceTypes').ClockService} dependencies.clock
 * @param {() => number} dependencies.getTimeMs The estimated server time.
 * @param {import('../../types/ServiceTypes').LoggerService} dependencies.logger
 * @returns {import('../../types/MessageStoreTypes').MessageStore}
 */
export function createMessageStore({ database, clock, getTimeMs, logger }) {
  const { runTransaction } = database;
  const scheduler = createScheduler({ clock, logger });
  const context = { database, getTimeMs, ...scheduler };
  const getConversationKey = createConversationKeyCache(context);
  const { locateMessage, ...messageOperations } =
    createMessageOperations(getConversationKey);
  const trash = createTrash(context, locateMessage);
  const inboxView = createInboxView(context);
  const search = createSearch(context);
  const threadViews = new Set();

  const unsubscribe = database.onChange(changes => {
    inboxView.applyCommit(changes);
    search.applyCommit(changes);
    threadViews.forEach(view => view.applyCommit(changes));
  });

  async function loadViews() {
    search.clearCache();
    await Promise.all([
      inboxView.loadInbox(),
      ...[...threadViews].map(view => view.reloadThread()),
    ]);
  }

  function openThread(conversationKey, { anchorMessageId } = {}) {
    const view = createThreadView(context, conversationKey, anchorMessageId);
    const { reloadThread, applyCommit, ...thread } = view;
    threadViews.add(view);
    reloadThread().catch(scheduler.logFailure);
    return {
      ...thread,
      close() {
        threadViews.delete(view);
      },
    };
  }

  async function readConversation(transaction, conversationKey) {
    const record = await transaction.get(getConversationRow(conversationKey));
    return getVisibleConversation(record, getTimeMs());
  }

  function loadConversationByKey(conversationKey) {
    return runTransaction(transaction =>
      readConversation(transaction, conversationKey),
    );
  }

  async function purgeExpired(serverTimeMs) {
    const hasPurged = await purgeExpiredMessages(context, serverTimeMs);
    await trash.emptyTrash();
    const { sweptAt } = await runTransaction(loadSummary);
    if (isSweepDue({ sweptAt, hasPurged, serverTimeMs })) {
      await sweepOrphanedRows(context, locateMessage, serverTimeMs);
    }
  }

  return {
    ...messageOperations,
    inbox: inboxView.store,
    loadViews,
    getConversationKey,
    openThread,
    loadConversationByKey,
    purgeExpired,
    searchMessages: search.startSearch,
    getConversation: (transaction, conversationId) =>
      readConversation(transaction, getConversationKey(conversationId)),
    loadConversation: conversationId =>
      loadConversationByKey(getConversationKey(conversationId)),
    updateConversation: (conversationId, changes) =>
      runTransaction(transaction =>
        updateRecord(transaction, getConversationKey(conversationId), changes),
      ),
    setDisplayName: (transaction, conversationId, displayName) =>
      updateRecord(transaction, getConversationKey(conversationId), {
        displayName,
      }),
    deleteConversation: conversationId =>
      runTransaction(transaction =>
        trash.deleteConversation(
          transaction,
          getConversationKey(conversationId),
        ),
      ),
    deleteMessage: messageId =>
      runTransaction(transaction =>
        trash.deleteMessage(transaction, messageId),
      ),
    clearMessages: () => clearStore(context),
    close() {
      unsubscribe();
      scheduler.stopTasks();
    },
  };
}
