import { RECEIVER_LINK_KEY } from '../../src/storage/keyNames';
import {
  createLinkedPair,
  createTestDevice,
  linkDevices,
  listBodies,
  readChannel,
  showLinkCode,
  waitForAssertion,
  waitForMessage,
  waitUntil,
} from '../support';

async function createPairWithMessage() {
  const pair = await createLinkedPair();
  pair.fakeSms.receiveSms({ address: '+12025550119', body: 'Old' });
  await waitForMessage(pair.receiver, { body: 'Old' });
  return pair;
}

function failRemovals(device) {
  jest
    .spyOn(device.fakes.storage, 'removeMany')
    .mockRejectedValue(new Error('disk I/O error'));
}

test('rejects unlinking while the wipe fails', async () => {
  const { receiver, receiverDevice } = await createLinkedPair();
  failRemovals(receiverDevice);

  await expect(receiver.unlinkDevice()).rejects.toMatchObject({
    reason: 'storage_failed',
  });
});

test('rejects a new code while the wipe of the last link fails', async () => {
  const { receiver, receiverDevice } = await createLinkedPair();
  const { sharer } = await createTestDevice({ role: 'sharer' });
  const { fullCode } = await showLinkCode(sharer);
  failRemovals(receiverDevice);
  await Promise.allSettled([receiver.unlinkDevice()]);

  await expect(receiver.linkWithCode(fullCode)).rejects.toMatchObject({
    reason: 'storage_failed',
  });
});

test('ends the stored link when it links to another channel', async () => {
  const { channelId, receiverDevice, sharer } = await createLinkedPair();

  await linkDevices(await createTestDevice(), receiverDevice);

  await waitUntil(() => sharer.store.getState().devices.length === 0);
  expect((await readChannel(channelId)).state).toBe('unlinked');
});

test('deletes the messages of the stored link when it links to another channel', async () => {
  const { receiver, receiverDevice } = await createPairWithMessage();

  await linkDevices(await createTestDevice(), receiverDevice);

  expect(await listBodies(receiver)).toEqual([]);
});

test('deletes the messages of a corrupt link record when it links again', async () => {
  const { receiverDevice } = await createPairWithMessage();
  receiverDevice.fakes.storage.corruptRow(RECEIVER_LINK_KEY);
  await receiverDevice.restartProcess();

  await linkDevices(await createTestDevice(), receiverDevice);

  expect(await listBodies(receiverDevice.receiver)).toEqual([]);
});

test('loads the SIMs of a link that another tab made during a suspension', async () => {
  const { receiverDevice } = await createLinkedPair({
    receiverOptions: { platform: 'web' },
  });
  const tab = await receiverDevice.openTab();
  tab.fakes.visibility.setVisible(false);
  jest
    .spyOn(receiverDevice.fakes.storage, 'publishChangedKeys')
    .mockReturnValue();
  await linkDevices(await createTestDevice({ simCount: 1 }), receiverDevice);

  tab.fakes.visibility.setVisible(true);

  await waitForAssertion(() =>
    expect(tab.receiver.store.getState().phone.sims).toHaveLength(1),
  );
});
