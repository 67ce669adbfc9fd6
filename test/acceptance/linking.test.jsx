import { within } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';
import { HOUR_MS } from '../../src/utils/durations';
import { createLinkedPair, createTestDevice, listMessages } from '../support';
import { PERMISSION_BUTTON_NAMES } from '../support/permissionButtonNames';
import { pressButton, renderApp, renderApps } from '../support/renderApp';

async function completeSharerSetup(view) {
  await pressButton(view, /Share this phone's SMS/);
  for (const name of PERMISSION_BUTTON_NAMES) {
    await pressButton(view, name);
  }
}

async function readQrCode(view) {
  const image = await view.findByRole('img', { name: 'QR code for linking' });
  return image.findByType(QRCode).props.value;
}

test('check 1: a fresh sharer shows a QR code with a 10:00 countdown', async () => {
  const device = await createTestDevice({ permissionStatus: 'undetermined' });
  // A stopped clock holds the countdown at its first value.
  const { clock } = device.fakes;
  const monotonicMs = clock.getMonotonicMs();
  jest.spyOn(clock, 'getMonotonicMs').mockReturnValue(monotonicMs);
  const view = renderApp(device);

  await completeSharerSetup(view);

  expect(await readQrCode(view)).toMatch(/^[0-9A-Z]{128}$/);
  expect(view.getByRole('timer')).toHaveTextContent(/10:00/);
});

test.each([2, -2])(
  'check 3: a sharer with a clock error of %d hours shows the banner and links',
  async skewHours => {
    const sharerDevice = await createTestDevice({
      permissionStatus: 'undetermined',
    });
    const receiverDevice = await createTestDevice({ role: 'receiver' });
    sharerDevice.fakes.clock.setSkew(skewHours * HOUR_MS);
    sharerDevice.fakes.sms.setSystemStatus({ isAutomaticTimeEnabled: false });
    const [sharerView, receiverView] = renderApps(sharerDevice, receiverDevice);

    await completeSharerSetup(sharerView);
    const linkCode = await readQrCode(sharerView);
    expect(
      sharerView.getByText(/Turn on automatic date and time/),
    ).toBeOnTheScreen();
    await receiverView.findByTestId('qr-scanner');
    receiverDevice.fakes.camera.scanText(linkCode);
    await pressButton(sharerView, 'Yes, link it');

    expect(
      await sharerView.findByText('Sharing with 1 device'),
    ).toBeOnTheScreen();
    expect(
      await receiverView.findByText(
        'Messages that arrive from now on will appear here',
      ),
    ).toBeOnTheScreen();
  },
);

test('check 9: unlinking on the sharer returns the receiver to Link Scan without its messages', async () => {
  const { sharerDevice, receiverDevice, receiver, fakeSms } =
    await createLinkedPair();
  const [sharerView, receiverView] = renderApps(sharerDevice, receiverDevice);
  fakeSms.receiveSms({ address: '+12025550119', body: 'See you at six' });
  await receiverView.findByText(/See you at six/);

  await pressButton(sharerView, 'Unlink iPhone 16');
  const dialog = await sharerView.findByLabelText(/^Unlink .+\?$/);
  await pressButton(within(dialog), 'Unlink');

  expect(await receiverView.findByText('Scan the code')).toBeOnTheScreen();
  expect(await listMessages(receiver)).toEqual([]);
});
