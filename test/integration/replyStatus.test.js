import { RESULT_CODES } from '../../dev/fakes/fakeRadio';
import { MINUTE_MS } from '../../src/utils/durations';
import { advanceTime, waitForFinalStatus, waitForMessage } from '../support';
import {
  ADDRESS,
  OTHER_ADDRESS,
  relaySms,
  SAMPLE_REPLY,
  sendToManualRadio,
  waitForEmptyRelay,
} from './support';

const THREE_SEGMENT_REPLY = { ...SAMPLE_REPLY, body: 'a'.repeat(400) };

test('reports partially_sent when the second of three segments fails', async () => {
  const { fakeSms, id, radioCall, receiver } =
    await sendToManualRadio(THREE_SEGMENT_REPLY);

  fakeSms.reportSent(radioCall, { segmentIndex: 0 });
  fakeSms.reportSent(radioCall, {
    segmentIndex: 1,
    resultCode: RESULT_CODES.genericFailure,
  });
  fakeSms.reportSent(radioCall, { segmentIndex: 2 });

  expect((await waitForFinalStatus(receiver, id)).failureReason).toBe(
    'partially_sent',
  );
});

test('keeps delivered when the sent result follows the delivery report', async () => {
  const pair = await sendToManualRadio();
  pair.fakeSms.reportDelivery(pair.radioCall);
  await waitForFinalStatus(pair.receiver, pair.id);

  pair.fakeSms.reportSent(pair.radioCall);

  await relaySms(pair, 'Later');
  expect((await waitForMessage(pair.receiver, { id: pair.id })).status).toBe(
    'delivered',
  );
});

test('keeps sent when no delivery report comes', async () => {
  const pair = await sendToManualRadio();
  pair.fakeSms.reportSent(pair.radioCall);
  await waitForMessage(pair.receiver, { status: 'sent' });

  await advanceTime(30 * MINUTE_MS);

  await relaySms(pair, 'Later');
  expect((await waitForMessage(pair.receiver, { id: pair.id })).status).toBe(
    'sent',
  );
});

test('reports result_timeout when the radio never calls back', async () => {
  const { channelId, id, receiver } = await sendToManualRadio();
  await waitForEmptyRelay(channelId);

  await advanceTime(11 * MINUTE_MS);

  expect((await waitForFinalStatus(receiver, id)).failureReason).toBe(
    'result_timeout',
  );
});

test('reports result_timeout after 20 minutes when the sharer is killed after acknowledging', async () => {
  const { channelId, id, receiver, sharerDevice } = await sendToManualRadio();
  await waitForEmptyRelay(channelId);
  await sharerDevice.killProcess();

  await advanceTime(21 * MINUTE_MS);

  expect((await waitForFinalStatus(receiver, id)).failureReason).toBe(
    'result_timeout',
  );
});

test('applies a status that arrived between a deletion and its undo', async () => {
  const pair = await sendToManualRadio();
  const { undoDeletion } =
    await pair.receiver.messages.deleteConversation(ADDRESS);
  pair.fakeSms.reportDelivery(pair.radioCall);
  await relaySms(pair, 'Later', { address: OTHER_ADDRESS });

  await undoDeletion();

  expect((await waitForFinalStatus(pair.receiver, pair.id)).status).toBe(
    'delivered',
  );
});
