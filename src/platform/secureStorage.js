import * as SecureStore from 'expo-secure-store';

/** Background work reads keys while the screen is locked. */
const OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

/** @returns {import('../types/ServiceTypes').SecureStorageService} */
export function createSecureStorageService() {
  return {
    getItem: name => SecureStore.getItemAsync(name, OPTIONS),
    setItem: (name, value) => SecureStore.setItemAsync(name, value, OPTIONS),
    removeItem: name => SecureStore.deleteItemAsync(name, OPTIONS),
  };
}
