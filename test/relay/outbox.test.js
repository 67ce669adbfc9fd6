import { createFakeServices } from '../../dev/fakes/fakeServices';
import { generateKey } from '../../src/protocol/cipher';
import { createLinkContext } from '../../src/relay/linkContext';
import { createOutbox, MAX_BATCH_SIZE } from '../../src/relay/outbox';
import { openDatabase } from '../../src/storage/database';
import { createScope } from '../../src/utils/scope';

const LINK = { role: 'sharer', channelId: 'channel', linkId: 'link' };
const MAX_REQUEST_BYTE_COUNT = 10 * 2 ** 20;

const selectPending = state => state.pendingRanges;

async function openOutbox() {
  const services = createFakeServices();
  const database = await openDatabase(services, jest.fn());
  const core = {
    services,
    database,
    scope: createScope(services),
    serverClock: services.clock,
  };
  const context = createLinkContext(core, LINK, {});
  await database.runTransaction(transaction =>
    context.linkStorage.createRecords(transaction, generateKey()),
  );
  const outbox = createOutbox(context);

  /** Returns the changes of the commit. */
  function addEntries(count, body = 'Hello') {
    return new Promise(resolve =>
      context.runTransaction(async transaction => {
        for (let index = 0; index < count; index += 1) {
          await outbox.addEntry(transaction, 'sms_in', { body });
        }
        transaction.afterCommit(resolve);
      }),
    );
  }

  return { outbox, addEntries };
}

test('limits a batch of small envelopes by their number', async () => {
  const { outbox, addEntries } = await openOutbox();
  await addEntries(MAX_BATCH_SIZE + 1);

  const { entries } = await outbox.readBatch(selectPending);

  expect(entries).toHaveLength(MAX_BATCH_SIZE);
});

test("limits a batch of large envelopes to Firestore's request size", async () => {
  const { outbox, addEntries } = await openOutbox();
  await addEntries(90, 'a'.repeat(90_000));

  const { entries } = await outbox.readBatch(selectPending);

  expect(JSON.stringify(entries).length).toBeLessThan(MAX_REQUEST_BYTE_COUNT);
});

test('finds the same batch in a commit as in storage', async () => {
  const { outbox, addEntries } = await openOutbox();

  const changes = await addEntries(2);

  expect(outbox.findBatchInCommit(changes, selectPending)).toEqual(
    await outbox.readBatch(selectPending),
  );
});

test('finds no batch in a commit while an earlier entry is waiting', async () => {
  const { outbox, addEntries } = await openOutbox();
  await addEntries(1);

  const changes = await addEntries(1);

  expect(outbox.findBatchInCommit(changes, selectPending)).toBeNull();
});
