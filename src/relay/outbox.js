import { sealEnvelope } from '../protocol/envelope';
import { RETENTION_MS } from '../protocol/limits';
import {
  addToRanges,
  listRangeValues,
  subtractRanges,
} from '../protocol/ranges';
import { splitIntoChunks } from '../utils/chunks';

/** How many entries one storage call reads or removes. */
const CHUNK_SIZE = 64;

/** The most envelopes in one Firestore request. */
export const MAX_BATCH_SIZE = 500;

/** A batch ends with the chunk that passes this length, so it fits Firestore's 10 MiB. */
const BATCH_CIPHERTEXT_LENGTH = 1_000_000;

function sumCiphertextLengths(entries) {
  return entries.reduce(
    (total, entry) => total + entry.envelope.ciphertext.length,
    0,
  );
}

/** @typedef {ReturnType<typeof createOutbox>} Outbox */

/**
 * A link's sealed envelopes, kept until the peer acknowledges them.
 *
 * @param {import('./linkContext').LinkContext} context
 */
export function createOutbox(context) {
  const { link, linkStorage, serverClock, runTransaction } = context;
  const getEntryKey = seq => linkStorage.getRecordKey(`outbox/${seq}`);

  /** Returns the new envelope's `seq`. */
  async function addEntry(transaction, type, payload) {
    await transaction.yieldToUi();
    const sender = await context.getSender(link.role);
    const { lastSeq: seq } = await linkStorage.updateDeliveryState(
      transaction,
      state => ({
        lastSeq: state.lastSeq + 1,
        pendingRanges: addToRanges(state.pendingRanges, [state.lastSeq + 1]),
      }),
    );
    transaction.set(getEntryKey(seq), {
      envelope: sealEnvelope(sender, { type, seq, payload }),
      createdAt: serverClock.getTimeMs(),
    });
    return seq;
  }

  async function removeEntries(transaction, seqs) {
    await linkStorage.updateDeliveryState(transaction, state => ({
      pendingRanges: subtractRanges(state.pendingRanges, addToRanges([], seqs)),
    }));
    seqs.forEach(seq => transaction.remove(getEntryKey(seq)));
  }

  /**
   * Reads the first batch of the ranges that `selectRanges` picks from the
   * delivery state. `entries` omits corrupt records; `seqs` does not.
   */
  function readBatch(selectRanges) {
    return runTransaction(async transaction => {
      const state = await linkStorage.getDeliveryState(transaction);
      const selectedSeqs = listRangeValues(selectRanges(state), MAX_BATCH_SIZE);
      const batch = { seqs: [], entries: [] };
      for (const seqs of splitIntoChunks(selectedSeqs, CHUNK_SIZE)) {
        const entries = await transaction.getMany(seqs.map(getEntryKey));
        batch.seqs.push(...seqs);
        batch.entries.push(...entries.filter(entry => entry !== null));
        if (sumCiphertextLengths(batch.entries) > BATCH_CIPHERTEXT_LENGTH) {
          break;
        }
      }
      return batch;
    });
  }

  /** Like `readBatch`, from the `changes` of a commit. Returns null if they lack an entry. */
  function findBatchInCommit(changes, selectRanges) {
    const state = changes.get(linkStorage.deliveryKey);
    const seqs = listRangeValues(selectRanges(state), CHUNK_SIZE);
    const entries = seqs.map(seq => changes.get(getEntryKey(seq)));
    return entries.every(Boolean) ? { seqs, entries } : null;
  }

  /** Removes the batches that `selectSeqs` returns, until it returns none. */
  async function removeInBatches(selectSeqs) {
    const removedCount = await runTransaction(async transaction => {
      const { pendingRanges } = await linkStorage.getDeliveryState(transaction);
      const seqs = await selectSeqs(pendingRanges, transaction);
      if (seqs.length > 0) {
        await removeEntries(transaction, seqs);
      }
      return seqs.length;
    });
    if (removedCount > 0) {
      await removeInBatches(selectSeqs);
    }
  }

  function removeAcknowledged(ackedRanges) {
    return removeInBatches(pendingRanges => {
      const unackedRanges = subtractRanges(pendingRanges, ackedRanges);
      return listRangeValues(
        subtractRanges(pendingRanges, unackedRanges),
        CHUNK_SIZE,
      );
    });
  }

  function removeExpired(serverTimeMs) {
    const isExpired = entry =>
      entry === null || entry.createdAt + RETENTION_MS <= serverTimeMs;
    return removeInBatches(async (pendingRanges, transaction) => {
      const seqs = listRangeValues(pendingRanges, CHUNK_SIZE);
      const entries = await transaction.getMany(seqs.map(getEntryKey));
      return seqs.filter((_seq, index) => isExpired(entries[index]));
    });
  }

  return {
    addEntry,
    removeEntries,
    readBatch,
    findBatchInCommit,
    removeAcknowledged,
    removeExpired,
  };
}
