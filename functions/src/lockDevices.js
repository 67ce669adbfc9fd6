const { Timestamp } = require('firebase-admin/firestore');

/**
 * Serialises `transaction` with every other transaction that locks one of
 * `uids`, by reading and writing `deviceLocks/{uid}`. It must be the last read.
 *
 * Whatever adds a code or a link takes this lock, so the holder can query those
 * devices' channels outside the transaction. A query inside it would make
 * unrelated devices contend: the emulator locks the whole collection for one.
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
