import {
  buildNotification,
  formatParty,
  isPreviewEnabled,
} from './notification';

export const PERMISSION_TAG = 'permission';
export const UNLINKED_TAG = 'unlinked';

/** Failure reasons after which the text, or a part of it, has left the phone or may have. */
const UNCONFIRMED_REASONS = [
  'not_delivered',
  'partially_sent',
  'result_timeout',
];

export function buildUnlinkedAlert(runtime) {
  return buildNotification(runtime, {
    tag: UNLINKED_TAG,
    kind: 'alert',
    title: runtime.i18n.t('notifications.unlinked.title'),
    body: runtime.i18n.t('notifications.unlinked.body'),
  });
}

/** @param {import('../types/ModelTypes').PhoneIssue} issue */
export function buildPermissionAlert(runtime, issue) {
  return buildNotification(runtime, {
    tag: PERMISSION_TAG,
    kind: 'alert',
    title: runtime.i18n.t('notifications.permissionRevoked.title'),
    body: runtime.i18n.t(`notifications.permissionRevoked.${issue}`),
    isPersistent: true,
  });
}

/**
 * @param {import('../types/RuntimeTypes').Runtime} runtime
 * @param {{ address: string, displayName: string | null, failureReason: string }} failedReply
 * @param {Partial<import('../types/NotificationTypes').AppNotification>} fields At least `tag`.
 */
export function buildFailedReplyAlert(runtime, failedReply, fields) {
  const { t } = runtime.i18n;
  const keyPrefix = UNCONFIRMED_REASONS.includes(failedReply.failureReason)
    ? 'notifications.replyUnconfirmed'
    : 'notifications.replyFailed';
  return buildNotification(runtime, {
    kind: 'alert',
    title: isPreviewEnabled(runtime)
      ? t(`${keyPrefix}.titleWithName`, {
          name: formatParty(runtime, failedReply),
        })
      : t(`${keyPrefix}.title`),
    body: t('notifications.replyFailed.body'),
    ...fields,
  });
}
