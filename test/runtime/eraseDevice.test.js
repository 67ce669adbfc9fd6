import { createBackgroundPair } from '../notifications/notifierSupport';
import {
  createLinkedPair,
  createTestDevice,
  linkDevices,
  showLinkCode,
} from '../support';

/** Resets `device`, and returns the secrets that it had before and still has. */
async function resetAndListKeptSecrets({ fakes, runtime }) {
  const previousItems = fakes.secureStorage.dumpItems();
  await runtime.resetDevice();
  const items = fakes.secureStorage.dumpItems();
  return Object.keys(items).filter(name => items[name] === previousItems[name]);
}

test('keeps no secret of a sharer with two links', async () => {
  const { sharerDevice } = await createLinkedPair();
  await linkDevices(sharerDevice, await createTestDevice({ platform: 'web' }));

  expect(await resetAndListKeptSecrets(sharerDevice)).toEqual([]);
});

test.each(['sharerDevice', 'receiverDevice'])(
  'keeps no secret of a %s that has lost its storage key',
  async deviceName => {
    const { [deviceName]: device } = await createLinkedPair();
    await device.fakes.secureStorage.removeItem('storageKey');
    await device.restartProcess();

    expect(await resetAndListKeptSecrets(device)).toEqual([]);
  },
);

test('keeps no secret of an unfinished handshake', async () => {
  const { sharer } = await createTestDevice({ role: 'sharer' });
  const device = await createTestDevice({ role: 'receiver' });
  const { fullCode } = await showLinkCode(sharer);
  jest
    .spyOn(device.relayClient, 'redeemCode')
    .mockRejectedValue(new Error('the response was lost'));
  await expect(device.receiver.linkWithCode(fullCode)).rejects.toThrow('lost');

  expect(await resetAndListKeptSecrets(device)).toEqual([]);
});

test('dismisses the notifications on display', async () => {
  const pair = await createBackgroundPair();
  await pair.relayAndNotify();

  await pair.receiverDevice.runtime.resetDevice();

  expect(await pair.notifications.listNotifications()).toEqual([]);
});

test('empties the native event queue', async () => {
  const { fakes, runtime } = await createTestDevice();
  await fakes.sms.setLinkIds(['link-1']);
  fakes.sms.receiveSms({ address: '+12025550119', body: 'Private' });

  await runtime.resetDevice();

  expect(fakes.sms.listQueuedEvents()).toEqual([]);
});
