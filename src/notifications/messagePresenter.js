import {
  buildConversationNotification,
  buildSummaryNotification,
  GENERIC_TAG,
  SUMMARY_TAG,
} from './messageContent';

/** A batch of at least this many messages is a backlog. */
const BACKLOG_MIN_COUNT = 5;

function compareNewestFirst(first, second) {
  return second.createdAt - first.createdAt || second.seq - first.seq;
}

/** Shows notifications for new messages, and dismisses them once they are read. */
export function createMessagePresenter({ runtime, receiver }) {
  const { notifications, visibility } = runtime.services;
  const messageStore = receiver.messages;

  /** Groups `messages`, newest first, without the read, muted and visible conversations. */
  async function loadGroups(messages) {
    const visibleKeys = await notifications.listVisibleKeys();
    const sortedMessages = [...messages].sort(compareNewestFirst);
    const conversationIds = new Set(
      sortedMessages.map(message => message.conversationId),
    );
    // Even a partly loaded Inbox has every conversation that has just changed.
    const { conversations } = messageStore.inbox.getState();
    const groups = [...conversationIds].map(id => ({
      conversationKey: messageStore.getConversationKey(id),
      conversation: conversations.find(conversation => conversation.id === id),
      messages: sortedMessages.filter(message => message.conversationId === id),
    }));
    return groups.filter(
      ({ conversation, conversationKey }) =>
        conversation?.unreadCount > 0 &&
        !conversation.isMuted &&
        !visibleKeys.includes(conversationKey),
    );
  }

  function buildNotifications(groups, shownNotifications) {
    const findShown = tag =>
      shownNotifications.find(shown => shown.tag === tag);
    const messages = groups.flatMap(group => group.messages);
    const summary = findShown(SUMMARY_TAG);
    // A backlog is stored in several batches, which all predate its summary.
    if (
      summary &&
      messages.every(message => message.createdAt < summary.createdAt)
    ) {
      return [buildSummaryNotification(runtime, groups, summary)];
    }
    if (messages.length >= BACKLOG_MIN_COUNT) {
      return [buildSummaryNotification(runtime, groups)];
    }
    return groups
      .map(group =>
        buildConversationNotification(
          runtime,
          group,
          findShown(group.conversationKey),
        ),
      )
      .reverse();
  }

  async function hasUnreadConversation(conversationKeys) {
    for (const conversationKey of conversationKeys) {
      const conversation =
        await messageStore.loadConversationByKey(conversationKey);
      if (conversation?.unreadCount > 0) {
        return true;
      }
    }
    return false;
  }

  async function isStale(notification) {
    switch (notification.kind) {
      case 'alert':
        return false;
      case 'generic':
        return visibility.isVisible();
      default:
        return !(await hasUnreadConversation(notification.conversationKeys));
    }
  }

  return {
    async presentMessages(messages) {
      const groups = await loadGroups(messages);
      if (groups.length === 0) {
        return;
      }
      const shownNotifications = await notifications.listNotifications();
      for (const notification of buildNotifications(
        groups,
        shownNotifications,
      )) {
        await notifications.showNotification(notification);
      }
      await notifications.dismissNotification(GENERIC_TAG);
    },

    async dismissStaleNotifications() {
      for (const notification of await notifications.listNotifications()) {
        if (await isStale(notification)) {
          await notifications.dismissNotification(notification.tag);
        }
      }
    },
  };
}
