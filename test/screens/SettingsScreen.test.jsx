import { act, fireEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { isolateText } from '../../src/i18n/bidi';
import {
  createLinkedPair,
  listMessages,
  waitForMessageCount,
} from '../support';
import { pressButton, renderApp } from '../support/renderApp';

async function renderSettings(role, pairOptions) {
  const pair = await createLinkedPair(pairOptions);
  const device = pair[`${role}Device`];
  const view = renderApp(device);
  await pressButton(view, 'Settings');
  const getSettings = () => device.runtime.store.getState().settings;
  return { ...pair, fakes: device.fakes, getSettings, view };
}

async function renameDevice(view, text) {
  await pressButton(view, /Device name/);
  fireEvent.changeText(view.getByLabelText('Device name'), text);
  await pressButton(view, 'Save');
}

async function pressSwitch(view, name) {
  fireEvent.press(await view.findByRole('switch', { name }));
}

test('saves a trimmed device name', async () => {
  const { view, getSettings } = await renderSettings('receiver');

  await renameDevice(view, '  Travel iPhone ');

  await view.findByText(isolateText('Travel iPhone'));
  expect(getSettings().deviceName).toBe('Travel iPhone');
});

test.each([
  ['Enter a name.', '   '],
  ['Use 60 characters or fewer.', 'x'.repeat(61)],
])('refuses a device name with "%s"', async (expectedError, text) => {
  const { view } = await renderSettings('sharer');

  await renameDevice(view, text);

  expect(await view.findByText(expectedError)).toBeOnTheScreen();
});

test('turns the notification preview off', async () => {
  const { view, getSettings } = await renderSettings('receiver');

  await pressSwitch(view, /Notification preview/);

  await view.findByRole('switch', {
    name: /Notification preview/,
    checked: false,
  });
  expect(getSettings().isPreviewEnabled).toBe(false);
});

test('requests the notification permission', async () => {
  const { view } = await renderSettings('receiver', {
    receiverOptions: { permissionStatus: 'denied' },
  });

  await pressButton(view, 'Turn on notifications');

  expect(await view.findByText('Notifications are on')).toBeOnTheScreen();
});

test('opens the system settings for blocked notifications', async () => {
  const { view, fakes } = await renderSettings('receiver', {
    receiverOptions: { permissionStatus: 'blocked' },
  });

  await pressButton(view, 'Open settings');

  expect(fakes.systemSettings.listOpenedPages()).toEqual(['notifications']);
});

test("points to the browser's settings for blocked notifications", async () => {
  const { view } = await renderSettings('receiver', {
    receiverOptions: { platform: 'web', permissionStatus: 'blocked' },
  });

  expect(await view.findByText(/in your browser's settings/)).toBeOnTheScreen();
});

test('warns of late alerts on an iPhone', async () => {
  const { view } = await renderSettings('receiver');

  expect(await view.findByText(/notifications can be late/)).toBeOnTheScreen();
});

test('turns the app lock on without locking the open screen', async () => {
  const { view } = await renderSettings('receiver');

  await pressSwitch(view, /App lock/);

  expect(
    await view.findByRole('switch', { name: /App lock/, checked: true }),
  ).toBeVisible();
});

test('refuses the app lock on a phone with no screen lock', async () => {
  const { view, fakes, getSettings } = await renderSettings('receiver');
  fakes.screenLock.setAvailable(false);

  await pressSwitch(view, /App lock/);

  await view.findByText('Set up a screen lock on this phone first.');
  expect(getSettings().isAppLockEnabled).toBe(false);
});

test('shares contacts once their permission is granted', async () => {
  const { view, fakes, getSettings } = await renderSettings('sharer');
  fakes.permissions.setStatus('contacts', 'denied');

  await pressSwitch(view, /Share contact list/);

  await view.findByRole('switch', {
    name: /Share contact list/,
    checked: true,
  });
  expect(getSettings().isContactSharingEnabled).toBe(true);
});

test('does not share contacts without their permission', async () => {
  const { view, fakes, getSettings } = await renderSettings('sharer');
  fakes.permissions.setStatus('contacts', 'blocked');

  await pressSwitch(view, /Share contact list/);

  await view.findByText('Allow Textferry to read your contacts first.');
  expect(getSettings().isContactSharingEnabled).toBe(false);
});

test('clears local messages after a confirmation', async () => {
  const { view, fakeSms, receiver } = await renderSettings('receiver');
  fakeSms.receiveSms({ address: '+12025550119', body: 'Hello' });
  await waitForMessageCount(receiver, 1);

  await pressButton(view, /Clear local messages/);
  await pressButton(view, 'Clear');

  await view.findByText('Messages cleared');
  expect(await listMessages(receiver)).toEqual([]);
});

test('unlinks after a confirmation', async () => {
  const { view } = await renderSettings('receiver');

  await pressButton(view, /Unlink this device/);
  await pressButton(view, 'Unlink');

  expect(await view.findByText('Scan the code')).toBeOnTheScreen();
});

test("says in About what the server can and can't see", async () => {
  const { view } = await renderSettings('sharer');

  await pressButton(view, /About Textferry/);

  expect(await view.findByText('What the server can see')).toBeOnTheScreen();
  expect(view.getByText("What the server can't see")).toBeOnTheScreen();
});

test('opens the privacy policy from About', async () => {
  const { view, fakes } = await renderSettings('sharer');
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await pressButton(view, /About Textferry/);

  fireEvent.press(await view.findByRole('link', { name: /Privacy policy/ }));

  expect(openUrl).toHaveBeenCalledWith(fakes.device.privacyPolicyUrl);
});

describe('on an Android receiver with battery saving', () => {
  const ROW_NAME = /Battery saving may delay texts/;

  async function renderWithBatterySaving() {
    const { receiverDevice } = await createLinkedPair({
      receiverOptions: { platform: 'android' },
    });
    const { fakes } = receiverDevice;
    fakes.sms.setSystemStatus({ isBatteryOptimized: true });
    const view = renderApp(receiverDevice);
    await pressButton(view, 'Settings');
    await view.findByText(ROW_NAME);
    return { fakes, view };
  }

  test('opens the battery page', async () => {
    const { fakes, view } = await renderWithBatterySaving();
    const openPage = jest.spyOn(fakes.systemSettings, 'openPage');

    await pressButton(view, ROW_NAME);

    expect(openPage).toHaveBeenCalledWith('battery');
  });

  test('hides the row on returning with the exemption', async () => {
    const { fakes, view } = await renderWithBatterySaving();

    await act(async () => fakes.visibility.setVisible(false));
    fakes.sms.setSystemStatus({ isBatteryOptimized: false });
    await act(async () => fakes.visibility.setVisible(true));

    await waitFor(() => expect(view.queryByText(ROW_NAME)).toBeNull());
  });
});
