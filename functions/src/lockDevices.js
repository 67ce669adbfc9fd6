const { Timestamp } = require('firebase-admin/firestore');

/**
 * Serialises `transaction` with every other transaction that locks one of
 * `uids`, by reading and writing `deviceLocks/{uid}`. Firestore allows no
 * `transaction.get` after a write, so call this after the last one.
 *
 * `createLinkCode` and `redeemCode` both take this lock, so its holder can query
 * the channels of `uids` outside the transaction. In the emulator, a query
 * inside a transaction locks the whole collection.
 */
async function lockDevices(firestore, transaction, uids) {
  const references = uids.map(uid =>
    firestore.collection('deviceLocks').doc(uid),
  );
  await transaction.getAll(...references);
  references.forEach(reference =>
    transaction.set(reference, { lockedAt: Timestamp.now() }),
  );
}

module.exports = { lockDevices };
