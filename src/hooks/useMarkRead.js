import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import useAction from './useAction';
import useIsLocked from './useIsLocked';
import useIsVisible from './useIsVisible';
import useNotifier from './useNotifier';
import useReceiver from './useReceiver';

/** Marks `conversation` read and silences its notifications while it is in view. */
export default function useMarkRead(conversation) {
  const { id, unreadCount, lastMessageAt } = conversation;
  const receiver = useReceiver();
  const notifier = useNotifier();
  const runAction = useAction();
  const isFocused = useIsFocused();
  const isVisible = useIsVisible();
  const isLocked = useIsLocked();
  const isInView = isFocused && isVisible && !isLocked;

  // Only coming into view clears the mark, so that it can be set from here.
  const clearUnreadMark = useEffectEvent(() => {
    if (conversation.isMarkedUnread) {
      runAction(() => receiver.markRead(id));
    }
  });

  useEffect(() => {
    if (!isInView) {
      return undefined;
    }
    clearUnreadMark();
    notifier.setVisibleConversation(id);
    return () => notifier.setVisibleConversation(null);
  }, [isInView, id, notifier]);

  // `lastMessageAt` catches an arrival that leaves `unreadCount` unchanged.
  useEffect(() => {
    if (isInView && unreadCount > 0) {
      runAction(() => receiver.markRead(id));
    }
  }, [isInView, id, unreadCount, lastMessageAt, receiver, runAction]);
}
