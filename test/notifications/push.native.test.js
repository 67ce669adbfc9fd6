import { Platform } from 'react-native';
import { createFakePush } from '../../dev/fakes/fakePush';
import { AppError } from '../../src/utils/AppError';
import { listBodies, listDocuments, readChannel, waitUntil } from '../support';
import { CONTACT, createBackgroundPair } from './notifierSupport';

function createPair(options) {
  return createBackgroundPair({ platform: Platform.OS, ...options });
}

/** Delivers a push before the runtime has started, as a cold start does. */
async function coldStartWithPush({ receiverDevice, push }) {
  await receiverDevice.restartProcess({ isStarted: false });
  await Promise.all([push.send(), receiverDevice.runtime.start()]);
}

describe('wake', () => {
  test('stores and announces a message on a cold start', async () => {
    const pair = await createPair();
    await pair.receiverDevice.killProcess();
    await pair.uploadSms({ body: 'Landed' });

    await coldStartWithPush(pair);

    expect(pair.notifications.store.getState().history).toMatchObject([
      { title: CONTACT.name, body: 'Landed' },
    ]);
    expect(await listBodies(pair.receiverDevice.receiver)).toEqual(['Landed']);
  });

  test('announces an unlink on a cold start', async () => {
    const pair = await createPair();
    await pair.receiverDevice.killProcess();
    await pair.sharer.unlinkDevice(pair.channelId);
    await waitUntil(
      async () => (await readChannel(pair.channelId)).state === 'unlinked',
    );

    await coldStartWithPush(pair);

    expect(pair.notifications.store.getState().history).toMatchObject([
      { title: 'This device was unlinked', isSilent: false },
    ]);
  });

  test('shows a generic notification when the sync fails', async () => {
    const { receiver, push, notifications } = await createPair();
    jest
      .spyOn(receiver, 'syncMessages')
      .mockRejectedValue(new AppError('no_network', 'sync timed out'));

    await push.send();

    expect(await notifications.listNotifications()).toMatchObject([
      { title: 'You may have a new text', isSilent: false },
    ]);
  });

  test('repeats a notification silently when its push arrives later', async () => {
    const pair = await createPair();
    await pair.relayAndNotify({ body: 'Landed' });

    await pair.push.send();

    expect(pair.notifications.store.getState().history).toMatchObject([
      { body: 'Landed', isSilent: false },
      { body: 'Landed', isSilent: true },
    ]);
  });

  test('shows a silent notification for a push with nothing to announce', async () => {
    const { push, notifications } = await createPair();

    await push.send();

    expect(await notifications.listNotifications()).toMatchObject([
      { kind: 'generic', isSilent: true },
    ]);
  });

  test('dismisses the required notification while a conversation is in view', async () => {
    const pair = await createPair({ isVisible: true });
    pair.getNotifier().setVisibleConversation(CONTACT.address);
    await pair.relaySms();

    await pair.push.send();

    expect(pair.notifications.store.getState()).toMatchObject({
      history: [{ isSilent: true }],
      shown: [],
    });
  });

  test('replaces a generic notification with the next message', async () => {
    const pair = await createPair();
    await pair.push.send();

    await pair.relaySms();

    expect(await pair.listSettledNotifications()).toMatchObject([
      { kind: 'conversation' },
    ]);
  });
});

describe('registration', () => {
  function waitForPushToken({ channelId }) {
    return waitUntil(
      async () => (await listDocuments(channelId, 'pushTokens'))[0]?.token,
    );
  }

  test('uploads the token once linked', async () => {
    const pair = await createPair({
      fakes: { push: createFakePush({ token: 'token-1' }) },
    });

    expect(await waitForPushToken(pair)).toBe('token-1');
  });

  test('uploads the token that a granted permission makes available', async () => {
    const pair = await createPair({ permissionStatus: 'undetermined' });
    const { permissions } = pair.receiverDevice.fakes;
    jest
      .spyOn(pair.push, 'register')
      .mockImplementation(async () =>
        permissions.isGranted('notifications') ? 'token-1' : null,
      );

    await pair.getNotifier().requestPermission();

    expect(await waitForPushToken(pair)).toBe('token-1');
  });

  test('rereads the permission when the app becomes visible', async () => {
    const pair = await createPair();
    const { permissions, visibility } = pair.receiverDevice.fakes;
    const { store } = pair.getNotifier();
    permissions.setStatus('notifications', 'blocked');

    visibility.setVisible(true);

    await waitUntil(() => store.getState().permissionStatus !== 'granted');
    expect(store.getState().permissionStatus).toBe('blocked');
  });
});
