const { randomUUID } = require('node:crypto');
const { Timestamp } = require('firebase-admin/firestore');
const {
  assertBelowLinkLimit,
  assertCodeRedeemable,
  deleteSubcollections,
  getChannelReference,
  isChannelLive,
  markUnlinked,
  readLinks,
} = require('./channels');
const { createRequestError } = require('./errors');
const { CONFIRMATION_TIMEOUT_MS } = require('./limits');
const { lockDevices } = require('./lockDevices');

function isRepeatedRequest(channel, { uid, receiverPublicKey }) {
  return (
    channel.receiverId === uid &&
    channel.receiverPublicKey === receiverPublicKey &&
    isChannelLive(channel)
  );
}

async function assertCanLink(firestore, { sharerId, receiverId }) {
  const countLinks = async (roleField, uid) =>
    (await readLinks(firestore, roleField, uid)).length;

  if (
    receiverId === sharerId ||
    (await countLinks('sharerId', receiverId)) > 0
  ) {
    throw createRequestError('wrong_role', 'caller is a sharer');
  }
  if ((await countLinks('receiverId', sharerId)) > 0) {
    throw createRequestError(
      'expired',
      'issuer of the link code has become a receiver',
    );
  }
  assertBelowLinkLimit(await countLinks('sharerId', sharerId));
}

/** Returns the redeemed channel and the snapshots of the links that it replaced. */
async function addReceiver(firestore, transaction, request) {
  const { uid, channelId, nonce, receiverPublicKey } = request;
  const reference = getChannelReference(firestore, channelId);
  const channel = (await transaction.get(reference)).data();
  if (channel?.nonce !== nonce) {
    throw createRequestError(
      'malformed',
      'channelId and nonce match no link code',
    );
  }
  if (isRepeatedRequest(channel, request)) {
    return { channel, replacedLinks: [] };
  }
  assertCodeRedeemable(channel);
  await lockDevices(firestore, transaction, [channel.sharerId, uid]);
  await assertCanLink(firestore, {
    sharerId: channel.sharerId,
    receiverId: uid,
  });

  const replacedLinks = await readLinks(firestore, 'receiverId', uid);
  replacedLinks.forEach(link => markUnlinked(transaction, link.ref));
  const changes = {
    used: true,
    receiverId: uid,
    receiverPublicKey,
    linkId: randomUUID(),
    expiresAtServer: Timestamp.fromMillis(Date.now() + CONFIRMATION_TIMEOUT_MS),
  };
  transaction.update(reference, changes);
  return { channel: { ...channel, ...changes }, replacedLinks };
}

/** Makes the caller the channel's receiver and unlinks its previous channel. */
async function redeemCode(firestore, request) {
  const { channel, replacedLinks } = await firestore.runTransaction(
    transaction => addReceiver(firestore, transaction, request),
  );
  await Promise.all(replacedLinks.map(link => deleteSubcollections(link.ref)));
  return {
    linkId: channel.linkId,
    sharerId: channel.sharerId,
    expiresAtServer: channel.expiresAtServer.toMillis(),
  };
}

module.exports = { redeemCode };
