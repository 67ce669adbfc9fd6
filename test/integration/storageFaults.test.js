import {
  createLinkedPair,
  linkDevices,
  listBodies,
  listEnvelopes,
  waitForMessage,
  waitUntil,
} from '../support';
import {
  ADDRESS,
  createIdlePair,
  listStorageKeys,
  OTHER_ADDRESS,
  relaySms,
} from './support';

const getRuntimeState = device => device.runtime.store.getState();

describe('without the storage key', () => {
  async function restartWithoutStorageKey() {
    const pair = await createLinkedPair();
    await pair.receiverDevice.fakes.secureStorage.removeItem('storageKey');
    await pair.receiverDevice.restartProcess();
    return pair;
  }

  test('the runtime stops with key_missing', async () => {
    const { receiverDevice } = await restartWithoutStorageKey();

    expect(getRuntimeState(receiverDevice).status).toBe('key_missing');
  });

  test('a reset device can link again', async () => {
    const pair = await restartWithoutStorageKey();

    await pair.receiverDevice.runtime.resetDevice();
    await linkDevices(pair.sharerDevice, pair.receiverDevice);

    expect((await relaySms(pair, 'After')).body).toBe('After');
  });
});

describe('with data of a newer format', () => {
  async function restartOnNewerFormat() {
    const { receiverDevice } = await createLinkedPair();
    const { storage } = receiverDevice.fakes;
    await receiverDevice.killProcess();
    await storage.setMany([['formatVersion', '999']]);
    const initialRows = storage.dumpRows();
    await receiverDevice.restartProcess();
    return { receiverDevice, initialRows };
  }

  test('the runtime stops with unsupported_format', async () => {
    const { receiverDevice } = await restartOnNewerFormat();

    expect(getRuntimeState(receiverDevice).status).toBe('unsupported_format');
  });

  test('no row changes', async () => {
    const { receiverDevice, initialRows } = await restartOnNewerFormat();

    expect(receiverDevice.fakes.storage.dumpRows()).toEqual(initialRows);
  });
});

describe('when storage is full', () => {
  async function receiveWithFullStorage(role) {
    const pair = await createIdlePair();
    const device = pair[`${role}Device`];
    device.fakes.storage.setFull(true);
    pair.fakeSms.receiveSms({ address: ADDRESS, body: 'Hello' });
    const storageProblem = await waitUntil(
      () => getRuntimeState(device).storageProblem,
    );
    return { ...pair, device, storageProblem };
  }

  test.each(['sharer', 'receiver'])(
    'the %s reports the problem',
    async role => {
      expect((await receiveWithFullStorage(role)).storageProblem).toBe(
        'storage_failed',
      );
    },
  );

  test('the sharer leaves the event in the native queue', async () => {
    const { fakeSms } = await receiveWithFullStorage('sharer');

    expect(fakeSms.listQueuedEvents()).toHaveLength(1);
  });

  test('the receiver leaves the envelope on the relay', async () => {
    const { channelId } = await receiveWithFullStorage('receiver');

    expect(await listEnvelopes(channelId, 'sms_in')).toHaveLength(1);
  });

  test.each(['sharer', 'receiver'])(
    'the message arrives once the %s has space',
    async role => {
      const { device, receiver } = await receiveWithFullStorage(role);

      device.fakes.storage.setFull(false);

      await waitForMessage(receiver, { body: 'Hello' });
      expect(await listBodies(receiver)).toEqual(['Hello']);
    },
  );
});

describe('when a message record is corrupt', () => {
  async function corruptFirstMessage() {
    const pair = await createIdlePair();
    const { id } = await relaySms(pair, 'Corrupt');
    await relaySms(pair, 'Intact', { address: OTHER_ADDRESS });
    const [messageKey] = listStorageKeys(pair.receiverDevice, id);
    pair.receiverDevice.fakes.storage.corruptRow(messageKey);
    await pair.receiverDevice.restartProcess();
    return pair.receiverDevice;
  }

  test('the other conversations open', async () => {
    const { receiver } = await corruptFirstMessage();

    expect(await listBodies(receiver)).toEqual(['Intact']);
  });

  test('the receiver reports the problem', async () => {
    const device = await corruptFirstMessage();

    await listBodies(device.receiver, ADDRESS);

    expect(getRuntimeState(device).storageProblem).toBe('corrupt_record');
  });
});

test('does not restore a cleared message that was stored just before a kill', async () => {
  const pair = await createIdlePair();
  const { receiverDevice } = pair;
  pair.receiver.onMessagesReceived(receiverDevice.killProcess);
  pair.fakeSms.receiveSms({ address: ADDRESS, body: 'Cleared' });
  await waitUntil(() => !receiverDevice.isAlive());
  receiverDevice.fakes.network.setOnline(false);
  await receiverDevice.restartProcess();
  await receiverDevice.receiver.messages.clearMessages();

  receiverDevice.fakes.network.setOnline(true);

  await relaySms(pair, 'After');
  expect(await listBodies(receiverDevice.receiver)).toEqual(['After']);
});
