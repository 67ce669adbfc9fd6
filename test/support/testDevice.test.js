import { DAY_MS, HOUR_MS } from '../../src/utils/durations';
import {
  advanceTime,
  createLinkedPair,
  createTestDevice,
  readChannel,
  waitForMessage,
  waitUntil,
} from '.';

const SMS = { address: '+12025550119', body: 'See you at six' };

describe('a killed process', () => {
  test('writes nothing to storage', async () => {
    const device = await createTestDevice();
    await device.killProcess();

    device.runtime.services.storage.setMany([['key', 'value']]);

    expect(await device.fakes.storage.getMany(['key'])).toEqual([null]);
  });

  test('releases the storage lock', async () => {
    const device = await createTestDevice();
    const holdLock = jest.fn(() => new Promise(() => {}));
    device.runtime.services.storage.runExclusive(holdLock);
    await waitUntil(() => holdLock.mock.calls.length === 1);

    await device.killProcess();

    expect(
      await device.fakes.storage.runExclusive(async () => 'acquired'),
    ).toBe('acquired');
  });

  test('fires no timer', async () => {
    const device = await createTestDevice();
    const callback = jest.fn();
    device.runtime.services.clock.startTimer(callback, HOUR_MS);

    await device.killProcess();
    await advanceTime(DAY_MS);

    expect(callback).not.toHaveBeenCalled();
  });

  test('restarts with its uid', async () => {
    const device = await createTestDevice();
    const uid = await device.relayClient.signIn();

    await device.restartProcess();

    expect(await device.relayClient.signIn()).toBe(uid);
  });

  test('restarts with the SMS that were queued meanwhile', async () => {
    const { sharerDevice, receiver, fakeSms } = await createLinkedPair();
    await sharerDevice.killProcess();
    const messageId = fakeSms.receiveSms(SMS);

    await sharerDevice.restartProcess();

    expect((await waitForMessage(receiver, SMS)).id).toBe(messageId);
  });
});

describe('an offline device', () => {
  test('stays disconnected from Firestore after resetConnection', async () => {
    const { receiverDevice, channelId } = await createLinkedPair();
    const { relayClient, fakes } = receiverDevice;
    fakes.network.setOnline(false);

    await relayClient.resetConnection();

    await expect(relayClient.fetchChannel(channelId)).rejects.toMatchObject({
      code: 'unavailable',
    });
  });

  test('fails its first sign-in', async () => {
    const { relayClient } = await createTestDevice({ isOnline: false });

    await expect(relayClient.signIn()).rejects.toMatchObject({
      code: 'auth/network-request-failed',
    });
  });
});

describe('advanceTime', () => {
  test('backdates a stored timestamp without changing what devices read', async () => {
    const { receiverDevice, channelId } = await createLinkedPair();
    const { issuedAtServer } = await readChannel(channelId);

    await advanceTime(DAY_MS);

    expect(await readChannel(channelId)).toMatchObject({
      issuedAtServer: issuedAtServer - DAY_MS,
    });
    expect(
      await receiverDevice.relayClient.fetchChannel(channelId),
    ).toMatchObject({ issuedAtServer });
  });

  test('moves the arrival time of later messages', async () => {
    const { receiver, fakeSms } = await createLinkedPair();

    await advanceTime(3 * DAY_MS);
    fakeSms.receiveSms(SMS);

    const { createdAt } = await waitForMessage(receiver, SMS);
    expect((createdAt - Date.now()) / DAY_MS).toBeCloseTo(3);
  });
});

test('a second tab shares the link of the first', async () => {
  const { receiverDevice, fakeSms } = await createLinkedPair({
    receiverOptions: { platform: 'web' },
  });
  const secondTab = await receiverDevice.openTab();
  await receiverDevice.killProcess();

  const messageId = fakeSms.receiveSms(SMS);

  expect((await waitForMessage(secondTab.receiver, SMS)).id).toBe(messageId);
});
