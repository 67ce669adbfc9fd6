import { AppError } from '../../src/utils/AppError';
import { MINUTE_MS } from '../../src/utils/durations';
import {
  advanceTime,
  createTestDevice,
  waitForLinkingStep,
  waitForLinkStatus,
  waitUntil,
} from '../support';
import { pressButton, renderApp } from '../support/renderApp';

const HEADING = 'Scan this with your other device';

async function openShowCode(device) {
  const view = renderApp(device);
  await pressButton(view, 'Continue');
  return view;
}

async function renderCode() {
  const device = await createTestDevice({ role: 'sharer' });
  const view = await openShowCode(device);
  await view.findByText(HEADING);
  return { device, view, ...device.sharer.store.getState().linking };
}

async function renderCheckNumber() {
  const { device, view, shortCode } = await renderCode();
  const { receiver } = await createTestDevice({ platform: 'web' });
  await receiver.linkWithCode(shortCode);
  await view.findByText(/Chrome on Mac.* show this number/);
  return { device, view, receiver };
}

test('shows the short code in groups of four', async () => {
  const { view, shortCode } = await renderCode();

  const groupedCode = view.getByText(/^(\w{4} ){5}\w{4}$/).props.children;

  expect(groupedCode.replaceAll(' ', '')).toBe(shortCode);
});

test('copies the full code', async () => {
  const { device, view, fullCode } = await renderCode();

  await pressButton(view, 'Copy code');

  await view.findByText('Copied');
  expect(device.fakes.clipboard.getText()).toBe(fullCode);
});

test('creates no code when the screen lock is refused', async () => {
  const device = await createTestDevice({ role: 'sharer' });
  device.fakes.screenLock.setAnswer(false);

  const view = await openShowCode(device);

  await view.findByText('Unlock to show the code');
  expect(device.sharer.store.getState().linking.step).toBe('idle');
});

test('shows the code without a prompt on a phone with no screen lock', async () => {
  const device = await createTestDevice({ role: 'sharer' });
  device.fakes.screenLock.setAvailable(false);

  const view = await openShowCode(device);

  await view.findByText(HEADING);
  expect(device.fakes.screenLock.listPromptMessages()).toEqual([]);
});

test('counts down as time passes', async () => {
  const { view } = await renderCode();

  await advanceTime(4 * MINUTE_MS);

  expect(await view.findByText(/^Expires in 5:\d\d$/)).toBeOnTheScreen();
});

test('removes the code when the countdown reaches zero', async () => {
  const { view } = await renderCode();

  await advanceTime(10 * MINUTE_MS);

  await view.findByText('Code expired');
  expect(view.queryByLabelText('QR code for linking')).toBeNull();
});

test('makes a new code on Refresh', async () => {
  const { device, view, shortCode } = await renderCode();

  await pressButton(view, 'Refresh');

  const linking = await waitForLinkingStep(device.sharer, 'showing_code');
  expect(linking.shortCode).not.toBe(shortCode);
});

test('shows the code by itself when the network returns', async () => {
  const device = await createTestDevice({ role: 'sharer', isOnline: false });
  const view = await openShowCode(device);
  await view.findByText('No network');

  device.fakes.network.setOnline(true);

  expect(await view.findByText(HEADING)).toBeOnTheScreen();
});

test.each([
  ['link_limit', 'Five devices are already linked'],
  ['rate_limited', 'Too many codes'],
  ['wrong_role', 'Still linked to another phone'],
  ['malformed', "Couldn't make a code"],
])('explains the refusal %s', async (reason, expectedTitle) => {
  const device = await createTestDevice({ role: 'sharer' });
  jest
    .spyOn(device.relayClient, 'createLinkCode')
    .mockRejectedValue(new AppError(reason, 'createLinkCode was refused'));

  const view = await openShowCode(device);

  expect(await view.findByText(expectedTitle)).toBeOnTheScreen();
});

test('opens the date settings from the automatic-time banner', async () => {
  const device = await createTestDevice({ role: 'sharer' });
  device.fakes.sms.setSystemStatus({ isAutomaticTimeEnabled: false });
  const view = await openShowCode(device);
  await view.findByText(/Turn on automatic date and time/);

  await pressButton(view, 'Settings');

  expect(device.fakes.systemSettings.listOpenedPages()).toEqual(['dateTime']);
});

test("shows the receiver's check number", async () => {
  const { view, receiver } = await renderCheckNumber();

  const { checkNumber } = receiver.store.getState().link;

  expect(view.getByLabelText(/^Check number/)).toHaveTextContent(checkNumber);
});

test('leads to Linked devices once the number is confirmed', async () => {
  const { view } = await renderCheckNumber();

  await pressButton(view, 'Yes, link it');

  expect(await view.findByText('Sharing with 1 device')).toBeOnTheScreen();
});

test('links nothing when the numbers differ', async () => {
  const { device, view, receiver } = await renderCheckNumber();

  await pressButton(view, 'No, the numbers differ');

  await view.findByText('Nothing was linked');
  await waitForLinkStatus(receiver, 'none');
  expect(device.sharer.store.getState().devices).toEqual([]);
});

test('says so when the receiver cancels', async () => {
  const { view, receiver } = await renderCheckNumber();

  await receiver.unlinkDevice();

  expect(await view.findByText('Linking was cancelled')).toBeOnTheScreen();
});

test('cancels the pending link when the user leaves', async () => {
  const { view, receiver } = await renderCheckNumber();

  await pressButton(view, 'Back');

  expect(await waitUntil(() => receiver.store.getState().link.endReason)).toBe(
    'cancelled',
  );
});
