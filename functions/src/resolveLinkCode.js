const { assertCodeRedeemable, getChannelReference } = require('./channels');

/** Returns the public parts of a link code, which complete a short code. */
async function resolveLinkCode(firestore, { uid, channelId }) {
  const snapshot = await getChannelReference(firestore, channelId).get();
  const channel = snapshot.data();
  // The receiver repeats this call when the response of `redeemCode` is lost.
  if (channel?.receiverId !== uid) {
    assertCodeRedeemable(channel);
  }
  return {
    nonce: channel.nonce,
    sharerEphemeralPublicKey: channel.sharerEphemeralPublicKey,
  };
}

module.exports = { resolveLinkCode };
