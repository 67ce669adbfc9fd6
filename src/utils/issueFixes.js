/**
 * How the sharer fixes each `PhoneIssue`: by requesting `permissionName` if
 * the system still prompts for it, and otherwise on `settingsPage`.
 */
export const ISSUE_FIXES = {
  receive_sms_denied: {
    icon: 'message-alert-outline',
    tone: 'error',
    permissionName: 'receiveSms',
    settingsPage: 'app',
  },
  send_sms_denied: {
    icon: 'message-alert-outline',
    tone: 'error',
    permissionName: 'sendSms',
    settingsPage: 'app',
  },
  phone_state_denied: {
    icon: 'sim-alert-outline',
    tone: 'error',
    permissionName: 'phoneState',
    settingsPage: 'app',
  },
  notifications_denied: {
    icon: 'bell-off-outline',
    tone: 'warning',
    permissionName: 'notifications',
    settingsPage: 'notifications',
  },
  battery_optimized: {
    icon: 'battery-alert-variant-outline',
    tone: 'warning',
    settingsPage: 'battery',
  },
  hibernation_enabled: {
    icon: 'sleep',
    tone: 'warning',
    settingsPage: 'hibernation',
  },
  automatic_time_off: {
    icon: 'clock-alert-outline',
    tone: 'warning',
    settingsPage: 'dateTime',
  },
};
