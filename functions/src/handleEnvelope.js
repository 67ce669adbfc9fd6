const { getChannelReference } = require('./channels');
const { unlinkChannel } = require('./unlinkChannel');
const { wakeReceiver } = require('./wakeReceiver');

/**
 * Returns true when `envelopeId` is the channel's newest `sms_in`. Only that one
 * pushes, so a batch causes one push and a deleted envelope causes none.
 */
async function isNewestSms(firestore, channelId, envelopeId) {
  const { docs } = await getChannelReference(firestore, channelId)
    .collection('envelopes')
    .where('type', '==', 'sms_in')
    .orderBy('createdAt', 'desc')
    .limit(1)
    .select()
    .get();
  return docs[0]?.id === envelopeId;
}

/**
 * Applies an `unlink` envelope, or pushes for an `sms_in`. The trigger can fire
 * more than once for an envelope, and out of order.
 *
 * @param {import('..').ServerServices} services
 */
async function handleEnvelope(services, { channelId, envelopeId, type }) {
  if (type === 'unlink') {
    await unlinkChannel(services, channelId);
  } else if (
    type === 'sms_in' &&
    services.pushService &&
    (await isNewestSms(services.firestore, channelId, envelopeId))
  ) {
    await wakeReceiver(services, channelId);
  }
}

module.exports = { handleEnvelope };
