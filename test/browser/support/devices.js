const { WEB_PORT } = require('../../../dev/emulatorConfig');

const PHONE_VIEWPORT = { width: 390, height: 844 };

/** `deviceId` is one of the ids in dev/devices.js. */
function getDeviceUrl(deviceId, pathname = '/') {
  return `http://${deviceId}.localhost:${WEB_PORT}${pathname}`;
}

/** Opens a device in a new tab of `context` and waits for its runtime to start. */
async function openDevicePage(context, deviceId) {
  const page = await context.newPage();
  await page.goto(getDeviceUrl(deviceId));
  await page.evaluate(() => window.devDevice.runtime.start());
  return page;
}

/** Runs one of dev/browserDevice/commands.js in a device's page or frame. */
function runCommand(page, commandName, ...args) {
  return page.evaluate(
    command => window.devDevice.commands[command.commandName](...command.args),
    { commandName, args },
  );
}

/** For example `callFake(sharerPage, 'sms', 'setResultMode', 'no_service')`. */
function callFake(page, fakeName, memberName, ...args) {
  return runCommand(page, 'callFake', fakeName, memberName, ...args);
}

/** `sms` is `{ address, body, simSlot }`. */
function receiveSms(sharerPage, sms) {
  return callFake(sharerPage, 'sms', 'receiveSms', sms);
}

/** Runs the whole handshake without the screens. */
async function linkPages(sharerPage, receiverPage) {
  const { fullCode } = await runCommand(sharerPage, 'showLinkCode');
  await runCommand(receiverPage, 'enterLinkCode', fullCode);
  await runCommand(sharerPage, 'confirmLink');
  await runCommand(receiverPage, 'waitForLink');
}

module.exports = {
  callFake,
  getDeviceUrl,
  linkPages,
  openDevicePage,
  PHONE_VIEWPORT,
  receiveSms,
  runCommand,
};
