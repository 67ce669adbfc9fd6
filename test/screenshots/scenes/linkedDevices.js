const { DAY_MS, HOUR_MS } = require('../../../src/utils/durations');
const { callFake, runCommand } = require('../../browser/support/devices');
const {
  openLinkedPair,
  pressButton,
  setStoreState,
  waitForText,
} = require('../support/actions');
const { MAIN_SCREEN } = require('../support/variants');

const SAMPLE_DEVICES = [
  { name: 'Chrome on Mac', platform: 'web' },
  { name: 'Travel iPhone', platform: 'ios' },
  { name: 'Galaxy S24+', platform: 'android', isBroken: true },
  { name: 'Firefox on the shared laptop at the office', platform: 'web' },
  { name: 'هاتف العمل', platform: 'android' },
];

function createLinkedDevice(fields, index) {
  return {
    channelId: `channel-${index}`,
    linkedAt: Date.now() - (30 - index) * DAY_MS,
    lastSeenAt: Date.now() - index * 3 * HOUR_MS,
    ...fields,
  };
}

async function showLinkedDevices({ openDevice, captureState }) {
  const { sharerPage, receiverPage } = await openLinkedPair(
    openDevice,
    'iphone',
  );
  await waitForText(sharerPage, 'Sharing with 1 device');
  await captureState(sharerPage, 'devices', MAIN_SCREEN);

  await pressButton(sharerPage, 'Settings');
  await captureState(sharerPage, 'settings-sharer');
  await pressButton(sharerPage, 'Back');

  await runCommand(sharerPage, 'setSystemStatus', { isBatteryOptimized: true });
  await pressButton(sharerPage, /Keep this phone ready/);
  await captureState(sharerPage, 'keep-ready', MAIN_SCREEN);
  await pressButton(sharerPage, 'Back');

  await pressButton(sharerPage, /^Unlink/);
  await captureState(sharerPage, 'devices-unlink-confirmation');
  await pressButton(sharerPage, 'Unlink');
  await waitForText(receiverPage, 'This device was unlinked');
  await captureState(receiverPage, 'scan-unlinked');
  await sharerPage.getByText('was unlinked').waitFor({ state: 'hidden' });
  await captureState(sharerPage, 'devices-empty');

  await setStoreState(sharerPage, 'sharer', {
    devices: SAMPLE_DEVICES.map(createLinkedDevice),
  });
  await captureState(sharerPage, 'devices-five');
}

async function showSharerProblems({ openDevice, captureState }) {
  const pair = await openLinkedPair(openDevice, 'iphone');
  const page = pair.sharerPage;
  await callFake(page, 'sms', 'setResultMode', 'no_service');
  await pair.receiverPage.evaluate(() => {
    const { receiver } = window.devDevice.runtime.store.getState();
    return receiver.sendReply({
      address: '+923005550142',
      body: 'Hi',
      simSlot: 1,
    });
  });
  await runCommand(page, 'setSystemStatus', { isBatteryOptimized: true });
  await waitForText(page, 'No mobile signal');
  await captureState(page, 'devices-failed-reply');
  await pressButton(page, 'Dismiss');
  await runCommand(page, 'setSystemStatus', { isBatteryOptimized: false });

  await runCommand(page, 'setPermission', 'receiveSms', 'denied');
  await captureState(page, 'devices-permission-revoked');
  await runCommand(page, 'setPermission', 'receiveSms', 'granted');

  await callFake(page, 'network', 'setOnline', false);
  await waitForText(page, 'No network');
  await captureState(page, 'devices-offline');
  await callFake(page, 'network', 'setOnline', true);

  await page.getByRole('switch').click();
  await waitForText(page, 'Sharing is paused');
  await captureState(page, 'devices-paused');

  await callFake(page, 'network', 'setOnline', false);
  await pressButton(page, /^Unlink/);
  await pressButton(page, 'Unlink');
  await waitForText(page, 'keeps its old texts');
  await page.getByText('was unlinked').waitFor({ state: 'hidden' });
  await captureState(page, 'devices-unlink-pending');
}

module.exports = { showLinkedDevices, showSharerProblems };
