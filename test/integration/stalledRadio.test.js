import { SECOND_MS } from '../../src/utils/durations';
import { advanceTime, waitForFinalStatus } from '../support';
import { createIdlePair, SAMPLE_REPLY, waitForEmptyRelay } from './support';

/** Longer than a reply waits for its predecessor's result. */
const STALL_MS = 40 * SECOND_MS;

test('refuses a reply that waited behind a stalled radio call until a pause', async () => {
  const { channelId, fakeSms, receiver, sharer } = await createIdlePair();
  let resolveRadioCall;
  jest.spyOn(fakeSms, 'sendSms').mockReturnValueOnce(
    new Promise(resolve => {
      resolveRadioCall = resolve;
    }),
  );
  await receiver.sendReply(SAMPLE_REPLY);
  const { id } = await receiver.sendReply(SAMPLE_REPLY);
  await receiver.syncMessages();
  await waitForEmptyRelay(channelId);
  await advanceTime(STALL_MS);
  await receiver.testConnection();

  await sharer.setPaused(true);
  resolveRadioCall();

  expect((await waitForFinalStatus(receiver, id)).failureReason).toBe('paused');
});
