/**
 * @param {import('../types/NotificationTypes').NotificationService} notifications
 * @param {{ exceptTag?: string }} [options]
 */
export async function dismissAllNotifications(
  notifications,
  { exceptTag } = {},
) {
  for (const { tag } of await notifications.listNotifications()) {
    if (tag !== exceptTag) {
      await notifications.dismissNotification(tag);
    }
  }
}
