import {
  createLinkedPair,
  listEnvelopes,
  readChannel,
  waitForFinalStatus,
  waitForMessage,
  waitUntil,
} from '../support';
import { hasFields } from '../support/hasFields';

export const ADDRESS = '+12025550119';
export const OTHER_ADDRESS = '+12025550163';
export const SAMPLE_REPLY = {
  address: ADDRESS,
  body: 'Landing at 6',
  simSlot: 1,
};

export const getPhoneState = receiver => receiver.store.getState().phone;
export const listSentBodies = fakeSms =>
  fakeSms.listRadioCalls().map(call => call.body);

/** Returns the keys in the storage of `device` that contain `substring`. */
export function listStorageKeys(device, substring) {
  const keys = Object.keys(device.fakes.storage.dumpRows());
  return keys.filter(key => key.includes(substring));
}

/** Waits until the sharer has stored and acknowledged every native event. */
export function waitForEmptyNativeQueue(fakeSms) {
  return waitUntil(() => fakeSms.listQueuedEvents().length === 0);
}

export function waitForChannelState(channelId, state) {
  return waitUntil(async () => (await readChannel(channelId)).state === state);
}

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

/** `expectedFields` can hold the warning's `eventName` and any of its details. */
export function waitForWarning(device, expectedFields) {
  return waitUntil(() =>
    device.fakes.logger
      .listWarnings()
      .map(({ eventName, details }) => ({ eventName, ...details }))
      .find(warning => hasFields(warning, expectedFields)),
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

/** Sends a reply, and returns its message once it is delivered or failed. */
export async function relayReply(receiver, body = SAMPLE_REPLY.body) {
  const { id } = await receiver.sendReply({ ...SAMPLE_REPLY, body });
  return waitForFinalStatus(receiver, id);
}

/** Links a pair and sends `reply`. The caller reports the results of `radioCall`. */
export async function sendToManualRadio(reply = SAMPLE_REPLY) {
  const pair = await createLinkedPair();
  pair.fakeSms.setResultMode('manual');
  const { id } = await pair.receiver.sendReply(reply);
  return { ...pair, id, radioCall: await waitForRadioCall(pair.fakeSms) };
}
