import { RETENTION_MS } from '../protocol/limits';
import { splitIntoChunks } from '../utils/chunks';

const SEND_KEY_PREFIX = 'sharer/sends/';
const QUEUE_KEY = 'sharer/sendQueue';
const PURGE_BATCH_SIZE = 50;

const getSendKey = messageId => SEND_KEY_PREFIX + messageId;

function hasStatusChanged(previous, next) {
  return ['attemptNumber', 'status', 'failureReason'].some(
    name => previous?.[name] !== next[name],
  );
}

/**
 * Stores each `PendingSend`, and reports every change of its status to the
 * receivers in the same transaction.
 *
 * @param {import('../types/RuntimeTypes').Core} core
 * @param {object} dependencies
 * @param {import('./links').Links} dependencies.links
 * @param {(send: import('./pendingSend').PendingSend) => void} dependencies.onFailure
 */
export function createSendLedger({ database }, { links, onFailure }) {
  const getQueuedIds = async transaction =>
    (await transaction.get(QUEUE_KEY)) ?? [];

  async function updateQueue(transaction, { sms, status }) {
    const otherIds = (await getQueuedIds(transaction)).filter(
      id => id !== sms.messageId,
    );
    transaction.set(
      QUEUE_KEY,
      status === 'queued' ? [...otherIds, sms.messageId] : otherIds,
    );
  }

  async function reportStatus(transaction, send) {
    const { sms, attemptNumber, status, failureReason } = send;
    const isQueued = status === 'queued';
    // The acknowledgement already tells the origin that its reply is queued.
    const isRecipient = ({ channelId }) =>
      send.channelIds.includes(channelId) &&
      !(isQueued && channelId === send.originChannelId);
    await links.sendToLinks(transaction, isRecipient, {
      type: 'status',
      payload: {
        kind: 'reply_status',
        messageId: sms.messageId,
        attemptNumber,
        status,
        failureReason,
        sms: isQueued ? sms : null,
      },
    });
  }

  return {
    /** Reads the queue in the same storage call, because `saveSend` needs it next. */
    async getSend(transaction, messageId) {
      const [send] = await transaction.getMany([
        getSendKey(messageId),
        QUEUE_KEY,
      ]);
      return send;
    },

    /** Returns the unsettled sends, oldest first. */
    async listQueuedSends(transaction) {
      const queuedIds = await getQueuedIds(transaction);
      const sends = await transaction.getMany(queuedIds.map(getSendKey));
      return sends.filter(send => send !== null);
    },

    async saveSend(transaction, send) {
      const sendKey = getSendKey(send.sms.messageId);
      const previous = await transaction.get(sendKey);
      const body = send.status === 'queued' ? send.sms.body : null;
      transaction.set(sendKey, { ...send, sms: { ...send.sms, body } });
      if (!hasStatusChanged(previous, send)) {
        return;
      }
      await updateQueue(transaction, send);
      await reportStatus(transaction, send);
      if (send.status === 'failed') {
        transaction.afterCommit(() => onFailure(send));
      }
    },

    async removeAllSends(transaction) {
      const sendKeys = await transaction.listKeys(SEND_KEY_PREFIX);
      [...sendKeys, QUEUE_KEY].forEach(transaction.remove);
    },

    async removeExpired(serverTimeMs) {
      const sendKeys = await database.runTransaction(transaction =>
        transaction.listKeys(SEND_KEY_PREFIX),
      );
      const isExpired = send =>
        send === null || send.sendDeadline + RETENTION_MS <= serverTimeMs;
      for (const keys of splitIntoChunks(sendKeys, PURGE_BATCH_SIZE)) {
        await database.runTransaction(async transaction => {
          const sends = await transaction.getMany(keys);
          keys
            .filter((_key, index) => isExpired(sends[index]))
            .forEach(transaction.remove);
        });
      }
    },
  };
}
