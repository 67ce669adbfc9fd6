import { sha256 } from 'js-sha256';
import { AppError, getErrorCode } from '../utils/AppError';
import { createEmitter } from '../utils/emitter';
import { createRowCodec } from './rowCodec';
import { loadStorageKey } from './storageKey';
import { createTimeSlicer } from './timeSlicer';
import { createTransaction } from './transaction';

const KEY_HASH_LENGTH = 24;

/**
 * JSON records by key, each encrypted at rest. Keys are stored unencrypted, so
 * a key never holds an address or a name.
 *
 * A commit is one `setMany` followed by one `removeMany`, so a kill between
 * them leaves only unreferenced records. `setMany` is atomic on Android and in
 * browsers. On iOS, a kill can apply a commit's updates of existing rows over
 * 1,024 characters without the rest of that commit.
 *
 * @typedef {object} Database
 * @property {<T>(callback: (transaction: import('./transaction').Transaction) => Promise<T>) => Promise<T>} runTransaction
 *   Holds the storage lock, so `callback` never awaits the network or another transaction.
 * @property {(key: string) => Promise<any>} readRecord Reads one record under the lock.
 * @property {(text: string) => string} hashKey Returns a keyed hash of `text` that is safe in a record key.
 * @property {(listener: (changes: Map<string, any>) => void) => () => void} onChange
 *   Reports each commit, those of other tabs included. A removed record has the value null.
 * @property {(key: string, listener: (value: any) => void) => () => void} onRecordChange `onChange` for one record.
 * @property {() => void} reloadWatchedRecords Calls each `onRecordChange` listener with the stored value.
 */

/**
 * @param {Pick<import('../types/ServiceTypes').Services, 'storage' | 'secureStorage' | 'logger' | 'clock' | 'visibility'>} services
 * @param {(problem: 'storage_failed' | 'corrupt_record') => void} onProblem
 * @returns {Promise<Database & { close: () => void }>}
 */
export async function openDatabase(services, onProblem) {
  const { storage, logger } = services;
  const storageKey = await storage.runExclusive(() => loadStorageKey(services));
  const hashingKey = sha256.hmac.array(storageKey, 'record key');
  const rowCodec = createRowCodec(storageKey);
  const { startSlice, yieldToUi, mapInSlices } = createTimeSlicer(services);
  const changeEmitter = createEmitter();
  const watchedKeys = new Set();

  // The plaintext of a removed record must not stay in memory.
  changeEmitter.subscribe(changes =>
    changes.forEach((value, key) => value === null && rowCodec.evictRow(key)),
  );

  function decodeRow(key, row) {
    try {
      return rowCodec.decodeRow(key, row);
    } catch {
      logger.logWarning('corrupt_record', { key });
      onProblem('corrupt_record');
      return null;
    }
  }

  function throwStorageError(cause) {
    onProblem('storage_failed');
    throw new AppError(
      'storage_failed',
      `storage rejected the request with ${getErrorCode(cause)}`,
      { cause },
    );
  }

  async function readRecords(keys) {
    const rows = await storage.getMany(keys).catch(throwStorageError);
    // The UI had its turn while storage was reading.
    startSlice();
    return mapInSlices(rows, (row, index) =>
      row === null ? null : decodeRow(keys[index], row),
    );
  }

  async function commitChanges(changes) {
    const keys = [...changes.keys()];
    const removedKeys = keys.filter(key => changes.get(key) === null);
    const rows = await mapInSlices(
      keys.filter(key => changes.get(key) !== null),
      key => [key, rowCodec.encodeRow(key, changes.get(key))],
    );
    if (rows.length > 0) {
      await storage.setMany(rows).catch(throwStorageError);
    }
    if (removedKeys.length > 0) {
      await storage.removeMany(removedKeys).catch(throwStorageError);
    }
    changeEmitter.emit(changes);
    storage.publishChangedKeys(keys);
  }

  function runTransaction(callback) {
    return storage.runExclusive(async () => {
      startSlice();
      const { transaction, changes, commitCallbacks } = createTransaction({
        readRecords,
        listKeys: storage.listKeys,
        yieldToUi,
        mapInSlices,
      });
      const result = await callback(transaction);
      if (changes.size > 0) {
        await commitChanges(changes);
      }
      commitCallbacks.forEach(commitCallback => commitCallback(changes));
      return result;
    });
  }

  function emitExternalChanges(keys) {
    runTransaction(async transaction => {
      const values = await transaction.getMany(keys);
      changeEmitter.emit(
        new Map(keys.map((key, index) => [key, values[index]])),
      );
    }).catch(error =>
      logger.logWarning('reload_failed', { code: getErrorCode(error) }),
    );
  }

  return {
    runTransaction,
    readRecord: key => runTransaction(transaction => transaction.get(key)),
    hashKey: text => sha256.hmac(hashingKey, text).slice(0, KEY_HASH_LENGTH),
    onChange: changeEmitter.subscribe,
    onRecordChange(key, listener) {
      watchedKeys.add(key);
      return changeEmitter.subscribe(
        changes => changes.has(key) && listener(changes.get(key)),
      );
    },
    reloadWatchedRecords: () => emitExternalChanges([...watchedKeys]),
    close: storage.onKeysChanged(emitExternalChanges),
  };
}
