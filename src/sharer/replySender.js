import { RESULT_TIMEOUT_MS } from '../protocol/limits';
import { MINUTE_MS, SECOND_MS } from '../utils/durations';
import { getRegionCode } from '../utils/sims';
import {
  applyRadioEvent,
  applyReply,
  getRefusalReason,
  isInFlight,
  isWaiting,
} from './pendingSend';
import { createFailure } from './radioResults';

/** The deadline is checked against a time measurement at most this old. */
const MAX_OFFSET_AGE_MS = MINUTE_MS;

/** A reply waits this long for its predecessor's result, and then goes ahead. */
const RADIO_BUSY_TIMEOUT_MS = 30 * SECOND_MS;

/** How often the timeouts are checked while a send is unsettled. */
const POLL_INTERVAL_MS = 5 * SECOND_MS;

const RADIO_ERROR_REASONS = {
  ERR_SIM_UNAVAILABLE: 'sim_unavailable',
  ERR_PERMISSION_DENIED: 'permission_denied',
};

/**
 * Hands replies to the radio: in order, one at a time and at most once each.
 *
 * @param {import('../types/RuntimeTypes').Core} core
 */
export function createReplySender(core, { ledger, links, pause, store }) {
  const { database, scope, serverClock, services } = core;
  /** Set from the commit of its `radioCall` until `callRadio` returns. */
  let claimedSend = null;
  const getRadioWaitMs = send =>
    serverClock.getLowerBoundMs() - send.radioCall.startedAt;
  const failSend = (transaction, send, reason) =>
    ledger.saveSend(transaction, { ...send, ...createFailure(reason) });

  /** Fails the sends that timed out, and returns the one whose turn it is. */
  async function findNextSend(transaction) {
    const sends = await ledger.listQueuedSends(transaction);
    if (sends.length > 0) {
      claimTask.scheduleRun(POLL_INTERVAL_MS);
    }
    const inFlightSends = sends.filter(isInFlight);
    for (const send of inFlightSends) {
      if (getRadioWaitMs(send) >= RESULT_TIMEOUT_MS) {
        await failSend(transaction, send, 'result_timeout');
      }
    }
    const isRadioBusy =
      claimedSend !== null ||
      inFlightSends.some(send => getRadioWaitMs(send) < RADIO_BUSY_TIMEOUT_MS);
    return isRadioBusy ? undefined : sends.find(isWaiting);
  }

  /** Records the radio call before it is made, so that a restart never repeats it. */
  async function claimNextSend(transaction) {
    const send = await findNextSend(transaction);
    if (!send) {
      return;
    }
    services.foregroundService.extendWakeLock();
    const pauseState = await pause.syncState(transaction);
    const session = links.findSession(send.originChannelId);
    if (session && !serverClock.isSynchronized(MAX_OFFSET_AGE_MS)) {
      transaction.afterCommit(session.publishPresence);
      return;
    }
    const serverTimeMs = serverClock.getTimeMs();
    const refusalReason = getRefusalReason(send, {
      ...pauseState,
      isLinked: session !== undefined,
      serverTimeMs,
      regionCode: getRegionCode(store.getState().sims, send.sms.subscriptionId),
    });
    if (refusalReason) {
      await failSend(transaction, send, refusalReason);
      transaction.afterCommit(claimTask.requestRun);
      return;
    }
    const radioCall = {
      attemptNumber: send.attemptNumber,
      startedAt: serverTimeMs,
    };
    await ledger.saveSend(transaction, { ...send, radioCall });
    transaction.afterCommit(() => {
      claimedSend = send;
      radioTask.requestRun();
    });
  }

  /** Returns why the radio did not take the SMS, or null. */
  async function callRadio({ sms, attemptNumber, sendDeadline }) {
    // The phone can sleep between the claim and this call.
    if (serverClock.getTimeMs() > sendDeadline) {
      return 'expired';
    }
    const { messageId, address, body, subscriptionId } = sms;
    try {
      await services.sms.sendSms({
        messageId,
        attemptNumber,
        address,
        body,
        subscriptionId,
      });
      return null;
    } catch (error) {
      return RADIO_ERROR_REASONS[error.code] ?? 'radio_error';
    }
  }

  const claimTask = scope.createTask('claim_send', () =>
    database.runTransaction(claimNextSend),
  );
  scope.addCleanup(serverClock.onMeasured(claimTask.requestRun));

  async function failClaimedSend(transaction, messageId, failureReason) {
    // The ledger is cleared when the last link ends.
    const send = await ledger.getSend(transaction, messageId);
    if (send) {
      await failSend(transaction, send, failureReason);
    }
  }

  const radioTask = scope.createTask('call_radio', async () => {
    const send = claimedSend;
    if (send !== null) {
      const failureReason = await callRadio(send);
      claimedSend = null;
      if (failureReason) {
        await database.runTransaction(transaction =>
          failClaimedSend(transaction, send.sms.messageId, failureReason),
        );
      }
    }
    claimTask.requestRun();
  });

  return {
    sendWaitingReplies: claimTask.requestRun,

    /** Stores `replies`, and claims the next send in the same commit. */
    async acceptReplies(transaction, replies, originChannelId) {
      const channelIds = links
        .listSessions()
        .map(session => session.link.channelId);
      for (const reply of replies) {
        const send = await ledger.getSend(transaction, reply.sms.messageId);
        await ledger.saveSend(
          transaction,
          applyReply(send, reply, { originChannelId, channelIds }),
        );
      }
      await claimNextSend(transaction);
    },

    async acceptRadioEvent(transaction, event) {
      const send = await ledger.getSend(transaction, event.messageId);
      if (send) {
        await ledger.saveSend(transaction, applyRadioEvent(send, event));
        transaction.afterCommit(claimTask.requestRun);
      }
    },
  };
}
