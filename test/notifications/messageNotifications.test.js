import { unpackEnvelopes } from '../../src/protocol/packing';
import { ENVELOPES_PER_TRANSACTION } from '../../src/relay/envelopeReader';
import { MINUTE_MS } from '../../src/utils/durations';
import {
  advanceTime,
  createTestDevice,
  linkDevices,
  listEnvelopes,
  waitForLinkStatus,
  waitForMessage,
  waitForMessageCount,
  waitUntil,
} from '../support';
import {
  CODE_TEXT,
  CONTACT,
  createBackgroundPair,
  OTHER_ADDRESS,
} from './notifierSupport';

const listActionIds = notification => notification.actions.map(({ id }) => id);

describe('content', () => {
  test('shows the contact name and the body', async () => {
    const pair = await createBackgroundPair();

    const notification = await pair.relayAndNotify({ body: 'Landed' });

    expect(notification).toMatchObject({
      title: CONTACT.name,
      body: 'Landed',
      isSilent: false,
    });
  });

  test('groups a conversation into one notification, newest first', async () => {
    const pair = await createBackgroundPair();

    await pair.relaySms({ body: 'First' });
    await pair.relaySms({ address: OTHER_ADDRESS, body: 'Other' });
    await pair.relaySms({ body: 'Second' });

    expect(await pair.listSettledNotifications()).toMatchObject([
      { body: 'Other' },
      { body: 'Second\nFirst' },
    ]);
  });

  test('keeps the code when a message without one follows', async () => {
    const pair = await createBackgroundPair();

    await pair.relaySms({ body: CODE_TEXT });
    await pair.relaySms({ body: 'Never share it' });

    expect(await pair.listSettledNotifications()).toMatchObject([
      { code: '482913' },
    ]);
  });

  test('drops the code when a message with another number follows', async () => {
    const pair = await createBackgroundPair();

    await pair.relaySms({ body: CODE_TEXT });
    await pair.relaySms({ body: 'Your code is K4821Z' });

    expect(await pair.listSettledNotifications()).toMatchObject([
      { code: null },
    ]);
  });

  test('holds no name, address or body when previews are off', async () => {
    const pair = await createBackgroundPair();
    await pair.receiverDevice.runtime.updateSettings({
      isPreviewEnabled: false,
    });

    const notification = await pair.relayAndNotify({ body: CODE_TEXT });

    expect(notification).toMatchObject({
      title: '1 new text',
      actions: [],
      code: null,
    });
    expect(JSON.stringify(notification)).not.toMatch(
      /Maya|2025550142|Your code/,
    );
  });

  test('offers no Reply to a sender id', async () => {
    const pair = await createBackgroundPair();

    const notification = await pair.relayAndNotify({
      address: 'MyBank',
      body: CODE_TEXT,
    });

    expect(listActionIds(notification)).toEqual(['copy_code', 'mark_read']);
  });

  test('offers no Reply while the app lock is enabled', async () => {
    const pair = await createBackgroundPair();
    await pair.receiverDevice.runtime.updateSettings({
      isAppLockEnabled: true,
    });

    const notification = await pair.relayAndNotify();

    expect(listActionIds(notification)).toEqual(['mark_read']);
  });
});

describe('suppression', () => {
  test('shows nothing for a muted conversation', async () => {
    const pair = await createBackgroundPair();
    const { tag } = await pair.relayAndNotify();
    await pair.notifications.dismissNotification(tag);
    await pair.receiver.messages.updateConversation(CONTACT.address, {
      isMuted: true,
    });

    await pair.relaySms();

    expect(await pair.listSettledNotifications()).toEqual([]);
  });

  test('shows nothing for the conversation in view', async () => {
    const pair = await createBackgroundPair({ isVisible: true });
    pair.getNotifier().setVisibleConversation(CONTACT.address);

    await pair.relaySms();

    expect(await pair.listSettledNotifications()).toEqual([]);
  });

  test('notifies for the open conversation once the app is hidden', async () => {
    const pair = await createBackgroundPair({ isVisible: true });
    pair.getNotifier().setVisibleConversation(CONTACT.address);
    pair.receiverDevice.fakes.visibility.setVisible(false);

    await pair.relaySms();

    expect(await pair.listSettledNotifications()).toHaveLength(1);
  });
});

