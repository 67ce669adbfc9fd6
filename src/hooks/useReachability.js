import useReceiverState from './useReceiverState';
import useRuntimeState from './useRuntimeState';

/**
 * @returns {'checking' | 'online' | 'offline' | 'unknown'} The SIM phone's
 *   state, which is `unknown` while this device is offline.
 */
export default function useReachability() {
  const isOffline = useRuntimeState(state => state.isOffline);
  const reachability = useReceiverState(state => state.phone.reachability);
  return isOffline ? 'unknown' : reachability;
}
