import { screen } from '@testing-library/react-native';
import { HOUR_MS } from '../../src/utils/durations';
import { advanceTime } from '../support';
import { pressButton } from '../support/renderApp';
import {
  killSimPhone,
  PROBE_TIMEOUT_MS,
  renderInbox,
  revokePermission,
  setBattery,
  stopSimPhone,
} from './messagingSupport';

async function renderSimPhone(options) {
  const pair = await renderInbox(options);
  await pressButton(screen, /Online.*Show SIM phone status/);
  await screen.findByText('Test connection');
  return pair;
}

describe('in the Inbox', () => {
  test('the header has the name, reachability and battery', async () => {
    await renderInbox({ deviceName: 'Home Pixel' });

    expect(
      await screen.findByLabelText(/^Home Pixel, Online · Battery 84%/),
    ).toBeOnTheScreen();
  });

  test('the header says when sharing is paused', async () => {
    const { sharer } = await renderInbox();

    await sharer.setPaused(true);

    expect(await screen.findByText('Online · Paused')).toBeOnTheScreen();
  });

  test('the header shows progress during a slow sync', async () => {
    const { receiver } = await renderInbox();
    await screen.findByText(/^Online/);

    receiver.store.setState(({ phone }) => ({
      phone: { ...phone, isSyncing: true },
    }));

    expect(await screen.findByText('Getting new texts…')).toBeOnTheScreen();
  });

  test.each([
    [
      /^This device is offline/,
      pair => pair.receiverDevice.fakes.network.setOnline(false),
    ],
    [/^Your SIM phone is offline/, stopSimPhone],
    [/^Sharing is paused/, pair => pair.sharer.setPaused(true)],
    [
      /^New texts can't reach you/,
      pair => revokePermission(pair, 'receiveSms'),
    ],
    [/^Replies can't be sent/, pair => revokePermission(pair, 'sendSms')],
    [
      /^No SIM card found/,
      pair => [1, 2].forEach(slot => pair.fakeSms.removeSim(slot)),
    ],
    [
      /battery is at 9%/,
      pair => setBattery(pair, { percent: 9, isCharging: false }),
    ],
  ])('a banner says %s', async (expectedText, causeProblem) => {
    const pair = await renderInbox();

    await causeProblem(pair);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('a banner says how long the phone has been silent', async () => {
    await stopSimPhone(await renderInbox());

    await advanceTime(3.5 * HOUR_MS);

    expect(await screen.findByText(/last seen 3 hours ago/)).toBeOnTheScreen();
  });
});

describe('on the status screen', () => {
  test('lists the carrier of each SIM', async () => {
    await renderSimPhone();

    expect(screen.getByText(/Northstar/)).toBeOnTheScreen();
    expect(screen.getByText(/Skyline/)).toBeOnTheScreen();
  });

  test('says when the phone has no SIM', async () => {
    await renderSimPhone({ simCount: 0 });

    expect(screen.getByText('No SIM card found')).toBeOnTheScreen();
  });

  test('shows the battery level and that it is charging', async () => {
    await renderSimPhone();

    expect(await screen.findByText('Battery 84%')).toBeOnTheScreen();
    expect(screen.getByText('Charging')).toBeOnTheScreen();
  });

  test('lists a setting that needs attention', async () => {
    const { fakeSms, sharer } = await renderSimPhone();

    fakeSms.setSystemStatus({ isBatteryOptimized: true });
    await sharer.refreshPhoneStatus();

    expect(
      await screen.findByText('Battery saving may delay texts'),
    ).toBeOnTheScreen();
  });

  test('shows the round trip of a connection test', async () => {
    await renderSimPhone();

    await pressButton(screen, 'Test connection');

    expect(await screen.findByText(/answered in \d+ ms/)).toBeOnTheScreen();
  });

  test('says what to check when the test gets no answer', async () => {
    const pair = await renderSimPhone();
    await killSimPhone(pair);

    await pressButton(screen, 'Test connection');
    pair.receiverDevice.fakes.clock.advanceTime(PROBE_TIMEOUT_MS);

    expect(await screen.findByText(/^No answer/)).toBeOnTheScreen();
  });

  test('marks the status of an offline phone as the last known one', async () => {
    await stopSimPhone(await renderSimPhone());

    expect(await screen.findByText('Last known status')).toBeOnTheScreen();
  });

  test('does not say "All set" while sharing is paused', async () => {
    const { sharer } = await renderSimPhone();
    await screen.findByText('All set');

    await sharer.setPaused(true);

    await screen.findByText('Sharing is paused');
    expect(screen.queryByText('All set')).not.toBeOnTheScreen();
  });

  test('says that sharing has stopped without the SMS permission', async () => {
    await revokePermission(await renderSimPhone(), 'receiveSms');

    expect(
      await screen.findByText("Texts aren't being shared"),
    ).toBeOnTheScreen();
  });

  test('disables the test while this device is offline', async () => {
    const { receiverDevice } = await renderSimPhone();

    receiverDevice.fakes.network.setOnline(false);

    await screen.findByText(/Reconnect to test/);
    expect(
      screen.getByRole('button', { name: 'Test connection' }),
    ).toBeDisabled();
  });
});
