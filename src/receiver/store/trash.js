/**
 * A deletion moves index entries to an index of its own, in one small commit.
 * The messages' rows are erased when the undo period ends.
 */
import { AppError } from '../../utils/AppError';
import { SECOND_MS } from '../../utils/durations';
import { isSameJson } from './collections';
import {
  applyChanges,
  loadRecord,
  saveRecord,
  updateRecord,
} from './conversations';
import { eraseMessages } from './erase';
import { comparePositions, readRoot, writeRoot } from './indexPages';
import { listEntries, updateIndex } from './messageIndex';
import {
  TRASH_QUEUE_ROW,
  getDeletionIndexRow,
  getDeletionRow,
  getIndexRow,
} from './rowKeys';

export const UNDO_PERIOD_MS = 30 * SECOND_MS;

const EMPTY_DELETION = { undoDeletion: async () => {} };

export async function readTrashQueue(transaction) {
  const queue = await transaction.get(TRASH_QUEUE_ROW);
  return queue ?? { firstNumber: 0, nextNumber: 0 };
}

/** Overwrites the target's root and empties the source's; no page is copied. */
async function moveIndex(transaction, sourceRow, targetRow) {
  await writeRoot(
    transaction,
    targetRow,
    await readRoot(transaction, sourceRow),
  );
  await writeRoot(transaction, sourceRow, []);
}

/** Takes time in proportion to the size of the source. */
async function mergeIndex(transaction, sourceRow, targetRow) {
  const entries = await listEntries(transaction, sourceRow);
  await updateIndex(transaction, sourceRow, { removed: entries });
  await updateIndex(transaction, targetRow, { added: entries });
}

/** Combines a deleted record with one that later messages have created. */
function mergeRecords(deletedRecord, record) {
  if (!record?.conversation) {
    return deletedRecord;
  }
  const { conversation: deleted, lastInbound: deletedInbound } = deletedRecord;
  const { conversation: current, lastInbound } = record;
  const isDeletedInboundNewer =
    deletedInbound &&
    (!lastInbound || comparePositions(deletedInbound, lastInbound) > 0);
  return applyChanges(isDeletedInboundNewer ? deletedRecord : record, {
    displayName: current.displayName ?? deleted.displayName,
    draft: current.draft || deleted.draft,
    isPinned: current.isPinned || deleted.isPinned,
    isMuted: current.isMuted,
    isArchived: current.isArchived,
  });
}

/** @param {import('./messageStore').StoreContext} context */
export function createTrash(context, locateMessage) {
  const { database, getTimeMs, scheduleTask } = context;

  async function enqueueDeletion(transaction, conversationKey, record) {
    const queue = await readTrashQueue(transaction);
    const deletion = {
      row: getDeletionRow(queue.nextNumber),
      indexRow: getDeletionIndexRow(queue.nextNumber),
      header: { conversationKey, deletedAt: getTimeMs() },
      record,
    };
    transaction.set(deletion.row, deletion.header);
    transaction.set(TRASH_QUEUE_ROW, {
      ...queue,
      nextNumber: queue.nextNumber + 1,
    });
    transaction.afterCommit(() => scheduleTask(emptyTrash, UNDO_PERIOD_MS));
    return deletion;
  }

  async function restoreDeletion(transaction, deletion) {
    const { conversationKey, deletedAt } = deletion.header;
    const indexRow = getIndexRow(conversationKey);
    const record = await loadRecord(transaction, conversationKey);
    if (!isSameJson(await transaction.get(deletion.row), deletion.header)) {
      throw new AppError(
        'undo_expired',
        `the deletion with deletedAt ${deletedAt} has been erased`,
      );
    }
    if (deletion.isWholeIndex) {
      await mergeIndex(transaction, indexRow, deletion.indexRow);
      await moveIndex(transaction, deletion.indexRow, indexRow);
    } else {
      await mergeIndex(transaction, deletion.indexRow, indexRow);
    }
    if (deletion.record?.conversation) {
      const mergedRecord = mergeRecords(deletion.record, record);
      await saveRecord(transaction, conversationKey, mergedRecord);
    } else {
      await updateRecord(transaction, conversationKey);
    }
  }

  /** @returns {import('../../types/MessageStoreTypes').Deletion} */
  function createUndoHandle(deletion) {
    let isRestored = false;
    const undoDeletion = () =>
      database.runTransaction(async transaction => {
        if (!isRestored) {
          await restoreDeletion(transaction, deletion);
          transaction.afterCommit(() => {
            isRestored = true;
          });
        }
      });
    return { undoDeletion };
  }

  async function deleteConversation(transaction, conversationKey) {
    const record = await loadRecord(transaction, conversationKey);
    if (!record?.conversation) {
      return EMPTY_DELETION;
    }
    const indexRow = getIndexRow(conversationKey);
    const deletion = await enqueueDeletion(
      transaction,
      conversationKey,
      record,
    );
    await moveIndex(transaction, indexRow, deletion.indexRow);
    await updateRecord(transaction, conversationKey, {
      draft: '',
      isPinned: false,
    });
    return createUndoHandle({ ...deletion, isWholeIndex: true });
  }

  async function deleteMessage(transaction, messageId) {
    const location = await locateMessage(transaction, messageId);
    if (!location) {
      return EMPTY_DELETION;
    }
    const { conversationKey, record, entry } = location;
    const indexRow = getIndexRow(conversationKey);
    await updateIndex(transaction, indexRow, { removed: [entry] });
    await updateRecord(transaction, conversationKey);
    const newRecord = await loadRecord(transaction, conversationKey);
    const deletion = await enqueueDeletion(
      transaction,
      conversationKey,
      newRecord?.conversation ? null : record,
    );
    await writeRoot(transaction, deletion.indexRow, [entry]);
    return createUndoHandle(deletion);
  }

  /** Returns the number of the oldest deletion if it is due, and ends its undo. */
  async function claimDeletion(transaction) {
    const { firstNumber, nextNumber } = await readTrashQueue(transaction);
    if (firstNumber === nextNumber) {
      return null;
    }
    const header = await transaction.get(getDeletionRow(firstNumber));
    // The absolute value covers a clock that has been set back.
    const ageMs = header ? Math.abs(getTimeMs() - header.deletedAt) : Infinity;
    if (ageMs < UNDO_PERIOD_MS) {
      scheduleTask(emptyTrash, UNDO_PERIOD_MS - ageMs);
      return null;
    }
    transaction.remove(getDeletionRow(firstNumber));
    return firstNumber;
  }

  async function dequeueDeletion(transaction, deletionNumber) {
    const queue = await transaction.get(TRASH_QUEUE_ROW);
    if (queue?.firstNumber === deletionNumber) {
      transaction.remove(getDeletionIndexRow(deletionNumber));
      transaction.set(TRASH_QUEUE_ROW, {
        ...queue,
        firstNumber: deletionNumber + 1,
      });
    }
  }

  /** Erases every deletion whose undo period has ended. */
  async function emptyTrash() {
    let deletionNumber = await database.runTransaction(claimDeletion);
    while (deletionNumber !== null) {
      await eraseMessages(context, [getDeletionIndexRow(deletionNumber)]);
      await database.runTransaction(transaction =>
        dequeueDeletion(transaction, deletionNumber),
      );
      deletionNumber = await database.runTransaction(claimDeletion);
    }
  }

  return { deleteConversation, deleteMessage, emptyTrash };
}
