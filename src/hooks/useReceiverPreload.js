import { useEffect } from 'react';
import useRuntime from './useRuntime';
import useRuntimeState from './useRuntimeState';

/** Starts loading a deferred receiver once the calling component has been painted. */
export default function useReceiverPreload() {
  const runtime = useRuntime();
  const status = useRuntimeState(state => state.status);

  useEffect(() => {
    if (status === 'role_deferred') {
      // A frame callback runs before the paint, and a timer set in it after.
      requestAnimationFrame(() => setTimeout(runtime.preloadReceiver));
    }
  }, [runtime, status]);
}
