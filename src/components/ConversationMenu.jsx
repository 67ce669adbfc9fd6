import { useTranslation } from 'react-i18next';
import useConversationActions from '../hooks/useConversationActions';
import useCopyText from '../hooks/useCopyText';
import useRecipientLabels from '../hooks/useRecipientLabels';
import { isolateText } from '../i18n/bidi';
import { isReplyableAddress } from '../utils/address';
import { isConversationUnread } from '../utils/conversations';
import ActionMenu from './ActionMenu';

/** `onLeave` is called when an action should close the conversation. */
export default function ConversationMenu({ conversation, onLeave, onClose }) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const { title } = useRecipientLabels(conversation);
  const { address, isPinned, isMuted, isArchived } = conversation;
  const handlers = useConversationActions(conversation, onLeave);

  function createAction(name, icon, onPress) {
    return { title: t(`conversation.actions.${name}`), icon, onPress };
  }

  const actions = [
    isPinned
      ? createAction('unpin', 'pin-off-outline', handlers.togglePinned)
      : createAction('pin', 'pin-outline', handlers.togglePinned),
    isMuted
      ? createAction('unmute', 'bell-outline', handlers.toggleMuted)
      : createAction('mute', 'bell-off-outline', handlers.toggleMuted),
    isConversationUnread(conversation)
      ? createAction('markRead', 'message-check-outline', handlers.markRead)
      : createAction(
          'markUnread',
          'message-badge-outline',
          handlers.markUnread,
        ),
    isArchived
      ? createAction(
          'unarchive',
          'archive-arrow-up-outline',
          handlers.toggleArchived,
        )
      : createAction(
          'archive',
          'archive-arrow-down-outline',
          handlers.toggleArchived,
        ),
    isReplyableAddress(address, null) &&
      createAction('copyNumber', 'content-copy', () => copyText(address)),
    {
      ...createAction('delete', 'delete-outline', handlers.deleteConversation),
      isDestructive: true,
    },
  ];

  return (
    <ActionMenu
      title={isolateText(title)}
      actions={actions}
      onClose={onClose}
    />
  );
}
