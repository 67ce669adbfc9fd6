import { openDatabase } from '../../src/storage/database';
import { DAY_MS } from '../../src/utils/durations';
import { advanceTime, waitForFinalStatus, waitUntil } from '../support';
import { ADDRESS, createIdlePair, relaySms, SAMPLE_REPLY } from './support';

/** Returns the keys of the device's records whose plaintext holds `ADDRESS`. */
async function listKeysWithAddress({ fakes }) {
  const database = await openDatabase(fakes, jest.fn());
  return database.runTransaction(async transaction => {
    const keys = await transaction.listKeys('');
    const records = await transaction.getMany(keys);
    return keys.filter((_key, index) =>
      JSON.stringify(records[index]).includes(ADDRESS),
    );
  });
}

function waitForAddressRemoval(device) {
  return waitUntil(
    async () => (await listKeysWithAddress(device)).length === 0,
  );
}

test.each(['receiverDevice', 'sharerDevice'])(
  'the %s stores no address of a read message after 30 days',
  async deviceName => {
    const pair = await createIdlePair();
    await relaySms(pair, 'Hello');
    await pair.receiver.markRead(ADDRESS);
    await pair.receiver.testConnection();
    expect(await listKeysWithAddress(pair[deviceName])).not.toEqual([]);
    await pair.receiverDevice.killProcess();

    await advanceTime(31 * DAY_MS);
    await pair.receiverDevice.restartProcess();

    await expect(waitForAddressRemoval(pair[deviceName])).resolves.toBe(true);
  },
);

test('the sharer stores no address of a reply after its last link has ended', async () => {
  const { channelId, receiver, sharer, sharerDevice } = await createIdlePair();
  const { id } = await receiver.sendReply(SAMPLE_REPLY);
  await waitForFinalStatus(receiver, id);
  expect(await listKeysWithAddress(sharerDevice)).not.toEqual([]);

  await sharer.unlinkDevice(channelId);

  await expect(waitForAddressRemoval(sharerDevice)).resolves.toBe(true);
});
