import { useCallback, useRef, useState } from 'react';
import useAction from './useAction';

/** The list follows new messages within this fraction of its height from the end. */
export const FOLLOW_THRESHOLD = 0.25;

function isNearEnd({ contentOffset, contentSize, layoutMeasurement }) {
  const distance =
    contentSize.height - layoutMeasurement.height - contentOffset.y;
  return distance <= layoutMeasurement.height * FOLLOW_THRESHOLD;
}

/**
 * Tracks whether a thread's list has left its end, and takes it back there.
 * The list must use `listKey` as its key.
 *
 * @param {import('../types/MessageStoreTypes').Thread} thread
 */
export default function useThreadScroll(thread) {
  const runAction = useAction();
  const listRef = useRef(null);
  const [listKey, setListKey] = useState(0);
  // The time of the newest message when the list left its end; null at the end.
  const [leftEndAt, setLeftEndAt] = useState(null);

  const handleScroll = useCallback(
    ({ nativeEvent }) => {
      const newestAt = thread.store.getState().conversation?.lastMessageAt;
      const isAtEnd = isNearEnd(nativeEvent);
      setLeftEndAt(previous => (isAtEnd ? null : (previous ?? newestAt)));
    },
    [thread],
  );

  const jumpToNewest = useCallback(async () => {
    if (!thread.store.getState().hasNewer) {
      listRef.current?.scrollToEnd({ animated: false });
    } else if (await runAction(thread.loadNewest)) {
      // The new window shares no row with the old one, so the list restarts.
      setListKey(previous => previous + 1);
      setLeftEndAt(null);
    }
  }, [thread, runAction]);

  return { listRef, listKey, leftEndAt, handleScroll, jumpToNewest };
}
