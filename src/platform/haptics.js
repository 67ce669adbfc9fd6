import * as Haptics from 'expo-haptics';

/** @returns {import('../types/ServiceTypes').Services['haptics']} */
export function createHapticsService() {
  return {
    playSuccess() {
      Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    },
    playSelection() {
      Haptics.selectionAsync();
    },
  };
}
