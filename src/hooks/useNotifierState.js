import useOptionalStore from './useOptionalStore';
import useNotifier from './useNotifier';

/** Subscribes to the part of `NotifierState` that `selector` returns. */
export default function useNotifierState(selector) {
  return useOptionalStore(useNotifier()?.store, selector);
}
