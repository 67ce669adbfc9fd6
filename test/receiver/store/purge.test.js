import { RETENTION_MS } from '../../../src/protocol/limits';
import { SWEEP_INTERVAL_MS } from '../../../src/receiver/store/sweep';
import { DAY_MS } from '../../../src/utils/durations';
import { createSampleMessage } from './sampleInbox';
import {
  FIRST_ADDRESS,
  NOW_MS,
  SECOND_ADDRESS,
  createMessage,
  createMessages,
  createRange,
  getMessageId,
  openHarnessWith,
} from './storeHarness';

const EXPIRED_TIME_MS = NOW_MS - 31 * DAY_MS;
const OTHER_EXPIRED_MESSAGE = createMessage(9999, {
  conversationId: SECOND_ADDRESS,
  createdAt: EXPIRED_TIME_MS,
});

const listMessageRows = ({ storage }) => storage.listKeys('messages/message/');

async function expireConversation(changes) {
  const harness = await openHarnessWith(createMessages(50), 'Bank');
  await harness.store.updateConversation(FIRST_ADDRESS, changes);
  harness.advanceTime(RETENTION_MS);
  await harness.purgeExpired();
  return harness;
}

test('erases only the expired messages', async () => {
  const harness = await openHarnessWith([
    ...createMessages(450, { createdAt: NOW_MS - RETENTION_MS - 1 }),
    createMessage(450, { createdAt: NOW_MS - RETENTION_MS }),
  ]);

  await harness.purgeExpired();

  expect(await listMessageRows(harness)).toEqual([
    `messages/message/${getMessageId(450)}`,
  ]);
});

test('erases the expired messages of conversations of any length', async () => {
  const messages = createRange(900).map(seq =>
    createSampleMessage(seq, Math.floor(Math.sqrt(seq)), {
      createdAt: seq % 10 === 0 ? NOW_MS : EXPIRED_TIME_MS,
    }),
  );
  const harness = await openHarnessWith(messages);

  await harness.purgeExpired();

  expect((await listMessageRows(harness)).sort()).toEqual(
    messages
      .filter(({ createdAt }) => createdAt === NOW_MS)
      .map(({ id }) => `messages/message/${id}`),
  );
});

test('erases by serverTimeMs, whatever the estimated time', async () => {
  const harness = await openHarnessWith(createMessages(1));
  harness.advanceTime(365 * DAY_MS);

  await harness.store.purgeExpired(NOW_MS);

  expect(await listMessageRows(harness)).toHaveLength(1);
});

test('erases an old message that arrived after the previous purge', async () => {
  const harness = await openHarnessWith(createMessages(1));
  await harness.purgeExpired();
  await harness.addMessages([createMessage(1, { createdAt: EXPIRED_TIME_MS })]);

  await harness.purgeExpired();

  expect(await listMessageRows(harness)).toHaveLength(1);
});

test('leaves no name or address of an expired, pinned conversation', async () => {
  const harness = await expireConversation({ isPinned: true });

  expect(await harness.dumpRecords()).not.toMatch(/Bank|3001234567/);
});

test('leaves no row of an expired conversation', async () => {
  const { storage } = await expireConversation({});

  const rows = await storage.listKeys('messages/');

  expect(rows.filter(row => !/catalog|summary/.test(row))).toEqual([]);
});

test('keeps an expired conversation that has a draft', async () => {
  const harness = await expireConversation({ draft: 'Hello' });

  expect(await harness.loadInbox()).toMatchObject([
    { draft: 'Hello', lastMessage: null, unreadCount: 0 },
  ]);
});

test('removes an expired conversation when its draft is cleared', async () => {
  const harness = await expireConversation({ draft: 'Hello' });

  await harness.store.updateConversation(FIRST_ADDRESS, { draft: '' });

  expect(await harness.dumpRecords()).not.toMatch(/Bank|3001234567/);
});

test("applies an expired conversation's pin and mute to its next message", async () => {
  const preferences = { isPinned: true, isMuted: true };
  const harness = await expireConversation(preferences);

  await harness.addMessages([
    createMessage(50, { createdAt: NOW_MS + RETENTION_MS }),
  ]);

  expect(await harness.loadInbox()).toMatchObject([preferences]);
});

describe('sweep', () => {
  test('erases the rows that a corrupt index orphaned', async () => {
    const harness = await openHarnessWith([
      ...createMessages(100),
      OTHER_EXPIRED_MESSAGE,
    ]);
    await harness.purgeExpired();
    const [indexRow] = await harness.storage.listKeys('messages/index/');
    harness.storage.corruptRow(indexRow);
    await harness.addMessages([createMessage(100)]);

    harness.advanceTime(SWEEP_INTERVAL_MS);
    await harness.purgeExpired();

    expect(await listMessageRows(harness)).toEqual([
      `messages/message/${getMessageId(100)}`,
    ]);
  });

  test('keeps the rows of a deletion that can still be undone', async () => {
    const harness = await openHarnessWith([
      ...createMessages(100),
      OTHER_EXPIRED_MESSAGE,
    ]);
    const { undoDeletion } =
      await harness.store.deleteConversation(FIRST_ADDRESS);

    await harness.purgeExpired();
    await undoDeletion();

    expect(await harness.listMessages()).toHaveLength(100);
  });

  test('keeps the rows of an index that changes meanwhile', async () => {
    const harness = await openHarnessWith([
      ...createMessages(500),
      OTHER_EXPIRED_MESSAGE,
    ]);

    const purge = harness.purgeExpired();
    for (const message of createMessages(100, { firstSeq: 500 })) {
      await harness.addMessages([message]);
    }
    await purge;

    expect(await harness.listMessages()).toEqual(createMessages(600));
  });
});
