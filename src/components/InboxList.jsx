import { useCallback } from 'react';
import useArrivalsAbove from '../hooks/useArrivalsAbove';
import useConversations from '../hooks/useConversations';
import useOpenFromInbox from '../hooks/useOpenFromInbox';
import ArchiveLink from './ArchiveLink';
import ConversationList from './ConversationList';
import EmptyInbox from './EmptyInbox';
import InboxBanner from './InboxBanner';
import JumpButton from './JumpButton';
import ListSpinner from './ListSpinner';

/** One element for all renders, so that a new message does not re-render it. */
const LIST_HEADER = (
  <>
    <InboxBanner canPrompt />
    <ArchiveLink />
  </>
);

export default function InboxList({ selectedKey }) {
  const openFromInbox = useOpenFromInbox();
  const { conversations, isComplete } = useConversations({ isArchived: false });
  const { arrivalCount, scrollToTop, listProps } =
    useArrivalsAbove(selectedKey);
  const handleOpen = useCallback(
    conversationKey => openFromInbox('Conversation', { conversationKey }),
    [openFromInbox],
  );

  if (conversations.length === 0) {
    return isComplete ? <EmptyInbox /> : <ListSpinner />;
  }
  return (
    <>
      <ConversationList
        {...listProps}
        conversations={conversations}
        selectedKey={selectedKey}
        header={LIST_HEADER}
        onOpen={handleOpen}
      />
      {arrivalCount > 0 && (
        <JumpButton
          direction="up"
          newCount={arrivalCount}
          onPress={scrollToTop}
        />
      )}
    </>
  );
}
