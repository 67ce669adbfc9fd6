/**
 * Reads and buffered writes under the storage lock. Values are JSON and must
 * be treated as immutable. A missing or corrupt record reads as null.
 *
 * @typedef {object} Transaction
 * @property {(key: string) => Promise<any>} get
 * @property {(keys: string[]) => Promise<any[]>} getMany
 * @property {(key: string, value: any) => void} set
 * @property {(key: string) => void} remove
 * @property {(prefix: string) => Promise<string[]>} listKeys Committed keys only. Slow on a phone.
 * @property {(callback: (changes: Map<string, any>) => void) => void} afterCommit
 * @property {() => Promise<void>} yieldToUi Await it in each round of a long computation. The lock stays held.
 * @property {(items: any[], mapItem: Function) => Promise<any[]>} mapInSlices Maps one item after another, with `yieldToUi` before each.
 */

/**
 * @param {object} source
 * @param {(keys: string[]) => Promise<any[]>} source.readRecords
 * @param {(prefix: string) => Promise<string[]>} source.listKeys
 * @param {() => Promise<void>} source.yieldToUi
 * @param {Transaction['mapInSlices']} source.mapInSlices
 */
export function createTransaction({
  readRecords,
  listKeys,
  yieldToUi,
  mapInSlices,
}) {
  const knownValues = new Map();
  const changes = new Map();
  const commitCallbacks = new Set();

  async function getMany(keys) {
    const unreadKeys = [...new Set(keys)].filter(key => !knownValues.has(key));
    if (unreadKeys.length > 0) {
      const values = await readRecords(unreadKeys);
      unreadKeys.forEach((key, index) => knownValues.set(key, values[index]));
    }
    return keys.map(key => (changes.has(key) ? changes : knownValues).get(key));
  }

  function setValue(key, value) {
    knownValues.set(key, value);
    changes.set(key, value);
  }

  /** @type {Transaction} */
  const transaction = {
    get: async key => (await getMany([key]))[0],
    getMany,
    set: setValue,
    remove: key => setValue(key, null),
    listKeys,
    afterCommit: callback => commitCallbacks.add(callback),
    yieldToUi,
    mapInSlices,
  };
  return { transaction, changes, commitCallbacks };
}
