import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { isSameJson } from './collections';
import { getExpiryPosition, getVisibleConversation } from './expiry';
import { findEntry } from './messageIndex';
import { decodeMessage } from './messages';
import { getConversationRow, getIndexRow, getMessageRow } from './rowKeys';
import {
  extendNewer,
  extendOlder,
  findNewestWindow,
  findWindowAround,
  readWindow,
} from './threadWindow';

/** Returns a reader that requests only the rows that `cachedRows` lacks. */
function createCachingReader(transaction, cachedRows) {
  async function getMany(rows) {
    const missingRows = rows.filter(row => !cachedRows.has(row));
    const values = await transaction.getMany(missingRows);
    missingRows.forEach((row, index) => cachedRows.set(row, values[index]));
    return rows.map(row => cachedRows.get(row));
  }
  return { getMany, get: async row => (await getMany([row]))[0] };
}

/**
 * @param {import('./messageStore').StoreContext} context
 * @param {string} conversationKey
 * @param {string} [anchorMessageId]
 */
export function createThreadView(context, conversationKey, anchorMessageId) {
  const { database, getTimeMs, logFailure } = context;
  const conversationRow = getConversationRow(conversationKey);
  const indexRow = getIndexRow(conversationKey);
  const store = createStore(() => ({
    isLoaded: false,
    conversation: null,
    messages: [],
    firstUnreadMessageId: null,
    hasOlder: false,
    hasNewer: false,
  }));
  let cachedRows = new Map();
  let publishedById = new Map();
  let threadWindow = null;
  let firstUnreadMessageId = null;

  async function findInitialWindow(source) {
    const { reader, expiryPosition } = source;
    const firstUnread = await findEntry(reader, indexRow, {
      min: expiryPosition,
      isUnreadOnly: true,
    });
    firstUnreadMessageId = firstUnread?.id ?? null;
    const anchorMessage = anchorMessageId
      ? await reader.get(getMessageRow(anchorMessageId))
      : null;
    const anchor = anchorMessage ?? firstUnread;
    return anchor ? findWindowAround(source, anchor) : findNewestWindow(source);
  }

  /** Returns the published object unless the message has changed. */
  function getStableMessage(row, entry) {
    const published = publishedById.get(entry.id);
    if (published?.row === row && published.unreadCount === entry.unreadCount) {
      return published.message;
    }
    const message = decodeMessage(row, entry);
    return published && isSameJson(published.message, message)
      ? published.message
      : message;
  }

  async function loadMessages(reader, entries) {
    const rows = await reader.getMany(
      entries.map(({ id }) => getMessageRow(id)),
    );
    const loadedById = new Map();
    entries.forEach((entry, index) => {
      const row = rows[index];
      if (row) {
        const { id, unreadCount } = entry;
        const message = getStableMessage(row, entry);
        loadedById.set(id, { row, unreadCount, message });
      }
    });
    publishedById = loadedById;
    return [...loadedById.values()].map(({ message }) => message);
  }

  function publishState({ conversation, messages, hasOlder, hasNewer }) {
    const state = store.getState();
    const newState = {
      isLoaded: true,
      conversation: isSameJson(state.conversation, conversation)
        ? state.conversation
        : conversation,
      messages: shallow(state.messages, messages) ? state.messages : messages,
      firstUnreadMessageId,
      hasOlder,
      hasNewer,
    };
    if (!shallow(state, newState)) {
      store.setState(newState);
    }
  }

  async function loadState(transaction, moveWindow) {
    // A cached root could refer to pages that another tab has just replaced.
    const [record, root] = await transaction.getMany([
      conversationRow,
      indexRow,
    ]);
    cachedRows.set(conversationRow, record).set(indexRow, root);
    const timeMs = getTimeMs();
    const reader = createCachingReader(transaction, cachedRows);
    const expiryPosition = getExpiryPosition(timeMs);
    const source = { reader, indexRow, expiryPosition };

    threadWindow ??= await findInitialWindow(source);
    threadWindow = (await moveWindow?.(source, threadWindow)) ?? threadWindow;
    let contents = await readWindow(source, threadWindow);
    const { entries, hasOlder, hasNewer } = contents;
    if (entries.length === 0 && (hasOlder || hasNewer)) {
      const newestWindow = await findNewestWindow(source);
      contents = await readWindow(source, newestWindow);
      // An emptied conversation keeps its window for a possible undo.
      threadWindow = contents.entries.length > 0 ? newestWindow : threadWindow;
    }
    publishState({
      ...contents,
      conversation: getVisibleConversation(record, timeMs),
      messages: await loadMessages(reader, contents.entries),
    });
  }

  function loadWindow(moveWindow) {
    return database.runTransaction(transaction =>
      loadState(transaction, moveWindow),
    );
  }

  function reloadThread() {
    cachedRows = new Map();
    return loadWindow();
  }

  function applyCommit(changes) {
    const conversationId = store.getState().conversation?.id;
    let isAffected = changes.has(conversationRow);
    changes.forEach((value, row) => {
      const isOwnMessage =
        conversationId && value?.conversationId === conversationId;
      if (isOwnMessage || cachedRows.has(row)) {
        cachedRows.set(row, value);
        isAffected = true;
      }
    });
    if (isAffected) {
      loadWindow().catch(logFailure);
    }
  }

  return {
    store,
    loadOlder: () => loadWindow(extendOlder),
    loadNewer: () => loadWindow(extendNewer),
    loadNewest: () => loadWindow(findNewestWindow),
    reloadThread,
    applyCommit,
  };
}
