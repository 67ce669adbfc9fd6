const { getDeviceUrl } = require('../../browser/support/devices');
const { AMINA, getRow } = require('../../browser/support/messaging');
const {
  closeDialog,
  openLinkedPair,
  pressButton,
  waitForText,
} = require('../support/actions');
const { addSampleHistory } = require('../support/history');
const { PHONE_VARIANTS, WIDE_VARIANTS } = require('../support/variants');

const BOTH_LAYOUTS = { variants: [...PHONE_VARIANTS, ...WIDE_VARIANTS] };

async function showBrowser({ openDevice, captureState }) {
  const pair = await openLinkedPair(openDevice, 'receiver');
  const page = pair.receiverPage;
  await page.evaluate(() =>
    window.devDevice.runtime.updateSettings({
      isNotificationPromptDismissed: true,
    }),
  );
  await addSampleHistory(pair);
  await captureState(page, 'browser-inbox', BOTH_LAYOUTS);

  for (const [stateName, buttonName] of [
    ['browser-compose', 'New message'],
    ['browser-search', 'Search'],
    ['browser-sim-phone', /Show SIM phone status/],
    ['browser-settings', 'Settings'],
  ]) {
    await pressButton(page, buttonName);
    await captureState(page, stateName, { variants: WIDE_VARIANTS });
    await pressButton(page, 'Back');
  }

  await getRow(page, AMINA.name).click();
  await waitForText(page, 'Boarding now');
  await captureState(page, 'browser-conversation', BOTH_LAYOUTS);

  // The menu is placed when it opens, so each variant opens it again.
  await captureState(page, 'browser-menu', {
    variants: WIDE_VARIANTS,
    async prepareVariant() {
      await closeDialog(page);
      await pressButton(page, new RegExp(AMINA.name));
      await page.getByRole('dialog').waitFor();
    },
  });

  await page.goto(getDeviceUrl('receiver', '/conversation/unknown'));
  await waitForText(page, 'This conversation is gone');
  await captureState(page, 'conversation-missing');
}

module.exports = { showBrowser };
