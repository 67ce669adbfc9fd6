import { RETENTION_MS } from '../../../src/protocol/limits';
import { MAX_SEARCH_RESULT_COUNT } from '../../../src/receiver/store/search';
import { getSampleAddress } from './sampleInbox';
import {
  BASE_TIME_MS,
  createMessage,
  createMessages,
  createRange,
  getMessageId,
  listSeqs,
  openHarnessWith,
} from './storeHarness';

function collectProgress({ store }, query) {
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

const runSearch = async (harness, query) =>
  (await collectProgress(harness, query)).at(-1);

const createInterleavedMessages = count =>
  createRange(count).map(seq =>
    createMessage(seq, { conversationId: getSampleAddress(seq % 3) }),
  );

test.each([
  ['case', 'PARCEL', 'Your parcel'],
  ['accents', 'codigo', 'Tu código'],
  ['digit script', '4829', 'رمزك ٤٨٢٩١٣'],
  ['surrounding spaces', ' parcel ', 'parcel'],
])('ignores %s', async (_, query, body) => {
  const match = createMessage(1, { body });
  const harness = await openHarnessWith([createMessage(0), match]);

  expect((await runSearch(harness, query)).messages).toEqual([match]);
});

test('matches nothing for a blank query', async () => {
  const harness = await openHarnessWith(createMessages(1));

  expect((await runSearch(harness, ' ')).messages).toEqual([]);
});

test('skips deleted and expired messages', async () => {
  const harness = await openHarnessWith([
    ...createMessages(2),
    createMessage(2, { createdAt: BASE_TIME_MS - RETENTION_MS }),
  ]);
  await harness.store.deleteMessage(getMessageId(0));

  expect(listSeqs((await runSearch(harness, 'message')).messages)).toEqual([1]);
});

test('truncates to the newest matches of all conversations', async () => {
  const messages = createInterleavedMessages(600);
  const harness = await openHarnessWith(messages);

  expect(await runSearch(harness, 'message')).toMatchObject({
    messages: messages.slice(-MAX_SEARCH_RESULT_COUNT).reverse(),
    isTruncated: true,
  });
});

test('is not truncated with exactly the limit of matches', async () => {
  const harness = await openHarnessWith(
    createMessages(MAX_SEARCH_RESULT_COUNT),
  );

  expect((await runSearch(harness, 'message')).isTruncated).toBe(false);
});

test('reports increasing progress', async () => {
  const harness = await openHarnessWith(createInterleavedMessages(600));

  const reports = await collectProgress(harness, 'absent');

  const fractions = reports.map(({ fraction }) => fraction);
  expect(fractions.length).toBeGreaterThan(5);
  expect(fractions).toEqual([...fractions].sort((left, right) => left - right));
});

test('reports nothing after cancellation', async () => {
  const harness = await openHarnessWith(createMessages(300));
  const onProgress = jest.fn(() => cancelSearch());

  const cancelSearch = harness.store.searchMessages('absent', onProgress);
  await runSearch(harness, 'absent');

  expect(onProgress).toHaveBeenCalledTimes(1);
});
