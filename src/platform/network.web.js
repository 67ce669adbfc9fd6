import { subscribeToEvents } from './events.web';

/** @returns {import('../types/ServiceTypes').NetworkService} */
export function createNetworkService() {
  const isOnline = () => navigator.onLine;
  return {
    isOnline,
    onChange: listener =>
      subscribeToEvents(self, ['online', 'offline'], () =>
        listener(isOnline()),
      ),
  };
}
