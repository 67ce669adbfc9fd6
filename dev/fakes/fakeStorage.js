import { Mutex } from 'async-mutex';
import { createEmitter } from '../../src/utils/emitter';

function createConnection(backend) {
  const { rows, mutex, changeEmitter } = backend;

  function assertWritable() {
    if (backend.failingWriteCount > 0) {
      backend.failingWriteCount -= 1;
      throw Object.assign(new Error('database or disk is full'), {
        code: 'SQLITE_FULL',
      });
    }
  }

  const connection = {
    getMany: async keys => keys.map(key => rows.get(key) ?? null),
    async setMany(entries) {
      assertWritable();
      entries.forEach(([key, value]) => rows.set(key, value));
    },
    removeMany: async keys => keys.forEach(key => rows.delete(key)),
    listKeys: async prefix =>
      [...rows.keys()].filter(key => key.startsWith(prefix)),
    runExclusive: callback => mutex.runExclusive(callback),
    publishChangedKeys: keys =>
      changeEmitter.emit({ keys, publisher: connection }),
    onKeysChanged: listener =>
      changeEmitter.subscribe(({ keys, publisher }) => {
        if (publisher !== connection) {
          listener(keys);
        }
      }),

    /** Returns what another browser tab would have: the same rows and lock. */
    openConnection: () => createConnection(backend),
    /** While `isFull`, `setMany` rejects and `removeMany` still works. */
    setFull(isFull) {
      backend.failingWriteCount = isFull ? Infinity : 0;
    },
    failNextWrite() {
      backend.failingWriteCount = 1;
    },
    corruptRow(key) {
      rows.set(key, [...rows.get(key)].reverse().join(''));
    },
    dumpRows: () => Object.fromEntries(rows),
  };
  return connection;
}

/** An in-memory `StorageService`. */
export function createFakeStorage(initialRows = {}) {
  return createConnection({
    rows: new Map(Object.entries(initialRows)),
    mutex: new Mutex(),
    changeEmitter: createEmitter(),
    failingWriteCount: 0,
  });
}
