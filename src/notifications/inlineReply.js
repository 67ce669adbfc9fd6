import { getErrorCode } from '../utils/AppError';
import { buildFailedReplyAlert } from './alertContent';

const REPLIED_IDS_NAME = 'repliedNotificationIds';
const MAX_REPLIED_ID_COUNT = 20;

/** Returns a function that sends a reply typed into a notification, and reports its failure. */
export function createInlineReplySender({
  runtime,
  receiver,
  scope,
  enqueueTask,
}) {
  const { notifications, secureStorage } = runtime.services;
  const messageStore = receiver.messages;

  /** Returns true once for each `notificationId`, also across restarts. */
  async function claimNotification(notificationId) {
    const repliedIds = JSON.parse(
      (await secureStorage.getItem(REPLIED_IDS_NAME)) ?? '[]',
    );
    if (repliedIds.includes(notificationId)) {
      return false;
    }
    await secureStorage.setItem(
      REPLIED_IDS_NAME,
      JSON.stringify(
        [notificationId, ...repliedIds].slice(0, MAX_REPLIED_ID_COUNT),
      ),
    );
    return true;
  }

  function showFailure(conversation, failureReason, fields) {
    const conversationKey = messageStore.getConversationKey(conversation.id);
    return notifications.showNotification(
      buildFailedReplyAlert(
        runtime,
        { ...conversation, failureReason },
        {
          tag: `failedReply.${conversationKey}`,
          conversationKeys: [conversationKey],
          ...fields,
        },
      ),
    );
  }

  async function saveRejectedReply(conversation, text, error) {
    const failureReason = getErrorCode(error);
    try {
      const draft = [conversation.draft, text].filter(Boolean).join('\n');
      await messageStore.updateConversation(conversation.id, { draft });
    } catch {
      // The notification is then the only copy of `text`.
      return showFailure(conversation, failureReason, { body: text });
    }
    return showFailure(conversation, failureReason, {
      body: runtime.i18n.t('notifications.replyFailed.savedAsDraft'),
    });
  }

  function watchStatus(conversation, messageId) {
    const thread = messageStore.openThread(
      messageStore.getConversationKey(conversation.id),
      { anchorMessageId: messageId },
    );
    const removeCleanup = scope.addCleanup(thread.close);
    const unsubscribe = thread.store.subscribe(({ isLoaded, messages }) => {
      const message = messages.find(({ id }) => id === messageId);
      if (!isLoaded || message?.status === 'queued') {
        return;
      }
      unsubscribe();
      thread.close();
      removeCleanup();
      if (message?.status === 'failed') {
        enqueueTask(() => showFailure(conversation, message.failureReason));
      }
    });
  }

  function getDefaultSimSlot(conversation) {
    const { sims } = receiver.store.getState().phone;
    return conversation.lastInboundSlot ?? sims[0]?.slotIndex;
  }

  return async function sendInlineReply({ notification, text }, conversation) {
    try {
      if (await claimNotification(notification.id)) {
        const message = await receiver.sendReply({
          conversationId: conversation.id,
          address: conversation.address,
          body: text,
          simSlot: getDefaultSimSlot(conversation),
        });
        watchStatus(conversation, message.id);
      }
    } catch (error) {
      await saveRejectedReply(conversation, text, error);
    }
  };
}
