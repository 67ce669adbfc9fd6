/** In order of seriousness. */
const PERMISSION_ISSUES = {
  receiveSms: 'receive_sms_denied',
  sendSms: 'send_sms_denied',
  phoneState: 'phone_state_denied',
  notifications: 'notifications_denied',
};

async function listIssues({ permissions, sms }) {
  const permissionNames = Object.keys(PERMISSION_ISSUES);
  const statuses = await Promise.all(
    permissionNames.map(name => permissions.getStatus(name)),
  );
  const systemStatus = await sms.getSystemStatus();
  return [
    ...permissionNames.map(
      (name, index) => statuses[index] !== 'granted' && PERMISSION_ISSUES[name],
    ),
    systemStatus.isBatteryOptimized && 'battery_optimized',
    systemStatus.isHibernationEnabled && 'hibernation_enabled',
    !systemStatus.isAutomaticTimeEnabled && 'automatic_time_off',
  ].filter(Boolean);
}

/**
 * Reads what can change without any event: Android reports no revocation.
 *
 * @param {import('../types/ServiceTypes').Services} services
 */
export async function readPhoneStatus(services) {
  const [issues, sims, battery, contactsStatus, { isPaused }] =
    await Promise.all([
      listIssues(services),
      services.sms.listSims(),
      services.device.getBattery(),
      services.permissions.getStatus('contacts'),
      services.sms.getCaptureState(),
    ]);
  return {
    issues,
    sims,
    battery,
    isPaused,
    canReadContacts: contactsStatus === 'granted',
  };
}
