const {
  deleteSubcollections,
  getChannelReference,
  markUnlinked,
} = require('./channels');
const { wakeReceiver } = require('./wakeReceiver');

/**
 * Sets the channel's state to `unlinked`, wakes its receiver and deletes its
 * subcollections. Idempotent.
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
