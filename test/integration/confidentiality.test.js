import { Buffer } from 'node:buffer';
import {
  createLinkedPair,
  createTestDevice,
  linkDevices,
  listChannelSnapshots,
  listConversations,
  waitUntil,
} from '../support';
import {
  ADDRESS,
  relayReply,
  relaySms,
  waitForEnvelopes,
  waitForWarning,
} from './support';

const SECRETS = {
  inboundBody: 'Your code is 482913',
  replyBody: 'Landing at 6',
  draft: 'Unsent draft',
  nationalNumber: ADDRESS.slice(2),
  contactName: 'Amina Khan',
  deviceName: 'Home Pixel',
};

/** Returns the `SECRETS` that the JSON of `value` holds, as text or in base64. */
function findSecrets(value) {
  const json = JSON.stringify(value);
  const decodedRuns = (json.match(/[A-Za-z0-9+/]{12,}/g) ?? []).map(run =>
    Buffer.from(run, 'base64').toString(),
  );
  return Object.values(SECRETS).filter(secret =>
    [json, ...decodedRuns].some(text => text.includes(secret)),
  );
}

/** Passes all `SECRETS` through a link, and leaves one envelope on the relay. */
async function runConversation() {
  const sharerDevice = await createTestDevice({
    contacts: [{ name: SECRETS.contactName, address: ADDRESS }],
    deviceName: SECRETS.deviceName,
  });
  const receiverDevice = await createTestDevice({ platform: 'web' });
  const devices = [sharerDevice, receiverDevice];
  const relaySpies = devices.flatMap(({ relayClient }) =>
    Object.keys(relayClient).map(name => jest.spyOn(relayClient, name)),
  );
  await sharerDevice.runtime.updateSettings({ isContactSharingEnabled: true });
  const channelId = await linkDevices(sharerDevice, receiverDevice);
  const { receiver } = receiverDevice;
  const fakeSms = sharerDevice.fakes.sms;

  await relaySms({ fakeSms, receiverDevice }, SECRETS.inboundBody);
  await waitUntil(
    async () => (await listConversations(receiver))[0].displayName,
  );
  await receiver.markRead(ADDRESS);
  await relayReply(receiver, SECRETS.replyBody);
  await receiver.messages.updateConversation(ADDRESS, { draft: SECRETS.draft });
  await receiver.syncMessages();
  await receiverDevice.killProcess();
  fakeSms.receiveSms({ address: ADDRESS, body: SECRETS.inboundBody });
  await waitForEnvelopes(channelId, 'sms_in', 1);
  return { channelId, devices, relaySpies };
}

test('findSecrets finds a body that is encoded but not encrypted', () => {
  const ciphertext = btoa(JSON.stringify({ body: SECRETS.replyBody }));

  expect(findSecrets({ ciphertext })).toEqual([SECRETS.replyBody]);
});

describe('no body, number or name is readable', () => {
  test('in a request to the server', async () => {
    const { relaySpies } = await runConversation();

    const requests = relaySpies.flatMap(spy => spy.mock.calls);

    expect(JSON.stringify(requests)).toContain('ciphertext');
    expect(findSecrets(requests)).toEqual([]);
  });

  test("in the relay's documents", async () => {
    const { channelId } = await runConversation();

    const snapshots = await listChannelSnapshots(channelId);

    expect(findSecrets(snapshots.map(snapshot => snapshot.data()))).toEqual([]);
  });

  test("in a device's storage", async () => {
    const { devices } = await runConversation();

    const rows = devices.map(({ fakes }) => fakes.storage.dumpRows());

    expect(findSecrets(rows)).toEqual([]);
  });

  test.each(['sharer', 'receiver'])(
    "in the %s's log of an error that quotes them",
    async role => {
      const pair = await createLinkedPair();
      const device = pair[`${role}Device`];
      jest
        .spyOn(device.fakes.storage, 'setMany')
        .mockRejectedValue(new Error(Object.values(SECRETS).join()));

      pair.fakeSms.receiveSms({ address: ADDRESS, body: SECRETS.inboundBody });

      await waitForWarning(device, { code: 'storage_failed' });
      expect(findSecrets(device.fakes.logger.listWarnings())).toEqual([]);
    },
  );
});
