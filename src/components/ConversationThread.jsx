import { useCallback, useRef, useState } from 'react';
import useAction from '../hooks/useAction';
import useDraftSaver from '../hooks/useDraftSaver';
import useMarkRead from '../hooks/useMarkRead';
import useReceiver from '../hooks/useReceiver';
import useRegionCode from '../hooks/useRegionCode';
import { isReplyableAddress } from '../utils/address';
import { getConversationSlot } from '../utils/sims';
import Composer from './Composer';
import ListActivity from './ListActivity';
import MessageList from './MessageList';
import NoReplyNotice from './NoReplyNotice';

/** The messages of a loaded `ThreadState`, and the composer under them. */
export default function ConversationThread({
  thread,
  conversation,
  messages,
  hasOlder,
  hasNewer,
  firstUnreadMessageId,
  highlightedMessageId,
}) {
  const { id: conversationId, address } = conversation;
  const receiver = useReceiver();
  const runAction = useAction();
  const regionCode = useRegionCode(conversation.lastInboundSlot);
  const { scheduleDraft, flushDraft } = useDraftSaver(conversation);
  const listRef = useRef(null);
  const composerRef = useRef(null);
  const [hasReplied, setHasReplied] = useState(false);
  useMarkRead(conversation);

  const sendReply = useCallback(
    async ({ body, simSlot }) => {
      await receiver.sendReply({ conversationId, address, body, simSlot });
      flushDraft();
      setHasReplied(true);
      listRef.current?.jumpToNewest();
    },
    [receiver, conversationId, address, flushDraft],
  );

  const retryReply = useCallback(
    ({ id, failureReason }) => {
      const options =
        failureReason === 'sim_unavailable'
          ? { simSlot: composerRef.current?.simSlot }
          : {};
      runAction(async () => {
        await receiver.retryReply(id, options);
        listRef.current?.jumpToNewest();
      });
    },
    [receiver, runAction],
  );

  return (
    <>
      <ListActivity>
        <MessageList
          ref={listRef}
          thread={thread}
          messages={messages}
          hasOlder={hasOlder}
          hasNewer={hasNewer}
          firstUnreadMessageId={hasReplied ? null : firstUnreadMessageId}
          highlightedMessageId={highlightedMessageId}
          onRetry={retryReply}
        />
      </ListActivity>
      {isReplyableAddress(address, regionCode) ? (
        <Composer
          ref={composerRef}
          prefersFocus
          initialBody={conversation.draft}
          preferredSlot={getConversationSlot(conversation, messages)}
          onBodyChange={scheduleDraft}
          onSend={sendReply}
        />
      ) : (
        <NoReplyNotice />
      )}
    </>
  );
}