describe('backlog', () => {
  async function relayBacklog(
    { channelId, fakeSms, receiver, receiverDevice },
    messageCount,
  ) {
    receiverDevice.fakes.network.setOnline(false);
    for (let index = 0; index < messageCount; index += 1) {
      const address = index % 2 === 0 ? CONTACT.address : OTHER_ADDRESS;
      fakeSms.receiveSms({ address, body: `Message ${index}` });
    }
    await waitUntil(async () => {
      const documents = await listEnvelopes(channelId, 'sms_in');
      return documents.flatMap(unpackEnvelopes).length === messageCount;
    });
    receiverDevice.fakes.network.setOnline(true);
    await waitForMessageCount(receiver, messageCount);
  }

  test('shows one summary and alerts once', async () => {
    const pair = await createBackgroundPair();

    // The last batch has one message.
    const messageCount = ENVELOPES_PER_TRANSACTION + 1;

    await relayBacklog(pair, messageCount);

    expect(await pair.listSettledNotifications()).toMatchObject([
      { title: `${messageCount} new texts`, body: 'From Maya Chen and others' },
    ]);
    const { history } = pair.notifications.store.getState();
    expect(history.filter(({ isSilent }) => !isSilent)).toHaveLength(1);
  });

  test('keeps a later message out of the summary', async () => {
    const pair = await createBackgroundPair();
    await relayBacklog(pair, 6);
    await pair.waitForNotification({ kind: 'summary' });
    await advanceTime(MINUTE_MS);

    const notification = await pair.relayAndNotify({ body: CODE_TEXT });

    expect(notification).toMatchObject({ body: CODE_TEXT, isSilent: false });
  });
});

describe('dismissal', () => {
  test('dismisses only the conversation that is read', async () => {
    const pair = await createBackgroundPair();
    await pair.relayAndNotify();
    await pair.relaySms({ address: OTHER_ADDRESS, body: 'Other' });

    await pair.receiver.markRead(CONTACT.address);

    expect(await pair.listSettledNotifications()).toMatchObject([
      { body: 'Other' },
    ]);
  });

  test('dismisses a conversation that another receiver has read', async () => {
    const pair = await createBackgroundPair();
    const otherDevice = await createTestDevice({ platform: 'web' });
    await linkDevices(pair.sharerDevice, otherDevice);
    await pair.relayAndNotify();
    await waitForMessageCount(otherDevice.receiver, 1);

    await otherDevice.receiver.markRead(CONTACT.address);

    await waitForMessage(pair.receiver, { read: true });
    expect(await pair.listSettledNotifications()).toEqual([]);
  });

  test('dismisses a deleted conversation', async () => {
    const pair = await createBackgroundPair();
    await pair.relayAndNotify();

    await pair.receiver.messages.deleteConversation(CONTACT.address);

    expect(await pair.listSettledNotifications()).toEqual([]);
  });

  test.each([{ isPreviewEnabled: false }, { isAppLockEnabled: true }])(
    'dismisses a notification that predates the setting %j',
    async changes => {
      const pair = await createBackgroundPair();
      await pair.relayAndNotify();

      await pair.receiverDevice.runtime.updateSettings(changes);

      expect(await pair.listSettledNotifications()).toEqual([]);
    },
  );

  test('replaces all notifications with an alert when the sharer unlinks', async () => {
    const pair = await createBackgroundPair();
    await pair.relayAndNotify();

    await pair.sharer.unlinkDevice(pair.channelId);

    await waitForLinkStatus(pair.receiver, 'none');
    expect(await pair.listSettledNotifications()).toMatchObject([
      { title: 'This device was unlinked' },
    ]);
  });

  test('shows no alert when the receiver unlinks', async () => {
    const pair = await createBackgroundPair();
    await pair.relayAndNotify();

    await pair.receiver.unlinkDevice();

    expect(await pair.listSettledNotifications()).toEqual([]);
  });
});
