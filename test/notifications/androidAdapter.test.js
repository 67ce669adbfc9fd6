import { waitUntil } from '../support';
import { emitResponse, system } from './nativeModuleMocks';
import { CODE_TEXT } from './notifierSupport';
import { createPhonePair } from './phoneSupport';

test('posts to a channel of high importance', async () => {
  const pair = await createPhonePair();

  const { request } = await pair.postNotification();

  expect(system.channels.get(request.trigger.channelId)).toEqual({
    name: 'New texts',
    importance: require('expo-notifications').AndroidImportance.HIGH,
  });
});

test('Copy code copies without opening the app', async () => {
  const pair = await createPhonePair();
  const notification = await pair.postNotification({ body: CODE_TEXT });

  emitResponse(notification, 'copy_code');

  expect(await waitUntil(pair.receiverDevice.fakes.clipboard.getText)).toBe(
    '482913',
  );
  expect(pair.getNotifier().store.getState().openRequest).toBeNull();
});

test('does not list the notification of the foreground service', async () => {
  const pair = await createPhonePair();

  system.notifications.set('service', {
    request: { identifier: 'service', content: { title: 'Connected' } },
  });

  expect(await pair.notifications.listNotifications()).toEqual([]);
});

test('registers no Expo task', async () => {
  const pair = await createPhonePair();

  await pair.push.register();

  expect(system.tasks.size).toBe(0);
});
