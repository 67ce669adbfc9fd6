import { ENVELOPE_TYPES } from '../protocol/envelope';
import { packEnvelopes, unpackEnvelopes } from '../protocol/packing';
import { isInRanges, subtractRanges } from '../protocol/ranges';
import { splitIntoChunks } from '../utils/chunks';

/**
 * The Firestore SDK handles a request in one task, whose duration is quadratic
 * in the number of documents. More than this many would freeze a phone's UI.
 */
export const MAX_DOCUMENTS_PER_REQUEST = 20;

function selectNewEntries({ pendingRanges, uploadedSeq }) {
  return subtractRanges(pendingRanges, [[0, uploadedSeq]]);
}

/** Returns the ids of the documents that hold no envelope in `unackedRanges`. */
function listObsoleteDocumentIds(relayEnvelopes, unackedRanges) {
  const documentIds = new Set(relayEnvelopes.map(({ id }) => id));
  relayEnvelopes
    .filter(({ seq }) => isInRanges(unackedRanges, seq))
    .forEach(({ id }) => documentIds.delete(id));
  return [...documentIds];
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

  async function uploadDocuments(documents) {
    const client = await getClient();
    try {
      await context.connection.resetWhileStalled(
        client.addEnvelopes(link.channelId, documents),
      );
    } catch (error) {
      if (error.code === 'permission-denied') {
        const channel = await context.fetchChannel();
        if (channel?.state === 'paused') {
          await context.handlers.onRefusedAsPaused?.(
            documents.flatMap(unpackEnvelopes).map(({ seq }) => seq),
          );
        }
      }
      throw error;
    }
  }

  async function uploadEnvelopes(envelopes) {
    const isBacklog = envelopes.length > MAX_DOCUMENTS_PER_REQUEST;
    const documents = isBacklog ? packEnvelopes(envelopes) : envelopes;
    for (const chunk of splitIntoChunks(documents, MAX_DOCUMENTS_PER_REQUEST)) {
      await uploadDocuments(chunk);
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
    const nextState = await runTransaction(transaction =>
      linkStorage.updateDeliveryState(transaction, state => ({
        uploadedSeq: Math.max(state.uploadedSeq, seqs.at(-1)),
      })),
    );
    if (selectNewEntries(nextState).length > 0) {
      uploadTask.requestRun();
    }
  });

  function uploadCommit(changes) {
    committedBatch = outbox.findBatchInCommit(changes, selectNewEntries);
    uploadTask.requestRun();
  }

  /** Uploads the entries in `ranges` that have no identical copy in `relayEnvelopes`. */
  async function uploadMissing(ranges, relayEnvelopes) {
    const getFingerprint = ({ v, type, seq, nonce, ciphertext }) =>
      [v, type, seq, nonce, ciphertext].join();
    const fingerprints = new Set(relayEnvelopes.map(getFingerprint));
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
    const relayEnvelopes = documents.flatMap(unpackEnvelopes);
    // Read after the query, so that a document added meanwhile has its entry.
    const { pendingRanges } = await runTransaction(
      linkStorage.getDeliveryState,
    );
    const unackedRanges = subtractRanges(pendingRanges, ackedRanges);

    // Entries above the earlier `uploadedSeq` are the upload task's.
    await uploadMissing(
      subtractRanges(unackedRanges, [[uploadedSeq + 1, Infinity]]),
      relayEnvelopes,
    );

    const obsoleteIds = listObsoleteDocumentIds(relayEnvelopes, unackedRanges);
    for (const documentIds of splitIntoChunks(
      obsoleteIds,
      MAX_DOCUMENTS_PER_REQUEST,
    )) {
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
