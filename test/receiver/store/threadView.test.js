import { RETENTION_MS } from '../../../src/protocol/limits';
import {
  BASE_TIME_MS,
  FIRST_ADDRESS,
  NOW_MS,
  createMessage,
  createMessages,
  createRange,
  getMessageId,
  listSeqs,
  openHarnessWith,
} from './storeHarness';

async function openThreadWith(messages, options) {
  const harness = await openHarnessWith(messages);
  const thread = await harness.openThread(FIRST_ADDRESS, options);
  async function getState() {
    // Another tab's commit takes one transaction to read and one to publish.
    await harness.flushTransactions();
    await harness.flushTransactions();
    return thread.store.getState();
  }
  const getSeqs = async () => listSeqs((await getState()).messages);
  return { harness, thread, getState, getSeqs };
}

const READ_MESSAGES = createMessages(200, { read: true });
const MIDDLE_ANCHOR = { anchorMessageId: getMessageId(100) };

test('loads an unknown key without a conversation', async () => {
  const { getState } = await openThreadWith([]);

  expect(await getState()).toEqual({
    isLoaded: true,
    conversation: null,
    messages: [],
    firstUnreadMessageId: null,
    hasOlder: false,
    hasNewer: false,
  });
});

test('opens at the newest message when all are read', async () => {
  const { getState } = await openThreadWith(READ_MESSAGES);

  expect(await getState()).toMatchObject({
    messages: READ_MESSAGES.slice(180),
    hasOlder: true,
    hasNewer: false,
  });
});

test('opens around the first unread message', async () => {
  const { getSeqs } = await openThreadWith([
    ...READ_MESSAGES,
    ...createMessages(100, { firstSeq: 200 }),
  ]);

  expect(await getSeqs()).toEqual(createRange(20, 195));
});

test('opens around anchorMessageId', async () => {
  const { getSeqs } = await openThreadWith(READ_MESSAGES, MIDDLE_ANCHOR);

  expect(await getSeqs()).toEqual(createRange(20, 95));
});

test('keeps firstUnreadMessageId after markRead', async () => {
  const { harness, getState } = await openThreadWith(createMessages(1));

  await harness.markRead(FIRST_ADDRESS);

  expect(await getState()).toMatchObject({
    firstUnreadMessageId: getMessageId(0),
    messages: [{ read: true }],
  });
});

test.each([
  ['loadOlder', createRange(60, 55)],
  ['loadNewer', createRange(60, 95)],
  ['loadNewest', createRange(20, 180)],
])('%s moves the window', async (methodName, expectedSeqs) => {
  const { thread, getSeqs } = await openThreadWith(
    READ_MESSAGES,
    MIDDLE_ANCHOR,
  );

  await thread[methodName]();

  expect(await getSeqs()).toEqual(expectedSeqs);
});

test("appends another tab's message to a window at the end", async () => {
  const { harness, getSeqs } = await openThreadWith(READ_MESSAGES);
  const otherTab = await harness.openTab();

  await otherTab.addMessages([createMessage(200)]);

  expect(await getSeqs()).toEqual(createRange(21, 180));
});

test('appends nothing to a window in the middle', async () => {
  const { harness, getSeqs } = await openThreadWith(
    READ_MESSAGES,
    MIDDLE_ANCHOR,
  );

  await harness.addMessages([createMessage(200)]);

  expect(await getSeqs()).toEqual(createRange(20, 95));
});

test('shows the new status of a message that is not the last', async () => {
  const { harness, getState } = await openThreadWith(
    createMessages(2, { direction: 'out' }),
  );

  await harness.updateMessage(getMessageId(0), { status: 'sent' });

  expect((await getState()).messages[0].status).toBe('sent');
});

test('keeps the identity of an unchanged message', async () => {
  const { harness, getState } = await openThreadWith(READ_MESSAGES);
  const [unchanged] = (await getState()).messages;

  await harness.addMessages(createMessages(10, { firstSeq: 200 }));

  expect((await getState()).messages[0]).toBe(unchanged);
});

test('publishes nothing when a reload finds no change', async () => {
  const { harness, thread, getState } = await openThreadWith(
    READ_MESSAGES,
    MIDDLE_ANCHOR,
  );
  await thread.loadOlder();
  const state = await getState();

  await harness.store.loadViews();

  expect(await getState()).toBe(state);
});

test('hides expired messages', async () => {
  const { harness, getState } = await openThreadWith(READ_MESSAGES);

  harness.advanceTime(BASE_TIME_MS + 190 + RETENTION_MS - NOW_MS);
  await harness.store.loadViews();

  expect(await getState()).toMatchObject({
    messages: READ_MESSAGES.slice(190),
    hasOlder: false,
  });
});

test('moves to a new message after the windowed ones were deleted', async () => {
  const { harness, getSeqs } = await openThreadWith(
    READ_MESSAGES,
    MIDDLE_ANCHOR,
  );
  await harness.store.deleteConversation(FIRST_ADDRESS);

  await harness.addMessages([createMessage(200)]);

  expect(await getSeqs()).toEqual([200]);
});

test('empties when the store is cleared', async () => {
  const { harness, getState } = await openThreadWith(READ_MESSAGES);

  await harness.store.clearMessages();

  expect(await getState()).toMatchObject({
    conversation: null,
    messages: [],
    hasOlder: false,
  });
});

test('stops updating after close', async () => {
  const { harness, thread, getSeqs } = await openThreadWith(createMessages(1));

  thread.close();
  await harness.addMessages([createMessage(1)]);

  expect(await getSeqs()).toEqual([0]);
});
