import useInboxState from './useInboxState';

function countUnreadMessages({ conversations }) {
  let totalCount = 0;
  for (const { unreadCount, isMarkedUnread, isMuted } of conversations) {
    if (!isMuted) {
      totalCount += Math.max(unreadCount, isMarkedUnread ? 1 : 0);
    }
  }
  return totalCount;
}

/** Counts unread messages outside muted conversations; 0 without a receiver. */
export default function useUnreadCount() {
  return useInboxState(countUnreadMessages) ?? 0;
}
