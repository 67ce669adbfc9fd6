import {
  createLinkedPair,
  listEnvelopes,
  waitForMessage,
  waitUntil,
} from '../support';

export const CONTACT = { name: 'Maya Chen', address: '+12025550142' };
export const OTHER_ADDRESS = '+12025550177';
export const CODE_TEXT = 'Your code is 482913';

/** Returns a linked pair whose receiver is in the background, with helpers bound to it. */
export async function createBackgroundPair(receiverOptions) {
  const pair = await createLinkedPair({
    contacts: [CONTACT],
    receiverOptions: { isVisible: false, ...receiverOptions },
  });
  const { receiverDevice, fakeSms } = pair;
  const { notifications, push } = receiverDevice.fakes;

  const getNotifier = () => receiverDevice.runtime.store.getState().notifier;
  const receiveSms = fields =>
    fakeSms.receiveSms({ address: CONTACT.address, body: 'Hello', ...fields });

  /** Resolves once the receiver has stored the SMS. */
  function relaySms(fields) {
    return waitForMessage(receiverDevice.receiver, { id: receiveSms(fields) });
  }

  /** Returns the notification on display that has all of `expectedFields`. */
  function waitForNotification(expectedFields = {}) {
    const matcher = expect.objectContaining(expectedFields);
    return waitUntil(async () =>
      (await notifications.listNotifications()).find(shown =>
        matcher.asymmetricMatch(shown),
      ),
    );
  }

  return {
    ...pair,
    notifications,
    push,
    relaySms,
    waitForNotification,
    getNotifier,
    waitForOpenRequest: () =>
      waitUntil(() => getNotifier().store.getState().openRequest),
    /** Resolves once the SMS is on the relay. */
    async uploadSms(fields) {
      receiveSms(fields);
      await waitUntil(
        async () => (await listEnvelopes(pair.channelId, 'sms_in')).length > 0,
      );
    },
    /** Relays an SMS and returns its notification. */
    async relayAndNotify(fields) {
      await relaySms(fields);
      return waitForNotification({ kind: 'conversation' });
    },
    /** Returns the notifications on display once the notifier's queued tasks have run. */
    async listSettledNotifications() {
      await push.simulateRefresh();
      return notifications.listNotifications();
    },
  };
}
