import { RETENTION_MS } from '../../../src/protocol/limits';
import { MAX_SEARCH_RESULT_COUNT } from '../../../src/receiver/store/search';
import { HOUR_MS } from '../../../src/utils/durations';
import { getSampleAddress } from './sampleInbox';
import {
  BASE_TIME_MS,
  FIRST_ADDRESS,
  NOW_MS,
  createMessage,
  createMessages,
  createRange,
  getMessageId,
  listIds,
  openHarnessWith,
} from './storeHarness';

const findIds = async (harness, query) =>
  listIds((await harness.runSearch(query)).messages);

/** One message an hour, in three conversations by turns. */
const createInterleavedMessages = count =>
  createRange(count).map(seq =>
    createMessage(seq, {
      conversationId: getSampleAddress(seq % 3),
      createdAt: NOW_MS - (count - seq) * HOUR_MS,
    }),
  );

test.each([
  ['case', 'PARCEL', 'Your parcel'],
  ['accents', 'codigo', 'Tu código'],
  ['digit script', '4829', 'رمزك ٤٨٢٩١٣'],
  ['digit groups', '482913', 'Code 482 913'],
  ['white space', ' your  parcel ', 'Your\nparcel'],
])('ignores %s', async (_, query, body) => {
  const { id, createdAt } = createMessage(1);
  const harness = await openHarnessWith([
    createMessage(0),
    createMessage(1, { body }),
  ]);

  expect((await harness.runSearch(query)).messages).toEqual([
    { id, conversationId: FIRST_ADDRESS, body, createdAt },
  ]);
});

test('matches nothing for a blank query', async () => {
  const harness = await openHarnessWith(createMessages(1));

  expect(await findIds(harness, ' ')).toEqual([]);
});

test('skips an expired message', async () => {
  const harness = await openHarnessWith([
    createMessage(0, { createdAt: BASE_TIME_MS - RETENTION_MS }),
    createMessage(1),
  ]);

  expect(await findIds(harness, 'message')).toEqual([getMessageId(1)]);
});

test('skips a corrupt message', async () => {
  const harness = await openHarnessWith(createMessages(2));

  harness.storage.corruptRow(`messages/message/${getMessageId(1)}`);

  expect(await findIds(harness, 'message')).toEqual([getMessageId(0)]);
});

test('truncates to the newest matches of all conversations', async () => {
  const messages = createInterleavedMessages(600);
  const harness = await openHarnessWith(messages);

  expect(await findIds(harness, 'message')).toEqual(
    listIds(messages.slice(-MAX_SEARCH_RESULT_COUNT).reverse()),
  );
});

test.each([
  [MAX_SEARCH_RESULT_COUNT, false],
  [MAX_SEARCH_RESULT_COUNT + 1, true],
])('with %d matches, isTruncated is %s', async (count, expected) => {
  const harness = await openHarnessWith(createMessages(count));

  expect((await harness.runSearch('message')).isTruncated).toBe(expected);
});

test('finds the oldest message while new ones replace index pages', async () => {
  const harness = await openHarnessWith(createMessages(500));

  const search = findIds(harness, 'message 0');
  for (const index of createRange(20)) {
    await harness.addMessages(createMessages(7, { firstSeq: 500 + 7 * index }));
  }

  expect(await search).toEqual([getMessageId(0)]);
});

test('reports increasing progress', async () => {
  const harness = await openHarnessWith(createInterleavedMessages(600));

  const reports = await harness.collectSearchProgress('absent');

  const fractions = reports.map(({ fraction }) => fraction);
  expect(fractions.length).toBeGreaterThan(5);
  expect(fractions).toEqual([...fractions].sort((left, right) => left - right));
});

test('reports nothing after cancellation', async () => {
  const harness = await openHarnessWith(createInterleavedMessages(300));
  const onProgress = jest.fn(() => cancelSearch());

  const cancelSearch = harness.store.searchMessages('absent', onProgress);
  await harness.runSearch('absent');

  expect(onProgress).toHaveBeenCalledTimes(1);
});

test('finds each match once after a search that was cancelled halfway', async () => {
  const harness = await openHarnessWith(createInterleavedMessages(300));
  const cancelSearch = harness.store.searchMessages('9', () => cancelSearch());

  expect(await findIds(harness, '99')).toEqual(
    [299, 199, 99].map(getMessageId),
  );
});

describe('after an earlier search', () => {
  let harness;

  beforeEach(async () => {
    harness = await openHarnessWith(createMessages(1));
    await harness.runSearch('message');
  });

  test("finds another tab's new message", async () => {
    const otherTab = await harness.openTab();

    await otherTab.addMessages([createMessage(1)]);
    await harness.flushTransactions();

    expect(await findIds(harness, 'message 1')).toEqual([getMessageId(1)]);
  });

  test('skips a deleted message', async () => {
    await harness.store.deleteMessage(getMessageId(0));

    expect(await findIds(harness, 'message')).toEqual([]);
  });

  test('finds a message whose deletion was undone', async () => {
    const { undoDeletion } =
      await harness.store.deleteConversation(FIRST_ADDRESS);
    await harness.runSearch('message');

    await undoDeletion();

    expect(await findIds(harness, 'message')).toEqual([getMessageId(0)]);
  });

  test('finds a message whose change notice was missed, once the views are reloaded', async () => {
    const otherTab = await harness.openTab();
    jest.spyOn(otherTab.storage, 'publishChangedKeys').mockReturnValue();
    await otherTab.addMessages([createMessage(1, { body: 'Your parcel' })]);

    await harness.loadInbox();

    expect(await findIds(harness, 'parcel')).toEqual([getMessageId(1)]);
  });

  test('finds a message that did not fit in the cache', async () => {
    // U+FDFA folds to 18 characters, so the newest 100 messages fill the cache.
    const body = '\ufdfa'.repeat(5000);
    await harness.addMessages(createMessages(100, { firstSeq: 1, body }));
    await harness.runSearch('message');

    expect(await findIds(harness, 'message')).toEqual([getMessageId(0)]);
  });
});
