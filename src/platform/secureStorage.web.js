import { createConnector, STORE_NAME } from './indexedDb.web';

const ALGORITHM = { name: 'AES-GCM', length: 256 };
const IV_BYTE_COUNT = 12;

/**
 * Encrypts each secret under its own non-extractable key. The browser stores
 * that key without revealing its bytes to scripts.
 *
 * @returns {import('../types/ServiceTypes').SecureStorageService}
 */
export function createSecureStorageService() {
  const connectDatabase = createConnector('textferry-secrets');

  return {
    async getItem(name) {
      const entry = await (await connectDatabase()).get(STORE_NAME, name);
      if (entry === undefined) {
        return null;
      }
      const { key, iv, ciphertext } = entry;
      return new TextDecoder().decode(
        await crypto.subtle.decrypt({ ...ALGORITHM, iv }, key, ciphertext),
      );
    },
    async setItem(name, value) {
      const isExtractable = false;
      const key = await crypto.subtle.generateKey(ALGORITHM, isExtractable, [
        'encrypt',
        'decrypt',
      ]);
      const iv = crypto.getRandomValues(new Uint8Array(IV_BYTE_COUNT));
      const ciphertext = await crypto.subtle.encrypt(
        { ...ALGORITHM, iv },
        key,
        new TextEncoder().encode(value),
      );
      await (
        await connectDatabase()
      ).put(STORE_NAME, { key, iv, ciphertext }, name);
    },
    async removeItem(name) {
      await (await connectDatabase()).delete(STORE_NAME, name);
    },
  };
}
