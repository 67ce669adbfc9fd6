import { RETENTION_MS } from '../../../src/protocol/limits';
import {
  FIRST_ADDRESS,
  NOW_MS,
  SECOND_ADDRESS,
  createMessage,
  createMessages,
  getMessageId,
  listSeqs,
  openHarness,
  openHarnessWith,
} from './storeHarness';

const loadConversation = ({ store }) => store.loadConversation(FIRST_ADDRESS);

describe('addMessages', () => {
  test('creates a conversation from its first message', async () => {
    const message = createMessage(0, {
      body: 'Code 482913',
      detectedCode: '482913',
      simSlot: 2,
    });

    const harness = await openHarnessWith([message], 'Bank');

    expect(await loadConversation(harness)).toEqual({
      id: FIRST_ADDRESS,
      address: FIRST_ADDRESS,
      displayName: 'Bank',
      unreadCount: 1,
      lastMessageAt: message.createdAt,
      lastInboundSlot: 2,
      lastMessage: {
        id: message.id,
        direction: 'in',
        status: 'received',
        snippet: 'Code 482913',
        detectedCode: '482913',
      },
      draft: '',
      isPinned: false,
      isMuted: false,
      isArchived: false,
      isMarkedUnread: false,
    });
  });

  test('returns only the messages whose id was absent', async () => {
    const harness = await openHarnessWith([createMessage(0)]);

    const added = await harness.addMessages(
      [0, 1, 1].map(seq => createMessage(seq)),
    );

    expect(added).toEqual([createMessage(1)]);
  });

  test('leaves a late message unread among read ones', async () => {
    const harness = await openHarnessWith(createMessages(100, { firstSeq: 1 }));
    await harness.markRead(FIRST_ADDRESS);

    await harness.addMessages([createMessage(0)]);

    const messages = await harness.listMessages();
    expect(listSeqs(messages.filter(({ read }) => !read))).toEqual([0]);
  });

  test('takes the address and the slot from the newest inbound message', async () => {
    const harness = await openHarnessWith([
      createMessage(1, { address: '03001234567', simSlot: 2 }),
    ]);

    await harness.addMessages([
      createMessage(0),
      createMessage(2, { direction: 'out' }),
    ]);

    expect(await loadConversation(harness)).toMatchObject({
      address: '03001234567',
      lastInboundSlot: 2,
    });
  });

  test('keeps the name when displayName is null', async () => {
    const harness = await openHarnessWith([createMessage(0)], 'Bank');

    await harness.addMessages([createMessage(1)]);

    expect((await loadConversation(harness)).displayName).toBe('Bank');
  });

  test.each([
    ['un-archives a conversation', { isArchived: true }, { isArchived: false }],
    [
      'leaves a muted conversation archived',
      { isArchived: true, isMuted: true },
      { isArchived: true },
    ],
    ['keeps the draft', { draft: 'Hello' }, { draft: 'Hello' }],
  ])('%s', async (_, changes, expected) => {
    const harness = await openHarnessWith([createMessage(0)]);
    await harness.store.updateConversation(FIRST_ADDRESS, changes);

    await harness.addMessages([
      createMessage(1),
      createMessage(2, { direction: 'out' }),
    ]);

    expect(await loadConversation(harness)).toMatchObject(expected);
  });

  test('truncates the snippet at a code point', async () => {
    const harness = await openHarnessWith([
      createMessage(0, { body: `a${'😀'.repeat(200)}` }),
    ]);

    const { lastMessage } = await loadConversation(harness);

    expect(lastMessage.snippet).toBe(`a${'😀'.repeat(119)}`);
  });

  test('stores no readable address, name or body', async () => {
    const harness = await openHarnessWith(createMessages(10), 'Ayesha Khan');

    expect(JSON.stringify(harness.storage.dumpRows())).not.toMatch(
      /3001234567|Ayesha Khan|Message \d/,
    );
  });
});

describe('updateMessage', () => {
  test('shows a new status in the preview', async () => {
    const harness = await openHarnessWith([
      createMessage(0, { direction: 'out' }),
    ]);

    await harness.updateMessage(getMessageId(0), { status: 'delivered' });

    expect((await loadConversation(harness)).lastMessage.status).toBe(
      'delivered',
    );
  });

  test('moves a message whose createdAt changes', async () => {
    const harness = await openHarnessWith(createMessages(50));

    await harness.updateMessage(getMessageId(0), { createdAt: NOW_MS });

    expect((await harness.listMessages()).at(-1)).toEqual({
      ...createMessage(0),
      createdAt: NOW_MS,
      expiresAt: NOW_MS + RETENTION_MS,
    });
  });

  test('ignores an absent message', async () => {
    const harness = await openHarness();

    await harness.updateMessage(getMessageId(0), { status: 'sent' });

    expect(await harness.dumpRecords()).toBe('[]');
  });
});

describe('markRead', () => {
  test('returns the newest message that it changed', async () => {
    const harness = await openHarnessWith([
      ...createMessages(2),
      createMessage(2, { direction: 'out' }),
    ]);

    expect(await harness.markRead(FIRST_ADDRESS)).toEqual(
      createMessage(1, { read: true }),
    );
  });

  test('stops at throughMessageId', async () => {
    const harness = await openHarnessWith(createMessages(100));

    await harness.markRead(FIRST_ADDRESS, getMessageId(39));

    expect((await loadConversation(harness)).unreadCount).toBe(60);
  });

  test.each([
    ['is absent', 2],
    ['belongs to another conversation', 1],
  ])('changes nothing when throughMessageId %s', async (_, seq) => {
    const harness = await openHarnessWith([
      createMessage(0),
      createMessage(1, { conversationId: SECOND_ADDRESS }),
    ]);

    await harness.markRead(FIRST_ADDRESS, getMessageId(seq));

    expect((await loadConversation(harness)).unreadCount).toBe(1);
  });

  test.each([
    ['clears isMarkedUnread without throughMessageId', undefined, false],
    ['keeps isMarkedUnread with throughMessageId', getMessageId(0), true],
  ])('%s', async (_, throughMessageId, expected) => {
    const harness = await openHarnessWith([createMessage(0)]);
    await harness.store.updateConversation(FIRST_ADDRESS, {
      isMarkedUnread: true,
    });

    await harness.markRead(FIRST_ADDRESS, throughMessageId);

    expect((await loadConversation(harness)).isMarkedUnread).toBe(expected);
  });
});

test('setDisplayName renames a conversation', async () => {
  const harness = await openHarnessWith([createMessage(0)], 'Bank');

  await harness.setDisplayName(FIRST_ADDRESS, 'My bank');

  expect((await loadConversation(harness)).displayName).toBe('My bank');
});

test('updateConversation ignores an absent conversation', async () => {
  const harness = await openHarness();

  await harness.store.updateConversation(FIRST_ADDRESS, { draft: 'Hello' });

  expect(await harness.dumpRecords()).toBe('[]');
});

test('loadConversationByKey resolves an opaque key', async () => {
  const { store } = await openHarnessWith([createMessage(0)]);

  const conversation = await store.loadConversationByKey(
    store.getConversationKey(FIRST_ADDRESS),
  );

  expect(conversation.id).toBe(FIRST_ADDRESS);
});
