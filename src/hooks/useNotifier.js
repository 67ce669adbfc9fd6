import useRuntimeState from './useRuntimeState';

/** Returns null unless the device's role is "receiver". */
export default function useNotifier() {
  return useRuntimeState(state => state.notifier);
}
