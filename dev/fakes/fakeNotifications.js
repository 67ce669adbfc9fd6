import { createStore } from 'zustand/vanilla';
import { createDispatcher } from '../../src/notifications/dispatcher';
import { createVisibleKeyHolder } from '../../src/notifications/visibleKeyHolder';

/**
 * A `NotificationService` that keeps its notifications in `store`: `shown` holds
 * those on display and `history` every one that was posted, both oldest first.
 */
export function createFakeNotifications() {
  const store = createStore(() => ({ shown: [], history: [] }));
  const responses = createDispatcher();
  const listOthers = tag =>
    store.getState().shown.filter(notification => notification.tag !== tag);

  return {
    ...createVisibleKeyHolder(),
    async showNotification(notification) {
      store.setState(({ history }) => ({
        shown: [...listOthers(notification.tag), notification],
        history: [...history, notification],
      }));
    },
    dismissNotification: async tag =>
      store.setState({ shown: listOthers(tag) }),
    listNotifications: async () => store.getState().shown,
    onResponse: responses.setHandler,

    store,
    /** Simulates a tap, or the action in `fields`. Resolves once it is handled. */
    respondToNotification: (notification, fields) =>
      responses.dispatchEvent({
        notification,
        actionId: 'open',
        opensApp: true,
        ...fields,
      }),
  };
}
