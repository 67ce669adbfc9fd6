import {
  createLinkedPair,
  listEnvelopes,
  waitForMessage,
  waitUntil,
} from '../support';

export const ADDRESS = '+12025550119';
export const SAMPLE_REPLY = {
  address: ADDRESS,
  body: 'Landing at 6',
  simSlot: 1,
};

export const getPhoneState = receiver => receiver.store.getState().phone;
export const listSentBodies = fakeSms =>
  fakeSms.listRadioCalls().map(call => call.body);

/** Waits until every envelope on the relay is acknowledged and deleted. */
export function waitForEmptyRelay(channelId) {
  return waitUntil(async () => (await listEnvelopes(channelId)).length === 0);
}

/** Returns the envelopes of `type` once the relay holds `expectedCount` of them. */
export function waitForEnvelopes(channelId, type, expectedCount) {
  return waitUntil(async () => {
    const envelopes = await listEnvelopes(channelId, type);
    return envelopes.length >= expectedCount && envelopes;
  });
}

export function waitForRadioCall(fakeSms, index = 0) {
  return waitUntil(() => fakeSms.listRadioCalls()[index]);
}

export function waitForWarning(device, expectedFields) {
  return waitUntil(() =>
    device.fakes.logger
      .listWarnings()
      .map(({ eventName, details }) => ({ eventName, ...details }))
      .find(warning =>
        Object.entries(expectedFields).every(
          ([name, value]) => warning[name] === value,
        ),
      ),
  );
}

/** Returns a linked pair whose handshake traffic has ended. */
export async function createIdlePair(options) {
  const pair = await createLinkedPair(options);
  await waitUntil(() => getPhoneState(pair.receiver).reachability === 'online');
  await waitForEmptyRelay(pair.channelId);
  return pair;
}

/** Sends an SMS to the SIM phone, and returns the message that the receiver stored. */
export function relaySms({ fakeSms, receiverDevice }, body, fields) {
  const id = fakeSms.receiveSms({ address: ADDRESS, body, ...fields });
  return waitForMessage(receiverDevice.receiver, { id });
}

/** Sends one reply to a radio that reports only what the test tells it to. */
export async function sendToManualRadio(reply = SAMPLE_REPLY) {
  const pair = await createLinkedPair();
  pair.fakeSms.setResultMode('manual');
  const { id } = await pair.receiver.sendReply(reply);
  return { ...pair, id, radioCall: await waitForRadioCall(pair.fakeSms) };
}
