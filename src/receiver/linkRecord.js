import { Mutex } from 'async-mutex';
import { deriveCheckNumber } from '../protocol/keys';
import { createLinkStorage } from '../relay/linkStorage';
import { RECEIVER_LINK_KEY } from '../storage/keyNames';

/**
 * @typedef {object} LinkRecord
 * @property {'none' | 'pending' | 'active' | 'wiping'} status `wiping` lasts from the end of a
 *   link until its key, records and messages are gone, so a kill can't leave any behind.
 * @property {import('../relay/linkStorage').Link | null} link
 * @property {string | null} checkNumber
 * @property {import('../types/ReceiverTypes').ReceiverLink['endReason']} endReason
 */

/** @type {LinkRecord} */
export const NO_LINK = {
  status: 'none',
  link: null,
  checkNumber: null,
  endReason: null,
};

export const isLinked = record =>
  record.status === 'pending' || record.status === 'active';

/**
 * Every change of the stored link record.
 *
 * @param {import('../types/RuntimeTypes').Core} core
 * @param {import('../types/MessageStoreTypes').MessageStore} messages
 */
export function createLinkRecord(core, messages) {
  const { database, unlinkOutbox } = core;
  const wipeMutex = new Mutex();
  const getRecord = async transaction =>
    (await transaction.get(RECEIVER_LINK_KEY)) ?? NO_LINK;

  function storePendingLink(link, sharedKey) {
    return database.runTransaction(async transaction => {
      const previous = await getRecord(transaction);
      if (previous.link?.channelId === link.channelId) {
        return;
      }
      await createLinkStorage(core, link).createRecords(transaction, sharedKey);
      const checkNumber = deriveCheckNumber(sharedKey);
      transaction.set(RECEIVER_LINK_KEY, {
        ...NO_LINK,
        status: 'pending',
        link,
        checkNumber,
      });
    });
  }

  async function activateLink(transaction) {
    const { status, link } = await getRecord(transaction);
    if (status === 'pending') {
      transaction.set(RECEIVER_LINK_KEY, {
        ...NO_LINK,
        status: 'active',
        link,
      });
    }
  }

  /** A null `endReason` means that this device ends the link, and must tell the relay. */
  function endLink(channelId, endReason) {
    return database.runTransaction(async transaction => {
      const record = await getRecord(transaction);
      const { link } = record;
      if (!isLinked(record) || link.channelId !== channelId) {
        return;
      }
      if (endReason === null) {
        const sharedKey = await createLinkStorage(core, link).loadSharedKey();
        await unlinkOutbox.addEntry(transaction, link, sharedKey);
      }
      transaction.set(RECEIVER_LINK_KEY, {
        ...NO_LINK,
        status: 'wiping',
        link,
        endReason,
      });
    });
  }

  async function deleteEndedLinkData() {
    const isWiping = await database.runTransaction(async transaction => {
      const { status, link } = await getRecord(transaction);
      if (status === 'wiping') {
        await createLinkStorage(core, link).deleteRecords(transaction);
      }
      return status === 'wiping';
    });
    if (!isWiping) {
      return;
    }
    await messages.clearMessages();
    await database.runTransaction(async transaction => {
      const { status, endReason } = await getRecord(transaction);
      if (status === 'wiping') {
        transaction.set(RECEIVER_LINK_KEY, { ...NO_LINK, endReason });
      }
    });
  }

  /** An overlapping wipe could finish late and delete the next link's messages. */
  function wipeEndedLink() {
    return wipeMutex.runExclusive(deleteEndedLinkData);
  }

  /** Ends and wipes whatever is stored, unless it is the link to `channelId`. */
  async function wipeOtherLink(channelId) {
    const record = await database.runTransaction(getRecord);
    if (record.status === 'none') {
      // A corrupt record reads as `none`, but its messages are still stored.
      await messages.clearMessages();
    } else if (record.link.channelId !== channelId) {
      await endLink(record.link.channelId, null);
    }
    await wipeEndedLink();
  }

  function dismissEndReason() {
    return database.runTransaction(async transaction => {
      transaction.set(RECEIVER_LINK_KEY, {
        ...(await getRecord(transaction)),
        endReason: null,
      });
    });
  }

  return {
    getRecord,
    storePendingLink,
    activateLink,
    endLink,
    wipeEndedLink,
    wipeOtherLink,
    dismissEndReason,
  };
}
