import useRuntimeState from './useRuntimeState';

/** Returns null unless the device's role is "sharer". */
export default function useSharer() {
  return useRuntimeState(state => state.sharer);
}
