const { getChannelReference } = require('./channels');
const { unlinkChannel } = require('./unlinkChannel');
const { wakeReceiver } = require('./wakeReceiver');

/**
 * Only the newest `sms_in` on the relay pushes, which collapses a burst without
 * a write. An envelope that is already deleted was acknowledged and needs none.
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
 * Reacts to a created envelope. Triggers fire at least once, in any order.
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
