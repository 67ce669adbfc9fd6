import { decryptText, encryptText } from '../protocol/cipher';

/** Holds the rows that most transactions read, for five links and an open thread. */
const CACHED_ROW_COUNT = 256;

/**
 * Converts between records and encrypted rows. Decryption is slow without a
 * JIT, so the plaintext of recent rows is cached. An entry applies only to an
 * identical row, so another tab's write never yields a stale record.
 *
 * @param {Uint8Array} storageKey
 */
export function createRowCodec(storageKey) {
  /** Least recently used first. */
  const cache = new Map();

  function cacheRow(key, row, plaintext) {
    cache.delete(key);
    cache.set(key, { row, plaintext });
    if (cache.size > CACHED_ROW_COUNT) {
      const [oldestKey] = cache.keys();
      cache.delete(oldestKey);
    }
  }

  function decryptRow(key, row) {
    const [nonce, ciphertext] = row.split('.');
    return decryptText({
      key: storageKey,
      nonce,
      ciphertext,
      associatedData: key,
    });
  }

  return {
    encodeRow(key, value) {
      const plaintext = JSON.stringify(value);
      const { nonce, ciphertext } = encryptText({
        key: storageKey,
        plaintext,
        associatedData: key,
      });
      const row = `${nonce}.${ciphertext}`;
      cacheRow(key, row, plaintext);
      return row;
    },
    /** Throws when `row` fails authentication. */
    decodeRow(key, row) {
      const entry = cache.get(key);
      const plaintext =
        entry?.row === row ? entry.plaintext : decryptRow(key, row);
      cacheRow(key, row, plaintext);
      return JSON.parse(plaintext);
    },
    evictRow: key => cache.delete(key),
  };
}
