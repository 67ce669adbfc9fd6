import { base64 } from '@scure/base';
import { generateKey } from '../protocol/cipher';
import { AppError } from '../utils/AppError';

const FORMAT_VERSION = '1';

/** The only row that is stored unencrypted. */
const FORMAT_VERSION_ROW = 'formatVersion';
const STORAGE_KEY_NAME = 'storageKey';

/**
 * Returns the key that encrypts stored records, creating it on the first run.
 * The first run overwrites a key that the iOS keychain kept from an earlier
 * installation.
 *
 * @throws {AppError} `unsupported_format` or `key_missing`.
 */
export async function loadStorageKey({ storage, secureStorage }) {
  const [formatVersion] = await storage.getMany([FORMAT_VERSION_ROW]);
  if (formatVersion === null) {
    const storageKey = generateKey();
    await secureStorage.setItem(STORAGE_KEY_NAME, base64.encode(storageKey));
    await storage.setMany([[FORMAT_VERSION_ROW, FORMAT_VERSION]]);
    return storageKey;
  }
  if (formatVersion !== FORMAT_VERSION) {
    throw new AppError(
      'unsupported_format',
      `formatVersion is ${formatVersion}; expected ${FORMAT_VERSION}`,
    );
  }
  const encodedKey = await secureStorage.getItem(STORAGE_KEY_NAME);
  if (encodedKey === null) {
    throw new AppError(
      'key_missing',
      `secure storage has no entry named ${STORAGE_KEY_NAME}`,
    );
  }
  return base64.decode(encodedKey);
}
