import { createLinkedPair, createTestDevice, showLinkCode } from '../support';
import { pressButton, renderApp } from '../support/renderApp';

async function renderScanner() {
  const device = await createTestDevice({ role: 'receiver' });
  const view = renderApp(device);
  await view.findByTestId('qr-scanner');
  return { device, camera: device.fakes.camera, view };
}

test('shows the check number after a scan', async () => {
  const { sharer } = await createTestDevice({ role: 'sharer' });
  const { fullCode } = await showLinkCode(sharer);
  const { camera, view } = await renderScanner();

  camera.scanText(fullCode);

  expect(await view.findByLabelText(/^Check number/)).toBeOnTheScreen();
});

test('submits a refused code once while it stays in view', async () => {
  const { device, camera, view } = await renderScanner();
  const linkWithCode = jest.spyOn(device.receiver, 'linkWithCode');
  camera.scanText('not a link code');
  await view.findByText('Code not recognised');

  camera.scanText('not a link code');

  await view.findByText('Code not recognised');
  expect(linkWithCode).toHaveBeenCalledTimes(1);
});

test('submits the same code again after Try again', async () => {
  const { device, camera, view } = await renderScanner();
  const linkWithCode = jest.spyOn(device.receiver, 'linkWithCode');
  camera.scanText('not a link code');

  await pressButton(view, 'Try again');
  camera.scanText('not a link code');

  await view.findByText('Code not recognised');
  expect(linkWithCode).toHaveBeenCalledTimes(2);
});

test('falls back to pasting when the camera is denied', async () => {
  const view = renderApp(
    await createTestDevice({ role: 'receiver', permissionStatus: 'blocked' }),
  );

  expect(
    await view.findByText(/isn't allowed to use the camera/),
  ).toBeOnTheScreen();
  expect(view.getByLabelText('Link code')).toBeOnTheScreen();
});

test('falls back to pasting when the camera does not start', async () => {
  const { camera, view } = await renderScanner();

  camera.emitError();

  expect(await view.findByText(/The camera couldn't start/)).toBeOnTheScreen();
});

test('stops the camera while the user pastes', async () => {
  const { view } = await renderScanner();

  await pressButton(view, 'Paste code instead');

  await view.findByLabelText('Link code');
  expect(
    view.queryByTestId('qr-scanner', { includeHiddenElements: true }),
  ).toBeNull();
});

test('says that the SIM phone ended the link', async () => {
  const { sharer, receiverDevice, channelId } = await createLinkedPair();
  const view = renderApp(receiverDevice);

  await sharer.unlinkDevice(channelId);

  expect(
    await view.findByText(/was unlinked from your SIM phone/),
  ).toBeOnTheScreen();
});
