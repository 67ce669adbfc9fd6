import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStorageService } from '../../src/platform/storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  ),
);

const storage = createStorageService();

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.clearAllMocks();
});

test('returns values in the order of the keys, with null for a missing key', async () => {
  await storage.setMany([
    ['a', '1'],
    ['b', '2'],
  ]);

  expect(await storage.getMany(['b', 'missing', 'a'])).toEqual([
    '2',
    null,
    '1',
  ]);
});

test('reads more keys than one native call takes', async () => {
  const keys = Array.from({ length: 601 }, (_, index) => `key${index}`);
  await storage.setMany(keys.map(key => [key, key]));

  expect(await storage.getMany(keys)).toEqual(keys);
});

test('makes no native call for an empty write', async () => {
  await storage.setMany([]);

  expect(AsyncStorage.multiSet).not.toHaveBeenCalled();
});

test('removes only the given keys', async () => {
  await storage.setMany([
    ['a', '1'],
    ['b', '2'],
  ]);

  await storage.removeMany(['a']);

  expect(await storage.listKeys('')).toEqual(['b']);
});

test('lists the keys that start with a prefix', async () => {
  await storage.setMany([
    ['outbox/1', 'x'],
    ['link/outbox/', 'x'],
  ]);

  expect(await storage.listKeys('outbox/')).toEqual(['outbox/1']);
});

test('loses no update when exclusive callbacks overlap', async () => {
  async function incrementCounter() {
    const [counter] = await storage.getMany(['counter']);
    await storage.setMany([['counter', String(Number(counter) + 1)]]);
  }

  await Promise.all(
    [1, 2, 3].map(() => storage.runExclusive(incrementCounter)),
  );

  expect(await storage.getMany(['counter'])).toEqual(['3']);
});
