import { Platform } from 'react-native';
import { listBodies, waitForMessage, waitUntil } from '../support';
import { emitResponse, system } from './nativeModuleMocks';
import { CODE_TEXT, CONTACT } from './notifierSupport';
import { createPhonePair } from './phoneSupport';

test('posts a notification with its three actions', async () => {
  const pair = await createPhonePair();

  const { request } = await pair.postNotification({ body: CODE_TEXT });

  const options = { opensAppToForeground: Platform.OS === 'ios' };
  expect(request.content).toMatchObject({
    title: CONTACT.name,
    body: CODE_TEXT,
    sound: true,
  });
  expect(
    system.categories.get(request.content.categoryIdentifier),
  ).toMatchObject([
    { buttonTitle: 'Copy code', options },
    {
      buttonTitle: 'Reply',
      textInput: { placeholder: 'Text message' },
      options,
    },
    { buttonTitle: 'Mark as read', options: { opensAppToForeground: false } },
  ]);
});

test('a tap on a cold start requests the conversation', async () => {
  const pair = await createPhonePair();
  const notification = await pair.postNotification();
  await pair.killApp();

  emitResponse(notification);
  await (await pair.loadApp()).start();

  expect(await pair.waitForOpenRequest()).toEqual({
    conversationId: CONTACT.address,
    codeToCopy: null,
  });
});

test('Mark as read reads the conversation and dismisses the notification', async () => {
  const pair = await createPhonePair();
  const notification = await pair.postNotification();

  emitResponse(notification, 'mark_read');

  await waitForMessage(pair.receiver, { read: true });
  expect(system.notifications.size).toBe(0);
});

describe('Reply', () => {
  test('sends the text from the SIM that received the message', async () => {
    const pair = await createPhonePair();
    const notification = await pair.postNotification({ simSlot: 2 });

    emitResponse(notification, 'reply', 'On my way');

    await waitForMessage(pair.receiver, { status: 'delivered' });
    expect(pair.fakeSms.listRadioCalls()).toMatchObject([
      { address: CONTACT.address, body: 'On my way', simSlot: 2 },
    ]);
  });

  test('sends once when the response is redelivered after a restart', async () => {
    const pair = await createPhonePair();
    const notification = await pair.postNotification();
    emitResponse(notification, 'reply', 'On my way');
    await waitForMessage(pair.receiver, { status: 'delivered' });
    await pair.killApp();

    emitResponse(notification, 'reply', 'On my way');
    const runtime = await pair.loadApp();
    const dismissSpy = jest.spyOn(
      pair.receiverDevice.fakes.notifications,
      'dismissNotification',
    );
    await runtime.start();

    // The notification is dismissed after its response has been handled.
    await waitUntil(() =>
      dismissSpy.mock.calls.flat().includes(notification.request.identifier),
    );
    expect(await listBodies(pair.receiverDevice.receiver)).toEqual([
      'Hello',
      'On my way',
    ]);
  });

  test('shows an alert when the radio fails', async () => {
    const pair = await createPhonePair();
    const notification = await pair.postNotification();
    pair.fakeSms.setResultMode('no_service');

    emitResponse(notification, 'reply', 'On my way');

    const alert = await pair.waitForNotification({ kind: 'alert' });
    expect(alert.title).toBe("Your text to Maya Chen wasn't sent");
  });

  test('keeps a rejected text as the draft', async () => {
    const pair = await createPhonePair();
    const notification = await pair.postNotification();
    const oversizedText = 'a'.repeat(1531);

    emitResponse(notification, 'reply', oversizedText);

    await pair.waitForNotification({
      body: expect.stringContaining('saved as a draft'),
    });
    const { draft } = await pair.receiver.messages.loadConversation(
      CONTACT.address,
    );
    expect(draft).toBe(oversizedText);
  });
});
