import useAction from './useAction';
import useNotifier from './useNotifier';
import useNotifierState from './useNotifierState';
import useRuntime from './useRuntime';
import useRuntimeState from './useRuntimeState';

const REQUESTABLE_STATUSES = ['undetermined', 'denied'];

/** Decides whether the Inbox offers to turn on notifications. */
export default function useNotificationPrompt() {
  const runtime = useRuntime();
  const notifier = useNotifier();
  const runAction = useAction();
  const status = useNotifierState(state => state.permissionStatus);
  const isDismissed = useRuntimeState(
    state => state.settings.isNotificationPromptDismissed,
  );
  return {
    isOffered: !isDismissed && REQUESTABLE_STATUSES.includes(status),
    requestPermission: () => runAction(() => notifier.requestPermission()),
    dismissPrompt: () =>
      runAction(() =>
        runtime.updateSettings({ isNotificationPromptDismissed: true }),
      ),
  };
}
