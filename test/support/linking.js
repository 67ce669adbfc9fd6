import { createTestDevice } from './testDevice';
import { waitUntil } from './waitUntil';

/** Returns the sharer's `LinkingState` once it has reached `step`. */
export async function waitForLinkingStep(sharer, step) {
  await waitUntil(() => sharer.store.getState().linking.step === step);
  return sharer.store.getState().linking;
}

export async function waitForLinkStatus(receiver, status) {
  await waitUntil(() => receiver.store.getState().link.status === status);
}

/** Returns a `LinkingState` that has `fullCode` and `shortCode`. */
export async function showLinkCode(sharer) {
  await sharer.createLinkCode();
  return waitForLinkingStep(sharer, 'showing_code');
}

/** Runs the whole handshake, choosing the roles if needed. Returns the `channelId`. */
export async function linkDevices(sharerDevice, receiverDevice) {
  if (sharerDevice.sharer === null) {
    await sharerDevice.runtime.chooseRole('sharer');
  }
  if (receiverDevice.receiver === null) {
    await receiverDevice.runtime.chooseRole('receiver');
  }
  const { sharer } = sharerDevice;
  const { receiver } = receiverDevice;

  const { fullCode } = await showLinkCode(sharer);
  await receiver.linkWithCode(fullCode);
  await waitForLinkingStep(sharer, 'confirming');
  await sharer.confirmLink();
  await waitForLinkStatus(receiver, 'active');
  await sharer.cancelLinking();
  return sharer.store.getState().devices.at(-1).channelId;
}

/**
 * Returns a linked sharer and receiver. `receiverOptions` configures the
 * receiver, and every other option the sharer. After `restartProcess`, read
 * `sharerDevice.sharer` or `receiverDevice.receiver` again.
 */
export async function createLinkedPair({
  receiverOptions,
  ...sharerOptions
} = {}) {
  const sharerDevice = await createTestDevice(sharerOptions);
  const receiverDevice = await createTestDevice({
    platform: 'ios',
    ...receiverOptions,
  });
  const channelId = await linkDevices(sharerDevice, receiverDevice);
  return {
    sharerDevice,
    receiverDevice,
    channelId,
    sharer: sharerDevice.sharer,
    receiver: receiverDevice.receiver,
    fakeSms: sharerDevice.fakes.sms,
  };
}
