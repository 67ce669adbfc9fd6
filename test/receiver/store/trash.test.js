import { UNDO_PERIOD_MS } from '../../../src/receiver/store/trash';
import { waitUntil } from '../../support/waitUntil';
import {
  FIRST_ADDRESS,
  createMessage,
  createMessages,
  createRange,
  getMessageId,
  listSeqs,
  openHarness,
  openHarnessWith,
} from './storeHarness';

describe('deleteConversation', () => {
  async function deleteSampleConversation() {
    const harness = await openHarnessWith(createMessages(250), 'Bank');
    const { store } = harness;
    await store.updateConversation(FIRST_ADDRESS, {
      draft: 'Hello',
      isPinned: true,
    });
    const conversation = await store.loadConversation(FIRST_ADDRESS);
    const { undoDeletion } = await store.deleteConversation(FIRST_ADDRESS);
    return { harness, conversation, undoDeletion };
  }

  test('survives a restart', async () => {
    const { harness } = await deleteSampleConversation();

    const restarted = await harness.openCopy();

    expect(await restarted.loadInbox()).toEqual([]);
  });

  test('hides its messages from getMessage', async () => {
    const { harness } = await deleteSampleConversation();

    expect(await harness.getMessage(getMessageId(0))).toBeNull();
  });

  test('can be undone after a purge within the undo period', async () => {
    const { harness, conversation, undoDeletion } =
      await deleteSampleConversation();
    harness.advanceTime(UNDO_PERIOD_MS - 1);
    await harness.purgeExpired();

    await undoDeletion();

    expect(await harness.loadInbox()).toEqual([conversation]);
  });

  test('erases nothing after an undo', async () => {
    const { harness, undoDeletion } = await deleteSampleConversation();
    await undoDeletion();

    harness.advanceTime(UNDO_PERIOD_MS);
    await harness.purgeExpired();

    expect(await harness.listMessages()).toEqual(createMessages(250));
  });

  test('ignores a second undo', async () => {
    const { harness, undoDeletion } = await deleteSampleConversation();

    await Promise.all([undoDeletion(), undoDeletion()]);

    expect(await harness.listMessages()).toHaveLength(250);
  });

  test('merges a message from the undo period on undo', async () => {
    const { harness, undoDeletion } = await deleteSampleConversation();
    await harness.addMessages([createMessage(250)]);

    await undoDeletion();

    expect(listSeqs(await harness.listMessages())).toEqual(createRange(251));
  });

  test('merges the conversation fields on undo', async () => {
    const { harness, undoDeletion } = await deleteSampleConversation();
    await harness.addMessages([createMessage(250, { simSlot: 2 })]);

    await undoDeletion();

    expect(await harness.loadInbox()).toMatchObject([
      {
        displayName: 'Bank',
        draft: 'Hello',
        isPinned: true,
        lastInboundSlot: 2,
        unreadCount: 251,
      },
    ]);
  });

  test('keeps a message from the undo period without an undo', async () => {
    const { harness } = await deleteSampleConversation();
    await harness.addMessages([createMessage(250)]);

    harness.advanceTime(UNDO_PERIOD_MS);
    await harness.purgeExpired();

    expect(listSeqs(await harness.listMessages())).toEqual([250]);
  });

  test('erases its content when the undo period ends', async () => {
    const { harness } = await deleteSampleConversation();
    const listMessageRows = () => harness.storage.listKeys('messages/message/');

    harness.advanceTime(UNDO_PERIOD_MS);
    await waitUntil(async () => (await listMessageRows()).length === 0);

    expect(await harness.dumpRecords()).not.toMatch(
      /Message \d|Bank|Hello|3001234567/,
    );
  });

  test('rejects an undo after the erasure', async () => {
    const { harness, undoDeletion } = await deleteSampleConversation();
    harness.advanceTime(UNDO_PERIOD_MS);
    await harness.purgeExpired();

    await expect(undoDeletion()).rejects.toMatchObject({
      reason: 'undo_expired',
    });
  });
});

describe('deleteMessage', () => {
  test('updates the preview and the unread count', async () => {
    const harness = await openHarnessWith(createMessages(50));

    await harness.store.deleteMessage(getMessageId(49));

    expect(await harness.loadInbox()).toMatchObject([
      { unreadCount: 49, lastMessage: { snippet: 'Message 48' } },
    ]);
  });

  test('removes a conversation with its only message', async () => {
    const harness = await openHarnessWith(createMessages(1));

    await harness.store.deleteMessage(getMessageId(0));

    expect(await harness.loadInbox()).toEqual([]);
  });

  test('restores the removed conversation on undo', async () => {
    const harness = await openHarnessWith(createMessages(1), 'Bank');
    const expected = await harness.loadInbox();
    const { undoDeletion } = await harness.store.deleteMessage(getMessageId(0));

    await undoDeletion();

    expect(await harness.loadInbox()).toEqual(expected);
  });
});

describe('clearMessages', () => {
  test.each([
    ['removes every row of the store', false],
    ['works when storage is full', true],
  ])('%s', async (_, isFull) => {
    const { store, storage } = await openHarnessWith(createMessages(600));
    await store.deleteMessage(getMessageId(0));
    storage.setFull(isFull);

    await store.clearMessages();

    expect(await storage.listKeys('')).toEqual(['formatVersion']);
  });

  test('keeps a message that arrives meanwhile', async () => {
    const harness = await openHarnessWith(createMessages(600));

    await Promise.all([
      harness.store.clearMessages(),
      harness.addMessages([createMessage(600)]),
    ]);

    expect(listSeqs(await harness.listMessages())).toEqual([600]);
  });

  test('commits nothing on an empty store', async () => {
    const { store, storage } = await openHarness();
    const publishChangedKeys = jest.spyOn(storage, 'publishChangedKeys');

    await store.clearMessages();

    expect(publishChangedKeys).not.toHaveBeenCalled();
  });
});
