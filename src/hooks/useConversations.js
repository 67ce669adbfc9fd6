import { useMemo } from 'react';
import useInboxState from './useInboxState';

/** Returns the conversations inside or outside the archive, in Inbox order. */
export default function useConversations({ isArchived }) {
  const allConversations = useInboxState(state => state.conversations);
  const isComplete = useInboxState(state => state.isComplete);
  const conversations = useMemo(
    () =>
      allConversations.filter(
        conversation => conversation.isArchived === isArchived,
      ),
    [allConversations, isArchived],
  );
  return { conversations, isComplete };
}
