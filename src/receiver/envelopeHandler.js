import { createInboundEntry } from './messageFactory';

/**
 * Returns the function that stores a batch of the sharer's envelopes.
 *
 * @param {object} dependencies
 * @param {(transaction: object) => Promise<void>} dependencies.activateLink
 * @param {(messages: import('../types/ModelTypes').Message[]) => void} dependencies.onMessagesReceived
 */
export function createEnvelopeHandler({
  activateLink,
  applyReplyStatus,
  messages,
  onMessagesReceived,
  phoneRecord,
  readSync,
}) {
  async function storeInboundMessages(transaction, envelopes) {
    const newMessages = await messages.addMessages(
      transaction,
      await transaction.mapInSlices(envelopes, createInboundEntry),
    );
    await readSync.applyToNewMessages(transaction, newMessages);
    const storedMessages = await transaction.mapInSlices(
      newMessages,
      ({ id }) => messages.getMessage(transaction, id),
    );
    const unreadMessages = storedMessages.filter(
      message => message?.read === false,
    );
    if (unreadMessages.length > 0) {
      transaction.afterCommit(() => onMessagesReceived(unreadMessages));
    }
  }

  const statusHandlersByKind = {
    issues: (transaction, seq, { issues }) =>
      phoneRecord.applyTopic(transaction, 'issues', seq, { issues }),
    contact_name: (transaction, _seq, { conversationId, displayName }) =>
      messages.setDisplayName(transaction, conversationId, displayName),
    contact_page: phoneRecord.applyContactPage,
    reply_status: applyReplyStatus,
  };

  const handlersByType = {
    async sim_list(transaction, seq, payload) {
      await phoneRecord.applyTopic(transaction, 'sims', seq, payload);
      await activateLink(transaction);
    },
    pause: (transaction, seq, payload) =>
      phoneRecord.applyTopic(transaction, 'pause', seq, payload),
    status: (transaction, seq, payload) =>
      statusHandlersByKind[payload.kind](transaction, seq, payload),
  };

  return async function applyEnvelopes(transaction, envelopes) {
    const smsEnvelopes = envelopes.filter(({ type }) => type === 'sms_in');
    if (smsEnvelopes.length > 0) {
      await storeInboundMessages(transaction, smsEnvelopes);
    }
    for (const { type, seq, payload } of envelopes) {
      if (type !== 'sms_in') {
        await handlersByType[type](transaction, seq, payload);
      }
    }
  };
}
