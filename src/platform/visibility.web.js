import { subscribeToEvents } from './events.web';

/** @returns {import('../types/ServiceTypes').VisibilityService} */
export function createVisibilityService() {
  const isVisible = () => document.visibilityState === 'visible';
  return {
    isVisible,
    onChange: listener =>
      subscribeToEvents(document, ['visibilitychange'], () =>
        listener(isVisible()),
      ),
  };
}
