import { base64 } from '@scure/base';
import { createKeyPair } from '../../src/protocol/keys';
import { parseLinkCode } from '../../src/protocol/linkCode';
import { HOUR_MS, MINUTE_MS } from '../../src/utils/durations';
import {
  advanceTime,
  createLinkedPair,
  createTestDevice,
  getChannelReference,
  linkDevices,
  showLinkCode,
  waitForLinkingStep,
  waitForLinkStatus,
  waitUntil,
} from '../support';
import { ADDRESS, relaySms, waitForWarning } from './support';

const OTHER_PUBLIC_KEY = base64.encode(createKeyPair().publicKey);

const createReceiverDevice = options =>
  createTestDevice({ platform: 'web', ...options });
const getLink = receiver => receiver.store.getState().link;

async function createShownCode() {
  const sharerDevice = await createTestDevice({ role: 'sharer' });
  const receiverDevice = await createReceiverDevice();
  const code = await showLinkCode(sharerDevice.sharer);
  return {
    ...code,
    sharerDevice,
    receiverDevice,
    sharer: sharerDevice.sharer,
    receiver: receiverDevice.receiver,
  };
}

async function createRedeemedCode() {
  const handshake = await createShownCode();
  await handshake.receiver.linkWithCode(handshake.shortCode);
  return {
    ...handshake,
    linking: await waitForLinkingStep(handshake.sharer, 'confirming'),
  };
}

test('shows the same check number on both devices', async () => {
  const { linking, receiver } = await createRedeemedCode();

  expect(linking.checkNumber).toMatch(/^\d{4}$/);
  expect(getLink(receiver).checkNumber).toBe(linking.checkNumber);
});

test('captures no SMS before the confirmation', async () => {
  const { sharerDevice } = await createRedeemedCode();

  expect(
    sharerDevice.fakes.sms.receiveSms({ address: ADDRESS, body: 'Early' }),
  ).toBeNull();
});

test('lists the receiver by its name and platform', async () => {
  const { sharer } = await createLinkedPair({
    receiverOptions: { deviceName: 'Travel iPhone' },
  });

  expect(sharer.store.getState().devices).toMatchObject([
    { name: 'Travel iPhone', platform: 'ios' },
  ]);
});

test('creates one link when the confirmation is tapped twice', async () => {
  const { sharer } = await createRedeemedCode();

  await Promise.all([sharer.confirmLink(), sharer.confirmLink()]);

  expect(sharer.store.getState().devices).toHaveLength(1);
});

test('ends the pending link when the sharer cancels', async () => {
  const { sharer, receiver } = await createRedeemedCode();

  await sharer.cancelLinking();

  await waitForLinkStatus(receiver, 'none');
  expect(getLink(receiver).endReason).toBe('cancelled');
});

test('ends the handshake when the receiver cancels', async () => {
  const { sharer, receiver } = await createRedeemedCode();

  await receiver.unlinkDevice();

  expect((await waitForLinkingStep(sharer, 'failed')).errorReason).toBe(
    'cancelled',
  );
});

test('withdraws an unconfirmed code after a restart of the sharer', async () => {
  const { sharerDevice, receiver } = await createRedeemedCode();

  await sharerDevice.restartProcess();

  await waitForLinkStatus(receiver, 'none');
  expect(getLink(receiver).endReason).toBe('cancelled');
});

test('keeps the check number after a restart of the receiver', async () => {
  const { linking, receiverDevice } = await createRedeemedCode();

  await receiverDevice.restartProcess();

  expect(getLink(receiverDevice.receiver).checkNumber).toBe(
    linking.checkNumber,
  );
});

test('expires a link that is not confirmed in 10 minutes', async () => {
  const { sharerDevice, receiver } = await createRedeemedCode();
  await sharerDevice.killProcess();
  await receiver.syncMessages();

  await advanceTime(11 * MINUTE_MS);

  await waitForLinkStatus(receiver, 'none');
  expect(getLink(receiver).endReason).toBe('expired');
});

