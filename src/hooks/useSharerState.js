import useOptionalStore from './useOptionalStore';
import useSharer from './useSharer';

/** Subscribes to the part of `SharerState` that `selector` returns. */
export default function useSharerState(selector) {
  return useOptionalStore(useSharer()?.store, selector);
}
