import { AppRegistry } from 'react-native';
import { registerHeadlessTask } from '../../src/platform/headlessTask';
import {
  createLinkedPair,
  listBodies,
  waitForFinalStatus,
  waitForMessage,
  waitUntil,
} from '../support';
import { renderApp } from '../support/renderApp';

const SMS = { address: '+12025550143', body: 'Your code is 482913' };
const REPLY = { address: '+12025550143', body: 'Thanks', simSlot: 1 };

/** Returns a linked pair whose sharer has a new process that has not started yet. */
async function createPairWithClosedSharer() {
  const pair = await createLinkedPair();
  pair.sharerDevice.fakes.visibility.setVisible(false);
  await pair.sharerDevice.restartProcess({ isStarted: false });
  return pair;
}

/** Runs the registered task as the foreground service does, and returns its promise. */
function runHeadlessTask(device) {
  const registerTask = jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation();
  registerHeadlessTask(device.runtime);
  const [, getTask] = registerTask.mock.lastCall;
  return getTask()({});
}

function openApp(device) {
  device.fakes.visibility.setVisible(true);
  device.runtime.start();
  return renderApp(device);
}

test('relays a queued SMS with no screen mounted', async () => {
  const { sharerDevice, receiver, fakeSms } =
    await createPairWithClosedSharer();
  const messageId = fakeSms.receiveSms(SMS);

  runHeadlessTask(sharerDevice);

  expect(await waitForMessage(receiver, { id: messageId })).toMatchObject(SMS);
});

test('sends a reply with no screen mounted', async () => {
  const { sharerDevice, receiver, fakeSms } =
    await createPairWithClosedSharer();
  const reply = await receiver.sendReply(REPLY);

  runHeadlessTask(sharerDevice);

  await waitForFinalStatus(receiver, reply.id);
  expect(fakeSms.listRadioCalls()).toMatchObject([REPLY]);
});

test('stays active after its work is done', async () => {
  const { sharerDevice, receiver, fakeSms } =
    await createPairWithClosedSharer();
  const onSettled = jest.fn();

  runHeadlessTask(sharerDevice).finally(onSettled);
  await waitForMessage(receiver, { id: fakeSms.receiveSms(SMS) });

  expect(onSettled).not.toHaveBeenCalled();
});

test('restores the notification of the service', async () => {
  const { sharerDevice } = await createPairWithClosedSharer();
  const { foregroundService } = sharerDevice.fakes;
  await foregroundService.stopService();

  runHeadlessTask(sharerDevice);

  const notification = await waitUntil(foregroundService.getNotification);
  expect(notification.title).toBe('Sharing texts with 1 device');
});

test('sends nothing twice when the app is opened meanwhile', async () => {
  const { sharerDevice, receiver, fakeSms } =
    await createPairWithClosedSharer();
  const messageId = fakeSms.receiveSms(SMS);
  const reply = await receiver.sendReply(REPLY);

  runHeadlessTask(sharerDevice);
  await openApp(sharerDevice).findByText('Link another device');

  await waitForMessage(receiver, { id: messageId });
  await waitForFinalStatus(receiver, reply.id);
  expect(fakeSms.listRadioCalls()).toHaveLength(1);
  expect((await listBodies(receiver)).sort()).toEqual([REPLY.body, SMS.body]);
});

test('keeps relaying after the app is swiped away', async () => {
  const { sharerDevice, receiver, fakeSms } =
    await createPairWithClosedSharer();
  runHeadlessTask(sharerDevice);
  const app = openApp(sharerDevice);
  await app.findByText('Link another device');

  sharerDevice.fakes.visibility.setVisible(false);
  app.unmount();
  const messageId = fakeSms.receiveSms(SMS);

  expect(await waitForMessage(receiver, { id: messageId })).toMatchObject(SMS);
});
