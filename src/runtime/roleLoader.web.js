import { RECEIVER_LINK_KEY } from '../storage/keyNames';

let roleChunk = null;

/**
 * A browser that has never been linked opens on Link Paste, which needs neither
 * the role chunk nor Firebase until a code is submitted.
 *
 * @param {Pick<import('../types/RuntimeTypes').Core, 'database' | 'services'>} core
 */
export async function canDeferRoles({ database, services }) {
  return (
    roleChunk === null &&
    services.device.platform === 'web' &&
    (await database.readRecord(RECEIVER_LINK_KEY)) === null
  );
}

/** After a failure, the next call requests the chunk again. */
export async function loadRoles() {
  roleChunk = await import('../roleChunk.web');
  return roleChunk;
}

/** Returns null until `loadRoles` has resolved. */
export function getRoleChunk() {
  return roleChunk;
}
