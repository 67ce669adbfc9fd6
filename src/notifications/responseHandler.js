/** Returns a function that carries out a tap on a notification or on one of its actions. */
export function createResponseHandler({
  runtime,
  receiver,
  sendInlineReply,
  onOpenRequest,
}) {
  const { clipboard, notifications } = runtime.services;

  async function loadConversation({ conversationKeys }) {
    return conversationKeys.length === 1
      ? receiver.messages.loadConversationByKey(conversationKeys[0])
      : null;
  }

  /** @param {import('../types/NotificationTypes').NotificationResponse} response */
  return async function handleResponse(response) {
    const { notification, actionId, opensApp, text } = response;
    const conversation = await loadConversation(notification);
    const codeToCopy = actionId === 'copy_code' ? notification.code : null;

    if (actionId === 'reply' && conversation && text?.trim()) {
      await sendInlineReply(response, conversation);
    }
    await notifications.dismissNotification(notification.tag);

    if (opensApp) {
      onOpenRequest({ conversationId: conversation?.id ?? null, codeToCopy });
      return;
    }
    if (codeToCopy) {
      await clipboard.copyText(codeToCopy);
    }
    if (conversation) {
      await receiver.markRead(conversation.id);
    }
  };
}
