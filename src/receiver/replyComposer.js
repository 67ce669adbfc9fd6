import { v4 as generateUuid } from 'uuid';
import {
  isReplyableAddress,
  normalizeAddress,
  parseTypedNumber,
} from '../utils/address';
import { AppError } from '../utils/AppError';
import { exceedsSegmentLimit, MAX_SEGMENT_COUNT } from '../utils/segments';
import { CLOCK_TOLERANCE_MS, createOutboundEntry } from './messageFactory';

function validateBody(body) {
  if (body.trim() === '') {
    throw new AppError('empty_body', 'body is blank');
  }
  if (exceedsSegmentLimit(body)) {
    throw new AppError(
      'too_long',
      `body needs more than ${MAX_SEGMENT_COUNT} segments`,
    );
  }
}

function getSimInSlot(sims, simSlot) {
  const sim = sims.find(({ slotIndex }) => slotIndex === simSlot);
  if (!sim) {
    throw new AppError('sim_unavailable', `simSlot ${simSlot} holds no SIM`);
  }
  return sim;
}

/** A conversation's address is used as received; any other is read as a typed number. */
function resolveRecipient(input, regionCode) {
  const address =
    input.conversationId === undefined
      ? parseTypedNumber(input.address)
      : input.address;
  if (address === null || !isReplyableAddress(address, regionCode)) {
    throw new AppError(
      'invalid_address',
      'address is not a number that can receive an SMS',
    );
  }
  return {
    address,
    conversationId:
      input.conversationId ?? normalizeAddress(address, regionCode),
  };
}

/** Places a reply after the text that it answers, whose time is another device's estimate. */
function getReplyTime(nowMs, lastMessageAt) {
  const isSlightlyBehind =
    nowMs <= lastMessageAt && lastMessageAt - nowMs < CLOCK_TOLERANCE_MS;
  return isSlightlyBehind ? lastMessageAt + 1 : nowMs;
}

/**
 * Turns a tap of Send or Retry into one queued attempt.
 *
 * @param {import('../relay/linkSession').LinkSession} session
 */
export function createReplyComposer(
  { serverClock },
  { messages, phoneRecord, replyQueue },
) {
  async function queueAttempt(transaction, messageId, phone) {
    if (phone.isPaused) {
      await messages.updateMessage(transaction, messageId, {
        status: 'failed',
        failureReason: 'paused',
      });
    } else {
      await replyQueue.addReply(transaction, messageId, phone.resumeCount);
    }
  }

  /** @param {import('../types/ReceiverTypes').ReplyInput} input */
  async function sendReply(transaction, input) {
    validateBody(input.body);
    const phone = await phoneRecord.getPhone(transaction);
    const sim = getSimInSlot(phone.sims, input.simSlot);
    const recipient = resolveRecipient(input, sim.regionCode);
    const conversation = await messages.getConversation(
      transaction,
      recipient.conversationId,
    );
    const entry = createOutboundEntry({
      ...recipient,
      messageId: generateUuid(),
      displayName: input.displayName ?? null,
      body: input.body,
      simSlot: sim.slotIndex,
      subscriptionId: sim.subscriptionId,
      createdAt: getReplyTime(
        serverClock.getTimeMs(),
        conversation?.lastMessageAt ?? 0,
      ),
    });
    await messages.addMessages(transaction, [entry]);
    await queueAttempt(transaction, entry.message.id, phone);
    return messages.getMessage(transaction, entry.message.id);
  }

  /** Does nothing unless the message has failed, so a double tap makes one attempt. */
  async function retryReply(transaction, messageId, { simSlot } = {}) {
    const message = await messages.getMessage(transaction, messageId);
    if (message?.status !== 'failed') {
      return;
    }
    const phone = await phoneRecord.getPhone(transaction);
    const simFields =
      simSlot === undefined
        ? {}
        : {
            simSlot,
            subscriptionId: getSimInSlot(phone.sims, simSlot).subscriptionId,
          };
    await messages.updateMessage(transaction, messageId, {
      ...simFields,
      status: 'queued',
      failureReason: null,
      attemptNumber: message.attemptNumber + 1,
    });
    await queueAttempt(transaction, messageId, phone);
  }

  return { sendReply, retryReply };
}
