import { waitFor } from '@testing-library/react-native';
import { openDatabase } from '../../src/storage/database';
import { DAY_MS } from '../../src/utils/durations';
import {
  advanceTime,
  createLinkedPair,
  createTestDevice,
  linkDevices,
  listBodies,
  listEnvelopes,
  waitForMessage,
  waitUntil,
} from '../support';
import { pressButton, renderApp } from '../support/renderApp';

const CONTACT = { name: 'Amina Khan', address: '(202) 555-0119' };
const CODE_SMS = { address: '+12025550119', body: 'Your code is 482913' };
const OTHER_SMS = { address: '+12025550134', body: 'Call me tonight' };

/** Returns every record in the storage of `device`, decrypted, as JSON. */
async function dumpRecords(device) {
  const database = await openDatabase(device.fakes, () => {});
  const records = await database.runTransaction(async transaction =>
    transaction.getMany(await transaction.listKeys('')),
  );
  database.close();
  return JSON.stringify(records);
}

test("check 4: an SMS appears under the contact's name with an unread badge of 1", async () => {
  const { receiverDevice, fakeSms } = await createLinkedPair({
    contacts: [CONTACT],
  });
  const view = renderApp(receiverDevice);

  fakeSms.receiveSms({ ...CODE_SMS, body: 'See you at six' });

  expect(await view.findByText(/Amina Khan/)).toBeOnTheScreen();
  expect(view.getByText(/See you at six/)).toBeOnTheScreen();
  expect(view.getByLabelText('1 unread text')).toHaveTextContent('1');
});

test('check 5: an SMS that arrived before linking is absent', async () => {
  // The earlier link makes the sharer capture the first SMS.
  const { sharerDevice, fakeSms } = await createLinkedPair();
  const receiverDevice = await createTestDevice();
  fakeSms.receiveSms(CODE_SMS);

  await linkDevices(sharerDevice, receiverDevice);
  const view = renderApp(receiverDevice);
  fakeSms.receiveSms(OTHER_SMS);

  await view.findByText(/Call me tonight/);
  expect(view.queryByText(/482913/)).toBeNull();
  expect(await listBodies(receiverDevice.receiver)).toEqual([OTHER_SMS.body]);
});

test('check 7: Copy puts the verification code on the clipboard and shows a toast', async () => {
  const { receiverDevice, fakeSms } = await createLinkedPair();
  const view = renderApp(receiverDevice);
  fakeSms.receiveSms(CODE_SMS);

  await pressButton(view, 'Copy 482913');

  expect(await view.findByText('Copied')).toBeOnTheScreen();
  expect(receiverDevice.fakes.clipboard.getText()).toBe('482913');
});

test('check 10: a message stored 31 days ago is purged when the app opens', async () => {
  const { receiverDevice, receiver, fakeSms } = await createLinkedPair();
  fakeSms.receiveSms(CODE_SMS);
  await waitForMessage(receiver, CODE_SMS);
  await advanceTime(2 * DAY_MS);
  fakeSms.receiveSms(OTHER_SMS);
  await waitForMessage(receiver, OTHER_SMS);
  await receiverDevice.killProcess();
  await advanceTime(29 * DAY_MS);
  expect(await dumpRecords(receiverDevice)).toContain(CODE_SMS.body);

  await receiverDevice.restartProcess();
  const view = renderApp(receiverDevice);

  await view.findByText(/Call me tonight/);
  await waitFor(async () =>
    expect(await dumpRecords(receiverDevice)).not.toContain(CODE_SMS.body),
  );
  expect(view.queryByText(/482913/)).toBeNull();
});

test('check 11: an envelope on the relay holds no readable body, number or name', async () => {
  const { receiverDevice, channelId, fakeSms } = await createLinkedPair({
    contacts: [CONTACT],
  });
  const view = renderApp(receiverDevice);
  // An envelope stays on the relay until the receiver acknowledges it.
  receiverDevice.fakes.network.setOnline(false);

  fakeSms.receiveSms(CODE_SMS);
  const { id, ...envelope } = await waitUntil(
    async () => (await listEnvelopes(channelId, 'sms_in'))[0],
  );
  receiverDevice.fakes.network.setOnline(true);

  expect(Object.keys(envelope).sort()).toEqual([
    'ciphertext',
    'createdAt',
    'linkId',
    'nonce',
    'seq',
    'type',
    'v',
  ]);
  expect(JSON.stringify(envelope) + atob(envelope.ciphertext)).not.toMatch(
    /Your code|2025550119|Amina Khan/,
  );
  expect(await view.findByText(/Your code is 482913/)).toBeOnTheScreen();
});
