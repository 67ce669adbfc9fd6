import { fireEvent } from '@testing-library/react-native';
import { AppError } from '../../src/utils/AppError';
import { createTestDevice, showLinkCode } from '../support';
import { pressButton, renderApp } from '../support/renderApp';

const UNKNOWN_CODE = '7KQ2 M9XD T4HB 0WRE 5NCF 8JZA';

async function createShortCode() {
  const { sharer } = await createTestDevice({ role: 'sharer' });
  return (await showLinkCode(sharer)).shortCode;
}

const createBrowser = options =>
  createTestDevice({ platform: 'web', ...options });

async function submitCode(device, text) {
  const view = renderApp(device);
  fireEvent.changeText(await view.findByLabelText('Link code'), text);
  await pressButton(view, 'Link this browser');
  return view;
}

test('accepts a short code in lower case with spaces', async () => {
  const typedCode = (await createShortCode())
    .toLowerCase()
    .replace(/.{4}/g, '$& ');

  const view = await submitCode(await createBrowser(), typedCode);

  expect(await view.findByLabelText(/^Check number/)).toBeOnTheScreen();
});

test('asks for the code when the field is blank', async () => {
  const view = await submitCode(await createBrowser(), '  ');

  expect(await view.findByText('Enter the code first')).toBeOnTheScreen();
});

test('keeps a refused code in the field', async () => {
  const view = await submitCode(await createBrowser(), UNKNOWN_CODE);

  await view.findByText('Code not recognised');
  expect(view.getByLabelText('Link code')).toHaveDisplayValue(UNKNOWN_CODE);
});

test('refuses a code that another device has used', async () => {
  const shortCode = await createShortCode();
  await (await createBrowser()).receiver.linkWithCode(shortCode);

  const view = await submitCode(await createBrowser(), shortCode);

  expect(await view.findByText('Code already used')).toBeOnTheScreen();
});

test('reports a missing network', async () => {
  const view = await submitCode(
    await createBrowser({ isOnline: false }),
    UNKNOWN_CODE,
  );

  expect(await view.findByText('No network')).toBeOnTheScreen();
});

test.each([
  ['expired', 'Code expired'],
  ['link_limit', 'Five devices are already linked'],
  ['rate_limited', 'Too many attempts'],
  ['internal', "Couldn't link"],
])('explains the refusal %s', async (reason, expectedTitle) => {
  const device = await createBrowser();
  jest
    .spyOn(device.relayClient, 'resolveLinkCode')
    .mockRejectedValue(new AppError(reason, 'resolveLinkCode was refused'));

  const view = await submitCode(device, UNKNOWN_CODE);

  expect(await view.findByText(expectedTitle)).toBeOnTheScreen();
});

test("shows the Home Screen steps before the field in an iPhone's browser", async () => {
  const view = renderApp(await createBrowser({ isInstallRequired: true }));

  expect(
    await view.findByText('Choose “Add to Home Screen”'),
  ).toBeOnTheScreen();
  expect(view.queryByLabelText('Link code')).toBeNull();
});

test('lets the user skip the Home Screen steps', async () => {
  const view = renderApp(await createBrowser({ isInstallRequired: true }));

  await pressButton(view, 'Link here without notifications');

  expect(view.getByLabelText('Link code')).toBeOnTheScreen();
});
