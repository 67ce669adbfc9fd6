import { RETENTION_MS } from '../../../src/protocol/limits';
import { UNDO_PERIOD_MS } from '../../../src/receiver/store/trash';
import {
  FIRST_ADDRESS,
  IOS_INLINE_ROW_LENGTH,
  NOW_MS,
  SECOND_ADDRESS,
  createMessage,
  createMessages,
  getMessageId,
  openHarnessWith,
} from './storeHarness';

/** Makes message rows and conversation rows longer than the iOS limit. */
const LONG_BODY = '验证码'.repeat(100);
const FIRST_MESSAGES = createMessages(40, { body: LONG_BODY });
const SECOND_MESSAGES = createMessages(10, {
  firstSeq: 100,
  conversationId: SECOND_ADDRESS,
});
const NEW_MESSAGES = createMessages(10, { firstSeq: 200, body: LONG_BODY });

const openSample = () =>
  openHarnessWith([...FIRST_MESSAGES, ...SECOND_MESSAGES]);

/** What each platform can have applied of the write that a kill interrupts. */
const PARTIAL_WRITES = {
  android: { setMany: () => [], removeMany: () => [] },
  ios: {
    setMany: (entries, rows) =>
      entries.filter(
        ([key, row]) =>
          Math.min(row.length, rows[key]?.length ?? 0) > IOS_INLINE_ROW_LENGTH,
      ),
    removeMany: keys => keys.slice(0, keys.length / 2),
  },
};

describe.each(['android', 'ios'])('a kill at any write on %s', platform => {
  function injectKill(storage, killIndex) {
    let writeCount = 0;
    for (const [name, getAppliedPart] of Object.entries(
      PARTIAL_WRITES[platform],
    )) {
      const write = storage[name];
      storage[name] = async items => {
        writeCount += 1;
        if (writeCount <= killIndex) {
          return write(items);
        }
        if (writeCount === killIndex + 1) {
          await write(getAppliedPart(items, storage.dumpRows()));
        }
        throw new Error(`killed at write ${killIndex}`);
      };
    }
    return () => writeCount > killIndex;
  }

  /** Returns a restarted store for each write of `operation`, and one for no kill. */
  async function listRestarts(operation) {
    const sample = await openSample();
    const restarts = [];
    let isKilled;
    do {
      const harness = await sample.openCopy();
      isKilled = injectKill(harness.storage, restarts.length);
      await operation(harness).catch(error =>
        expect(error.reason).toBe('storage_failed'),
      );
      harness.closeHarness();
      restarts.push(await harness.openCopy());
    } while (isKilled());
    return restarts;
  }

  const addNewMessages = harness => harness.addMessages(NEW_MESSAGES);

  async function deleteAndErase(harness) {
    await harness.store.deleteConversation(FIRST_ADDRESS);
    harness.advanceTime(UNDO_PERIOD_MS);
    await harness.purgeExpired();
  }

  test.each([
    ['addMessages', addNewMessages],
    ['markRead', harness => harness.markRead(FIRST_ADDRESS, getMessageId(9))],
    ['deleteMessage', ({ store }) => store.deleteMessage(getMessageId(39))],
    ['deleteConversation', deleteAndErase],
  ])(
    'of %s leaves an Inbox that agrees with the threads',
    async (_, operation) => {
      for (const harness of await listRestarts(operation)) {
        for (const conversation of await harness.loadInbox()) {
          const messages = await harness.listMessages(conversation.id);
          expect(conversation).toMatchObject({
            unreadCount: messages.filter(({ read }) => !read).length,
            lastMessage: { id: messages.at(-1).id },
          });
        }
      }
    },
  );

  test('of addMessages is repaired by repeating it', async () => {
    for (const harness of await listRestarts(addNewMessages)) {
      await addNewMessages(harness);

      expect(await harness.listMessages()).toEqual([
        ...FIRST_MESSAGES,
        ...NEW_MESSAGES,
      ]);
    }
  });

  test('of a move is repaired by repeating it', async () => {
    const moveMessage = harness =>
      harness.updateMessage(getMessageId(0), { createdAt: NOW_MS });
    for (const harness of await listRestarts(moveMessage)) {
      await moveMessage(harness);

      expect(await harness.listMessages()).toEqual([
        ...FIRST_MESSAGES.slice(1),
        createMessage(0, { body: LONG_BODY, createdAt: NOW_MS }),
      ]);
    }
  });

  test('of a deletion leaves no hidden body after the next purge', async () => {
    for (const harness of await listRestarts(deleteAndErase)) {
      harness.advanceTime(UNDO_PERIOD_MS);
      await harness.purgeExpired();

      const visibleCount =
        (await harness.listMessages()).length + SECOND_MESSAGES.length;
      expect(await harness.storage.listKeys('messages/message/')).toHaveLength(
        visibleCount,
      );
    }
  });

  test('of a purge leaves no content after the next purge', async () => {
    const expireAll = harness => {
      harness.advanceTime(RETENTION_MS);
      return harness.purgeExpired();
    };
    for (const harness of await listRestarts(expireAll)) {
      await harness.purgeExpired();

      expect(await harness.dumpRecords()).not.toMatch(/body|snippet|\+92/);
    }
  });

  test('of clearMessages after the first is completed on opening', async () => {
    const [, ...restarts] = await listRestarts(({ store }) =>
      store.clearMessages(),
    );
    for (const harness of restarts) {
      await harness.loadInbox();

      expect(await harness.dumpRecords()).toBe('[]');
    }
  });

  test('of clearMessages loses no message that is stored afterwards', async () => {
    const [, ...restarts] = await listRestarts(({ store }) =>
      store.clearMessages(),
    );
    for (const harness of restarts) {
      await addNewMessages(harness);
      await harness.loadInbox();

      expect(await harness.listMessages()).toEqual(NEW_MESSAGES);
    }
  });
});

