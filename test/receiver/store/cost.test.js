import { RETENTION_MS } from '../../../src/protocol/limits';
import { SEARCH_CACHE_LIFETIME_MS } from '../../../src/receiver/store/search';
import {
  LARGE_INBOX,
  SMALL_INBOX,
  createSampleMessage,
  fillInbox,
  getSampleAddress,
} from './sampleInbox';
import {
  FIRST_ADDRESS,
  IOS_INLINE_ROW_LENGTH,
  createMessage,
  createMessages,
  createRange,
  openHarness,
  openHarnessWith,
} from './storeHarness';

const MAX_RATIO = 1.5;

const sumLengths = values =>
  values.reduce((total, value) => total + (value?.length ?? 0), 0);

/** Counts the storage calls, rows and characters of `operation`. */
async function measureCost({ storage }, operation) {
  const [reads, writes, removals, scans] = [
    'getMany',
    'setMany',
    'removeMany',
    'listKeys',
  ].map(name => jest.spyOn(storage, name).mock);
  await operation();
  const readRows = (
    await Promise.all(reads.results.map(({ value }) => value))
  ).flat();
  const writtenRows = writes.calls.flatMap(([entries]) =>
    entries.map(([, row]) => row),
  );
  return {
    callCount: sumLengths([reads.calls, writes.calls, removals.calls]),
    scanCount: scans.calls.length,
    readRowCount: readRows.length,
    readLength: sumLengths(readRows),
    writtenRowCount: writtenRows.length,
    writtenLength: sumLengths(writtenRows),
  };
}

describe('with 30,000 messages against 1,000', () => {
  let smallHarness;
  let largeHarness;

  beforeAll(async () => {
    smallHarness = await openHarness();
    largeHarness = await openHarness();
    await fillInbox(smallHarness, SMALL_INBOX);
    await fillInbox(largeHarness, LARGE_INBOX);
  }, 180_000);

  async function measureCopy(harness, operation) {
    const copy = await harness.openCopy();
    const cost = await measureCost(copy, () => operation(copy));
    copy.closeHarness();
    return cost;
  }

  const createInserts = getConversationIndex => async harness => {
    for (const seq of createRange(48, 30_000)) {
      await harness.addMessages([
        createSampleMessage(seq, getConversationIndex(seq)),
      ]);
    }
  };

  test.each([
    ['opening the Inbox', harness => harness.store.loadViews()],
    [
      'opening the longest conversation',
      harness => harness.openThread(getSampleAddress(0)),
    ],
    ['storing in the longest conversation', createInserts(() => 0)],
    ['storing in other conversations', createInserts(seq => 1 + (seq % 8))],
    ['storing in new conversations', createInserts(seq => seq)],
  ])('%s has a bounded storage cost', async (_, operation) => {
    const smallCost = await measureCopy(smallHarness, operation);
    const largeCost = await measureCopy(largeHarness, operation);

    const getRatio = getValue => getValue(largeCost) / getValue(smallCost);
    expect(largeCost.scanCount).toBe(0);
    expect(getRatio(cost => cost.callCount)).toBeLessThan(MAX_RATIO);
    expect(
      getRatio(cost => cost.readRowCount + cost.writtenRowCount),
    ).toBeLessThan(MAX_RATIO);
    expect(getRatio(cost => cost.readLength + cost.writtenLength)).toBeLessThan(
      MAX_RATIO,
    );
  });

  test('keeps every row under 4,096 characters', () => {
    const rows = Object.values(largeHarness.storage.dumpRows());

    expect(rows.filter(row => row.length >= 4096)).toHaveLength(0);
  });
});

test('stores a message with one read and one write', async () => {
  const harness = await openHarnessWith(createMessages(100));

  const cost = await measureCost(harness, () =>
    harness.addMessages([createMessage(100)]),
  );

  expect(cost.callCount).toBe(2);
});

describe('with 50 conversations', () => {
  async function openSmallInbox() {
    const harness = await openHarness();
    await fillInbox(harness, SMALL_INBOX);
    return harness;
  }

  test('stores 500 messages with two reads, one write and one removal', async () => {
    const harness = await openSmallInbox();
    const messages = createRange(500, 1000).map(seq =>
      createSampleMessage(seq, seq % 60),
    );

    const cost = await measureCost(harness, () =>
      harness.addMessages(messages),
    );

    expect(cost.callCount).toBe(4);
  });

  test('purges with fewer than two storage calls per conversation', async () => {
    const harness = await openSmallInbox();
    harness.advanceTime(RETENTION_MS);

    const cost = await measureCost(harness, harness.purgeExpired);

    expect(cost.callCount).toBeLessThan(2 * SMALL_INBOX.conversationCount);
  });
});

describe('a search', () => {
  const measureSearch = (harness, query) =>
    measureCost(harness, () => harness.runSearch(query));

  test('stops reading at the result limit', async () => {
    const harness = await openHarnessWith(createMessages(1000));

    const cost = await measureSearch(harness, 'message');

    expect(cost.readRowCount).toBeLessThan(700);
  });

  test('reads only its matches after an earlier search', async () => {
    const harness = await openHarnessWith(createMessages(300));
    await harness.runSearch('absent');

    const cost = await measureSearch(harness, 'message 123');

    expect(cost.readRowCount).toBe(1);
  });

  test('reads every message again after the cache has expired', async () => {
    const harness = await openHarnessWith(createMessages(300));
    await harness.runSearch('absent');
    harness.advanceTime(SEARCH_CACHE_LIFETIME_MS);

    const cost = await measureSearch(harness, 'absent');

    expect(cost.readRowCount).toBeGreaterThan(300);
  });
});

test('marks 3,000 messages read by writing two rows', async () => {
  const harness = await openHarnessWith(createMessages(3000));

  const cost = await measureCost(harness, () =>
    harness.markRead(FIRST_ADDRESS),
  );

  expect(cost.writtenRowCount).toBe(2);
});

test('opens 3,000 unread messages by reading at most 30 rows', async () => {
  const harness = await openHarnessWith(createMessages(3000));

  const cost = await measureCost(harness, () => harness.openThread());

  expect(cost.readRowCount).toBeLessThanOrEqual(30);
});

test('purges by reading three rows when nothing has expired', async () => {
  const harness = await openHarnessWith(createMessages(100));
  await harness.purgeExpired();

  const cost = await measureCost(harness, harness.purgeExpired);

  expect(cost).toMatchObject({
    readRowCount: 3,
    writtenRowCount: 0,
    scanCount: 0,
  });
});

test('keeps an index root short enough for iOS to write it atomically', async () => {
  const harness = await openHarnessWith(createMessages(2000));
  const [rootRow] = await harness.storage.listKeys('messages/index/');
  const lengths = [];

  for (const index of createRange(10, 2000)) {
    await harness.addMessages([
      createMessage(index, { seq: Number.MAX_SAFE_INTEGER }),
    ]);
    lengths.push(sumLengths(await harness.storage.getMany([rootRow])));
  }

  expect(Math.max(...lengths)).toBeLessThanOrEqual(IOS_INLINE_ROW_LENGTH);
});
