import { createStore } from 'zustand/vanilla';
import { buildUnlinkedAlert, UNLINKED_TAG } from './alertContent';
import { dismissAllNotifications } from './dismissAllNotifications';
import { createInlineReplySender } from './inlineReply';
import { createMessagePresenter } from './messagePresenter';
import { startPushRegistration } from './pushRegistration';
import { createResponseHandler } from './responseHandler';
import { createTaskQueue } from './taskQueue';
import { createWakeHandler } from './wakeHandler';

/**
 * Connects a receiver to the platform's notifications and push until `scope`
 * closes. It needs no mounted screen.
 *
 * @returns {import('../types/RuntimeTypes').ReceiverNotifier}
 */
export function startReceiverNotifier({ runtime, receiver, scope }) {
  const { logger, notifications, push, visibility } = runtime.services;
  const store = createStore(() => ({
    permissionStatus: null,
    openRequest: null,
  }));
  const enqueueTask = createTaskQueue(scope, logger);
  const context = { runtime, receiver, scope, enqueueTask };
  const presenter = createMessagePresenter(context);
  const registration = startPushRegistration({
    ...context,
    onPermissionStatus: permissionStatus =>
      store.setState({ permissionStatus }),
  });
  const handleResponse = createResponseHandler({
    ...context,
    sendInlineReply: createInlineReplySender(context),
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
    await dismissAllNotifications(notifications, { exceptTag: UNLINKED_TAG });
    if (endReason === 'unlinked' && !visibility.isVisible()) {
      await notifications.showNotification(buildUnlinkedAlert(runtime));
    }
  }

  function handleReceiverState({ link }, { link: previous }) {
    if (
      link.status !== previous.status ||
      link.endReason !== previous.endReason
    ) {
      enqueueTask(() => presentLinkChange(link));
    }
  }

  /** Notifications on display keep the text and the Reply action that they were posted with. */
  function handleRuntimeState({ settings }, { settings: previous }) {
    if (
      (previous.isPreviewEnabled && !settings.isPreviewEnabled) ||
      (!previous.isAppLockEnabled && settings.isAppLockEnabled)
    ) {
      enqueueTask(() => dismissAllNotifications(notifications));
    }
  }

  const unsubscribers = [
    receiver.onMessagesReceived(messages => {
      enqueueTask(() => presenter.presentMessages(messages));
    }),
    receiver.messages.inbox.subscribe(dismissStaleNotifications),
    receiver.store.subscribe(handleReceiverState),
    runtime.store.subscribe(handleRuntimeState),
    visibility.onChange(publishVisibleKey),
    visibility.onChange(dismissStaleNotifications),
    notifications.onResponse(response =>
      enqueueTask(() => handleResponse(response)),
    ),
    push.onWake(createWakeHandler(context)),
  ];
  unsubscribers.forEach(scope.addCleanup);
  scope.addCleanup(() => notifications.setVisibleKey(null));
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
  };
}
