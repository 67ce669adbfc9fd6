import { RETENTION_MS } from '../../../src/protocol/limits';
import { FIRST_SCREEN_ROW_COUNT } from '../../../src/receiver/store/summary';
import { createSampleMessage, getSampleAddress } from './sampleInbox';
import { createRange, openHarness, openHarnessWith } from './storeHarness';

/** A higher conversation index is newer. */
function openConversations(count) {
  return openHarnessWith(
    createRange(count).map(index => createSampleMessage(index, index)),
  );
}

const listConversationIds = ({ store }) =>
  store.inbox.getState().conversations.map(({ id }) => id);

test('loads an empty store completely', async () => {
  const { store } = await openHarness();

  await store.loadViews();

  expect(store.inbox.getState()).toEqual({
    conversations: [],
    isLoaded: true,
    isComplete: true,
  });
});

test('loads the pinned and the newest conversations first', async () => {
  const original = await openConversations(60);
  await original.store.updateConversation(getSampleAddress(3), {
    isPinned: true,
  });
  const harness = await original.openCopy();

  await harness.store.loadViews();

  const expectedIndexes = [3, ...createRange(60).reverse()].slice(
    0,
    FIRST_SCREEN_ROW_COUNT,
  );
  expect(listConversationIds(harness)).toEqual(
    expectedIndexes.map(getSampleAddress),
  );
});

test('loads the other conversations in the background', async () => {
  const harness = await (await openConversations(60)).openCopy();

  await harness.loadInbox();

  expect(listConversationIds(harness)).toEqual(
    createRange(60).reverse().map(getSampleAddress),
  );
});

test('is not loaded as empty after the whole first screen was deleted', async () => {
  const original = await openConversations(FIRST_SCREEN_ROW_COUNT + 1);
  for (const index of createRange(FIRST_SCREEN_ROW_COUNT, 1)) {
    await original.store.deleteConversation(getSampleAddress(index));
  }
  const harness = await original.openCopy();

  await harness.store.loadViews();

  expect(listConversationIds(harness)).toEqual([getSampleAddress(0)]);
});

test('keeps the identity of an unchanged conversation', async () => {
  const harness = await openConversations(2);
  const [unchanged] = await harness.loadInbox();

  await harness.addMessages([createSampleMessage(2, 0)]);

  expect(harness.store.inbox.getState().conversations[1]).toBe(unchanged);
});

test('publishes nothing when a reload finds no change', async () => {
  const harness = await openConversations(30);
  await harness.loadInbox();
  const state = harness.store.inbox.getState();

  await harness.store.loadViews();

  expect(harness.store.inbox.getState()).toBe(state);
});

test("shows another tab's commit", async () => {
  const harness = await openConversations(2);
  const otherTab = await harness.openTab();

  await otherTab.addMessages([createSampleMessage(2, 0)]);
  await harness.flushTransactions();

  expect(listConversationIds(harness)).toEqual([0, 1].map(getSampleAddress));
});

test('hides an expired conversation', async () => {
  const harness = await openConversations(1);

  harness.advanceTime(RETENTION_MS);

  expect(await harness.loadInbox()).toEqual([]);
});

test('shows a hidden conversation again when the clock is corrected', async () => {
  const harness = await openConversations(1);
  harness.advanceTime(RETENTION_MS);
  await harness.loadInbox();

  harness.advanceTime(-RETENTION_MS);
  await harness.store.loadViews();

  expect(listConversationIds(harness)).toEqual([getSampleAddress(0)]);
});
