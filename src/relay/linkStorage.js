import { base64 } from '@scure/base';
import { getSharedKeyName, LINK_RECORD_PREFIX } from '../storage/keyNames';
import { AppError } from '../utils/AppError';

/**
 * @typedef {object} Link
 * @property {import('../types/ModelTypes').Role} role This device's role.
 * @property {string} channelId
 * @property {string} linkId
 * @property {string} uid The uid that this device linked with.
 * @property {string} peerUid
 */

/**
 * @typedef {object} DeliveryState
 * @property {number} lastSeq The last `seq` given to an envelope.
 * @property {number} uploadedSeq Entries up to this `seq` have been uploaded once.
 * @property {import('../protocol/ranges').Ranges} pendingRanges The outbox's entries.
 * @property {number} reconciledPresenceSeq The peer's presence that the outbox was last checked against.
 * @property {import('../protocol/ranges').Ranges} ackedRanges The peer's envelopes that are stored.
 * @property {number} presenceSeq The last `seq` given to this device's presence.
 */

/** @type {DeliveryState} */
const INITIAL_DELIVERY_STATE = {
  lastSeq: 0,
  uploadedSeq: 0,
  pendingRanges: [],
  reconciledPresenceSeq: 0,
  ackedRanges: [],
  presenceSeq: 0,
};

/** @typedef {ReturnType<typeof createLinkStorage>} LinkStorage */

/**
 * One link's key and records.
 *
 * @param {import('../types/RuntimeTypes').Core} core
 * @param {Link} link
 */
export function createLinkStorage({ services, database }, link) {
  const { secureStorage } = services;
  const getRecordKey = name => `${LINK_RECORD_PREFIX}${link.channelId}/${name}`;
  const deliveryKey = getRecordKey('delivery');
  const keyName = getSharedKeyName(link);
  let sharedKey = null;

  /** Returns null when the key is missing. */
  async function loadSharedKey() {
    if (sharedKey === null) {
      const encodedKey = await secureStorage.getItem(keyName);
      sharedKey = encodedKey === null ? null : base64.decode(encodedKey);
    }
    return sharedKey;
  }

  /** @returns {Promise<DeliveryState>} */
  async function getDeliveryState(transaction) {
    const state = await transaction.get(deliveryKey);
    if (state === null) {
      // Counting from zero again would make the peer skip new envelopes.
      throw new AppError('link_broken', `record ${deliveryKey} is missing`);
    }
    return state;
  }

  return {
    getRecordKey,
    deliveryKey,
    loadSharedKey,
    getDeliveryState,
    async updateDeliveryState(transaction, getChanges) {
      const state = await getDeliveryState(transaction);
      const nextState = { ...state, ...getChanges(state) };
      transaction.set(deliveryKey, nextState);
      return nextState;
    },
    /** Returns false when the key or the counters are gone. */
    async isIntact(transaction) {
      return (
        (await transaction.get(deliveryKey)) !== null &&
        (await loadSharedKey()) !== null
      );
    },
    async createRecords(transaction, newSharedKey) {
      await secureStorage.setItem(keyName, base64.encode(newSharedKey));
      transaction.set(deliveryKey, INITIAL_DELIVERY_STATE);
    },
    /** Deletes the key at once, and every record under `getRecordKey` on commit. */
    async deleteRecords(transaction) {
      const keys = await transaction.listKeys(getRecordKey(''));
      await secureStorage.removeItem(keyName);
      keys.forEach(transaction.remove);
    },
    /** Calls `listener` with each new value of the record `name`. */
    onRecordChange: (name, listener) =>
      database.onRecordChange(getRecordKey(name), listener),
  };
}
