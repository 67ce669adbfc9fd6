import { useEffect, useRef, useState } from 'react';
import useReceiver from './useReceiver';

/** Up to this offset the first row is still in view. */
const MAX_TOP_OFFSET = 48;

/**
 * Counts the texts that arrive at the top of the Inbox while it is scrolled
 * down, except those of the open conversation. The list takes `listProps`.
 */
export default function useArrivalsAbove(selectedKey) {
  const receiver = useReceiver();
  const listRef = useRef(null);
  const isAtTopRef = useRef(true);
  const [arrivalCount, setArrivalCount] = useState(0);

  useEffect(
    () =>
      receiver.onMessagesReceived(messages => {
        if (isAtTopRef.current) {
          return;
        }
        const unseenMessages = messages.filter(
          ({ conversationId }) =>
            receiver.messages.getConversationKey(conversationId) !==
            selectedKey,
        );
        setArrivalCount(count => count + unseenMessages.length);
      }),
    [receiver, selectedKey],
  );

  function handleScroll({ nativeEvent }) {
    isAtTopRef.current = nativeEvent.contentOffset.y <= MAX_TOP_OFFSET;
    if (isAtTopRef.current) {
      setArrivalCount(0);
    }
  }

  function scrollToTop() {
    setArrivalCount(0);
    listRef.current.scrollToTop({ animated: false });
  }

  return {
    arrivalCount,
    scrollToTop,
    listProps: { ref: listRef, onScroll: handleScroll },
  };
}