test('refuses the previous code after a refresh', async () => {
  const { fullCode, sharer, receiver } = await createShownCode();

  await showLinkCode(sharer);

  await expect(receiver.linkWithCode(fullCode)).rejects.toMatchObject({
    reason: 'expired',
  });
});

test('accepts the same code again after a lost response', async () => {
  const { shortCode, receiver, receiverDevice } = await createShownCode();
  const { redeemCode } = receiverDevice.relayClient;
  jest
    .spyOn(receiverDevice.relayClient, 'redeemCode')
    .mockImplementationOnce(async request => {
      await redeemCode(request);
      throw new Error('the response was lost');
    });
  await expect(receiver.linkWithCode(shortCode)).rejects.toThrow('lost');

  await receiver.linkWithCode(shortCode);

  expect(getLink(receiver).status).toBe('pending');
});

test('shows a code once the network returns', async () => {
  const { fakes, sharer } = await createTestDevice({
    role: 'sharer',
    isOnline: false,
  });
  await sharer.createLinkCode();
  await waitUntil(
    () => sharer.store.getState().linking.errorReason === 'no_network',
  );

  fakes.network.setOnline(true);

  expect(
    (await waitForLinkingStep(sharer, 'showing_code')).fullCode,
  ).toHaveLength(128);
});

test('lets one of two concurrent receivers redeem a code', async () => {
  const { fullCode, receiver } = await createShownCode();
  const otherDevice = await createReceiverDevice();

  const results = await Promise.allSettled([
    receiver.linkWithCode(fullCode),
    otherDevice.receiver.linkWithCode(fullCode),
  ]);

  const outcomes = results.map(
    result => result.reason?.reason ?? result.status,
  );
  expect(outcomes.sort()).toEqual(['already_used', 'fulfilled']);
});

test('refuses a code at the link limit', async () => {
  const sharerDevice = await createTestDevice({ role: 'sharer' });
  for (let linkCount = 0; linkCount < 5; linkCount++) {
    await linkDevices(sharerDevice, await createReceiverDevice());
  }

  await sharerDevice.sharer.createLinkCode();

  expect(
    (await waitForLinkingStep(sharerDevice.sharer, 'failed')).errorReason,
  ).toBe('link_limit');
});

test("forms no link when the relay substitutes the sharer's public key", async () => {
  const { shortCode, receiver } = await createShownCode();
  const { channelId } = parseLinkCode(shortCode);

  await getChannelReference(channelId).update({
    sharerEphemeralPublicKey: OTHER_PUBLIC_KEY,
  });

  await expect(receiver.linkWithCode(shortCode)).rejects.toMatchObject({
    reason: 'malformed',
  });
});

test("forms no link when the relay substitutes the receiver's public key", async () => {
  const { fullCode, sharer, sharerDevice, receiver, receiverDevice } =
    await createShownCode();
  const { redeemCode } = receiverDevice.relayClient;
  jest
    .spyOn(receiverDevice.relayClient, 'redeemCode')
    .mockImplementation(request =>
      redeemCode({ ...request, receiverPublicKey: OTHER_PUBLIC_KEY }),
    );

  await receiver.linkWithCode(fullCode);
  await waitForWarning(sharerDevice, { eventName: 'presence_dropped' });
  await sharer.confirmLink();

  expect(sharer.store.getState().devices).toEqual([]);
});

describe.each(['sharer', 'receiver'])('with a wrong clock on the %s', role => {
  test.each([-2, 2])(
    'links and relays at an offset of %i hours',
    async offsetHours => {
      const devices = {
        sharer: await createTestDevice(),
        receiver: await createReceiverDevice(),
      };
      devices[role].fakes.clock.setSkew(offsetHours * HOUR_MS);
      await linkDevices(devices.sharer, devices.receiver);

      const message = await relaySms(
        { fakeSms: devices.sharer.fakes.sms, receiverDevice: devices.receiver },
        'Hello',
      );

      expect(Math.abs(message.createdAt - Date.now())).toBeLessThan(MINUTE_MS);
    },
  );
});
