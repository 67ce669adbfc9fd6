/** An iPhone is never the sharer, so its build links neither the SMS module nor expo-contacts. */
export function createAndroidServices() {
  return { sms: null, foregroundService: null, contacts: null };
}
