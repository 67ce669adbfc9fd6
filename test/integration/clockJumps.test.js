import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/utils/durations';
import {
  advanceTime,
  getServerTimeMs,
  listBodies,
  waitForFinalStatus,
  waitForMessage,
  waitForMessageCount,
  waitUntil,
} from '../support';
import {
  ADDRESS,
  createIdlePair,
  listSentBodies,
  relaySms,
  SAMPLE_REPLY,
  waitForEmptyNativeQueue,
  waitForEnvelopes,
} from './support';

const YEAR_MS = 365 * DAY_MS;
const JUMPS = [
  ['two hours back', -2 * HOUR_MS],
  ['two hours ahead', 2 * HOUR_MS],
  ['a year ahead', YEAR_MS],
];

describe.each(['sharer', 'receiver'])("when the %s's clock jumps", role => {
  test.each(JUMPS)('%s, a reply is still sent', async (_name, skewMs) => {
    const pair = await createIdlePair();
    pair[`${role}Device`].fakes.clock.setSkew(skewMs);

    const { id } = await pair.receiver.sendReply(SAMPLE_REPLY);

    expect((await waitForFinalStatus(pair.receiver, id)).status).toBe(
      'delivered',
    );
  });

  test.each(JUMPS)('%s, a reply still expires', async (_name, skewMs) => {
    const pair = await createIdlePair();
    const { network } = pair.sharerDevice.fakes;
    network.setOnline(false);
    pair[`${role}Device`].fakes.clock.setSkew(skewMs);
    await pair.receiver.sendReply(SAMPLE_REPLY);
    await waitForEnvelopes(pair.channelId, 'reply', 1);
    await advanceTime(11 * MINUTE_MS);

    network.setOnline(true);

    await waitUntil(() => pair.sharer.store.getState().failedReply);
    expect(listSentBodies(pair.fakeSms)).toEqual([]);
  });
});

describe("when an offline sharer's clock jumps between messages", () => {
  async function receiveAcrossJumps() {
    const { fakeSms, receiver, sharerDevice } = await createIdlePair();
    const { clock, network } = sharerDevice.fakes;
    network.setOnline(false);
    for (const [index, skewMs] of [0, YEAR_MS, 0, -YEAR_MS, 0].entries()) {
      clock.setSkew(skewMs);
      fakeSms.receiveSms({ address: ADDRESS, body: String(index) });
      await waitForEmptyNativeQueue(fakeSms);
    }
    network.setOnline(true);
    return waitForMessageCount(receiver, 5);
  }

  test('their order is kept', async () => {
    const messages = await receiveAcrossJumps();

    expect(messages.map(({ body }) => body)).toEqual(['0', '1', '2', '3', '4']);
  });

  test('their times stay near server time', async () => {
    const messages = await receiveAcrossJumps();

    const errorsMs = messages.map(({ createdAt }) =>
      Math.abs(createdAt - getServerTimeMs()),
    );
    expect(Math.max(...errorsMs)).toBeLessThan(MINUTE_MS);
  });
});

test("keeps the messages when the receiver's clock is a year ahead for one offline start", async () => {
  const pair = await createIdlePair();
  await relaySms(pair, 'Hello');
  const { receiverDevice } = pair;
  receiverDevice.fakes.network.setOnline(false);
  receiverDevice.fakes.clock.setSkew(YEAR_MS);
  await receiverDevice.restartProcess();
  await advanceTime(HOUR_MS);

  receiverDevice.fakes.clock.setSkew(0);
  await receiverDevice.restartProcess();

  expect(await listBodies(receiverDevice.receiver)).toEqual(['Hello']);
});

test("shows the messages when the receiver's clock stays a year ahead", async () => {
  const pair = await createIdlePair();
  const { id } = await relaySms(pair, 'Hello');
  pair.receiverDevice.fakes.clock.setSkew(YEAR_MS);

  await pair.receiverDevice.restartProcess();
  await pair.receiverDevice.receiver.syncMessages();

  expect(
    (await waitForMessage(pair.receiverDevice.receiver, { id })).body,
  ).toBe('Hello');
});

test("keeps the outbox when the sharer's clock is a year ahead", async () => {
  const { fakeSms, receiver, sharerDevice } = await createIdlePair();
  sharerDevice.fakes.network.setOnline(false);
  const id = fakeSms.receiveSms({ address: ADDRESS, body: 'Hello' });
  await waitForEmptyNativeQueue(fakeSms);
  sharerDevice.fakes.clock.setSkew(YEAR_MS);
  await sharerDevice.restartProcess();

  sharerDevice.fakes.network.setOnline(true);

  expect((await waitForMessage(receiver, { id })).body).toBe('Hello');
});