test('publishes nothing of a failed write', async () => {
  const harness = await openSample();
  const conversations = await harness.loadInbox();
  harness.storage.failNextWrite();

  await expect(harness.addMessages(NEW_MESSAGES)).rejects.toMatchObject({
    reason: 'storage_failed',
  });

  expect(harness.store.inbox.getState().conversations).toBe(conversations);
});

describe('one corrupt row', () => {
  /** Returns a store for each row that is shared or belongs to the first conversation. */
  async function listCorruptCopies() {
    const sample = await openHarnessWith(SECOND_MESSAGES);
    const secondRows = (await sample.storage.listKeys('messages/')).filter(
      row => !/catalog|summary/.test(row),
    );
    await sample.addMessages(createMessages(9));
    await sample.store.deleteMessage(getMessageId(0));
    const rows = await sample.storage.listKeys('messages/');
    return Promise.all(
      rows
        .filter(row => !secondRows.includes(row))
        .map(async row => {
          const harness = await sample.openCopy();
          harness.storage.corruptRow(row);
          return harness;
        }),
    );
  }

  test('leaves another conversation in the Inbox', async () => {
    for (const harness of await listCorruptCopies()) {
      expect((await harness.loadInbox())[0]).toMatchObject({
        id: SECOND_ADDRESS,
        unreadCount: 10,
      });
    }
  });

  test("leaves another conversation's messages readable after a purge", async () => {
    for (const harness of await listCorruptCopies()) {
      harness.advanceTime(UNDO_PERIOD_MS);
      await harness.purgeExpired();

      expect(await harness.listMessages(SECOND_ADDRESS)).toEqual(
        SECOND_MESSAGES,
      );
    }
  });

  test('does not prevent storing in its own conversation', async () => {
    for (const harness of await listCorruptCopies()) {
      await harness.addMessages(NEW_MESSAGES);

      expect((await harness.listMessages()).slice(-10)).toEqual(NEW_MESSAGES);
    }
  });

  test('keeps no content past its expiry', async () => {
    for (const harness of await listCorruptCopies()) {
      harness.advanceTime(RETENTION_MS);
      await harness.purgeExpired();

      expect(await harness.dumpRecords()).not.toMatch(/body|snippet|\+92/);
    }
  });

  test('of a conversation is rebuilt from its messages', async () => {
    const harness = await (
      await openHarnessWith(createMessages(40))
    ).openCopy();
    const [row] = await harness.storage.listKeys('messages/conversation/');

    harness.storage.corruptRow(row);

    expect(await harness.loadInbox()).toMatchObject([
      { id: FIRST_ADDRESS, unreadCount: 40 },
    ]);
  });
});
