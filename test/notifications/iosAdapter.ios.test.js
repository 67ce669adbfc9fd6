import { emitResponse, runBackgroundTask, system } from './nativeModuleMocks';
import { CODE_TEXT, CONTACT } from './notifierSupport';
import { createPhonePair } from './phoneSupport';
import { waitUntil } from '../support';

test('register returns no token', async () => {
  const pair = await createPhonePair();

  expect(await pair.push.register()).toBeNull();
});

test('the background task announces a message before it finishes, on a cold start', async () => {
  const pair = await createPhonePair();
  await waitUntil(() => system.tasks.size > 0);
  await pair.killApp();
  await pair.uploadSms({ body: 'Landed' });
  const runtime = await pair.loadApp();

  await Promise.all([runBackgroundTask(), runtime.start()]);

  expect([...system.notifications.values()]).toMatchObject([
    { request: { content: { title: CONTACT.name, body: 'Landed' } } },
  ]);
});

test('the background task shows nothing without a new message', async () => {
  await createPhonePair();
  await waitUntil(() => system.tasks.size > 0);

  const result = await runBackgroundTask();

  expect(result).toBe(
    require('expo-background-task').BackgroundTaskResult.Success,
  );
  expect(system.notifications.size).toBe(0);
});

test('Copy code opens the app with the code', async () => {
  const pair = await createPhonePair();
  const notification = await pair.postNotification({ body: CODE_TEXT });

  emitResponse(notification, 'copy_code');

  expect(await pair.waitForOpenRequest()).toEqual({
    conversationId: CONTACT.address,
    codeToCopy: '482913',
  });
});
