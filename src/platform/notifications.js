import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createDispatcher } from '../notifications/dispatcher';
import { createVisibleKeyHolder } from '../notifications/visibleKeyHolder';

/** The system lists a notification only some time after it is posted, so recent posts are added. */
const MAX_POST_DELAY_MS = 2000;

/**
 * On Android the foreground service keeps JavaScript running, so actions work
 * in the background. iOS can suspend the app before it has copied or sent.
 */
function isForegroundAction(actionId) {
  return (
    actionId === 'open' || (Platform.OS === 'ios' && actionId !== 'mark_read')
  );
}

function convertAction({ id, label, textInput }) {
  return {
    identifier: id,
    buttonTitle: label,
    ...(textInput && {
      textInput: {
        placeholder: textInput.placeholder,
        submitButtonTitle: textInput.submitLabel,
      },
    }),
    options: { opensAppToForeground: isForegroundAction(id) },
  };
}

/** Registers the category that has exactly `actions`, and returns its identifier. */
async function registerCategory(actions) {
  const categoryId = actions.map(action => action.id).join('_');
  await Notifications.setNotificationCategoryAsync(
    categoryId,
    actions.map(convertAction),
  );
  return categoryId;
}

/** Registers `channel` on Android, and returns a trigger that posts at once. */
async function prepareTrigger(channel) {
  if (Platform.OS !== 'android') {
    return null;
  }
  await Notifications.setNotificationChannelAsync(channel.id, {
    name: channel.name,
    importance: Notifications.AndroidImportance.HIGH,
  });
  return { channelId: channel.id };
}

async function postNotification(notification) {
  const { tag, title, body, actions, channel, isSilent, isPersistent } =
    notification;
  await Notifications.scheduleNotificationAsync({
    identifier: tag,
    content: {
      title,
      body,
      sound: !isSilent,
      sticky: isPersistent,
      autoDismiss: !isPersistent,
      data: { json: JSON.stringify(notification) },
      ...(actions.length > 0 && {
        categoryIdentifier: await registerCategory(actions),
      }),
    },
    trigger: await prepareTrigger(channel),
  });
}

/** Returns null for a notification that `postNotification` didn't post, such as the service's. */
function parseNotification({ request }) {
  return JSON.parse(request.content.data?.json ?? 'null');
}

function createNotificationDisplay() {
  const lastPosts = new Map();

  function listRecentPosts() {
    return [...lastPosts.values()]
      .filter(
        ({ postedAtMs }) => performance.now() - postedAtMs < MAX_POST_DELAY_MS,
      )
      .map(({ notification }) => notification);
  }

  return {
    async showNotification(notification) {
      await postNotification(notification);
      lastPosts.set(notification.tag, {
        notification,
        postedAtMs: performance.now(),
      });
    },
    async dismissNotification(tag) {
      lastPosts.delete(tag);
      await Notifications.dismissNotificationAsync(tag);
    },
    async listNotifications() {
      const presented = await Notifications.getPresentedNotificationsAsync();
      const notifications = [
        ...presented.map(parseNotification).filter(Boolean),
        ...listRecentPosts(),
      ];
      const latestByTag = new Map(
        notifications.map(notification => [notification.tag, notification]),
      );
      return [...latestByTag.values()];
    },
  };
}

/** @returns {import('../types/NotificationTypes').NotificationService} */
export function createNotificationService() {
  const responses = createDispatcher();

  function dispatchResponse({
    notification: nativeNotification,
    actionIdentifier,
    userText,
  }) {
    // Otherwise a reload of the JavaScript would handle the response again.
    Notifications.clearLastNotificationResponse();
    const notification = parseNotification(nativeNotification);
    const actionId =
      actionIdentifier === Notifications.DEFAULT_ACTION_IDENTIFIER
        ? 'open'
        : actionIdentifier;
    if (notification) {
      responses.dispatchEvent({
        notification,
        actionId,
        opensApp: isForegroundAction(actionId),
        text: userText,
      });
    }
  }

  // Without a handler, nothing is shown while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async nativeNotification => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: !parseNotification(nativeNotification)?.isSilent,
      shouldSetBadge: false,
    }),
  });
  Notifications.addNotificationResponseReceivedListener(dispatchResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) {
    dispatchResponse(launchResponse);
  }

  return {
    ...createVisibleKeyHolder(),
    ...createNotificationDisplay(),
    onResponse: responses.setHandler,
  };
}
