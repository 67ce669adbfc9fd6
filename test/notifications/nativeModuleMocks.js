import { DeviceEventEmitter } from 'react-native';

// The preset imitates Expo Go, in which these libraries print warnings.
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => false,
}));

const RESPONSE_EVENT = 'onDidReceiveNotificationResponse';
const TASK_EVENT = 'TaskManager.executeTask';
const DEFAULT_ACTION = 'expo.modules.notifications.actions.DEFAULT';
const EMITTER_MEMBERS = { addListener: () => {}, removeListeners: () => {} };

/** What the operating system holds. It outlives an app process. */
export const system = {};

export function resetSystem() {
  Object.assign(system, {
    notifications: new Map(),
    categories: new Map(),
    channels: new Map(),
    tasks: new Map(),
    lastResponse: null,
    onTaskFinished: null,
  });
}

/** Call this before expo-notifications, expo-task-manager or expo-background-task loads. */
export function installNativeModules() {
  Object.assign(globalThis.expo.modules, {
    ExpoNotificationScheduler: {
      scheduleNotificationAsync: async (identifier, content, trigger) => {
        system.notifications.set(identifier, {
          date: Date.now(),
          request: { identifier, content, trigger },
        });
        return identifier;
      },
    },
    ExpoNotificationPresenter: {
      getPresentedNotificationsAsync: async () => [
        ...system.notifications.values(),
      ],
      dismissNotificationAsync: async identifier =>
        system.notifications.delete(identifier),
    },
    ExpoNotificationCategoriesModule: {
      setNotificationCategoryAsync: async (id, actions) =>
        system.categories.set(id, actions),
    },
    ExpoNotificationChannelGroupManager: {},
    ExpoNotificationChannelManager: {
      setNotificationChannelAsync: async (id, channel) =>
        system.channels.set(id, channel),
    },
    ExpoNotificationsEmitter: {
      ...EMITTER_MEMBERS,
      getLastNotificationResponse: () => system.lastResponse,
      clearLastNotificationResponse: () => {
        system.lastResponse = null;
      },
    },
    ExpoTaskManager: {
      ...EMITTER_MEMBERS,
      EVENT_NAME: TASK_EVENT,
      isTaskRegisteredAsync: async taskName => system.tasks.has(taskName),
      notifyTaskFinishedAsync: async (taskName, { result }) =>
        system.onTaskFinished(result),
    },
    ExpoBackgroundTask: {
      getStatusAsync: async () =>
        require('expo-background-task').BackgroundTaskStatus.Available,
      registerTaskAsync: async (taskName, options) =>
        system.tasks.set(taskName, options),
    },
  });
}

/** Removes the listeners of a process that has ended. */
export function removeResponseListeners() {
  DeviceEventEmitter.removeAllListeners(RESPONSE_EVENT);
}

export function emitResponse(
  notification,
  actionIdentifier = DEFAULT_ACTION,
  userText,
) {
  system.lastResponse = { notification, actionIdentifier, userText };
  DeviceEventEmitter.emit(RESPONSE_EVENT, system.lastResponse);
}

/** Runs the registered background task, and returns its result. */
export function runBackgroundTask() {
  const [taskName] = system.tasks.keys();
  return new Promise(resolve => {
    system.onTaskFinished = resolve;
    DeviceEventEmitter.emit(TASK_EVENT, {
      executionInfo: { eventId: '1', taskName },
    });
  });
}
