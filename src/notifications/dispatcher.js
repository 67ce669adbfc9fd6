/**
 * Passes events to one asynchronous handler. An event that arrives before the
 * handler is set, as on a cold start, is queued for it.
 */
export function createDispatcher() {
  const pendingCalls = [];
  let currentHandler = null;

  return {
    setHandler(handler) {
      currentHandler = handler;
      pendingCalls.splice(0).forEach(callHandler => callHandler());
      return () => {
        if (currentHandler === handler) {
          currentHandler = null;
        }
      };
    },

    /** Settles when the handler has finished with `event`. */
    dispatchEvent(event) {
      return new Promise(resolve => {
        const callHandler = () => resolve(currentHandler(event));
        if (currentHandler) {
          callHandler();
        } else {
          pendingCalls.push(callHandler);
        }
      });
    },
  };
}
