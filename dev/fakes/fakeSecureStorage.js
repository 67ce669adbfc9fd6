/** The names that expo-secure-store accepts. */
const NAME_PATTERN = /^[\w.-]+$/;

/** An in-memory `SecureStorageService`. */
export function createFakeSecureStorage(initialItems = {}) {
  const items = new Map(Object.entries(initialItems));
  let failingReadCount = 0;

  return {
    async getItem(name) {
      if (failingReadCount > 0) {
        failingReadCount -= 1;
        throw new Error(`the keystore could not decrypt ${name}`);
      }
      return items.get(name) ?? null;
    },
    async setItem(name, value) {
      if (!NAME_PATTERN.test(name)) {
        throw new Error(`name is "${name}"; expected ${NAME_PATTERN}`);
      }
      items.set(name, value);
    },
    async removeItem(name) {
      items.delete(name);
    },

    failNextRead() {
      failingReadCount += 1;
    },
    dumpItems: () => Object.fromEntries(items),
  };
}
