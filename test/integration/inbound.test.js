import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/utils/durations';
import {
  advanceTime,
  createLinkedPair,
  deleteEnvelopes,
  getServerTimeMs,
  listBodies,
  listEnvelopes,
  waitForAssertion,
  waitForMessage,
  waitForMessageCount,
} from '../support';
import {
  ADDRESS,
  createIdlePair,
  listStorageKeys,
  relaySms,
  waitForEmptyNativeQueue,
  waitForEmptyRelay,
  waitForEnvelopes,
} from './support';

const receiveBodies = (fakeSms, bodies) =>
  bodies.forEach(body => fakeSms.receiveSms({ address: ADDRESS, body }));

test('stores the SIM slot that received a message', async () => {
  const pair = await createLinkedPair();

  const message = await relaySms(pair, 'Hello', { simSlot: 2 });

  expect(message.simSlot).toBe(2);
});

test('stores the verification code of a message', async () => {
  const pair = await createLinkedPair();

  const message = await relaySms(pair, 'Your code is 482913');

  expect(message.detectedCode).toBe('482913');
});

test('extends the wake lock for an SMS', async () => {
  const { fakeSms, sharerDevice } = await createIdlePair();
  const { foregroundService, network } = sharerDevice.fakes;
  // A probe from the receiver would extend it too.
  network.setOnline(false);
  const initialCount = foregroundService.getWakeLockCount();

  receiveBodies(fakeSms, ['Hello']);

  await waitForEmptyNativeQueue(fakeSms);
  expect(foregroundService.getWakeLockCount()).toBeGreaterThan(initialCount);
});

test("extends an Android receiver's wake lock for an SMS", async () => {
  const pair = await createIdlePair({
    receiverOptions: { platform: 'android' },
  });
  const { foregroundService } = pair.receiverDevice.fakes;
  const initialCount = foregroundService.getWakeLockCount();

  await relaySms(pair, 'Hello');

  expect(foregroundService.getWakeLockCount()).toBeGreaterThan(initialCount);
});

describe('an acknowledged envelope', () => {
  test('is deleted from the relay', async () => {
    const pair = await createLinkedPair();

    await relaySms(pair, 'Hello');

    await waitForAssertion(async () =>
      expect(await listEnvelopes(pair.channelId)).toEqual([]),
    );
  });

  test('is deleted from the outbox', async () => {
    const pair = await createLinkedPair();

    await relaySms(pair, 'Hello');

    await waitForAssertion(() =>
      expect(listStorageKeys(pair.sharerDevice, '/outbox/')).toEqual([]),
    );
  });
});

test('delivers every message once and in order after the relay purged some', async () => {
  const { channelId, fakeSms, receiverDevice } = await createIdlePair();
  await receiverDevice.killProcess();
  receiveBodies(fakeSms, ['First', 'Second']);
  await waitForEnvelopes(channelId, 'sms_in', 2);
  await advanceTime(3 * DAY_MS);
  await deleteEnvelopes(channelId);
  receiveBodies(fakeSms, ['Third']);
  await waitForEnvelopes(channelId, 'sms_in', 1);

  await receiverDevice.restartProcess();

  await waitForMessageCount(receiverDevice.receiver, 3);
  await waitForEmptyRelay(channelId);
  expect(await listBodies(receiverDevice.receiver)).toEqual([
    'First',
    'Second',
    'Third',
  ]);
});

test('does not upload a purged envelope again while the receiver is offline', async () => {
  const { channelId, fakeSms, receiverDevice, sharerDevice } =
    await createIdlePair();
  await receiverDevice.killProcess();
  receiveBodies(fakeSms, ['First']);
  const [purgedEnvelope] = await waitForEnvelopes(channelId, 'sms_in', 1);
  receiveBodies(fakeSms, ['Second']);
  await waitForEnvelopes(channelId, 'sms_in', 2);
  await deleteEnvelopes(channelId);

  await sharerDevice.restartProcess();
  receiveBodies(fakeSms, ['Third']);

  const envelopes = await waitForEnvelopes(channelId, 'sms_in', 1);
  expect(envelopes.map(({ seq }) => seq)).not.toContain(purgedEnvelope.seq);
});

