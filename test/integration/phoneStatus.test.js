import { HOUR_MS, SECOND_MS } from '../../src/utils/durations';
import {
  advanceTime,
  createLinkedPair,
  waitForAssertion,
  waitUntil,
} from '../support';
import { createIdlePair, getPhoneState } from './support';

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

describe('when a probe times out', () => {
  async function probeKilledSharer() {
    const { receiver, receiverDevice, sharerDevice } = await createIdlePair();
    await sharerDevice.killProcess();
    await waitUntil(() => !getPhoneState(receiver).isSyncing);
    const probe = receiver.testConnection();
    receiverDevice.fakes.clock.advanceTime(10 * SECOND_MS);
    return { receiver, roundTripMs: await probe };
  }

  test('the connection test returns null', async () => {
    const { roundTripMs } = await probeKilledSharer();

    expect(roundTripMs).toBeNull();
  });

  test('the sharer is shown as offline', async () => {
    const { receiver } = await probeKilledSharer();

    expect(getPhoneState(receiver).reachability).toBe('offline');
  });
});

describe('when a probe times out without a connection to the relay', () => {
  async function probeWhileDisconnected() {
    const pair = await createIdlePair();
    const { receiver, receiverDevice, sharerDevice } = pair;
    await sharerDevice.killProcess();
    receiverDevice.fakes.network.setOnline(false);
    await waitUntil(() => getPhoneState(receiver).isSyncing);
    const probe = receiver.testConnection();
    receiverDevice.fakes.clock.advanceTime(10 * SECOND_MS);
    await probe;
    return pair;
  }

  test('the reachability is unknown', async () => {
    const { receiver } = await probeWhileDisconnected();

    expect(getPhoneState(receiver).reachability).toBe('unknown');
  });

  test('reconnecting starts a new check', async () => {
    const { receiver, receiverDevice } = await probeWhileDisconnected();

    receiverDevice.fakes.network.setOnline(true);

    await waitForAssertion(() =>
      expect(getPhoneState(receiver).reachability).toBe('checking'),
    );
  });
});
