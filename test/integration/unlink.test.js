import { HOUR_MS } from '../../src/utils/durations';
import {
  advanceTime,
  createLinkedPair,
  getChannelReference,
  linkDevices,
  listBodies,
  waitForAssertion,
  waitForLinkStatus,
  waitUntil,
} from '../support';
import { createIdlePair, relaySms, waitForChannelState } from './support';

const UNLINK_ACTIONS = {
  sharer: ({ sharer, channelId }) => sharer.unlinkDevice(channelId),
  receiver: ({ receiver }) => receiver.unlinkDevice(),
};

const listSecretNames = device =>
  Object.keys(device.fakes.secureStorage.dumpItems());

async function waitForBothUnlinked({ sharerDevice, receiverDevice }) {
  await waitForLinkStatus(receiverDevice.receiver, 'none');
  await waitUntil(
    () => sharerDevice.sharer.store.getState().devices.length === 0,
  );
}

describe.each([
  ['sharer', 'receiver'],
  ['receiver', 'sharer'],
])('when the %s unlinks', (role, peerRole) => {
  test('it deletes its key without a network', async () => {
    const pair = await createLinkedPair();
    pair[`${role}Device`].fakes.network.setOnline(false);

    await UNLINK_ACTIONS[role](pair);

    expect(listSecretNames(pair[`${role}Device`])).toEqual(['storageKey']);
  });

  test(`the ${peerRole} deletes its key when the unlink is uploaded after a restart`, async () => {
    const pair = await createLinkedPair();
    const device = pair[`${role}Device`];
    device.fakes.network.setOnline(false);
    await UNLINK_ACTIONS[role](pair);
    await device.restartProcess();

    device.fakes.network.setOnline(true);

    await waitForAssertion(() =>
      expect(listSecretNames(pair[`${peerRole}Device`])).toEqual([
        'storageKey',
      ]),
    );
  });

  test(`both can link again after the ${peerRole} was offline for 25 hours`, async () => {
    const pair = await createIdlePair();
    await relaySms(pair, 'Before');
    const { network } = pair[`${peerRole}Device`].fakes;
    network.setOnline(false);
    await UNLINK_ACTIONS[role](pair);
    await waitForChannelState(pair.channelId, 'unlinked');
    await advanceTime(25 * HOUR_MS);
    await getChannelReference(pair.channelId).delete();

    network.setOnline(true);
    await waitForBothUnlinked(pair);
    await linkDevices(pair.sharerDevice, pair.receiverDevice);

    await relaySms(pair, 'After');
    expect(await listBodies(pair.receiver)).toEqual(['After']);
  });
});

test('finishes the wipe of a receiver that was killed during it', async () => {
  const pair = await createLinkedPair();
  const { receiverDevice } = pair;
  const { secureStorage, storage } = receiverDevice.fakes;
  const listLinkRows = () =>
    Object.keys(storage.dumpRows()).filter(key =>
      /^(links|messages)\//.test(key),
    );
  await relaySms(pair, 'Private');
  jest
    .spyOn(secureStorage, 'removeItem')
    .mockImplementationOnce(receiverDevice.killProcess);
  pair.receiver.unlinkDevice();
  await waitUntil(() => !receiverDevice.isAlive());

  await receiverDevice.restartProcess();

  await receiverDevice.receiver.syncMessages();
  expect(listLinkRows()).toEqual([]);
});

test('stops serving a device whose unlink could not be stored', async () => {
  const { channelId, sharer, sharerDevice } = await createIdlePair();
  sharerDevice.fakes.storage.setFull(true);

  await expect(sharer.unlinkDevice(channelId)).rejects.toMatchObject({
    reason: 'storage_failed',
  });

  expect(sharer.store.getState().devices[0].isBroken).toBe(true);
});

test('applies an unlink from another tab when a suspended tab resumes', async () => {
  const { receiver, receiverDevice } = await createIdlePair({
    receiverOptions: { platform: 'web' },
  });
  const { network, visibility } = receiverDevice.fakes;
  network.setOnline(false);
  visibility.setVisible(false);
  const otherTab = await receiverDevice.openTab();
  jest.spyOn(otherTab.fakes.storage, 'publishChangedKeys').mockImplementation();
  await otherTab.receiver.unlinkDevice();

  visibility.setVisible(true);

  await waitForLinkStatus(receiver, 'none');
  expect(receiver.store.getState().phone.name).toBeNull();
});
