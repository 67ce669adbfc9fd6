import { useEffect, useState } from 'react';
import useReceiver from './useReceiver';

/**
 * Keeps a thread open while the component is mounted.
 *
 * @returns {(import('../types/MessageStoreTypes').ThreadState
 *   & { thread: import('../types/MessageStoreTypes').Thread }) | null}
 *   Null until the first messages are loaded.
 */
export default function useThread(conversationKey, anchorMessageId) {
  const { messages } = useReceiver();
  const [snapshot, setSnapshot] = useState(null);

  useEffect(() => {
    const thread = messages.openThread(conversationKey, { anchorMessageId });
    const unsubscribe = thread.store.subscribe(state =>
      setSnapshot({ ...state, thread }),
    );
    return () => {
      unsubscribe();
      thread.close();
    };
  }, [messages, conversationKey, anchorMessageId]);

  return snapshot?.isLoaded ? snapshot : null;
}
