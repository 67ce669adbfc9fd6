import { MINUTE_MS } from '../../src/utils/durations';
import {
  advanceTime,
  createTestDevice,
  showLinkCode,
  waitForLinkingStep,
} from '../support';
import { pressButton, renderApp } from '../support/renderApp';

async function renderPendingLink() {
  const { sharer } = await createTestDevice({ role: 'sharer' });
  const device = await createTestDevice({ platform: 'ios', role: 'receiver' });
  await device.receiver.linkWithCode((await showLinkCode(sharer)).fullCode);
  const { checkNumber } = await waitForLinkingStep(sharer, 'confirming');
  return { sharer, checkNumber, view: renderApp(device) };
}

test("shows the sharer's check number", async () => {
  const { checkNumber, view } = await renderPendingLink();

  expect(await view.findByLabelText(/^Check number/)).toHaveTextContent(
    checkNumber,
  );
});

test('returns to the scanner on Cancel', async () => {
  const { view } = await renderPendingLink();

  await pressButton(view, 'Cancel');

  expect(await view.findByText('Scan the code')).toBeOnTheScreen();
});

test("ends the sharer's handshake when the numbers differ", async () => {
  const { sharer, view } = await renderPendingLink();

  await pressButton(view, 'The numbers differ');

  await view.findByText(/^Nothing was linked/);
  expect((await waitForLinkingStep(sharer, 'failed')).errorReason).toBe(
    'cancelled',
  );
});

test('says so when the sharer cancels', async () => {
  const { sharer, view } = await renderPendingLink();

  await sharer.cancelLinking();

  expect(
    await view.findByText(/cancelled on your SIM phone/),
  ).toBeOnTheScreen();
});

test('says so when the number is not confirmed in time', async () => {
  const { view } = await renderPendingLink();

  await advanceTime(11 * MINUTE_MS);

  expect(
    await view.findByText(/wasn't confirmed on your SIM phone in time/),
  ).toBeOnTheScreen();
});
