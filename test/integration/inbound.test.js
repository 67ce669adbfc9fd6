import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/utils/durations';
import {
  advanceTime,
  createLinkedPair,
  deleteEnvelopes,
  getServerTimeMs,
  listBodies,
  listConversations,
  listEnvelopes,
  waitForMessage,
  waitForMessageCount,
  waitUntil,
} from '../support';
import {
  ADDRESS,
  createIdlePair,
  relaySms,
  waitForEmptyRelay,
  waitForEnvelopes,
} from './support';

const CONTACTS = [{ name: 'Amina Khan', address: '(202) 555-0119' }];

const receiveAll = (fakeSms, bodies) =>
  bodies.forEach(body => fakeSms.receiveSms({ address: ADDRESS, body }));
const getDisplayName = async receiver =>
  (await listConversations(receiver))[0].displayName;

test('stores the SIM slot and the code of a message', async () => {
  const pair = await createLinkedPair();

  const message = await relaySms(pair, 'Your code is 482913', { simSlot: 2 });

  expect(message).toMatchObject({
    direction: 'in',
    simSlot: 2,
    detectedCode: '482913',
  });
});

test('deletes an envelope from the relay and the outbox once it is acknowledged', async () => {
  const pair = await createLinkedPair();
  const listOutboxKeys = () =>
    Object.keys(pair.sharerDevice.fakes.storage.dumpRows()).filter(key =>
      key.includes('/outbox/'),
    );

  await relaySms(pair, 'Hello');

  await waitUntil(() => listOutboxKeys().length === 0);
  expect(await listEnvelopes(pair.channelId)).toEqual([]);
});

test('delivers every message once and in order after the relay purged some', async () => {
  const { channelId, fakeSms, receiverDevice } = await createIdlePair();
  await receiverDevice.killProcess();
  receiveAll(fakeSms, ['First', 'Second']);
  await waitForEnvelopes(channelId, 'sms_in', 2);
  await advanceTime(3 * DAY_MS);
  await deleteEnvelopes(channelId);
  receiveAll(fakeSms, ['Third']);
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
  receiveAll(fakeSms, ['First']);
  const [purgedEnvelope] = await waitForEnvelopes(channelId, 'sms_in', 1);
  receiveAll(fakeSms, ['Second']);
  await waitForEnvelopes(channelId, 'sms_in', 2);
  await deleteEnvelopes(channelId);

  await sharerDevice.restartProcess();
  receiveAll(fakeSms, ['Third']);

  const envelopes = await waitForEnvelopes(channelId, 'sms_in', 1);
  expect(envelopes.map(({ seq }) => seq)).not.toContain(purgedEnvelope.seq);
});

test.each([
  [
    'the outbox',
    fakeSms => waitUntil(() => fakeSms.listQueuedEvents().length === 0),
  ],
  ['the native queue', () => undefined],
])(
  'keeps the arrival time of a message that waits offline in %s across a kill',
  async (_name, waitForKill) => {
    const { fakeSms, receiver, sharerDevice } = await createIdlePair();
    sharerDevice.fakes.network.setOnline(false);
    await advanceTime(HOUR_MS);
    const arrivalTimeMs = getServerTimeMs();
    receiveAll(fakeSms, ['Hello']);
    await waitForKill(fakeSms);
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

  receiveAll(fakeSms, ['OK', 'OK']);

  await waitForMessageCount(receiver, 2);
  expect(await listBodies(receiver)).toEqual(['OK', 'OK']);
});

test('delivers a backlog of several batches in order', async () => {
  const { fakeSms, receiver } = await createLinkedPair();
  const bodies = Array.from({ length: 150 }, (_, index) => `Message ${index}`);

  receiveAll(fakeSms, bodies);

  await waitForMessageCount(receiver, bodies.length);
  expect(await listBodies(receiver)).toEqual(bodies);
});

test('delivers an SMS of 255 parts unchanged', async () => {
  const body = 'é'.repeat(255 * 153);

  expect((await relaySms(await createLinkedPair(), body)).body).toBe(body);
});

test('truncates a body that no envelope can hold', async () => {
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

describe('contact names', () => {
  test('match a number that is saved in the national format', async () => {
    const pair = await createLinkedPair({ contacts: CONTACTS });

    await relaySms(pair, 'Hello');

    expect(await getDisplayName(pair.receiver)).toBe('Amina Khan');
  });

  test.each([
    ['a suffix', '555-0119', ADDRESS],
    ['a blank number', ' ', ''],
  ])('do not match by %s', async (_name, savedAddress, address) => {
    const pair = await createLinkedPair({
      contacts: [{ name: 'Amina Khan', address: savedAddress }],
    });

    await relaySms(pair, 'Hello', { address });

    expect(await getDisplayName(pair.receiver)).toBeNull();
  });

  test('follow a message that left before the contacts were loaded', async () => {
    const pair = await createLinkedPair();
    let resolveContacts;
    const pendingContacts = new Promise(resolve => {
      resolveContacts = resolve;
    });
    jest
      .spyOn(pair.sharerDevice.fakes.contacts, 'listContacts')
      .mockReturnValue(pendingContacts);
    await pair.sharerDevice.restartProcess();
    await relaySms(pair, 'Hello');

    resolveContacts(CONTACTS);

    expect(await waitUntil(() => getDisplayName(pair.receiver))).toBe(
      'Amina Khan',
    );
  });
});
