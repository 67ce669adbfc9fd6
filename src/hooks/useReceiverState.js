import useOptionalStore from './useOptionalStore';
import useReceiver from './useReceiver';

/** Subscribes to the part of `ReceiverState` that `selector` returns. */
export default function useReceiverState(selector) {
  return useOptionalStore(useReceiver()?.store, selector);
}
