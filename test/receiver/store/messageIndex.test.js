import * as fc from 'fast-check';
import { countUnread, readRoot } from '../../../src/receiver/store/indexPages';
import {
  listEntries,
  markEntriesRead,
  updateIndex,
} from '../../../src/receiver/store/messageIndex';
import { createTransaction } from '../../../src/storage/transaction';
import { createRange, listSeqs } from './storeHarness';

const INDEX_ROW = 'index';

/** Enough for three levels of pages. */
const ENTRY_COUNT = 3000;

const createEntry = seq => ({
  createdAt: 0,
  seq,
  id: `id${seq}`,
  unreadCount: 1,
});

async function createIndex(seqs) {
  const { transaction, changes } = createTransaction({
    readRecords: async keys => keys.map(() => null),
  });
  await updateIndex(transaction, INDEX_ROW, { added: seqs.map(createEntry) });
  return { transaction, changes };
}

async function runSteps(steps) {
  const initialSeqs = createRange(ENTRY_COUNT / 2).map(index => index * 2);
  const { transaction } = await createIndex(initialSeqs);
  const unreadCounts = new Map(initialSeqs.map(seq => [seq, 1]));

  for (const { name, start, count } of steps) {
    const seqs = createRange(count, start);
    if (name === 'add') {
      await updateIndex(transaction, INDEX_ROW, {
        added: seqs.map(createEntry),
      });
      seqs.forEach(seq => unreadCounts.set(seq, 1));
    } else if (name === 'remove') {
      await updateIndex(transaction, INDEX_ROW, {
        removed: seqs.map(createEntry),
      });
      seqs.forEach(seq => unreadCounts.delete(seq));
    } else {
      await markEntriesRead(transaction, INDEX_ROW, createEntry(start));
      unreadCounts.forEach((unreadCount, seq) =>
        unreadCounts.set(seq, seq <= start ? 0 : unreadCount),
      );
    }
  }

  const expected = [...unreadCounts].sort(([left], [right]) => left - right);
  const entries = await listEntries(transaction, INDEX_ROW);
  expect(entries.map(({ seq, unreadCount }) => [seq, unreadCount])).toEqual(
    expected,
  );
  expect(countUnread(await readRoot(transaction, INDEX_ROW))).toBe(
    countUnread(entries),
  );
}

test('agrees with a map after any sequence of edits', async () => {
  const stepArbitrary = fc.record({
    name: fc.constantFrom('add', 'remove', 'markRead'),
    start: fc.nat(ENTRY_COUNT),
    count: fc.constantFrom(1, 5, 40, 1500),
  });

  await fc.assert(fc.asyncProperty(fc.array(stepArbitrary), runSteps), {
    seed: 20270109,
    numRuns: 40,
  });
});

test('lists an inclusive range across pages, newest first', async () => {
  const { transaction } = await createIndex(createRange(ENTRY_COUNT));

  const entries = await listEntries(transaction, INDEX_ROW, {
    min: createEntry(950),
    max: createEntry(1049),
    isNewestFirst: true,
  });

  expect(listSeqs(entries)).toEqual(createRange(100, 950).reverse());
});

test('leaves no page after every entry is removed', async () => {
  const seqs = createRange(ENTRY_COUNT);
  const { transaction, changes } = await createIndex(seqs);

  await updateIndex(transaction, INDEX_ROW, { removed: seqs.map(createEntry) });

  expect([...changes.keys()].filter(row => changes.get(row))).toEqual([
    INDEX_ROW,
  ]);
});
