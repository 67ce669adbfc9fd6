import { setStringAsync } from 'expo-clipboard';

/** @returns {import('../types/ServiceTypes').Services['clipboard']} */
export function createClipboardService() {
  return {
    async copyText(text) {
      const isCopied = await setStringAsync(text);
      if (!isCopied) {
        throw new Error('setStringAsync returned false');
      }
    },
  };
}
