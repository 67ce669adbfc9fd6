import { createDispatcher } from '../../src/notifications/dispatcher';

/** A `PushService` that fires `onWake` on demand. Without a `token`, the server pushes nothing. */
export function createFakePush({ token = null } = {}) {
  const wakes = createDispatcher();
  return {
    register: async () => token,
    onWake: wakes.setHandler,

    /** Delivers a push. Resolves once the wake path has finished. */
    send: () => wakes.dispatchEvent({ source: 'push' }),
    /** Like `send`, for a background refresh. */
    simulateRefresh: () => wakes.dispatchEvent({ source: 'refresh' }),
  };
}
