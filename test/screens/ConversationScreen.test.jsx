import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { isolateText } from '../../src/i18n/bidi';
import { DAY_MS } from '../../src/utils/durations';
import { advanceTime, waitForMessageCount, waitUntil } from '../support';
import { pressButton } from '../support/renderApp';
import {
  AMINA,
  chooseAction,
  openRow,
  receiveSms,
  renderConversation,
  renderInbox,
  sendBody,
} from './messagingSupport';
import { reopenApp } from './systemEvents';

async function getUnreadCount({ receiver }) {
  return (await receiver.messages.loadConversation(AMINA.address)).unreadCount;
}

async function renderReadConversation() {
  const pair = await renderConversation();
  await waitUntil(async () => (await getUnreadCount(pair)) === 0);
  return pair;
}

describe('reading', () => {
  test('marks a message read when it arrives in view', async () => {
    const pair = await renderReadConversation();

    await receiveSms(pair, { body: 'Second' });

    await waitFor(async () => expect(await getUnreadCount(pair)).toBe(0));
  });

  test('marks nothing read while the app is in the background', async () => {
    const pair = await renderReadConversation();
    pair.receiverDevice.fakes.visibility.setVisible(false);

    await receiveSms(pair, { body: 'Second' });
    await screen.findByText('Second');

    expect(await getUnreadCount(pair)).toBe(1);
  });

  test('marks nothing read while the app is locked', async () => {
    const pair = await renderReadConversation();
    const { runtime, fakes } = pair.receiverDevice;
    await runtime.updateSettings({ isAppLockEnabled: true });
    await waitUntil(fakes.screenLock.isAppSwitcherHidden);
    fakes.screenLock.setAnswer(false);
    reopenApp(pair.receiverDevice);
    await screen.findByText('Textferry is locked');

    await receiveSms(pair, { body: 'Second' });
    await screen.findAllByText('Second', { includeHiddenElements: true });

    expect(await getUnreadCount(pair)).toBe(1);
  });

  test('tells the notifier which conversation is in view', async () => {
    const { receiver, receiverDevice } = await renderReadConversation();

    expect(await receiverDevice.fakes.notifications.listVisibleKeys()).toEqual([
      receiver.messages.getConversationKey(AMINA.address),
    ]);
  });

  test('returns to the Inbox after "Mark as unread"', async () => {
    await renderReadConversation();

    await pressButton(screen, 'Options for Amina Khan');
    await pressButton(screen, 'Mark as unread');

    expect(await screen.findByLabelText('Marked as unread')).toBeOnTheScreen();
  });

  test('removes the unread divider after a reply', async () => {
    await renderConversation();
    await screen.findByText('Unread');

    await sendBody('Hi');

    await screen.findByLabelText('Delivered');
    expect(screen.queryByText('Unread')).not.toBeOnTheScreen();
  });

  test('separates the days', async () => {
    const pair = await renderConversation();
    await advanceTime(2 * DAY_MS);

    await receiveSms(pair, { body: 'Second' });
    await screen.findByText('Second');

    expect(
      screen.getAllByRole('heading', { name: /^(Today|\w{3} \d.*)$/ }),
    ).toHaveLength(2);
  });

  test('opens an https link', async () => {
    await renderConversation({ sms: { body: 'See https://example.com/a.' } });

    fireEvent.press(await screen.findByRole('link'));

    expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/a');
  });

  test('opens the message menu on a long press of a link', async () => {
    await renderConversation({ sms: { body: 'https://example.com' } });

    act((await screen.findByRole('link')).props.onLongPress);

    expect(await screen.findByText('Select text')).toBeOnTheScreen();
  });

  test('gives a body its own direction', async () => {
    await renderConversation({ sms: { body: 'مرحبا' } });

    expect(await screen.findByText('مرحبا')).toHaveStyle({
      writingDirection: 'rtl',
    });
  });

  test('explains why a lettered sender has no composer', async () => {
    await renderConversation({ sms: { address: 'NorthBank' } });

    expect(screen.getByText(/can't reply to this sender/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Text message')).toBeNull();
  });

  test('says when the conversation no longer exists', async () => {
    const { receiver } = await renderReadConversation();

    await receiver.messages.clearMessages();

    expect(
      await screen.findByText('This conversation is gone'),
    ).toBeOnTheScreen();
  });
});

describe('a long conversation', () => {
  const MESSAGE_COUNT = 120;

  async function renderLongConversation() {
    const { fakeSms, receiver } = await renderInbox();
    for (let number = 1; number <= MESSAGE_COUNT; number += 1) {
      fakeSms.receiveSms({ address: AMINA.address, body: `Note ${number}` });
    }
    await waitForMessageCount(receiver, MESSAGE_COUNT);
    await openRow(AMINA.name);
  }

  test('opens at the divider above the first unread message', async () => {
    await renderLongConversation();

    expect(await screen.findByText('Unread')).toBeOnTheScreen();
    expect(screen.getByText('Note 1')).toBeOnTheScreen();
  });

  test('jumps to the newest message', async () => {
    await renderLongConversation();

    await pressButton(screen, 'Jump to the newest text');

    expect(await screen.findByText(`Note ${MESSAGE_COUNT}`)).toBeOnTheScreen();
  });
});

describe('message actions', () => {
  async function renderWithAction(actionName) {
    const pair = await renderConversation({
      receiverOptions: { platform: 'android' },
    });
    await chooseAction(await screen.findByText('Hello'), actionName);
    return pair;
  }

  test('copies the text', async () => {
    const { receiverDevice } = await renderWithAction('Copy text');

    await screen.findByText('Copied');
    expect(receiverDevice.fakes.clipboard.getText()).toBe('Hello');
  });

  test('offers the text for selection', async () => {
    await renderWithAction('Select text');

    await screen.findByRole('heading', { name: 'Select text' });
    expect(screen.getAllByText('Hello').at(-1)).toHaveProp('selectable', true);
  });

  test('shows the SIM and its carrier in the details', async () => {
    await renderWithAction('Details');

    expect(
      await screen.findByText(`SIM 1 · ${isolateText('Northstar')}`),
    ).toBeOnTheScreen();
  });

  test('restores a deleted message with Undo', async () => {
    await renderWithAction('Delete');
    await screen.findByText('This conversation is gone');

    await pressButton(screen, 'Undo');

    expect(await screen.findByText('Hello')).toBeOnTheScreen();
  });
});

test('does not offer to delete a queued reply', async () => {
  const { sharerDevice } = await renderConversation();
  await sharerDevice.killProcess();
  await sendBody('Hi');

  fireEvent(await screen.findByText('Hi'), 'longPress');

  await screen.findByText('Select text');
  expect(screen.queryByText('Delete')).toBeNull();
});
