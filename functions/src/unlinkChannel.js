const {
  deleteSubcollections,
  getChannelReference,
  markUnlinked,
} = require('./channels');
const { wakeReceiver } = require('./wakeReceiver');

/**
 * Applies an `unlink` envelope. Idempotent.
 *
 * @param {import('..').ServerServices} services
 */
async function unlinkChannel(services, channelId) {
  const reference = getChannelReference(services.firestore, channelId);
  await services.firestore.runTransaction(async transaction => {
    const channel = (await transaction.get(reference)).data();
    if (channel && channel.state !== 'unlinked') {
      markUnlinked(transaction, reference);
    }
  });
  await wakeReceiver(services, channelId);
  await deleteSubcollections(reference);
}

module.exports = { unlinkChannel };
