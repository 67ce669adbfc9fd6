import { createTestDevice } from '../support';
import { pressButton, renderApp } from '../support/renderApp';
import { reopenApp } from './systemEvents';

const SHOW_CODE_HEADING = 'Scan this with your other device';

/** Every permission outside `statuses` is granted. */
async function renderPermissions(statuses) {
  const device = await createTestDevice({ role: 'sharer' });
  const { permissions } = device.fakes;
  Object.entries(statuses).forEach(([name, status]) =>
    permissions.setStatus(name, status),
  );
  return { device, permissions, view: renderApp(device) };
}

test('requests the five permissions in order', async () => {
  const device = await createTestDevice({
    role: 'sharer',
    permissionStatus: 'undetermined',
  });
  const view = renderApp(device);

  for (const stepNumber of [1, 2, 3, 4, 5]) {
    await view.findByText(`Step ${stepNumber} of 5`);
    await pressButton(view, /^Allow/);
  }

  expect(device.fakes.permissions.listRequestedNames()).toEqual([
    'receiveSms',
    'sendSms',
    'phoneState',
    'contacts',
    'notifications',
  ]);
});

test('blocks the set-up when SMS is denied', async () => {
  const { permissions, view } = await renderPermissions({
    receiveSms: 'undetermined',
  });
  permissions.setAnswer('receiveSms', 'denied');

  await pressButton(view, 'Allow receiving SMS');

  expect(
    await view.findByText('Sharing needs SMS permission'),
  ).toBeOnTheScreen();
  expect(view.queryByRole('button', { name: /Continue/ })).toBeNull();
});

test('opens the app settings when SMS is blocked', async () => {
  const { device, view } = await renderPermissions({ sendSms: 'blocked' });

  await pressButton(view, 'Open settings');

  expect(device.fakes.systemSettings.listOpenedPages()).toEqual(['app']);
});

test('lists the restricted-settings step when SMS is restricted', async () => {
  const { view } = await renderPermissions({ receiveSms: 'restricted' });

  expect(await view.findByText(/Allow restricted settings/)).toBeOnTheScreen();
});

test('notices a permission that was granted in the system settings', async () => {
  const { device, permissions, view } = await renderPermissions({
    receiveSms: 'blocked',
  });
  await view.findByText('Sharing needs SMS permission');

  permissions.setStatus('receiveSms', 'granted');
  reopenApp(device);

  expect(
    await view.findByRole('button', { name: 'Continue' }),
  ).toBeOnTheScreen();
});

test.each(['contacts', 'notifications'])(
  'continues when %s is denied',
  async name => {
    const { permissions, view } = await renderPermissions({
      [name]: 'undetermined',
    });
    permissions.setAnswer(name, 'denied');

    await pressButton(view, `Allow ${name}`);

    expect(await view.findByText(SHOW_CODE_HEADING)).toBeOnTheScreen();
  },
);

test('can continue without replies when the Phone permission is blocked', async () => {
  const { view } = await renderPermissions({ phoneState: 'blocked' });

  await pressButton(view, 'Continue without replies');

  expect(await view.findByText(SHOW_CODE_HEADING)).toBeOnTheScreen();
});
