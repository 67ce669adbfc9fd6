import { createStore } from 'zustand/vanilla';
import { splitIntoChunks } from '../../utils/chunks';
import { loadCatalog } from './catalog';
import { findUpperBound, isSameJson } from './collections';
import {
  listConversationRows,
  recoverRecord,
  updateRecord,
} from './conversations';
import { getVisibleConversation } from './expiry';
import { CONVERSATION_PREFIX, getConversationRow } from './rowKeys';
import {
  FIRST_SCREEN_ROW_COUNT,
  compareRanks,
  createRank,
  loadSummary,
  updateSummary,
} from './summary';

const RECORD_CHUNK_SIZE = 25;

/** Lets the first screenful render before the other records are decrypted. */
const FULL_LOAD_DELAY_MS = 200;

/** @param {import('./messageStore').StoreContext} context */
export function createInboxView(context) {
  const { database, getTimeMs, throwIfClosed, scheduleTask, logFailure } =
    context;
  const store = createStore(() => ({
    conversations: [],
    isLoaded: false,
    isComplete: false,
  }));
  const recordsByKey = new Map();
  const publishedByKey = new Map();
  /** The rank of each element of the published `conversations`. */
  const ranks = [];
  let loadCount = 0;

  function replaceConversation(conversations, conversationKey, conversation) {
    if (publishedByKey.has(conversationKey)) {
      const index = conversations.indexOf(publishedByKey.get(conversationKey));
      conversations.splice(index, 1);
      ranks.splice(index, 1);
      publishedByKey.delete(conversationKey);
    }
    if (conversation) {
      const rank = createRank(conversationKey, conversation);
      const index = findUpperBound(ranks, rank, compareRanks);
      conversations.splice(index, 0, conversation);
      ranks.splice(index, 0, rank);
      publishedByKey.set(conversationKey, conversation);
    }
  }

  function publishConversations(conversationKeys) {
    const timeMs = getTimeMs();
    const changes = conversationKeys
      .map(key => [key, getVisibleConversation(recordsByKey.get(key), timeMs)])
      .filter(([key, conversation]) =>
        publishedByKey.has(key)
          ? !isSameJson(publishedByKey.get(key), conversation)
          : conversation !== null,
      );
    if (changes.length > 0) {
      const conversations = store.getState().conversations.slice();
      for (const [key, conversation] of changes) {
        replaceConversation(conversations, key, conversation);
      }
      store.setState({ conversations });
    }
  }

  /** Keeps the cached object when `record` equals it, so that `isSameJson` returns early. */
  function cacheRecord(conversationKey, record) {
    const cachedRecord = recordsByKey.get(conversationKey);
    if (!record) {
      recordsByKey.delete(conversationKey);
    } else if (!cachedRecord || !isSameJson(cachedRecord, record)) {
      recordsByKey.set(conversationKey, record);
    }
  }

  async function loadRecords(transaction, conversationKeys) {
    const rows = conversationKeys.map(getConversationRow);
    const records = await transaction.getMany(rows);
    conversationKeys.forEach((key, index) => cacheRecord(key, records[index]));
  }

  async function loadFirstScreen(transaction) {
    const { firstScreen } = await loadSummary(transaction);
    const conversationKeys = firstScreen.map(([key]) => key);
    await loadRecords(transaction, conversationKeys);
    publishConversations([
      ...new Set([...conversationKeys, ...publishedByKey.keys()]),
    ]);
  }

  /**
   * Corrects the cached order, and any record that a kill on iOS stored
   * without its index.
   */
  async function repairFirstScreen(transaction) {
    const firstScreen = ranks
      .filter(([key]) => !publishedByKey.get(key).isArchived)
      .slice(0, FIRST_SCREEN_ROW_COUNT);
    const conversationKeys = firstScreen.map(([key]) => key);
    await transaction.getMany(conversationKeys.flatMap(listConversationRows));
    await updateSummary(transaction, { firstScreen });
    for (const conversationKey of conversationKeys) {
      await updateRecord(transaction, conversationKey);
    }
  }

  async function recoverRecords(conversationKeys) {
    for (const key of conversationKeys) {
      await database
        .runTransaction(transaction => recoverRecord(transaction, key))
        .catch(logFailure);
    }
  }

  /** Publishes once, because the catalog's order is not the Inbox's. */
  async function loadAllRecords(loadNumber) {
    const catalog = await loadCatalog(context);
    const conversationKeys = [
      ...new Set([...Object.keys(catalog), ...publishedByKey.keys()]),
    ];
    for (const chunk of splitIntoChunks(conversationKeys, RECORD_CHUNK_SIZE)) {
      throwIfClosed();
      const isSuperseded = loadNumber < loadCount && store.getState().isLoaded;
      if (isSuperseded) {
        return;
      }
      await database.runTransaction(transaction =>
        loadRecords(transaction, chunk),
      );
    }
    publishConversations(conversationKeys);
    await recoverRecords(
      conversationKeys.filter(key => !recordsByKey.has(key)),
    );
    await database.runTransaction(repairFirstScreen).catch(logFailure);
    if (!store.getState().isComplete) {
      store.setState({ isLoaded: true, isComplete: true });
    }
  }

  async function loadInbox() {
    loadCount += 1;
    const loadNumber = loadCount;
    await database.runTransaction(loadFirstScreen);
    if (publishedByKey.size === 0) {
      // Only the full load can establish that the Inbox is empty.
      await loadAllRecords(loadNumber);
      return;
    }
    if (!store.getState().isLoaded) {
      store.setState({ isLoaded: true });
    }
    const isScreenFull = publishedByKey.size >= FIRST_SCREEN_ROW_COUNT;
    scheduleTask(
      () => loadAllRecords(loadNumber),
      isScreenFull ? FULL_LOAD_DELAY_MS : 0,
    );
  }

  function applyCommit(changes) {
    const conversationKeys = [];
    changes.forEach((record, row) => {
      if (row.startsWith(CONVERSATION_PREFIX)) {
        const conversationKey = row.slice(CONVERSATION_PREFIX.length);
        cacheRecord(conversationKey, record);
        conversationKeys.push(conversationKey);
      }
    });
    publishConversations(conversationKeys);
  }

  return { store, loadInbox, applyCommit };
}
