import useReceiverState from './useReceiverState';
import useRuntimeState from './useRuntimeState';

/** @returns {import('../types/ReceiverTypes').Reachability} */
export default function useReachability() {
  const isOffline = useRuntimeState(state => state.isOffline);
  const reachability = useReceiverState(state => state.phone.reachability);
  return isOffline ? 'unknown' : reachability;
}
