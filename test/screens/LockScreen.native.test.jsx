import { fireEvent } from '@testing-library/react-native';
import { createTestDevice, waitUntil } from '../support';
import { pressButton, renderApp } from '../support/renderApp';
import { reopenApp } from './systemEvents';

const LOCK_TITLE = 'Textferry is locked';
const CONTENT_TITLE = 'Scan the code';

async function createLockedDevice() {
  const device = await createTestDevice({ role: 'receiver' });
  await device.runtime.updateSettings({ isAppLockEnabled: true });
  return { ...device.fakes, device };
}

test('hides the screens on start until the user is authenticated', async () => {
  const { device, screenLock } = await createLockedDevice();
  screenLock.setAnswer(false);

  const view = renderApp(device);

  await waitUntil(() => screenLock.listPromptMessages().length > 0);
  expect(view.getByText(LOCK_TITLE)).toBeOnTheScreen();
  expect(view.queryByText(CONTENT_TITLE)).toBeNull();
});

test('locks again on return from the background', async () => {
  const { device, screenLock } = await createLockedDevice();
  const view = renderApp(device);
  await view.findByText(CONTENT_TITLE);
  screenLock.setAnswer(false);

  reopenApp(device);

  expect(await view.findByText(LOCK_TITLE)).toBeOnTheScreen();
});

test('keeps the open screen and its typed text while locked', async () => {
  const { device } = await createLockedDevice();
  const view = renderApp(device);
  await pressButton(view, 'Paste code instead');
  fireEvent.changeText(await view.findByLabelText('Link code'), '7KQ2');

  reopenApp(device);

  expect(await view.findByLabelText('Link code')).toHaveDisplayValue('7KQ2');
});

test('prompts once when the prompt itself hides the app', async () => {
  const { device, screenLock, visibility } = await createLockedDevice();
  const authenticateUser = jest
    .spyOn(screenLock, 'authenticateUser')
    .mockImplementation(async () => {
      visibility.setVisible(false);
      return true;
    });
  const view = renderApp(device);
  await view.findByText(CONTENT_TITLE);

  visibility.setVisible(true);

  await view.findByText(CONTENT_TITLE);
  expect(authenticateUser).toHaveBeenCalledTimes(1);
});

test('opens without a prompt once the phone has no screen lock', async () => {
  const { device, screenLock } = await createLockedDevice();
  screenLock.setAvailable(false);

  const view = renderApp(device);

  await view.findByText(CONTENT_TITLE);
  expect(screenLock.listPromptMessages()).toEqual([]);
});

test('hides the app in the app switcher', async () => {
  const { device, screenLock } = await createLockedDevice();

  await renderApp(device).findByText(CONTENT_TITLE);

  expect(screenLock.isAppSwitcherHidden()).toBe(true);
});
