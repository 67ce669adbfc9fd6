import { createFakeClock } from '../../../dev/fakes/fakeClock';
import { createFakeLogger } from '../../../dev/fakes/fakeLogger';
import { createFakeSecureStorage } from '../../../dev/fakes/fakeSecureStorage';
import { createFakeStorage } from '../../../dev/fakes/fakeStorage';
import { createFakeVisibility } from '../../../dev/fakes/fakeVisibility';
import { RETENTION_MS } from '../../../src/protocol/limits';
import { createMessageStore } from '../../../src/receiver/store/messageStore';
import { openDatabase } from '../../../src/storage/database';
import { DAY_MS } from '../../../src/utils/durations';
import { registerTeardown } from '../../support/teardown';

export const NOW_MS = 1_800_000_000_000;
export const BASE_TIME_MS = NOW_MS - DAY_MS;
export const FIRST_ADDRESS = '+923001234567';
export const SECOND_ADDRESS = '+923007654321';

/** AsyncStorage on iOS writes a longer row to a file of its own. */
export const IOS_INLINE_ROW_LENGTH = 1024;

export const createRange = (count, start = 0) =>
  Array.from({ length: count }, (_, index) => start + index);

export const getMessageId = seq =>
  `00000000-0000-4000-8000-${String(seq).padStart(12, '0')}`;

export const listIds = items => items.map(({ id }) => id);
export const listSeqs = messages => messages.map(({ seq }) => seq);

/** By default, an unread inbound message that sorts by `seq`. */
export function createMessage(seq, fields = {}) {
  const {
    conversationId = FIRST_ADDRESS,
    createdAt = BASE_TIME_MS + seq,
    direction = 'in',
  } = fields;
  return {
    id: getMessageId(seq),
    conversationId,
    direction,
    address: conversationId,
    body: `Message ${seq}`,
    simSlot: 1,
    subscriptionId: 1,
    createdAt,
    seq,
    expiresAt: createdAt + RETENTION_MS,
    status: direction === 'in' ? 'received' : 'queued',
    read: direction === 'out',
    detectedCode: null,
    ...fields,
  };
}

export function createMessages(count, { firstSeq = 0, ...fields } = {}) {
  return createRange(count, firstSeq).map(seq => createMessage(seq, fields));
}

/** Resolves with the first state of a zustand `store` that satisfies `predicate`. */
export function waitForState(store, predicate) {
  return new Promise(resolve => {
    const checkState = () => {
      if (predicate(store.getState())) {
        unsubscribe();
        resolve(store.getState());
      }
    };
    const unsubscribe = store.subscribe(checkState);
    checkState();
  });
}

/** Opens a message store on a real database. Server time moves only with `advanceTime`. */
export async function openHarness({
  storage = createFakeStorage(),
  secureStorage = createFakeSecureStorage(),
  time = { nowMs: NOW_MS },
} = {}) {
  const clock = createFakeClock();
  const logger = createFakeLogger();
  const database = await openDatabase(
    {
      storage,
      secureStorage,
      logger,
      clock,
      visibility: createFakeVisibility(),
    },
    () => {},
  );
  const getTimeMs = () => time.nowMs;
  const store = createMessageStore({ database, clock, getTimeMs, logger });
  const bindTransaction =
    operation =>
    (...parameters) =>
      database.runTransaction(transaction =>
        operation(transaction, ...parameters),
      );

  function closeHarness() {
    store.close();
    database.close();
  }
  registerTeardown(closeHarness);

  async function openThread(conversationId = FIRST_ADDRESS, options) {
    const conversationKey = store.getConversationKey(conversationId);
    const thread = store.openThread(conversationKey, options);
    await waitForState(thread.store, state => state.isLoaded);
    return thread;
  }

  async function listMessages(conversationId) {
    const thread = await openThread(conversationId);
    while (thread.store.getState().hasOlder) {
      await thread.loadOlder();
    }
    while (thread.store.getState().hasNewer) {
      await thread.loadNewer();
    }
    thread.close();
    return thread.store.getState().messages;
  }

  async function loadInbox() {
    await store.loadViews();
    const state = await waitForState(store.inbox, inbox => inbox.isComplete);
    return state.conversations;
  }

  /** Resolves with every progress report of a complete search. */
  function collectSearchProgress(query) {
    const reports = [];
    return new Promise(resolve => {
      store.searchMessages(query, progress => {
        reports.push(progress);
        if (progress.isComplete) {
          resolve(reports);
        }
      });
    });
  }

  return {
    store,
    storage,
    logger,
    closeHarness,
    openThread,
    listMessages,
    loadInbox,
    collectSearchProgress,
    runSearch: async query => (await collectSearchProgress(query)).at(-1),
    addMessages: (messages, displayName = null) =>
      bindTransaction(store.addMessages)(
        messages.map(message => ({ message, displayName })),
      ),
    getMessage: bindTransaction(store.getMessage),
    updateMessage: bindTransaction(store.updateMessage),
    setDisplayName: bindTransaction(store.setDisplayName),
    markRead: bindTransaction(store.markRead),
    purgeExpired: () => store.purgeExpired(time.nowMs),
    /** Resolves after every transaction that is already queued. */
    flushTransactions: () => database.runTransaction(async () => {}),
    advanceTime(durationMs) {
      time.nowMs += durationMs;
      clock.advanceTime(durationMs);
    },
    /** Returns every record of the store, decrypted, as one JSON string. */
    dumpRecords: () =>
      database.runTransaction(async ({ getMany, listKeys }) =>
        JSON.stringify(await getMany(await listKeys('messages/'))),
      ),
    openTab: () =>
      openHarness({ storage: storage.openConnection(), secureStorage, time }),
    /** Opens a copy of the rows, as a restart after a kill would find them. */
    openCopy: () =>
      openHarness({
        storage: createFakeStorage(storage.dumpRows()),
        secureStorage,
        time: { ...time },
      }),
  };
}

export async function openHarnessWith(messages, displayName) {
  const harness = await openHarness();
  await harness.addMessages(messages, displayName);
  return harness;
}
