export const PHONE_RECORD = 'phone';

/** `seqs` holds, per topic, the `seq` of the envelope that last set it. */
const INITIAL_PHONE_RECORD = {
  sims: [],
  issues: [],
  isPaused: false,
  resumeCount: 0,
  contactPageCount: 0,
  contactRevision: 0,
  seqs: {},
};

/**
 * The receiver's copy of the SIM phone's state and contacts.
 *
 * @param {import('../relay/linkStorage').LinkStorage} linkStorage
 */
export function createPhoneRecord(linkStorage) {
  const recordKey = linkStorage.getRecordKey(PHONE_RECORD);
  const getPageKey = pageIndex =>
    linkStorage.getRecordKey(`contacts/${pageIndex}`);
  const listPageKeys = ({ contactPageCount }) =>
    Array.from({ length: contactPageCount }, (_, pageIndex) =>
      getPageKey(pageIndex),
    );

  async function getPhone(transaction) {
    return (await transaction.get(recordKey)) ?? INITIAL_PHONE_RECORD;
  }

  /** Envelopes can arrive out of order, so the highest `seq` of a topic wins. */
  async function applyTopic(transaction, topic, seq, changes) {
    const phone = await getPhone(transaction);
    const isCurrent = seq >= (phone.seqs[topic] ?? 0);
    if (isCurrent) {
      transaction.set(recordKey, {
        ...phone,
        ...changes,
        seqs: { ...phone.seqs, [topic]: seq },
      });
    }
    return isCurrent;
  }

  async function applyContactPage(
    transaction,
    seq,
    { pageIndex, pageCount, contacts },
  ) {
    const previous = await getPhone(transaction);
    // A list's pages have consecutive numbers, so its first `seq` identifies it.
    const listSeq = seq - pageIndex;
    const isCurrent = await applyTopic(transaction, 'contacts', listSeq, {
      contactPageCount: pageCount,
      contactRevision: previous.contactRevision + 1,
    });
    if (!isCurrent) {
      return;
    }
    if (listSeq !== previous.seqs.contacts) {
      listPageKeys(previous).forEach(transaction.remove);
    }
    transaction.set(getPageKey(pageIndex), contacts);
  }

  return {
    getPhone,
    applyTopic,
    applyContactPage,
    listContactPageKeys: async transaction =>
      listPageKeys(await getPhone(transaction)),
  };
}
