import { useTranslation } from 'react-i18next';
import useAction from './useAction';
import useReceiver from './useReceiver';
import useUndoToast from './useUndoToast';

/**
 * Returns the handlers of a conversation's menu. Those that take the
 * conversation out of view call `onLeave` first.
 */
export default function useConversationActions(conversation, onLeave) {
  const { t } = useTranslation();
  const receiver = useReceiver();
  const runAction = useAction();
  const showUndoToast = useUndoToast();
  const { id, isPinned, isMuted, isArchived } = conversation;

  function applyChanges(changes) {
    return receiver.messages.updateConversation(id, changes);
  }

  async function markUnread() {
    onLeave();
    await applyChanges({ isMarkedUnread: true });
  }

  async function toggleArchived() {
    if (!isArchived) {
      onLeave();
    }
    await applyChanges({ isArchived: !isArchived });
    showUndoToast(
      isArchived ? t('conversation.unarchived') : t('conversation.archived'),
      () => applyChanges({ isArchived }),
    );
  }

  async function deleteConversation() {
    onLeave();
    const { undoDeletion } = await receiver.messages.deleteConversation(id);
    showUndoToast(t('conversation.deleted'), undoDeletion);
  }

  return {
    togglePinned: () => runAction(() => applyChanges({ isPinned: !isPinned })),
    toggleMuted: () => runAction(() => applyChanges({ isMuted: !isMuted })),
    markRead: () => runAction(() => receiver.markRead(id)),
    markUnread: () => runAction(markUnread),
    toggleArchived: () => runAction(toggleArchived),
    deleteConversation: () => runAction(deleteConversation),
  };
}
