import useRuntimeState from './useRuntimeState';

/** Returns null unless the device's role is "receiver". */
export default function useReceiver() {
  return useRuntimeState(state => state.receiver);
}
