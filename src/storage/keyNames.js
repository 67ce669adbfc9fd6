// The first web bundle needs these names without the code of either role.

/** The record key of the receiver's `LinkRecord`. */
export const RECEIVER_LINK_KEY = 'receiver/link';

/** The keys of a link's records are `links/<channelId>/<name>`. */
export const LINK_RECORD_PREFIX = 'links/';

/** The secure storage entry of a receiver's private key, during a handshake. */
export const HANDSHAKE_KEY_NAME = 'handshakeKey';

/**
 * Returns the secure storage entry of a link's `sharedKey`. The iOS keychain
 * outlives an installation and can't be listed, so a receiver uses a fixed
 * name: its next link overwrites a leftover key.
 */
export function getSharedKeyName({ role, channelId }) {
  return `sharedKey.${role === 'receiver' ? 'receiver' : channelId}`;
}
