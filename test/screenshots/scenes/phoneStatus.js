const { expect } = require('@playwright/test');
const { HOUR_MS, SECOND_MS } = require('../../../src/utils/durations');
const { callFake, runCommand } = require('../../browser/support/devices');
const { AMINA, getBubble, getRow } = require('../../browser/support/messaging');
const {
  openLinkedPair,
  pressButton,
  setStoreState,
  waitForText,
} = require('../support/actions');
const { addSampleHistory } = require('../support/history');
const { MAIN_SCREEN } = require('../support/variants');

const CONNECTION_TEST_TIMEOUT_MS = 10_000;

async function captureComposer(page, captureState, stateName) {
  await getRow(page, AMINA.name).click();
  await getBubble(page, 'Boarding now').waitFor();
  await captureState(page, stateName);
  await pressButton(page, 'Back');
}

function setPhoneState(page, phoneChanges) {
  return page.evaluate(changes => {
    const { store } = window.devDevice.runtime.store.getState().receiver;
    store.setState(({ phone }) => ({ phone: { ...phone, ...changes } }));
  }, phoneChanges);
}

/** Repeats, because a snapshot from the relay resets `isSyncing`. */
function showSyncProgress(page) {
  return expect(async () => {
    await setPhoneState(page, { isSyncing: true });
    await page
      .getByRole('progressbar', { includeHidden: true })
      .waitFor({ timeout: 2 * SECOND_MS });
  }).toPass();
}

async function showPhoneSettings({ openDevice, captureState }) {
  const pair = await openLinkedPair(openDevice, 'iphone');
  const { sharerPage, receiverPage: page } = pair;
  await addSampleHistory(pair);

  await captureState(page, 'inbox-syncing', {
    prepareVariant: () => showSyncProgress(page),
  });
  await setPhoneState(page, { isSyncing: false });

  const battery = { percent: 9, isCharging: false };
  await callFake(sharerPage, 'device', 'setBattery', battery);
  await runCommand(sharerPage, 'setSystemStatus', { isBatteryOptimized: true });
  await waitForText(page, 'battery is at 9%');
  await captureState(page, 'inbox-low-battery');

  await callFake(sharerPage, 'sms', 'removeSim', 1);
  await callFake(sharerPage, 'sms', 'removeSim', 2);
  await waitForText(page, 'No SIM card');
  await captureState(page, 'inbox-no-sim');

  await runCommand(sharerPage, 'setPermission', 'receiveSms', 'denied');
  await waitForText(page, "New texts can't reach you");
  await captureState(page, 'inbox-permission-revoked');

  await callFake(sharerPage, 'sms', 'setPausedFromNotification', true);
  await waitForText(page, 'Sharing is paused');
  await captureState(page, 'inbox-paused');
  await captureComposer(page, captureState, 'composer-paused');

  await pressButton(page, 'Details');
  await captureState(page, 'sim-phone-issues');
}

async function showReachability({ openDevice, captureState }) {
  const pair = await openLinkedPair(openDevice, 'iphone');
  const { sharerPage, receiverPage: page } = pair;
  await addSampleHistory(pair);

  await pressButton(page, /Show SIM phone status/);
  await pressButton(page, 'Test connection');
  await waitForText(page, 'answered in');
  await captureState(page, 'sim-phone', MAIN_SCREEN);

  await sharerPage.close();
  await pressButton(page, 'Test connection');
  await waitForText(page, 'Waiting for your SIM phone');
  await callFake(page, 'clock', 'advanceTime', CONNECTION_TEST_TIMEOUT_MS);
  await waitForText(page, 'No answer');
  await captureState(page, 'sim-phone-offline');

  await pressButton(page, 'Back');
  await captureState(page, 'inbox-phone-offline');
  await captureComposer(page, captureState, 'composer-phone-offline');

  await callFake(page, 'network', 'setOnline', false);
  await waitForText(page, 'This device is offline');
  await captureState(page, 'inbox-device-offline');

  // The network stays off, so that the server's time can't correct the clock.
  await callFake(page, 'clock', 'advanceTime', 3 * HOUR_MS);
  await setStoreState(page, 'runtime', { isOffline: false });
  await callFake(page, 'clock', 'advanceTime', CONNECTION_TEST_TIMEOUT_MS);
  await setPhoneState(page, { reachability: 'offline' });
  await waitForText(page, 'last seen 3 hours ago');
  await captureState(page, 'inbox-phone-silent');
}

module.exports = { showPhoneSettings, showReachability };
