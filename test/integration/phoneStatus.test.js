import { HOUR_MS, SECOND_MS } from '../../src/utils/durations';
import { advanceTime, createLinkedPair, waitUntil } from '../support';
import { createIdlePair, getPhoneState } from './support';

const CONTACTS = Array.from({ length: 200 }, (_, index) => ({
  name: `Contact ${index}`,
  address: `+1202555${String(index).padStart(4, '0')}`,
}));

async function waitForContacts(receiver, expectedCount) {
  await waitUntil(
    async () => (await receiver.listContacts()).length === expectedCount,
  );
  return receiver.listContacts();
}

async function shareContacts() {
  const pair = await createLinkedPair({ contacts: CONTACTS });
  await pair.sharerDevice.runtime.updateSettings({
    isContactSharingEnabled: true,
  });
  return {
    ...pair,
    contacts: await waitForContacts(pair.receiver, CONTACTS.length),
  };
}

test('reports a revoked permission at the next alarm', async () => {
  const { receiver, sharerDevice } = await createLinkedPair();
  sharerDevice.fakes.permissions.setStatus('receiveSms', 'denied');

  sharerDevice.fakes.foregroundService.fireAlarm();

  expect(await waitUntil(() => getPhoneState(receiver).issues[0])).toBe(
    'receive_sms_denied',
  );
});

test('reports a removed SIM', async () => {
  const { fakeSms, receiver } = await createLinkedPair();

  fakeSms.removeSim(1);

  await waitUntil(() => getPhoneState(receiver).sims.length === 1);
  expect(getPhoneState(receiver).sims[0].slotIndex).toBe(2);
});

test('reports a low battery without a probe', async () => {
  const { receiver, sharerDevice } = await createIdlePair();
  sharerDevice.fakes.device.setBattery({ percent: 12, isCharging: false });

  sharerDevice.fakes.foregroundService.fireAlarm();

  await waitUntil(() => !getPhoneState(receiver).battery.isCharging);
  expect(getPhoneState(receiver).battery.percent).toBe(12);
});

test('writes presence after an idle hour', async () => {
  const { receiverDevice, sharerDevice } = await createIdlePair();
  await receiverDevice.killProcess();
  const writePresence = jest.spyOn(sharerDevice.relayClient, 'writePresence');

  await advanceTime(HOUR_MS);

  await waitUntil(() => writePresence.mock.calls.length > 0);
  expect(writePresence).toHaveBeenCalledTimes(1);
});

test('measures the round trip to a reachable sharer', async () => {
  const { receiver } = await createIdlePair();

  expect(await receiver.testConnection()).toBeGreaterThan(0);
});

test('shows the sharer as offline when a probe times out', async () => {
  const { receiver, receiverDevice, sharerDevice } = await createIdlePair();
  await sharerDevice.killProcess();

  const roundTripMs = receiver.testConnection();
  receiverDevice.fakes.clock.advanceTime(10 * SECOND_MS);

  expect(await roundTripMs).toBeNull();
  expect(getPhoneState(receiver).reachability).toBe('offline');
});

test('shares no contacts by default', async () => {
  const { receiver } = await createIdlePair({ contacts: CONTACTS });

  expect(await receiver.listContacts()).toEqual([]);
});

test('shares a contact list of several pages', async () => {
  expect((await shareContacts()).contacts).toEqual(CONTACTS);
});

test('removes the contacts from the receiver when sharing is turned off', async () => {
  const { receiver, receiverDevice, sharerDevice } = await shareContacts();

  await sharerDevice.runtime.updateSettings({ isContactSharingEnabled: false });

  await waitForContacts(receiver, 0);
  const keys = Object.keys(receiverDevice.fakes.storage.dumpRows());
  expect(keys.filter(key => key.includes('/contacts/'))).toHaveLength(1);
});

test('withdraws an undelivered contact list when sharing is turned off', async () => {
  const { sharerDevice } = await createIdlePair({ contacts: CONTACTS });
  const { fakes, runtime } = sharerDevice;
  const countOutboxEntries = () =>
    Object.keys(fakes.storage.dumpRows()).filter(key =>
      key.includes('/outbox/'),
    ).length;
  await waitUntil(() => countOutboxEntries() === 0);
  fakes.network.setOnline(false);
  await runtime.updateSettings({ isContactSharingEnabled: true });
  await waitUntil(() => countOutboxEntries() === 3);

  await runtime.updateSettings({ isContactSharingEnabled: false });

  await waitUntil(() => countOutboxEntries() < 3);
  expect(countOutboxEntries()).toBe(1);
});
