import { createStore } from 'zustand/vanilla';
import { buildUnlinkedAlert, UNLINKED_TAG } from './alertContent';
import { createInlineReplySender } from './inlineReply';
import { createMessagePresenter } from './messagePresenter';
import { startPushRegistration } from './pushRegistration';
import { createResponseHandler } from './responseHandler';
import { createTaskQueue } from './taskQueue';
import { createWakeHandler } from './wakeHandler';

/**
 * Connects a receiver to the platform's notifications and push. It needs no
 * mounted screen.
 *
 * @returns {import('../types/RuntimeTypes').ReceiverNotifier & { stop: () => void }}
 */
export function startReceiverNotifier({ runtime, receiver }) {
  const { logger, notifications, push, visibility } = runtime.services;
  const store = createStore(() => ({
    permissionStatus: null,
    openRequest: null,
  }));
  const { enqueueTask, stop: stopQueue } = createTaskQueue(logger);
  const context = { runtime, receiver, enqueueTask };
  const presenter = createMessagePresenter(context);
  const replySender = createInlineReplySender(context);
  const registration = startPushRegistration({
    ...context,
    onPermissionStatus: permissionStatus =>
      store.setState({ permissionStatus }),
  });
  const handleResponse = createResponseHandler({
    ...context,
    sendInlineReply: replySender.sendInlineReply,
    onOpenRequest: openRequest => store.setState({ openRequest }),
  });
  let openConversationKey = null;

  function publishVisibleKey() {
    notifications.setVisibleKey(
      visibility.isVisible() ? openConversationKey : null,
    );
  }

  function dismissStaleNotifications() {
    enqueueTask(presenter.dismissStaleNotifications);
  }

  async function presentLinkChange({ status, endReason }) {
    if (status !== 'none') {
      await notifications.dismissNotification(UNLINKED_TAG);
      return;
    }
    for (const { tag } of await notifications.listNotifications()) {
      if (tag !== UNLINKED_TAG) {
        await notifications.dismissNotification(tag);
      }
    }
    if (endReason === 'unlinked' && !visibility.isVisible()) {
      await notifications.showNotification(buildUnlinkedAlert(runtime));
    }
  }

  const stopCallbacks = [
    stopQueue,
    replySender.stop,
    registration.stop,
    () => notifications.setVisibleKey(null),
    receiver.onMessagesReceived(messages => {
      enqueueTask(() => presenter.presentMessages(messages));
    }),
    receiver.messages.inbox.subscribe(dismissStaleNotifications),
    receiver.store.subscribe(({ link }, { link: previousLink }) => {
      if (
        link.status !== previousLink.status ||
        link.endReason !== previousLink.endReason
      ) {
        enqueueTask(() => presentLinkChange(link));
      }
    }),
    visibility.onChange(publishVisibleKey),
    visibility.onChange(dismissStaleNotifications),
    notifications.onResponse(response =>
      enqueueTask(() => handleResponse(response)),
    ),
    push.onWake(createWakeHandler(context)),
  ];
  dismissStaleNotifications();

  return {
    store,
    requestPermission: registration.requestPermission,
    setVisibleConversation(conversationId) {
      openConversationKey =
        conversationId === null
          ? null
          : receiver.messages.getConversationKey(conversationId);
      publishVisibleKey();
    },
    clearOpenRequest: () => store.setState({ openRequest: null }),
    stop: () => stopCallbacks.forEach(callback => callback()),
  };
}
