const { Timestamp } = require('firebase-admin/firestore');
const { getChannelReference, isChannelLive } = require('./channels');
const { createRequestError } = require('./errors');

function assertCanSetState(channel, uid) {
  if (!channel) {
    throw createRequestError('unlinked', 'channelId matches no channel');
  }
  if (channel.sharerId !== uid) {
    throw createRequestError(
      'wrong_role',
      "caller is not the channel's sharer",
    );
  }
  if (channel.state === 'unlinked') {
    throw createRequestError('unlinked', 'channel is unlinked');
  }
  if (!isChannelLive(channel)) {
    throw createRequestError(
      'expired',
      'pending channel is past expiresAtServer',
    );
  }
  if (!channel.used) {
    throw createRequestError('not_redeemed', 'channel has no receiver');
  }
}

/** Confirms, pauses or resumes a link for its sharer. */
async function setLinkState(firestore, { uid, channelId, state }) {
  const reference = getChannelReference(firestore, channelId);
  await firestore.runTransaction(async transaction => {
    const channel = (await transaction.get(reference)).data();
    assertCanSetState(channel, uid);
    if (channel.state !== state) {
      transaction.update(reference, {
        state,
        confirmedAt: channel.confirmedAt ?? Timestamp.now(),
      });
    }
  });
  return { state };
}

module.exports = { setLinkState };
