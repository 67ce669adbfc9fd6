import { createLinkedPair } from '../support';
import { pressButton, renderApp } from '../support/renderApp';
import { reopenApp } from './systemEvents';

async function renderKeepReady() {
  const { sharerDevice, sharer, fakeSms } = await createLinkedPair();
  fakeSms.setSystemStatus({
    isBatteryOptimized: true,
    isHibernationEnabled: true,
  });
  await sharer.refreshPhoneStatus();
  const view = renderApp(sharerDevice);
  await pressButton(view, /Keep this phone ready/);
  return { sharerDevice, fakeSms, view };
}

test('opens the system settings page of each open item', async () => {
  const { sharerDevice, view } = await renderKeepReady();

  await pressButton(view, 'Let it always run');
  await pressButton(view, 'Open app settings');
  await pressButton(view, 'Open messaging app');
  await pressButton(view, 'Open security settings');

  expect(sharerDevice.fakes.systemSettings.listOpenedPages()).toEqual([
    'battery',
    'hibernation',
    'messagingApp',
    'security',
  ]);
});

test('marks an item done on return from the system settings', async () => {
  const { sharerDevice, fakeSms, view } = await renderKeepReady();
  await view.findByText('Let it always run');

  fakeSms.setSystemStatus({ isBatteryOptimized: false });
  reopenApp(sharerDevice);

  expect(
    await view.findByText('Textferry can run all the time'),
  ).toBeOnTheScreen();
});
