import { createOutboundEntry, getTimeFields } from './messageFactory';

/** Bounds the reports kept for replies that are absent, most of them deleted ones. */
const MAX_EARLY_REPORT_COUNT = 200;

/**
 * Returns true when `report` replaces the status of `message`. The sharer's
 * latest word wins, except that an older attempt can only report success.
 */
function isCurrentReport(message, report) {
  const isSuccess = report.status === 'sent' || report.status === 'delivered';
  return (
    report.statusSeq > message.statusSeq &&
    (isSuccess || report.attemptNumber >= message.attemptNumber)
  );
}

/**
 * Applies `reply_status` envelopes, for this device's replies and for those of
 * the other receivers.
 *
 * @param {import('../relay/linkSession').LinkSession} session
 */
export function createReplyStatusHandler(session, { messages, replyQueue }) {
  // A status can arrive while its reply is absent: after a purge on the relay,
  // or between a deletion and its Undo.
  const earlyReportsKey = session.linkStorage.getRecordKey('earlyReports');
  const listEarlyReports = async transaction =>
    (await transaction.get(earlyReportsKey)) ?? [];

  async function applyReport(transaction, { messageId, ...report }) {
    const message = await messages.getMessage(transaction, messageId);
    if (message === null) {
      const reports = [
        ...(await listEarlyReports(transaction)),
        { messageId, ...report },
      ];
      transaction.set(earlyReportsKey, reports.slice(-MAX_EARLY_REPORT_COUNT));
      return;
    }
    if (!isCurrentReport(message, report)) {
      return;
    }
    const attemptNumber = Math.max(message.attemptNumber, report.attemptNumber);
    await messages.updateMessage(transaction, messageId, {
      ...report,
      attemptNumber,
    });
    if (report.status === 'queued') {
      await replyQueue.addMirroredReply(
        transaction,
        messageId,
        report.createdAt,
      );
    } else {
      await replyQueue.removeReply(transaction, messageId);
    }
  }

  async function applyEarlyReports(transaction, messageId) {
    if ((await messages.getMessage(transaction, messageId)) === null) {
      return;
    }
    for (const report of await listEarlyReports(transaction)) {
      if (report.messageId === messageId) {
        await applyReport(transaction, report);
      }
    }
  }

  async function applyReplyStatus(transaction, seq, { kind, sms, ...fields }) {
    const report = { ...fields, statusSeq: seq };
    if (sms === null) {
      await applyReport(transaction, report);
      return;
    }
    await messages.addMessages(transaction, [createOutboundEntry(sms)]);
    await applyReport(transaction, {
      ...report,
      simSlot: sms.simSlot,
      subscriptionId: sms.subscriptionId,
      ...getTimeFields(sms.createdAt),
    });
    await applyEarlyReports(transaction, sms.messageId);
  }

  return { applyReplyStatus, applyEarlyReports };
}
