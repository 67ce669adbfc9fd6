const { randomUUID } = require('node:crypto');
const { DAY_MS, HOUR_MS, MINUTE_MS } = require('../../../src/utils/durations');
const { runCommand } = require('../../browser/support/devices');
const { AMINA, DAD } = require('../../browser/support/messaging');

const LUIS_ADDRESS = '+12025550163';
const PRIYA_ADDRESS = '+12025550171';

const DELIVERED = createReplyFields('delivered');
const FAILED = createReplyFields('failed', 'no_service');

const SAMPLE_HISTORY = [
  [8 * DAY_MS, '+12025550156', 'سأصل في السادسة مساءً'],
  [7 * DAY_MS, '+12025550188', '周四下午三点可以吗？'],
  [5 * DAY_MS, PRIYA_ADDRESS, 'कल मिलते हैं, समय बता देना'],
  [4 * DAY_MS, '+12025550142', 'اپنا خیال رکھنا'],
  [3 * DAY_MS, LUIS_ADDRESS, '¿A qué hora llega tu vuelo?'],
  [2 * DAY_MS, LUIS_ADDRESS, 'A las seis', FAILED],
  [25 * HOUR_MS, AMINA.address, 'The gate code is 7305'],
  [DAY_MS, '+923005550140', 'Your parcel is at the front desk'],
  [3 * HOUR_MS, DAD.address, 'A letter came from the bank', { read: false }],
  [2 * HOUR_MS, DAD.address, 'Call me when you have a minute', { read: false }],
  [15 * MINUTE_MS, AMINA.address, 'Are you on the plane yet?'],
  [14 * MINUTE_MS, AMINA.address, 'I can pick you up if you tell me the time'],
  [13 * MINUTE_MS, AMINA.address, 'Boarding now', DELIVERED],
  [12 * MINUTE_MS, AMINA.address, 'Landing at 6. See you outside', DELIVERED],
  [0, 'MapleBank', 'Your code is 482913. Never share it.', { read: false }],
];

function createReplyFields(status, failureReason = null) {
  return { direction: 'out', status, failureReason, attemptNumber: 1 };
}

/** Merges `fieldsById[message.id]` into each message as the receiver stores it. */
function overrideMessageFields(receiverPage, fieldsById) {
  return receiverPage.evaluate(overrides => {
    const { messages } = window.devDevice.runtime.store.getState().receiver;
    const { addMessages } = messages;
    const overrideEntry = ({ message, displayName }) => ({
      message: { ...message, ...overrides[message.id] },
      displayName,
    });
    messages.addMessages = (transaction, entries) =>
      addMessages(transaction, entries.map(overrideEntry));
  }, fieldsById);
}

function waitForLastMessage(receiverPage, messageId) {
  return receiverPage.waitForFunction(expectedId => {
    const { messages } = window.devDevice.runtime.store.getState().receiver;
    const { conversations } = messages.inbox.getState();
    return conversations.some(
      ({ lastMessage }) => lastMessage.id === expectedId,
    );
  }, messageId);
}

/**
 * Relays one SMS per row, and stores it with the row's age and `Message` fields.
 * The fields are overridden because the emulator's clock can't be set back.
 *
 * @param {Array<[ageMs: number, address: string, body: string, fields?: object]>} rows Oldest first.
 */
async function addHistory({ sharerPage, receiverPage }, rows) {
  const fieldsById = {};
  const smsList = [];
  for (const [ageMs, address, body, fields] of rows) {
    const messageId = randomUUID();
    const createdAt = Date.now() - ageMs;
    fieldsById[messageId] = { createdAt, read: true, ...fields };
    smsList.push({ messageId, address, body });
  }
  await overrideMessageFields(receiverPage, fieldsById);
  await runCommand(sharerPage, 'receiveMessages', smsList);
  await waitForLastMessage(receiverPage, smsList.at(-1).messageId);
}

function updateConversation(receiverPage, conversationId, changes) {
  return receiverPage.evaluate(
    update => {
      const { messages } = window.devDevice.runtime.store.getState().receiver;
      return messages.updateConversation(update.conversationId, update.changes);
    },
    { conversationId, changes },
  );
}

/** Gives the receiver of `pair` a week of conversations and a draft. */
async function addSampleHistory(pair) {
  await addHistory(pair, SAMPLE_HISTORY);
  await updateConversation(pair.receiverPage, PRIYA_ADDRESS, {
    draft: 'Thursday works, shall we say',
  });
}

module.exports = {
  addHistory,
  addSampleHistory,
  createReplyFields,
  LUIS_ADDRESS,
  updateConversation,
};
