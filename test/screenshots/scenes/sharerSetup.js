const { MINUTE_MS } = require('../../../src/utils/durations');
const { callFake, runCommand } = require('../../browser/support/devices');
const {
  PERMISSION_BUTTON_NAMES,
} = require('../../support/permissionButtonNames');
const {
  closeDialog,
  pressButton,
  setStoreState,
  waitForText,
} = require('../support/actions');
const { MAIN_SCREEN } = require('../support/variants');

const CODE_HEADING = 'Scan this with your other device';

const LINK_ERROR_REASONS = [
  'cancelled',
  'expired',
  'link_limit',
  'no_network',
  'rate_limited',
  'wrong_role',
];

async function startSharing(page) {
  await pressButton(page, /Share this phone's SMS/);
  for (const name of PERMISSION_BUTTON_NAMES) {
    await pressButton(page, name);
  }
}

async function showRoleChoice({ openDevice, captureState }) {
  const page = await openDevice('sharer');
  await waitForText(page, 'Receive SMS here');
  await captureState(page, 'role-choice', MAIN_SCREEN);
  await pressButton(page, /Change language/);
  await captureState(page, 'role-choice-language');
  await closeDialog(page);
  await pressButton(page, 'Privacy');
  await captureState(page, 'about');
  await page
    .getByRole('link', { name: 'Privacy policy' })
    .scrollIntoViewIfNeeded();
  await captureState(page, 'about-end');
}

async function showPermissions({ openDevice, captureState }) {
  const page = await openDevice('sharer');
  await callFake(page, 'permissions', 'setAnswer', 'phoneState', 'denied');
  await pressButton(page, /Share this phone's SMS/);
  await pressButton(page, 'Allow receiving SMS');
  await pressButton(page, 'Allow sending SMS');
  await waitForText(page, 'Step 3 of 5');
  await captureState(page, 'permissions', MAIN_SCREEN);
  await pressButton(page, 'Allow Phone permission');
  await waitForText(page, 'Continue without replies');
  await captureState(page, 'permissions-phone-denied');

  for (const status of ['denied', 'blocked', 'restricted']) {
    await pressButton(page, 'Back');
    await callFake(page, 'permissions', 'setStatus', 'receiveSms', status);
    await pressButton(page, /Share this phone's SMS/);
    await waitForText(page, 'Sharing needs SMS permission');
    await captureState(page, `permissions-sms-${status}`);
  }
}

async function showLinkCode({ openDevice, captureState }) {
  const page = await openDevice('sharer');
  await callFake(page, 'screenLock', 'setAnswer', false);
  await startSharing(page);
  await waitForText(page, 'Unlock to show the code');
  await captureState(page, 'code-locked');

  await callFake(page, 'screenLock', 'setAnswer', true);
  await pressButton(page, 'Unlock');
  await waitForText(page, CODE_HEADING);
  await captureState(page, 'code', MAIN_SCREEN);
  await runCommand(page, 'setSystemStatus', { isAutomaticTimeEnabled: false });
  await captureState(page, 'code-automatic-time-off');
  await runCommand(page, 'setSystemStatus', { isAutomaticTimeEnabled: true });

  await callFake(page, 'clock', 'advanceTime', 10 * MINUTE_MS);
  await waitForText(page, 'Code expired');
  await captureState(page, 'code-countdown-ended');

  await setStoreState(page, 'sharer', { linking: { step: 'creating' } });
  await captureState(page, 'code-creating');
  for (const errorReason of LINK_ERROR_REASONS) {
    await setStoreState(page, 'sharer', {
      linking: { step: 'failed', errorReason },
    });
    await captureState(page, `code-failed-${errorReason}`);
  }
}

async function showCheckNumber({ openDevice, captureState }) {
  const sharerPage = await openDevice('sharer');
  const receiverPage = await openDevice('iphone');
  await startSharing(sharerPage);
  await waitForText(sharerPage, CODE_HEADING);
  const { fullCode } = await sharerPage.evaluate(
    () =>
      window.devDevice.runtime.store.getState().sharer.store.getState().linking,
  );
  await runCommand(receiverPage, 'enterLinkCode', fullCode);
  await waitForText(sharerPage, 'Yes, link it');
  await captureState(sharerPage, 'check-number-sharer', MAIN_SCREEN);
  await captureState(receiverPage, 'check-number-receiver');

  await pressButton(sharerPage, 'No, the numbers differ');
  await waitForText(sharerPage, 'Nothing was linked');
  await captureState(sharerPage, 'check-number-mismatch');
  await waitForText(receiverPage, 'Linking was cancelled');
  await captureState(receiverPage, 'scan-cancelled');
}

module.exports = {
  showCheckNumber,
  showLinkCode,
  showPermissions,
  showRoleChoice,
};
