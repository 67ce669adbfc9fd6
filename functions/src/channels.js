const { Timestamp } = require('firebase-admin/firestore');
const { createRequestError } = require('./errors');
const { MAX_LINK_COUNT } = require('./limits');

/**
 * The document `channels/{channelId}`: a link code, and then its link.
 *
 * @typedef {object} Channel
 * @property {string} nonce
 * @property {string} sharerEphemeralPublicKey
 * @property {Timestamp} issuedAtServer
 * @property {Timestamp} expiresAtServer While `state` is `pending`, the deadline
 *   for redemption, then for confirmation. Afterwards, the time at which the
 *   purge next checks whether the link is idle.
 * @property {boolean} used
 * @property {string} sharerId
 * @property {string | null} receiverId
 * @property {string | null} receiverPublicKey
 * @property {string | null} linkId
 * @property {'pending' | 'active' | 'paused' | 'unlinked'} state
 * @property {Timestamp | null} confirmedAt
 * @property {Timestamp | null} unlinkedAt
 */

/**
 * In order of deletion. If one fails, the `unlink` envelope is still there, and
 * the purge applies it again.
 */
const SUBCOLLECTION_NAMES = ['pushTokens', 'presence', 'envelopes'];

function getChannelReference(firestore, channelId) {
  return firestore.collection('channels').doc(channelId);
}

/** Returns true when `channel` is neither unlinked nor past its deadline. */
function isChannelLive(channel) {
  return channel.state === 'pending'
    ? Date.now() < channel.expiresAtServer.toMillis()
    : channel.state !== 'unlinked';
}

/**
 * Returns the snapshots of the redeemed, live channels of `uid`.
 *
 * @param {'sharerId' | 'receiverId'} roleField
 */
async function readLinks(firestore, roleField, uid) {
  const { docs } = await firestore
    .collection('channels')
    .where(roleField, '==', uid)
    .where('used', '==', true)
    .get();
  return docs.filter(snapshot => isChannelLive(snapshot.data()));
}

/** Throws unless `channel` exists and its code can still be redeemed. */
function assertCodeRedeemable(channel) {
  if (!channel) {
    throw createRequestError('malformed', 'channelId matches no link code');
  }
  if (channel.used) {
    throw createRequestError('already_used', 'link code is already redeemed');
  }
  if (!isChannelLive(channel)) {
    throw createRequestError('expired', 'link code is expired or withdrawn');
  }
}

function assertBelowLinkLimit(linkCount) {
  if (linkCount >= MAX_LINK_COUNT) {
    throw createRequestError(
      'link_limit',
      `sharer has ${linkCount} links; the limit is ${MAX_LINK_COUNT}`,
    );
  }
}

function markUnlinked(transaction, channelReference) {
  transaction.update(channelReference, {
    state: 'unlinked',
    unlinkedAt: Timestamp.now(),
  });
}

async function deleteSubcollections(channelReference) {
  for (const name of SUBCOLLECTION_NAMES) {
    await channelReference.firestore.recursiveDelete(
      channelReference.collection(name),
    );
  }
}

module.exports = {
  assertBelowLinkLimit,
  assertCodeRedeemable,
  deleteSubcollections,
  getChannelReference,
  isChannelLive,
  markUnlinked,
  readLinks,
};
