import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { createPosition, updatePosition } from '../utils/threadPosition';
import useAction from './useAction';

/**
 * Keeps a thread's list at its end through new messages and a rising keyboard,
 * unless the user has scrolled away. The list takes `listProps`, and `listKey`
 * as its key. `leftEndAt` is the time of the newest message when the list left
 * its end, or null while it is there.
 *
 * @param {import('../types/MessageStoreTypes').Thread} thread
 */
export default function useThreadScroll(
  thread,
  { startsAtEnd, lastMessageId },
) {
  const runAction = useAction();
  const listRef = useRef(null);
  const positionRef = useRef(createPosition({ isPinned: startsAtEnd }));
  const [listKey, setListKey] = useState(0);
  const [leftEndAt, setLeftEndAt] = useState(null);

  const pinToEnd = useCallback(() => {
    positionRef.current = { ...positionRef.current, isPinned: true };
    listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }, []);

  useLayoutEffect(() => {
    if (positionRef.current.isFollowing) {
      pinToEnd();
    }
  }, [lastMessageId, pinToEnd]);

  function recordMeasurements(measurements) {
    const { conversation, hasNewer } = thread.store.getState();
    const position = updatePosition(
      positionRef.current,
      measurements,
      hasNewer,
    );
    positionRef.current = position;
    setLeftEndAt(previous =>
      position.isFollowing ? null : (previous ?? conversation?.lastMessageAt),
    );
  }

  const listProps = {
    ref: listRef,
    onScroll({ nativeEvent }) {
      recordMeasurements({
        offset: nativeEvent.contentOffset.y,
        contentHeight: nativeEvent.contentSize.height,
        viewportHeight: nativeEvent.layoutMeasurement.height,
      });
    },
    onContentSizeChange(_width, contentHeight) {
      if (positionRef.current.isPinned) {
        pinToEnd();
      }
      recordMeasurements({ contentHeight });
    },
    onLayout({ nativeEvent }) {
      if (positionRef.current.isFollowing) {
        pinToEnd();
      }
      recordMeasurements({ viewportHeight: nativeEvent.layout.height });
    },
  };

  async function jumpToNewest() {
    if (!thread.store.getState().hasNewer) {
      pinToEnd();
    } else if (await runAction(thread.loadNewest)) {
      // The new window has other rows, so the list restarts at its end.
      positionRef.current = createPosition({ isPinned: true });
      setListKey(previous => previous + 1);
    }
    setLeftEndAt(null);
  }

  return { listKey, listProps, leftEndAt, jumpToNewest };
}
