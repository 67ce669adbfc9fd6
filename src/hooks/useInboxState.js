import useOptionalStore from './useOptionalStore';
import useReceiver from './useReceiver';

/** Subscribes to the part of `InboxState` that `selector` returns. */
export default function useInboxState(selector) {
  return useOptionalStore(useReceiver()?.messages.inbox, selector);
}
