import { useEffect } from 'react';
import useCopyText from './useCopyText';
import useIsLocked from './useIsLocked';
import useNotifier from './useNotifier';
import useNotifierState from './useNotifierState';
import useOpenFromInbox from './useOpenFromInbox';
import useReceiver from './useReceiver';

/** Acts on a tapped notification once `hasInbox` is true and the app is unlocked. */
export default function useOpenRequest(hasInbox) {
  const notifier = useNotifier();
  const receiver = useReceiver();
  const openRequest = useNotifierState(state => state.openRequest);
  const isLocked = useIsLocked();
  const openFromInbox = useOpenFromInbox();
  const copyText = useCopyText();
  const isReady = hasInbox && !isLocked;

  useEffect(() => {
    if (!openRequest || !isReady) {
      return;
    }
    const { conversationId, codeToCopy } = openRequest;
    notifier.clearOpenRequest();
    if (conversationId === null) {
      openFromInbox('Inbox');
    } else {
      openFromInbox('Conversation', {
        conversationKey: receiver.messages.getConversationKey(conversationId),
      });
    }
    if (codeToCopy) {
      copyText(codeToCopy);
    }
  }, [openRequest, isReady, notifier, receiver, openFromInbox, copyText]);
}
