const { Timestamp } = require('firebase-admin/firestore');
const {
  assertBelowLinkLimit,
  assertCodeRedeemable,
  getChannelReference,
  isChannelLive,
  readLinks,
} = require('./channels');
const { createRequestError } = require('./errors');
const { CODE_LIFETIME_MS, HOUR_MS, MAX_CODES_PER_HOUR } = require('./limits');
const { lockDevices } = require('./lockDevices');

/** @returns {import('./channels').Channel} */
function buildChannel({ uid, nonce, sharerEphemeralPublicKey }) {
  const nowMs = Date.now();
  return {
    nonce,
    sharerEphemeralPublicKey,
    issuedAtServer: Timestamp.fromMillis(nowMs),
    expiresAtServer: Timestamp.fromMillis(nowMs + CODE_LIFETIME_MS),
    used: false,
    sharerId: uid,
    receiverId: null,
    receiverPublicKey: null,
    linkId: null,
    state: 'pending',
    confirmedAt: null,
    unlinkedAt: null,
  };
}

/** Throws unless `request` repeats the one that created `channel`. */
function assertRepeatedRequest(channel, request) {
  const isSameCode =
    channel.sharerId === request.uid &&
    channel.nonce === request.nonce &&
    channel.sharerEphemeralPublicKey === request.sharerEphemeralPublicKey;
  if (!isSameCode) {
    throw createRequestError(
      'already_used',
      'channelId belongs to another link code',
    );
  }
  assertCodeRedeemable(channel);
}

async function assertCanShare(firestore, uid) {
  const receiverLinks = await readLinks(firestore, 'receiverId', uid);
  if (receiverLinks.length > 0) {
    throw createRequestError('wrong_role', 'caller is a receiver');
  }
  const sharerLinks = await readLinks(firestore, 'sharerId', uid);
  assertBelowLinkLimit(sharerLinks.length);
}

async function readCodesOfLastHour(firestore, uid) {
  const { docs } = await firestore
    .collection('channels')
    .where('sharerId', '==', uid)
    .where('issuedAtServer', '>', Timestamp.fromMillis(Date.now() - HOUR_MS))
    .get();
  return docs;
}

async function addChannel(firestore, transaction, request) {
  const reference = getChannelReference(firestore, request.channelId);
  const existingChannel = (await transaction.get(reference)).data();
  if (existingChannel) {
    assertRepeatedRequest(existingChannel, request);
    return existingChannel;
  }

  await lockDevices(firestore, transaction, [request.uid]);
  await assertCanShare(firestore, request.uid);
  const recentCodes = await readCodesOfLastHour(firestore, request.uid);
  if (recentCodes.length >= MAX_CODES_PER_HOUR) {
    throw createRequestError(
      'rate_limited',
      `caller has reached the limit of ${MAX_CODES_PER_HOUR} link codes per hour`,
    );
  }

  const channel = buildChannel(request);
  for (const snapshot of recentCodes) {
    if (!snapshot.get('used') && isChannelLive(snapshot.data())) {
      transaction.update(snapshot.ref, {
        expiresAtServer: channel.issuedAtServer,
      });
    }
  }
  transaction.create(reference, channel);
  return channel;
}

/** Registers a link code and expires the caller's previous unused one. */
async function createLinkCode(firestore, request) {
  const channel = await firestore.runTransaction(transaction =>
    addChannel(firestore, transaction, request),
  );
  return {
    issuedAtServer: channel.issuedAtServer.toMillis(),
    expiresAtServer: channel.expiresAtServer.toMillis(),
  };
}

module.exports = { createLinkCode };
