import { ENVELOPE_TYPES } from '../protocol/envelope';
import { isInRanges, subtractRanges } from '../protocol/ranges';
import { splitIntoChunks } from '../utils/chunks';
import { MAX_BATCH_SIZE } from './outbox';

function selectNewEntries({ pendingRanges, uploadedSeq }) {
  return subtractRanges(pendingRanges, [[0, uploadedSeq]]);
}

/**
 * Moves a link's outbox to the relay. One task uploads new entries in `seq`
 * order. The other runs on the peer's presence: it deletes what the peer has
 * stored, and uploads again what the relay has purged, lost or altered.
 *
 * @param {import('./linkContext').LinkContext} context
 * @param {import('./outbox').Outbox} outbox
 */
export function createUploader(context, outbox) {
  const { link, linkStorage, scope, getClient, runTransaction } = context;

  // The next batch, if the last commit holds all of it. Uploading from memory
  // avoids a second wait for the lock. Any change of the outbox discards it.
  let committedBatch = null;
  scope.addCleanup(
    context.database.onRecordChange(linkStorage.deliveryKey, () => {
      committedBatch = null;
    }),
  );

  async function uploadEnvelopes(envelopes) {
    if (envelopes.length === 0) {
      return;
    }
    try {
      await (await getClient()).addEnvelopes(link.channelId, envelopes);
    } catch (error) {
      if (error.code === 'permission-denied') {
        const channel = await context.fetchChannel();
        if (channel?.state === 'paused') {
          await context.handlers.onRefusedAsPaused?.(
            envelopes.map(({ seq }) => seq),
          );
        }
      }
      throw error;
    }
  }

  const uploadTask = scope.createTask('upload', async () => {
    // The rules refuse envelopes until the sharer has activated the channel.
    if (!['active', 'paused'].includes(context.getChannel()?.state)) {
      return;
    }
    const { seqs, entries } =
      committedBatch ?? (await outbox.readBatch(selectNewEntries));
    if (seqs.length === 0) {
      return;
    }
    await uploadEnvelopes(entries.map(entry => entry.envelope));
    await runTransaction(transaction =>
      linkStorage.updateDeliveryState(transaction, state => ({
        uploadedSeq: Math.max(state.uploadedSeq, seqs.at(-1)),
      })),
    );
    uploadTask.requestRun();
  });

  function uploadCommit(changes) {
    committedBatch = outbox.findBatchInCommit(changes, selectNewEntries);
    uploadTask.requestRun();
  }

  /** Uploads the entries in `ranges` that have no identical copy in `documents`. */
  async function uploadMissing(ranges, documents) {
    const getFingerprint = ({ v, type, seq, nonce, ciphertext }) =>
      [v, type, seq, nonce, ciphertext].join();
    const fingerprints = new Set(documents.map(getFingerprint));
    let remainingRanges = ranges;
    while (remainingRanges.length > 0) {
      const { seqs, entries } = await outbox.readBatch(() => remainingRanges);
      await uploadEnvelopes(
        entries
          .map(entry => entry.envelope)
          .filter(envelope => !fingerprints.has(getFingerprint(envelope))),
      );
      remainingRanges = subtractRanges(remainingRanges, [[0, seqs.at(-1)]]);
    }
  }

  async function reconcileRelay({ uploadedSeq }, { ackedRanges }) {
    const client = await getClient();
    const documents = await client.fetchEnvelopes(
      link.channelId,
      ENVELOPE_TYPES[link.role],
    );
    // Read after the query, so that a document added meanwhile has its entry.
    const { pendingRanges } = await runTransaction(
      linkStorage.getDeliveryState,
    );
    const unackedRanges = subtractRanges(pendingRanges, ackedRanges);

    // Entries above the earlier `uploadedSeq` are the upload task's.
    await uploadMissing(
      subtractRanges(unackedRanges, [[uploadedSeq + 1, Infinity]]),
      documents,
    );

    const obsoleteIds = documents
      .filter(document => !isInRanges(unackedRanges, document.seq))
      .map(document => document.id);
    for (const documentIds of splitIntoChunks(obsoleteIds, MAX_BATCH_SIZE)) {
      await client.deleteEnvelopes(link.channelId, documentIds);
    }
    await outbox.removeAcknowledged(ackedRanges);
  }

  const reconcileTask = scope.createTask('reconcile', async () => {
    const { state, peerPresence } = await runTransaction(async transaction => ({
      state: await linkStorage.getDeliveryState(transaction),
      peerPresence: await context.getPeerPresence(transaction),
    }));
    const isNewPresence =
      (peerPresence?.seq ?? 0) > state.reconciledPresenceSeq;
    if (!isNewPresence) {
      return;
    }
    if (state.pendingRanges.length > 0) {
      await reconcileRelay(state, peerPresence);
    }
    await runTransaction(transaction =>
      linkStorage.updateDeliveryState(transaction, () => ({
        reconciledPresenceSeq: peerPresence.seq,
      })),
    );
  });

  return { uploadTask, uploadCommit, reconcileTask };
}
