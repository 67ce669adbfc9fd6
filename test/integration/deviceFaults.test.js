import { FirebaseError } from 'firebase/app';
import {
  listBodies,
  waitForAssertion,
  waitForLinkStatus,
  waitUntil,
} from '../support';
import {
  createIdlePair,
  listStorageKeys,
  relayReply,
  relaySms,
  SAMPLE_REPLY,
} from './support';

const PERMISSION_ERROR = new FirebaseError('permission-denied', 'denied');

async function createPairWithMessage() {
  const pair = await createIdlePair();
  await relaySms(pair, 'Before');
  return pair;
}

const TRANSIENT_FAULTS = {
  'a failed sign-in': ({ relayClient }) =>
    jest
      .spyOn(relayClient, 'signIn')
      .mockRejectedValueOnce(
        new FirebaseError('auth/internal-error', 'failed'),
      ),
  'a denied listener': ({ relayClient }) =>
    jest
      .spyOn(relayClient, 'watchEnvelopes')
      .mockImplementationOnce((_channelId, _types, observer) => {
        observer.onError(PERMISSION_ERROR);
        return () => {};
      }),
  'a denied upload': ({ relayClient }) =>
    jest
      .spyOn(relayClient, 'addEnvelopes')
      .mockRejectedValueOnce(PERMISSION_ERROR),
  'a failed read of the storage key': ({ fakes }) =>
    fakes.secureStorage.failNextRead(),
  'a failed read of the shared key': ({ fakes: { secureStorage } }) => {
    const { getItem } = secureStorage;
    // The storage key is read first, and the shared key second.
    jest
      .spyOn(secureStorage, 'getItem')
      .mockImplementationOnce(getItem)
      .mockRejectedValueOnce(new Error('locked'));
  },
};

describe.each(['sharer', 'receiver'])('the %s', role => {
  test.each(Object.entries(TRANSIENT_FAULTS))(
    'loses no message after %s',
    async (_name, injectFault) => {
      const pair = await createPairWithMessage();
      const device = pair[`${role}Device`];
      await device.restartProcess({ isStarted: false });
      injectFault(device);

      await device.runtime.start();
      await waitUntil(() => device.runtime.store.getState().status === 'ready');
      const { receiver } = pair.receiverDevice;
      await waitUntil(async () => (await receiver.testConnection()) !== null);
      await relaySms(pair, 'After');
      await relayReply(receiver);

      expect(await listBodies(receiver)).toEqual([
        'Before',
        'After',
        SAMPLE_REPLY.body,
      ]);
    },
  );
});

const PERMANENT_FAULTS = {
  'its uid changed': device => device.relayClient.signOut(),
  'its shared key is missing': ({ fakes: { secureStorage } }) =>
    secureStorage.removeItem(
      Object.keys(secureStorage.dumpItems()).find(name =>
        name.startsWith('sharedKey'),
      ),
    ),
  'its counters are corrupt': device =>
    device.fakes.storage.corruptRow(listStorageKeys(device, '/delivery')[0]),
};

describe.each(Object.entries(PERMANENT_FAULTS))(
  'when %s',
  (_name, injectFault) => {
    test('a receiver reports a broken link and keeps its messages', async () => {
      const { receiverDevice } = await createPairWithMessage();
      await receiverDevice.receiver.syncMessages();
      await injectFault(receiverDevice);

      await receiverDevice.restartProcess();

      await waitForLinkStatus(receiverDevice.receiver, 'broken');
      expect(await listBodies(receiverDevice.receiver)).toEqual(['Before']);
    });

    test('a sharer marks the device as broken', async () => {
      const { sharerDevice } = await createIdlePair();
      await injectFault(sharerDevice);

      await sharerDevice.restartProcess();

      await waitForAssertion(() =>
        expect(sharerDevice.sharer.store.getState().devices).toMatchObject([
          { isBroken: true },
        ]),
      );
    });
  },
);
