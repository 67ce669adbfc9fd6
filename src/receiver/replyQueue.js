import {
  REPLY_TIMEOUT_MS,
  RESULT_TIMEOUT_MS,
  SEND_DEADLINE_MS,
} from '../protocol/limits';
import { isInRanges } from '../protocol/ranges';
import { SECOND_MS } from '../utils/durations';
import {
  CLOCK_TOLERANCE_MS,
  convertToSms,
  getTimeFields,
} from './messageFactory';

const QUEUE_RECORD = 'replyQueue';

/** How often the timeouts are checked while a reply is queued. */
const POLL_INTERVAL_MS = 5 * SECOND_MS;

/**
 * One attempt of a reply whose status is `queued`.
 *
 * @typedef {object} QueuedReply
 * @property {string} messageId
 * @property {'unsealed' | 'sealed' | 'mirrored'} stage A reply stays `unsealed` until server
 *   time is known, so that a wrong clock can't extend its deadline. Another receiver wrote a
 *   `mirrored` one.
 * @property {number} tappedAt Device time while `unsealed`, and server time afterwards.
 * @property {number} [resumeCount] The phone's count at the tap.
 * @property {number} [seq] The envelope's, once `sealed`.
 */

/** @typedef {ReturnType<typeof createReplyQueue>} ReplyQueue */

/**
 * Takes queued replies to the outbox, and fails those that get no answer.
 *
 * @param {import('../relay/linkSession').LinkSession} session
 * @param {import('../types/MessageStoreTypes').MessageStore} messages
 */
export function createReplyQueue(session, messages) {
  const { linkStorage, scope, serverClock, services } = session;
  const recordKey = linkStorage.getRecordKey(QUEUE_RECORD);
  const listReplies = async transaction =>
    (await transaction.get(recordKey)) ?? [];
  const getDeviceAgeMs = reply =>
    Math.abs(services.clock.getTimeMs() - reply.tappedAt);

  /** Replaces the entry of `messageId` with `replacements`, at the end of the queue. */
  async function replaceReply(transaction, messageId, ...replacements) {
    const others = (await listReplies(transaction)).filter(
      reply => reply.messageId !== messageId,
    );
    transaction.set(recordKey, [...others, ...replacements]);
  }

  async function failReply(
    transaction,
    { messageId, stage, seq },
    failureReason,
  ) {
    await replaceReply(transaction, messageId);
    await messages.updateMessage(transaction, messageId, {
      status: 'failed',
      failureReason,
    });
    if (stage === 'sealed') {
      await session.cancelEnvelopes(transaction, [seq]);
    }
  }

  async function sealReply(transaction, reply) {
    const { messageId, resumeCount } = reply;
    const message = await messages.getMessage(transaction, messageId);
    if (message === null) {
      return;
    }
    const tappedAt = serverClock.getTimeMs() - getDeviceAgeMs(reply);
    // True for a later Retry, and for a tap under a wrong clock.
    const isMisplaced =
      Math.abs(message.createdAt - tappedAt) > CLOCK_TOLERANCE_MS;
    const createdAt = isMisplaced ? tappedAt : message.createdAt;
    if (isMisplaced) {
      await messages.updateMessage(
        transaction,
        messageId,
        getTimeFields(createdAt),
      );
    }
    const conversation = await messages.getConversation(
      transaction,
      message.conversationId,
    );
    const seq = await session.sendEnvelope(transaction, 'reply', {
      sms: convertToSms(
        { ...message, createdAt },
        conversation?.displayName ?? null,
      ),
      attemptNumber: message.attemptNumber,
      sendDeadline: tappedAt + SEND_DEADLINE_MS,
      resumeCount,
    });
    await replaceReply(transaction, messageId, {
      messageId,
      stage: 'sealed',
      tappedAt,
      seq,
    });
  }

  function getTimeoutReason(reply, ackedRanges) {
    if (reply.stage === 'unsealed') {
      return getDeviceAgeMs(reply) >= REPLY_TIMEOUT_MS ? 'expired' : null;
    }
    // The lower bound never fails a reply that the sharer can still send.
    const ageMs = serverClock.getLowerBoundMs() - reply.tappedAt;
    if (reply.stage === 'mirrored' || isInRanges(ackedRanges, reply.seq)) {
      return ageMs >= REPLY_TIMEOUT_MS + RESULT_TIMEOUT_MS
        ? 'result_timeout'
        : null;
    }
    return ageMs >= REPLY_TIMEOUT_MS ? 'expired' : null;
  }

  async function advanceReplies(transaction) {
    const replies = await listReplies(transaction);
    for (const reply of replies) {
      const presence = await session.getPeerPresence(transaction);
      const timeoutReason = getTimeoutReason(
        reply,
        presence?.ackedRanges ?? [],
      );
      if (timeoutReason) {
        await failReply(transaction, reply, timeoutReason);
      } else if (reply.stage === 'unsealed' && serverClock.isSynchronized()) {
        await sealReply(transaction, reply);
      } else if (reply.stage === 'unsealed') {
        transaction.afterCommit(session.publishPresence);
      }
    }
    if (replies.length > 0) {
      task.scheduleRun(POLL_INTERVAL_MS);
    }
  }

  const task = scope.createTask('advance_replies', () =>
    session.runTransaction(advanceReplies),
  );
  scope.addCleanup(serverClock.onMeasured(task.requestRun));
  // Another tab can queue a reply and then be closed.
  scope.addCleanup(
    linkStorage.onRecordChange(QUEUE_RECORD, () =>
      task.scheduleRun(POLL_INTERVAL_MS),
    ),
  );
  task.scheduleRun(POLL_INTERVAL_MS);

  return {
    async addReply(transaction, messageId, resumeCount) {
      const tappedAt = services.clock.getTimeMs();
      await replaceReply(transaction, messageId, {
        messageId,
        stage: 'unsealed',
        tappedAt,
        resumeCount,
      });
      await advanceReplies(transaction);
    },
    addMirroredReply: (transaction, messageId, tappedAt) =>
      replaceReply(transaction, messageId, {
        messageId,
        stage: 'mirrored',
        tappedAt,
      }),
    removeReply: (transaction, messageId) =>
      replaceReply(transaction, messageId),
    async failRefusedReplies(transaction, seqs) {
      for (const reply of await listReplies(transaction)) {
        if (seqs.includes(reply.seq)) {
          await failReply(transaction, reply, 'paused');
        }
      }
      await session.cancelEnvelopes(transaction, seqs);
    },
    waitUntilIdle: task.waitUntilIdle,
  };
}
