import { ENVELOPE_TYPES, openEnvelope, PEER_ROLES } from '../protocol/envelope';
import { addToRanges, isInRanges } from '../protocol/ranges';

/** Bounds how long one transaction holds the lock. Each batch renders the Inbox again. */
const BATCH_SIZE = 250;

/**
 * @typedef {object} OpenedEnvelope
 * @property {string} type
 * @property {number} seq
 * @property {object} payload
 * @property {number} createdAt When the relay received it.
 */

/**
 * Decrypts the peer's envelopes, hands each to the role once, and acknowledges
 * those that the role has stored.
 *
 * @param {import('./linkContext').LinkContext} context
 * @param {() => void} onAcknowledged
 */
export function createEnvelopeReader(context, onAcknowledged) {
  const { link, linkStorage, services, runTransaction } = context;
  const peerRole = PEER_ROLES[link.role];
  const lastBatchKey = linkStorage.getRecordKey('lastStoredSeqs');
  let queuedDocuments = [];
  let isFirstRun = true;
  let hasNewAcknowledgements = false;

  /** @returns {Promise<OpenedEnvelope[]>} */
  async function openDocuments(transaction, documents) {
    const { ackedRanges } = await linkStorage.getDeliveryState(transaction);
    const sender = await context.getSender(peerRole);
    const envelopesBySeq = new Map();
    for (const document of documents) {
      const { type, seq, createdAt } = document;
      if (isInRanges(ackedRanges, seq)) {
        continue;
      }
      await transaction.yieldToUi();
      try {
        const payload = openEnvelope(sender, document);
        envelopesBySeq.set(seq, { type, seq, createdAt, payload });
      } catch (error) {
        services.logger.logWarning('envelope_dropped', { code: error.reason });
      }
    }
    return [...envelopesBySeq.values()];
  }

  async function storeDocuments(transaction, documents) {
    const envelopes = await openDocuments(transaction, documents);
    await context.handlers.applyEnvelopes(transaction, envelopes);
    const seqs = envelopes.map(envelope => envelope.seq);
    if (seqs.length > 0) {
      transaction.set(lastBatchKey, seqs);
    }
    return seqs;
  }

  /** A second commit, because on iOS a large delivery record can land without the batch. */
  function acknowledgeSeqs(seqs) {
    return runTransaction(transaction =>
      linkStorage.updateDeliveryState(transaction, state => ({
        ackedRanges: addToRanges(state.ackedRanges, seqs),
      })),
    );
  }

  /** After a kill between the two commits, a repeat could restore a deleted message. */
  async function acknowledgeLastBatch() {
    const seqs = await context.database.readRecord(lastBatchKey);
    if (seqs !== null) {
      await acknowledgeSeqs(seqs);
    }
  }

  const task = context.scope.createTask('read_envelopes', async () => {
    if (isFirstRun) {
      await acknowledgeLastBatch();
      isFirstRun = false;
    }
    while (queuedDocuments.length > 0) {
      const documents = queuedDocuments.slice(0, BATCH_SIZE);
      const seqs = await runTransaction(transaction =>
        storeDocuments(transaction, documents),
      );
      if (seqs.length > 0) {
        await acknowledgeSeqs(seqs);
        hasNewAcknowledgements = true;
      }
      queuedDocuments = queuedDocuments.filter(
        document => !documents.includes(document),
      );
    }
    // Once per backlog, because the peer answers by reading all its envelopes.
    if (hasNewAcknowledgements) {
      hasNewAcknowledgements = false;
      onAcknowledged();
    }
  });

  return {
    types: ENVELOPE_TYPES[peerRole],
    queueDocuments(documents) {
      // Presence has its own counter, so a copy of it must not pass as an envelope.
      const peerDocuments = documents.filter(({ type }) =>
        ENVELOPE_TYPES[peerRole].includes(type),
      );
      queuedDocuments = [...queuedDocuments, ...peerDocuments].sort(
        (left, right) => left.seq - right.seq,
      );
      task.requestRun();
    },
    waitUntilIdle: task.waitUntilIdle,
  };
}
