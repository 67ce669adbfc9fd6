import { createTestDevice, waitUntil } from '../support';
import { pressButton, renderApp } from '../support/renderApp';

const WELCOME_TITLE = 'Your texts, on all your devices';

test('shows a spinner until the storage is open', async () => {
  const view = renderApp(await createTestDevice({ isStarted: false }));

  expect(view.getByLabelText('Loading')).toBeOnTheScreen();
  expect(await view.findByText(WELCOME_TITLE)).toBeOnTheScreen();
});

test('explains a storage failure at start', async () => {
  const device = await createTestDevice({ isStarted: false });
  device.fakes.storage.setFull(true);

  const view = renderApp(device);

  expect(await view.findByText("Can't open your data")).toBeOnTheScreen();
});

test('asks for an update when the data has a newer format', async () => {
  const device = await createTestDevice({ isStarted: false });
  await device.fakes.storage.setMany([['formatVersion', '999']]);

  const view = renderApp(device);

  expect(await view.findByText('Update Textferry')).toBeOnTheScreen();
});

test('offers to start over when the storage key is missing', async () => {
  const device = await createTestDevice({ role: 'receiver' });
  await device.fakes.secureStorage.removeItem('storageKey');
  await device.restartProcess();
  const view = renderApp(device);

  await pressButton(view, 'Start over');
  await pressButton(view, 'Erase');

  expect(await view.findByText(WELCOME_TITLE)).toBeOnTheScreen();
});

test('reports a failed write over the current screen', async () => {
  const device = await createTestDevice();
  const view = renderApp(device);
  device.fakes.storage.setFull(true);

  await pressButton(view, /Receive SMS here/);

  expect(
    await view.findByText(/couldn't save to this device/),
  ).toBeOnTheScreen();
});

test('recovers from a render error on Try again', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const QrScanner = jest.fn(() => {
    throw new Error('the camera view is missing');
  });
  const view = renderApp(
    await createTestDevice({ role: 'receiver', fakes: { QrScanner } }),
  );
  await view.findByText('Something went wrong');
  consoleError.mockRestore();

  QrScanner.mockReturnValue(null);
  await pressButton(view, 'Try again');

  expect(await view.findByText('Scan the code')).toBeOnTheScreen();
});

test('applies only the stored language on start, so that no reload loops', async () => {
  const device = await createTestDevice();
  await device.runtime.updateSettings({ language: 'ur' });
  await device.restartProcess({ isStarted: false });
  const applyLanguage = jest.spyOn(device.fakes.locale, 'applyLanguage');

  renderApp(device);

  await waitUntil(device.fakes.locale.getAppliedLanguage);
  expect(applyLanguage.mock.calls).toEqual([
    [{ code: 'ur', direction: 'rtl' }],
  ]);
});

test('asks for a restart when the platform could not change direction', async () => {
  const device = await createTestDevice();
  device.fakes.locale.setRestartRequired(true);

  const view = renderApp(device);

  expect(await view.findByText('Restart Textferry')).toBeOnTheScreen();
});
