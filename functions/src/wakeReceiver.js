const logger = require('firebase-functions/logger');
const { getChannelReference } = require('./channels');

async function sendPush({ firestore, pushService }, channelId) {
  const reference = getChannelReference(firestore, channelId);
  const channel = (await reference.get()).data();
  if (!channel?.confirmedAt) {
    return;
  }
  const tokenSnapshot = await reference
    .collection('pushTokens')
    .doc(channel.receiverId)
    .get();
  if (!tokenSnapshot.exists) {
    return;
  }
  const result = await pushService.send(tokenSnapshot.get('token'), {
    linkId: channel.linkId,
  });
  if (result === 'invalid_token') {
    // The precondition keeps a token that was replaced during the request.
    await tokenSnapshot.ref.delete({
      lastUpdateTime: tokenSnapshot.updateTime,
    });
  }
}

/**
 * Pushes to the channel's receiver, if the sharer has confirmed it. Never
 * rejects: without the push, the receiver syncs when it next opens.
 *
 * @param {import('..').ServerServices} services
 */
async function wakeReceiver(services, channelId) {
  if (!services.pushService) {
    return;
  }
  try {
    await sendPush(services, channelId);
  } catch (error) {
    // The error object holds the subscription's endpoint, which is not logged.
    logger.warn('Push failed', {
      channelId,
      cause: error.message,
      statusCode: error.statusCode,
    });
  }
}

module.exports = { wakeReceiver };
