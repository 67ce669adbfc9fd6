import {
  buildFailedReplyAlert,
  buildPermissionAlert,
  PERMISSION_TAG,
} from './alertContent';
import { createTaskQueue } from './taskQueue';

const FAILED_REPLY_TAG = 'failedReply';
const PERMISSION_ISSUES = [
  'receive_sms_denied',
  'send_sms_denied',
  'phone_state_denied',
];

/** Returns the most serious missing permission that affects a linked device. */
function findPermissionIssue({ devices, issues }) {
  return devices.length > 0
    ? issues.find(issue => PERMISSION_ISSUES.includes(issue))
    : undefined;
}

/** Alerts the holder of the SIM phone to a revoked permission and to a failed reply. */
export function startSharerNotifier({ runtime, sharer, scope }) {
  const { logger, notifications } = runtime.services;
  const enqueueTask = createTaskQueue(scope, logger);

  function presentPermissionIssue(issue) {
    enqueueTask(() =>
      issue
        ? notifications.showNotification(buildPermissionAlert(runtime, issue))
        : notifications.dismissNotification(PERMISSION_TAG),
    );
  }

  function presentFailedReply(failedReply) {
    enqueueTask(() =>
      failedReply
        ? notifications.showNotification(
            buildFailedReplyAlert(runtime, failedReply, {
              tag: FAILED_REPLY_TAG,
            }),
          )
        : notifications.dismissNotification(FAILED_REPLY_TAG),
    );
  }

  function handleStateChange(state, previousState) {
    const issue = findPermissionIssue(state);
    if (issue !== findPermissionIssue(previousState)) {
      presentPermissionIssue(issue);
    }
    if (state.failedReply !== previousState.failedReply) {
      presentFailedReply(state.failedReply);
    }
  }

  scope.addCleanup(sharer.store.subscribe(handleStateChange));
  presentPermissionIssue(findPermissionIssue(sharer.store.getState()));
}
