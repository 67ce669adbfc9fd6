import { createFakeServices } from '../../dev/fakes/fakeServices';
import { openDatabase } from '../../src/storage/database';

const RECORD = { body: 'Your code is 482913' };

const saveRecord = (database, key) =>
  database.runTransaction(transaction => transaction.set(key, RECORD));

async function createFilledDatabase() {
  const services = createFakeServices();
  const onProblem = jest.fn();
  const database = await openDatabase(services, onProblem);
  await saveRecord(database, 'first');
  return { ...services, services, database, onProblem };
}

test('reads a record after reopening', async () => {
  const { services } = await createFilledDatabase();

  const database = await openDatabase(services, jest.fn());

  expect(await database.readRecord('first')).toEqual(RECORD);
});

test('stores no plaintext', async () => {
  const { storage } = await createFilledDatabase();

  const [, ciphertext] = storage.dumpRows().first.split('.');

  expect(atob(ciphertext)).not.toContain(RECORD.body);
});

test('writes nothing when the transaction throws', async () => {
  const { database } = await createFilledDatabase();

  const result = database.runTransaction(transaction => {
    transaction.remove('first');
    throw new Error('aborted');
  });

  await expect(result).rejects.toThrow('aborted');
  expect(await database.readRecord('first')).toEqual(RECORD);
});

test('skips the commit callbacks when the write fails', async () => {
  const { database, storage } = await createFilledDatabase();
  const onCommit = jest.fn();
  storage.failNextWrite();

  const result = database.runTransaction(transaction => {
    transaction.set('second', RECORD);
    transaction.afterCommit(onCommit);
  });

  await expect(result).rejects.toMatchObject({ reason: 'storage_failed' });
  expect(onCommit).not.toHaveBeenCalled();
});

test('treats a row that was moved to another key as corrupt', async () => {
  const { database, onProblem, storage } = await createFilledDatabase();
  await storage.setMany([['second', storage.dumpRows().first]]);

  expect(await database.readRecord('second')).toBeNull();
  expect(onProblem).toHaveBeenCalledWith('corrupt_record');
});

test('reports a commit of another tab', async () => {
  const { database, services, storage } = await createFilledDatabase();
  const otherTab = await openDatabase(
    { ...services, storage: storage.openConnection() },
    jest.fn(),
  );
  const change = new Promise(resolve =>
    otherTab.onRecordChange('second', resolve),
  );

  await saveRecord(database, 'second');

  expect(await change).toEqual(RECORD);
});

test('hashes a record key differently on each device', async () => {
  const first = await createFilledDatabase();
  const second = await createFilledDatabase();

  expect(first.database.hashKey('+12025550119')).not.toBe(
    second.database.hashKey('+12025550119'),
  );
});

test('reads what another tab wrote over a cached record', async () => {
  const { database, services, storage } = await createFilledDatabase();
  const silentStorage = {
    ...storage.openConnection(),
    publishChangedKeys: () => {},
  };
  const otherTab = await openDatabase(
    { ...services, storage: silentStorage },
    jest.fn(),
  );

  await otherTab.runTransaction(transaction => transaction.set('first', 'new'));

  expect(await database.readRecord('first')).toBe('new');
});

test('reads the old record after a failed write', async () => {
  const { database, storage } = await createFilledDatabase();
  storage.failNextWrite();

  await expect(
    database.runTransaction(transaction => transaction.set('first', 'new')),
  ).rejects.toThrow();

  expect(await database.readRecord('first')).toEqual(RECORD);
});

test.each([
  { isVisible: true, expectedOrder: ['timer', 'commit'] },
  { isVisible: false, expectedOrder: ['commit'] },
])(
  'yields in a long transaction only while visible: $isVisible',
  async ({ isVisible, expectedOrder }) => {
    const { clock, database, visibility } = await createFilledDatabase();
    const order = [];
    visibility.setVisible(isVisible);

    await database.runTransaction(transaction => {
      clock.advanceTime(100);
      clock.startTimer(() => order.push('timer'), 0);
      transaction.set('second', RECORD);
      transaction.afterCommit(() => order.push('commit'));
    });

    expect(order).toEqual(expectedOrder);
  },
);
