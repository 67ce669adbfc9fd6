const { callFake } = require('../../browser/support/devices');
const {
  closeDialog,
  openLinkedPair,
  pressButton,
  setStoreState,
  waitForText,
} = require('../support/actions');
const { MAIN_SCREEN } = require('../support/variants');

/** Playwright keeps every page visible, so the page's own state is replaced. */
function hidePage(page) {
  return page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
}

async function showSettings({ openDevice, captureState }) {
  const { receiverPage: page } = await openLinkedPair(openDevice, 'iphone');
  await pressButton(page, 'Settings');
  await captureState(page, 'settings', MAIN_SCREEN);
  await setStoreState(page, 'notifier', { permissionStatus: 'blocked' });
  await captureState(page, 'settings-notifications-blocked');

  await pressButton(page, /Device name/);
  await page.getByRole('textbox').fill(' ');
  await pressButton(page, 'Save');
  await captureState(page, 'settings-device-name');
  await pressButton(page, 'Cancel');

  await pressButton(page, /Clear local messages/);
  await captureState(page, 'settings-clear-confirmation');
  await closeDialog(page);
  await pressButton(page, /Unlink this device/);
  await captureState(page, 'settings-unlink-confirmation');
  await closeDialog(page);

  await page.getByRole('switch', { name: 'App lock' }).click();
  await page.getByRole('switch', { name: 'App lock', checked: true }).waitFor();
  await hidePage(page);
  await waitForText(page, 'Textferry is locked');
  await captureState(page, 'app-locked');
}

async function showBatterySaving({ openDevice, captureState }) {
  const { receiverPage: page } = await openLinkedPair(openDevice, 'android');
  await callFake(page, 'sms', 'setSystemStatus', { isBatteryOptimized: true });
  await pressButton(page, 'Settings');
  await waitForText(page, 'Battery saving may delay texts');
  await captureState(page, 'settings-battery-saving');
}

module.exports = { showBatterySaving, showSettings };
