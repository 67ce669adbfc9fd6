import { Buffer } from 'node:buffer';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import {
  createTestDevice,
  linkDevices,
  listChannelSnapshots,
  listConversations,
  waitForFinalStatus,
  waitUntil,
} from '../support';
import { ADDRESS, relaySms, SAMPLE_REPLY, waitForEnvelopes } from './support';

/** The Firebase CLI writes the functions' output here while the emulators run. */
const EMULATOR_LOG_FILE = path.resolve(__dirname, '../../firebase-debug.log');

const SECRETS = [
  'code is 482913',
  'Landing at',
  'Unsent draft',
  '2025550119',
  'Amina Khan',
  'Home Pixel',
];

/** Returns `text` followed by the decoded form of every base64 run in it. */
function appendDecodedBase64(text) {
  const runs = text.match(/[A-Za-z0-9+/]{16,}/g) ?? [];
  return [text, ...runs.map(run => Buffer.from(run, 'base64').toString())].join(
    '\n',
  );
}

async function runConversation() {
  const contacts = [{ name: 'Amina Khan', address: ADDRESS }];
  const sharerDevice = await createTestDevice({
    contacts,
    deviceName: 'Home Pixel',
  });
  const receiverDevice = await createTestDevice({ platform: 'web' });
  const devices = [sharerDevice, receiverDevice];
  const writeSpies = devices.flatMap(({ relayClient }) =>
    ['addEnvelopes', 'writePresence'].map(name =>
      jest.spyOn(relayClient, name),
    ),
  );
  await sharerDevice.runtime.updateSettings({ isContactSharingEnabled: true });
  const channelId = await linkDevices(sharerDevice, receiverDevice);
  const { receiver } = receiverDevice;
  const fakeSms = sharerDevice.fakes.sms;

  await relaySms({ fakeSms, receiverDevice }, 'Your code is 482913');
  await waitUntil(
    async () => (await listConversations(receiver))[0].displayName,
  );
  await receiver.markRead(ADDRESS);
  await waitForFinalStatus(
    receiver,
    (await receiver.sendReply(SAMPLE_REPLY)).id,
  );
  await receiver.messages.updateConversation(ADDRESS, {
    draft: 'Unsent draft',
  });
  await receiver.syncMessages();
  await receiverDevice.killProcess();
  fakeSms.receiveSms({ address: ADDRESS, body: 'Your code is 482913' });
  await waitForEnvelopes(channelId, 'sms_in', 1);
  return { channelId, devices, writeSpies };
}

test('leaves no readable body, number or name on the relay, in a log or in storage', async () => {
  const { channelId, devices, writeSpies } = await runConversation();

  const dump = JSON.stringify({
    documents: (await listChannelSnapshots(channelId)).map(snapshot =>
      snapshot.data(),
    ),
    deletedDocuments: writeSpies.map(spy => spy.mock.calls),
    functionLog: readFileSync(EMULATOR_LOG_FILE, 'utf8'),
    deviceLogs: devices.map(({ fakes }) => fakes.logger.listWarnings()),
    storage: devices.map(({ fakes }) => fakes.storage.dumpRows()),
  });

  const readableText = appendDecodedBase64(dump);
  expect(
    ['redeemCode', ...SECRETS].filter(text => readableText.includes(text)),
  ).toEqual(['redeemCode']);
});
