import { unpackEnvelopes } from '../../src/protocol/packing';
import { MAX_DOCUMENTS_PER_REQUEST } from '../../src/relay/uploader';
import {
  deleteEnvelopes,
  listBodies,
  updateEnvelope,
  waitForMessageCount,
  waitUntil,
} from '../support';
import {
  ADDRESS,
  createIdlePair,
  getPhoneState,
  relaySms,
  waitForEmptyRelay,
  waitForEnvelopes,
} from './support';

const BODIES = Array.from(
  { length: MAX_DOCUMENTS_PER_REQUEST + 1 },
  (_, index) => `Message ${index}`,
);

/** Returns a pair whose receiver is killed, and the `documents` that hold `BODIES`. */
async function uploadBacklog() {
  const pair = await createIdlePair();
  const { channelId, fakeSms, receiverDevice, sharerDevice } = pair;
  await receiverDevice.killProcess();
  sharerDevice.fakes.network.setOnline(false);
  await sharerDevice.restartProcess();
  BODIES.forEach(body => fakeSms.receiveSms({ address: ADDRESS, body }));
  await waitUntil(() => fakeSms.listQueuedEvents().length === 0);
  sharerDevice.fakes.network.setOnline(true);
  return { ...pair, documents: await waitForEnvelopes(channelId, 'sms_in', 1) };
}

/** Restarts the receiver, and returns its bodies once the relay is empty. */
async function downloadBacklog({ channelId, receiverDevice }) {
  await receiverDevice.restartProcess();
  await waitForMessageCount(receiverDevice.receiver, BODIES.length);
  await waitForEmptyRelay(channelId);
  return listBodies(receiverDevice.receiver);
}

describe('a backlog', () => {
  test('is uploaded as one document', async () => {
    const { documents } = await uploadBacklog();

    expect(documents.map(document => unpackEnvelopes(document).length)).toEqual(
      [BODIES.length],
    );
  });

  test('arrives once and in order', async () => {
    expect(await downloadBacklog(await uploadBacklog())).toEqual(BODIES);
  });

  test('arrives after the relay purged it', async () => {
    const pair = await uploadBacklog();

    await deleteEnvelopes(pair.channelId);

    expect(await downloadBacklog(pair)).toEqual(BODIES);
  });

  test.each([
    [
      'truncated it',
      ({ ciphertext }) => ({
        ciphertext: ciphertext.slice(0, ciphertext.length / 2),
      }),
    ],
    ['changed its seq', ({ seq }) => ({ seq: seq + 1 })],
  ])('arrives after the relay %s', async (_name, getChanges) => {
    const pair = await uploadBacklog();
    const [document] = pair.documents;

    await updateEnvelope(pair.channelId, document.id, getChanges(document));

    expect(await downloadBacklog(pair)).toEqual(BODIES);
  });
});

describe('isSyncing', () => {
  /** Resolves with the value at the commit of the next messages. */
  function readAtNextCommit(receiver) {
    return new Promise(resolve => {
      receiver.onMessagesReceived(() =>
        resolve(getPhoneState(receiver).isSyncing),
      );
    });
  }

  test('is true while a backlog is stored', async () => {
    const { receiverDevice } = await uploadBacklog();

    await receiverDevice.restartProcess();

    expect(await readAtNextCommit(receiverDevice.receiver)).toBe(true);
  });

  test('is false after a backlog', async () => {
    const pair = await uploadBacklog();

    await downloadBacklog(pair);

    const { receiver } = pair.receiverDevice;
    await expect(
      waitUntil(() => !getPhoneState(receiver).isSyncing),
    ).resolves.toBe(true);
  });

  test('is false while a single message is stored', async () => {
    const pair = await createIdlePair();
    await pair.receiver.testConnection();
    await waitUntil(() => !getPhoneState(pair.receiver).isSyncing);
    const isSyncing = readAtNextCommit(pair.receiver);

    await relaySms(pair, 'Hello');

    expect(await isSyncing).toBe(false);
  });
});
