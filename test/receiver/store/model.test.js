import * as fc from 'fast-check';
import { MAX_SEARCH_RESULT_COUNT } from '../../../src/receiver/store/search';
import { UNDO_PERIOD_MS } from '../../../src/receiver/store/trash';
import { HOUR_MS } from '../../../src/utils/durations';
import {
  FIRST_ADDRESS,
  NOW_MS,
  SECOND_ADDRESS,
  createMessage,
  createRange,
  listIds,
  openHarness,
} from './storeHarness';

const ADDRESSES = [FIRST_ADDRESS, SECOND_ADDRESS, 'BANK'];

const compareMessages = (left, right) =>
  left.createdAt - right.createdAt || left.seq - right.seq;

const listExpected = (model, address) =>
  model.messages
    .filter(({ conversationId }) => conversationId === address)
    .sort(compareMessages);

function recordDeletion(model, { undoDeletion }, messages) {
  model.deletions.push({ undoDeletion, messages });
  model.messages = model.messages.filter(
    message => !messages.includes(message),
  );
}

/** Each applies one step to the store and to the model, a plain array. */
const OPERATIONS = {
  async addMessages(harness, model, { address, count, ageHours, direction }) {
    const messages = createRange(count, model.nextSeq).map(seq =>
      createMessage(seq, {
        conversationId: address,
        createdAt: model.nowMs - (ageHours + (seq % 5)) * HOUR_MS,
        direction,
      }),
    );
    model.nextSeq += count;
    model.messages.push(...messages.map(message => ({ ...message })));
    await harness.addMessages(messages);
  },
  async repeatMessage(harness, model, { target }) {
    expect(await harness.addMessages([{ ...target }])).toEqual([]);
  },
  async moveMessage(harness, model, { target, ageHours }) {
    const createdAt = model.nowMs - ageHours * HOUR_MS;
    target.expiresAt += createdAt - target.createdAt;
    target.createdAt = createdAt;
    await harness.updateMessage(target.id, { createdAt });
  },
  async markAllRead(harness, model, { address }) {
    for (const message of listExpected(model, address)) {
      message.read = true;
    }
    await harness.markRead(address);
  },
  async markReadThrough(harness, model, { target }) {
    for (const message of listExpected(model, target.conversationId)) {
      message.read ||= compareMessages(message, target) <= 0;
    }
    await harness.markRead(target.conversationId, target.id);
  },
  async deleteMessage({ store }, model, { target }) {
    recordDeletion(model, await store.deleteMessage(target.id), [target]);
  },
  async deleteNewestMessage({ store }, model, { target }) {
    const newest = listExpected(model, target.conversationId).at(-1);
    recordDeletion(model, await store.deleteMessage(newest.id), [newest]);
  },
  async deleteConversation({ store }, model, { address }) {
    recordDeletion(
      model,
      await store.deleteConversation(address),
      listExpected(model, address),
    );
  },
  async undoDeletion(harness, model, { index }) {
    const [deletion] = model.deletions.splice(
      index % model.deletions.length,
      1,
    );
    model.messages.push(...(deletion?.messages ?? []));
    await deletion?.undoDeletion();
  },
  async searchMessages(harness, model) {
    const expected = [...model.messages].sort(compareMessages).reverse();
    const { messages } = await harness.runSearch('message');
    expect(listIds(messages)).toEqual(
      listIds(expected.slice(0, MAX_SEARCH_RESULT_COUNT)),
    );
  },
  async purgeExpired(harness, model, { ageHours }) {
    const durationMs = UNDO_PERIOD_MS + (ageHours * HOUR_MS) / 2;
    model.nowMs += durationMs;
    model.deletions = [];
    model.messages = model.messages.filter(
      ({ expiresAt }) => expiresAt >= model.nowMs,
    );
    harness.advanceTime(durationMs);
    await harness.purgeExpired();
    expect(await harness.storage.listKeys('messages/message/')).toHaveLength(
      model.messages.length,
    );
  },
};

const stepArbitrary = fc.record({
  name: fc.oneof(
    { weight: 1, arbitrary: fc.constant('addMessages') },
    { weight: 2, arbitrary: fc.constantFrom(...Object.keys(OPERATIONS)) },
  ),
  address: fc.constantFrom(...ADDRESSES),
  count: fc.constantFrom(1, 2, 7, 45),
  ageHours: fc.nat(700),
  direction: fc.constantFrom('in', 'out'),
  index: fc.nat(),
});

async function expectAgreement(harness, model) {
  const expectedById = {};
  for (const address of ADDRESSES) {
    const messages = listExpected(model, address);
    expect(await harness.listMessages(address)).toEqual(messages);
    if (messages.length > 0) {
      const unreadCount = messages.filter(({ read }) => !read).length;
      const { id, createdAt } = messages.at(-1);
      expectedById[address] = [unreadCount, id, createdAt];
    }
  }
  const entries = harness.store.inbox
    .getState()
    .conversations.map(({ id, unreadCount, lastMessage, lastMessageAt }) => [
      id,
      [unreadCount, lastMessage.id, lastMessageAt],
    ]);
  expect(Object.fromEntries(entries)).toEqual(expectedById);
}

async function runSteps(steps) {
  const harness = await openHarness();
  const model = { messages: [], deletions: [], nextSeq: 0, nowMs: NOW_MS };
  for (const step of steps) {
    const target = model.messages[step.index % model.messages.length];
    const name =
      target || step.name === 'undoDeletion' ? step.name : 'addMessages';
    await OPERATIONS[name](harness, model, { ...step, target });
    await expectAgreement(harness, model);
  }
  const restarted = await harness.openCopy();
  await restarted.loadInbox();
  await expectAgreement(restarted, model);
  expect(harness.logger.listWarnings()).toEqual([]);
  harness.closeHarness();
}

test('agrees with a plain array after any sequence of operations', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, {
    maxLength: 30,
    size: 'max',
  });

  await fc.assert(fc.asyncProperty(stepsArbitrary, runSteps), {
    seed: 20270109,
    numRuns: 25,
  });
}, 180_000);