test.each([
  ['the outbox', true],
  ['the native queue', false],
])(
  'keeps the arrival time of a message that waits offline in %s across a kill',
  async (_name, isDrainedBeforeKill) => {
    const { fakeSms, receiver, sharerDevice } = await createIdlePair();
    sharerDevice.fakes.network.setOnline(false);
    await advanceTime(HOUR_MS);
    const arrivalTimeMs = getServerTimeMs();
    receiveBodies(fakeSms, ['Hello']);
    if (isDrainedBeforeKill) {
      await waitForEmptyNativeQueue(fakeSms);
    }
    await sharerDevice.killProcess();
    await advanceTime(8 * HOUR_MS);

    sharerDevice.fakes.network.setOnline(true);
    await sharerDevice.restartProcess();

    const message = await waitForMessage(receiver, { body: 'Hello' });
    expect(Math.abs(message.createdAt - arrivalTimeMs)).toBeLessThan(MINUTE_MS);
  },
);

test('stores one message for a native event that is delivered twice', async () => {
  const pair = await createLinkedPair();
  const { id: messageId } = await relaySms(pair, 'OK');

  pair.fakeSms.receiveSms({ address: ADDRESS, body: 'OK', messageId });

  await relaySms(pair, 'Later');
  expect(await listBodies(pair.receiver)).toEqual(['OK', 'Later']);
});

test('stores two messages for two SMS with the same body', async () => {
  const { fakeSms, receiver } = await createLinkedPair();

  receiveBodies(fakeSms, ['OK', 'OK']);

  await waitForMessageCount(receiver, 2);
  expect(await listBodies(receiver)).toEqual(['OK', 'OK']);
});

test('delivers a backlog of several batches in order', async () => {
  const { fakeSms, receiver } = await createLinkedPair();
  const bodies = Array.from({ length: 150 }, (_, index) => `Message ${index}`);

  receiveBodies(fakeSms, bodies);

  await waitForMessageCount(receiver, bodies.length);
  expect(await listBodies(receiver)).toEqual(bodies);
});

test('delivers an SMS of 255 parts unchanged', async () => {
  const body = 'é'.repeat(255 * 153);

  expect((await relaySms(await createLinkedPair(), body)).body).toBe(body);
});

test('truncates a body that no envelope can hold', async () => {
  // JSON encodes this control character in six bytes.
  const message = await relaySms(
    await createLinkedPair(),
    '\u0001'.repeat(255 * 67),
  );

  expect(message.body).toBe(`${'\u0001'.repeat(15_000)}…`);
});

test('delivers an SMS from an unknown SIM without a sender', async () => {
  const message = await relaySms(await createLinkedPair(), 'Hello', {
    address: '',
    simSlot: null,
  });

  expect(message).toMatchObject({ address: '', simSlot: null });
});

test('purges an expired message without a restart', async () => {
  const pair = await createIdlePair({
    receiverOptions: { platform: 'android' },
  });
  const { receiverDevice } = pair;
  const { id } = await relaySms(pair, 'Hello');
  receiverDevice.fakes.visibility.setVisible(false);
  expect(listStorageKeys(receiverDevice, id)).not.toEqual([]);

  await advanceTime(31 * DAY_MS);

  await waitForAssertion(() =>
    expect(listStorageKeys(receiverDevice, id)).toEqual([]),
  );
});

test('resets the connection when an upload stalls', async () => {
  const { fakeSms, sharerDevice } = await createIdlePair();
  const { relayClient } = sharerDevice;
  const addEnvelopes = jest
    .spyOn(relayClient, 'addEnvelopes')
    .mockReturnValue(new Promise(() => {}));
  const resetConnection = jest.spyOn(relayClient, 'resetConnection');
  receiveBodies(fakeSms, ['Hello']);
  await waitForAssertion(() => expect(addEnvelopes).toHaveBeenCalled());

  await advanceTime(MINUTE_MS);

  await waitForAssertion(() => expect(resetConnection).toHaveBeenCalled());
});
