const { getComposer } = require('../../browser/support/messaging');
const {
  openLinkedPair,
  pressButton,
  waitForText,
} = require('../support/actions');
const { MAIN_SCREEN } = require('../support/variants');

async function showCompose({ openDevice, captureState }) {
  const { sharerPage, receiverPage: page } = await openLinkedPair(
    openDevice,
    'iphone',
  );
  const recipientField = page.getByPlaceholder('Name or phone number');
  await pressButton(page, 'New message');
  await waitForText(page, 'Type a phone number');
  await captureState(page, 'compose-empty');

  await pressButton(sharerPage, 'Settings');
  await sharerPage.getByRole('switch', { name: 'Share contact list' }).click();
  await waitForText(page, 'Luis Ortega');
  await captureState(page, 'compose', MAIN_SCREEN);

  await recipientField.fill('+92 300 5550142');
  await getComposer(page).fill('Hi! Texts to this number still reach me 🙂');
  await page.getByText('Luis Ortega').waitFor({ state: 'hidden' });
  await captureState(page, 'compose-number');

  await recipientField.fill('Zoe');
  await pressButton(page, 'Send');
  await waitForText(page, '3 to 15 digits');
  await captureState(page, 'compose-invalid-recipient');

  await pressButton(page, 'Back');
  await waitForText(page, 'Discard this text?');
  await captureState(page, 'compose-discard-confirmation');
}

module.exports = { showCompose };
