import { ENVELOPE_TYPES, openEnvelope, PEER_ROLES } from '../protocol/envelope';
import { unpackEnvelopes } from '../protocol/packing';
import { addToRanges, isInRanges, listRangeValues } from '../protocol/ranges';

/** Bounds how long one transaction holds the lock. Each batch renders the Inbox again. */
export const ENVELOPES_PER_TRANSACTION = 500;

/** Keeps `lastStoredRanges` under 1,024 characters, so that iOS writes it atomically with its batch. */
const MAX_RECORDED_RANGE_COUNT = 30;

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
 * @param {object} callbacks
 * @param {() => void} callbacks.onAcknowledged `ackedRanges` has grown.
 * @param {() => void} callbacks.onQueueEmpty
 */
export function createEnvelopeReader(
  context,
  { onAcknowledged, onQueueEmpty },
) {
  const { link, linkStorage, services, runTransaction } = context;
  const peerRole = PEER_ROLES[link.role];
  const types = ENVELOPE_TYPES[peerRole];
  const lastBatchKey = linkStorage.getRecordKey('lastStoredRanges');
  let queuedEnvelopes = [];
  let isFirstRun = true;
  let hasNewAcknowledgements = false;

  /** @returns {Promise<OpenedEnvelope[]>} */
  async function openNewEnvelopes(transaction, batch) {
    const { ackedRanges } = await linkStorage.getDeliveryState(transaction);
    const sender = await context.getSender(peerRole);
    const envelopesBySeq = new Map();
    for (const envelope of batch) {
      const { type, seq, createdAt } = envelope;
      if (isInRanges(ackedRanges, seq)) {
        continue;
      }
      await transaction.yieldToUi();
      try {
        const payload = openEnvelope(sender, envelope);
        envelopesBySeq.set(seq, { type, seq, createdAt, payload });
      } catch (error) {
        services.logger.logWarning('envelope_dropped', { code: error.reason });
      }
    }
    return [...envelopesBySeq.values()];
  }

  async function storeBatch(transaction, batch) {
    const envelopes = await openNewEnvelopes(transaction, batch);
    await context.handlers.applyEnvelopes(transaction, envelopes);
    const seqs = envelopes.map(envelope => envelope.seq);
    if (seqs.length > 0) {
      transaction.set(
        lastBatchKey,
        addToRanges([], seqs).slice(0, MAX_RECORDED_RANGE_COUNT),
      );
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
    const ranges = await context.database.readRecord(lastBatchKey);
    if (ranges !== null) {
      await acknowledgeSeqs(listRangeValues(ranges, ENVELOPES_PER_TRANSACTION));
    }
  }

  const task = context.scope.createTask('read_envelopes', async () => {
    if (isFirstRun) {
      await acknowledgeLastBatch();
      isFirstRun = false;
    }
    while (queuedEnvelopes.length > 0) {
      services.foregroundService?.extendWakeLock();
      const batch = new Set(
        queuedEnvelopes.slice(0, ENVELOPES_PER_TRANSACTION),
      );
      const seqs = await runTransaction(transaction =>
        storeBatch(transaction, batch),
      );
      if (seqs.length > 0) {
        await acknowledgeSeqs(seqs);
        hasNewAcknowledgements = true;
      }
      queuedEnvelopes = queuedEnvelopes.filter(
        envelope => !batch.has(envelope),
      );
    }
    onQueueEmpty();
    // Once per backlog, because the peer answers by reading all its envelopes.
    if (hasNewAcknowledgements) {
      hasNewAcknowledgements = false;
      onAcknowledged();
    }
  });

  return {
    types,
    queueDocuments(documents) {
      // Presence has its own counter, so a copy of it must not pass as an envelope.
      const envelopes = documents
        .filter(({ type }) => types.includes(type))
        .flatMap(unpackEnvelopes);
      queuedEnvelopes = [...queuedEnvelopes, ...envelopes].sort(
        (left, right) => left.seq - right.seq,
      );
      task.requestRun();
    },
    hasBacklog: () => queuedEnvelopes.length > 1,
    waitUntilIdle: task.waitUntilIdle,
  };
}
