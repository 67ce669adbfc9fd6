import {
  REPLY_TIMEOUT_MS,
  RESULT_TIMEOUT_MS,
  SEND_DEADLINE_MS,
} from '../protocol/limits';
import { isInRanges } from '../protocol/ranges';
import { MINUTE_MS, SECOND_MS } from '../utils/durations';
import {
  CLOCK_TOLERANCE_MS,
  convertToSms,
  getTimeFields,
} from './messageFactory';

export const QUEUE_RECORD = 'replyQueue';

/** How often the timeouts are checked while a reply is queued. */
const POLL_INTERVAL_MS = 5 * SECOND_MS;

/** A deleted reply times out this much later, so that an Undo finds it still tracked. */
const UNDO_GRACE_MS = MINUTE_MS;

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

/**
 * Takes queued replies to the outbox, and fails those that get no answer.
 *
 * @param {import('../relay/linkSession').LinkSession} session
 */
export function createReplyQueue(session, { messages, applyEarlyReports }) {
  const { linkStorage, scope, serverClock, services } = session;
  const recordKey = linkStorage.getRecordKey(QUEUE_RECORD);
  /** @returns {Promise<QueuedReply[]>} */
  const listReplies = async transaction =>
    (await transaction.get(recordKey)) ?? [];
  const getDeviceAgeMs = reply =>
    Math.abs(services.clock.getTimeMs() - reply.tappedAt);

  async function removeReply(transaction, messageId) {
    const replies = await listReplies(transaction);
    transaction.set(
      recordKey,
      replies.filter(reply => reply.messageId !== messageId),
    );
  }

  /** Puts `reply` at the end of the queue, in place of its message's earlier entry. */
  async function saveReply(transaction, reply) {
    await removeReply(transaction, reply.messageId);
    transaction.set(recordKey, [...(await listReplies(transaction)), reply]);
  }

  async function failReply(
    transaction,
    { messageId, stage, seq },
    failureReason,
  ) {
    await removeReply(transaction, messageId);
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
    const shouldMoveMessage =
      Math.abs(message.createdAt - tappedAt) > CLOCK_TOLERANCE_MS;
    const createdAt = shouldMoveMessage ? tappedAt : message.createdAt;
    if (shouldMoveMessage) {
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
    await saveReply(transaction, {
      messageId,
      stage: 'sealed',
      tappedAt,
      seq,
    });
  }

  /** The lower bound never fails a reply that the sharer can still send. */
  function getAgeMs(reply) {
    return reply.stage === 'unsealed'
      ? getDeviceAgeMs(reply)
      : serverClock.getLowerBoundMs() - reply.tappedAt;
  }

  async function getTimeoutReason(transaction, reply) {
    const message = await messages.getMessage(transaction, reply.messageId);
    const ageMs = getAgeMs(reply) - (message === null ? UNDO_GRACE_MS : 0);
    if (ageMs < REPLY_TIMEOUT_MS) {
      return null;
    }
    const presence = await session.getPeerPresence(transaction);
    if (
      reply.stage === 'mirrored' ||
      isInRanges(presence?.ackedRanges ?? [], reply.seq)
    ) {
      return ageMs >= REPLY_TIMEOUT_MS + RESULT_TIMEOUT_MS
        ? 'result_timeout'
        : null;
    }
    return 'expired';
  }

  async function advanceReplies(transaction) {
    const replies = await listReplies(transaction);
    for (const reply of replies) {
      const timeoutReason = await getTimeoutReason(transaction, reply);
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
    session.runTransaction(async transaction => {
      for (const { messageId } of await listReplies(transaction)) {
        await applyEarlyReports(transaction, messageId);
        transaction.afterCommit(session.uploadEnvelopes);
      }
      await advanceReplies(transaction);
    }),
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
      await saveReply(transaction, {
        messageId,
        stage: 'unsealed',
        tappedAt,
        resumeCount,
      });
      await advanceReplies(transaction);
    },
    addMirroredReply: (transaction, messageId, tappedAt) =>
      saveReply(transaction, {
        messageId,
        stage: 'mirrored',
        tappedAt,
      }),
    removeReply,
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
