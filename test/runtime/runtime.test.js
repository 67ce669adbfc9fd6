import { createTestDevice, waitUntil } from '../support';

const getSettings = device => device.runtime.store.getState().settings;

test('starts a browser as a receiver', async () => {
  expect(getSettings(await createTestDevice({ platform: 'web' })).role).toBe(
    'receiver',
  );
});

test('keeps the settings after a restart', async () => {
  const device = await createTestDevice();
  await device.runtime.updateSettings({ isPreviewEnabled: false });

  await device.restartProcess();

  expect(getSettings(device).isPreviewEnabled).toBe(false);
});

test('trims a device name', async () => {
  const device = await createTestDevice();

  await device.runtime.updateSettings({ deviceName: '  Home \n Pixel ' });

  expect(getSettings(device).deviceName).toBe('Home Pixel');
});

test.each([0, 61])('rejects a device name of %i characters', async length => {
  const { runtime } = await createTestDevice();

  await expect(
    runtime.updateSettings({ deviceName: 'a'.repeat(length) }),
  ).rejects.toThrow(`deviceName has ${length} characters; expected 1 to 60`);
});

test('ends in the language that was chosen last', async () => {
  const { runtime } = await createTestDevice();

  await Promise.all(
    ['ar', 'en'].map(language => runtime.updateSettings({ language })),
  );

  expect(runtime.i18n.language).toBe('en');
});

test('follows a changed system language when the app returns', async () => {
  const { fakes, runtime } = await createTestDevice({ isVisible: false });
  fakes.locale.setLanguageTags(['es-MX']);

  fakes.visibility.setVisible(true);

  await waitUntil(() => runtime.i18n.language !== 'en');
  expect(runtime.i18n.language).toBe('es');
});
