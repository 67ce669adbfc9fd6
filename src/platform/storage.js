import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';

/** `AsyncStorage.multiGet` takes time quadratic in its number of keys. */
const MAX_KEYS_PER_READ = 250;

async function getMany(keys) {
  const values = [];
  for (let index = 0; index < keys.length; index += MAX_KEYS_PER_READ) {
    const entries = await AsyncStorage.multiGet(
      keys.slice(index, index + MAX_KEYS_PER_READ),
    );
    values.push(...entries.map(([, value]) => value));
  }
  return values;
}

async function setMany(entries) {
  // `multiSet` throws on an empty array.
  if (entries.length > 0) {
    await AsyncStorage.multiSet(entries);
  }
}

async function removeMany(keys) {
  if (keys.length > 0) {
    await AsyncStorage.multiRemove(keys);
  }
}

async function listKeys(prefix) {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter(key => key.startsWith(prefix));
}

/** @returns {import('../types/ServiceTypes').StorageService} */
export function createStorageService() {
  const mutex = new Mutex();
  return {
    getMany,
    setMany,
    removeMany,
    listKeys,
    runExclusive: callback => mutex.runExclusive(callback),
    // A phone has one JavaScript context, so there is no other to notify.
    publishChangedKeys: () => {},
    onKeysChanged: () => () => {},
  };
}
