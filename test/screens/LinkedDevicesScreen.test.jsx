import { fireEvent, waitFor } from '@testing-library/react-native';
import { isolateText } from '../../src/i18n/bidi';
import { HOUR_MS } from '../../src/utils/durations';
import { advanceTime, createLinkedPair } from '../support';
import { pressButton, renderApp } from '../support/renderApp';
import { pressHardwareBack, removeLinkKeys, reopenApp } from './systemEvents';

async function renderDevices() {
  const pair = await createLinkedPair();
  return { ...pair, view: renderApp(pair.sharerDevice) };
}

test("lists a device's name, platform, link date and activity", async () => {
  const { view } = await renderDevices();

  expect(await view.findByText(isolateText('iPhone 16'))).toBeOnTheScreen();
  expect(view.getByText(/^iPhone · Linked \w{3} \d+/)).toBeOnTheScreen();
  expect(view.getByText('Active now')).toBeOnTheScreen();
});

test('shows when an idle device was last seen', async () => {
  const { view, receiverDevice } = await renderDevices();
  await receiverDevice.killProcess();

  await advanceTime(3.5 * HOUR_MS);

  expect(await view.findByText('Last seen 3 hours ago')).toBeOnTheScreen();
});

test('shows when the last text was relayed', async () => {
  const { view, fakeSms } = await renderDevices();

  fakeSms.receiveSms({ address: '+12025550119', body: 'Hello' });

  expect(
    await view.findByText('Last text passed on just now'),
  ).toBeOnTheScreen();
});

test('pauses sharing with the switch', async () => {
  const { view, fakeSms } = await renderDevices();

  fireEvent.press(await view.findByRole('switch', { name: /Pause sharing/ }));

  await view.findByText('Sharing is paused');
  expect((await fakeSms.getCaptureState()).isPaused).toBe(true);
});

test('shows the empty state after the last device is unlinked', async () => {
  const { view } = await renderDevices();

  await pressButton(view, 'Unlink iPhone 16');
  fireEvent.press(view.getByLabelText('Unlink'));

  expect(await view.findByText('No linked devices')).toBeOnTheScreen();
});

test('keeps the link when the confirmation is dismissed', async () => {
  const { view, sharer } = await renderDevices();
  await pressButton(view, 'Unlink iPhone 16');

  pressHardwareBack();

  expect(view.queryByText(/It stops getting your texts/)).toBeNull();
  expect(sharer.store.getState().devices).toHaveLength(1);
});

test('says that texts wait while offline', async () => {
  const { view, sharerDevice } = await renderDevices();

  sharerDevice.fakes.network.setOnline(false);

  expect(await view.findByText(/^New texts wait here/)).toBeOnTheScreen();
  expect(view.queryByText('Sharing with 1 device')).toBeNull();
});

test('warns that the last device keeps its texts when it is unlinked offline', async () => {
  const { view, sharerDevice, sharer, channelId } = await renderDevices();
  sharerDevice.fakes.network.setOnline(false);

  await sharer.unlinkDevice(channelId);

  await view.findByText('No linked devices');
  expect(await view.findByText(/keeps its old texts/)).toBeOnTheScreen();
});

test('requests a revoked permission again on Fix', async () => {
  const { view, sharerDevice } = await renderDevices();
  sharerDevice.fakes.permissions.setStatus('receiveSms', 'denied');
  reopenApp(sharerDevice);
  await view.findByText("Texts aren't being shared");

  await pressButton(view, 'Fix');

  expect(await view.findByText('Sharing with 1 device')).toBeOnTheScreen();
});

test('opens the app settings on Fix when the permission is blocked', async () => {
  const { view, sharerDevice } = await renderDevices();
  const { permissions, systemSettings } = sharerDevice.fakes;
  permissions.setStatus('sendSms', 'blocked');
  reopenApp(sharerDevice);

  await pressButton(view, 'Fix');

  await waitFor(() =>
    expect(systemSettings.listOpenedPages()).toEqual(['app']),
  );
});

test('names the recipient of a failed reply', async () => {
  const { view, sharerDevice, receiver } = await renderDevices();
  sharerDevice.fakes.permissions.setStatus('sendSms', 'denied');

  await receiver.sendReply({ address: '+12025550119', body: 'Hi', simSlot: 1 });

  expect(
    await view.findByText(/Your reply to .*0119.* failed/),
  ).toBeOnTheScreen();
});

test('marks a device whose link key is lost', async () => {
  const { sharerDevice } = await createLinkedPair();
  await removeLinkKeys(sharerDevice);

  const view = renderApp(sharerDevice);

  expect(await view.findByText(/^Stopped working/)).toBeOnTheScreen();
});
