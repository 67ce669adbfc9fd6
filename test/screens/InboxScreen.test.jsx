import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import * as snippetModule from '../../src/components/ConversationSnippet';
import { MINUTE_MS } from '../../src/utils/durations';
import { advanceTime, waitUntil } from '../support';
import { pressButton } from '../support/renderApp';
import {
  AMINA,
  chooseAction,
  findRow,
  LUIS,
  openRow,
  receiveSms,
  renderInbox,
} from './messagingSupport';

async function renderInboxWithRow(sms) {
  const pair = await renderInbox();
  await receiveSms(pair, sms);
  return pair;
}

function sendReply({ receiver }, body) {
  return receiver.sendReply({ address: AMINA.address, body, simSlot: 1 });
}

describe('rows', () => {
  test('explains that only new messages will appear', async () => {
    await renderInbox();

    expect(
      screen.getByText('Messages that arrive from now on will appear here'),
    ).toBeOnTheScreen();
  });

  test('shows the name, newest snippet and unread count', async () => {
    const pair = await renderInboxWithRow();

    await receiveSms(pair, { body: 'Are you\nthere?' });

    const row = within(await findRow('Are you there?'));
    expect(row.getByText(AMINA.name)).toBeOnTheScreen();
    expect(row.getByLabelText('2 unread texts')).toBeOnTheScreen();
  });

  test('formats the number of a sender who is not a contact', async () => {
    await renderInboxWithRow({ address: '+12025550147' });

    expect(await findRow('(202) 555-0147')).toBeOnTheScreen();
  });

  test('copies a code without opening the conversation', async () => {
    const pair = await renderInboxWithRow({ body: 'Your code is 482913' });

    await pressButton(screen, 'Copy 482913');

    await screen.findByText('Copied');
    expect(pair.receiverDevice.fakes.clipboard.getText()).toBe('482913');
    expect(screen.queryByLabelText('Texts')).toBeNull();
  });

  test('removes the Copy chip after 10 minutes', async () => {
    await renderInboxWithRow({ body: 'Your code is 482913' });
    await screen.findByText('Copy 482913');

    await advanceTime(11 * MINUTE_MS);

    await waitFor(() =>
      expect(screen.queryByText('Copy 482913')).not.toBeOnTheScreen(),
    );
  });

  test("labels the user's own last message", async () => {
    const pair = await renderInbox();

    await sendReply(pair, 'On my way');

    expect(await findRow('On my way')).toHaveTextContent(/You:/);
  });

  test('says when the last message was not sent', async () => {
    const pair = await renderInbox();
    pair.fakeSms.setResultMode('no_service');

    await sendReply(pair, 'On my way');

    expect(await findRow('Not sent. Tap to retry')).toBeOnTheScreen();
  });

  test('re-renders only the row that received a message', async () => {
    const snippetSpy = jest.spyOn(snippetModule, 'default');
    const pair = await renderInboxWithRow({ address: LUIS.address });
    await findRow(LUIS.name);
    const nowMs = pair.receiverDevice.runtime.getTimeMs();
    jest.spyOn(pair.receiverDevice.runtime, 'getTimeMs').mockReturnValue(nowMs);
    await receiveSms(pair, { address: LUIS.address, body: 'Again' });
    await findRow('Again');
    snippetSpy.mockClear();

    await receiveSms(pair, { body: 'New' });
    await findRow('New');

    const ids = snippetSpy.mock.calls.map(([props]) => props.conversation.id);
    expect(new Set(ids)).toEqual(new Set([AMINA.address]));
  });
});

describe('actions', () => {
  test.each([
    ['Pin', 'Pinned'],
    ['Mute notifications', 'Muted'],
  ])('"%s" gives the row the mark "%s"', async (actionName, markLabel) => {
    await renderInboxWithRow();

    await chooseAction(await findRow(AMINA.name), actionName);

    expect(await screen.findByLabelText(markLabel)).toBeOnTheScreen();
  });

  test('marks a conversation as read', async () => {
    await renderInboxWithRow();

    await chooseAction(await findRow(AMINA.name), 'Mark as read');

    await waitFor(() =>
      expect(screen.queryByLabelText('1 unread text')).not.toBeOnTheScreen(),
    );
  });

  test('deletes a conversation', async () => {
    await renderInboxWithRow();

    await chooseAction(await findRow(AMINA.name), 'Delete');

    expect(await screen.findByText("You're linked")).toBeOnTheScreen();
  });

  test.each(['Delete', 'Archive'])('undoes "%s"', async actionName => {
    await renderInboxWithRow();
    await chooseAction(await findRow(AMINA.name), actionName);
    await screen.findByText("You're linked");

    await pressButton(screen, 'Undo');

    expect(await findRow(AMINA.name)).toBeOnTheScreen();
  });

  test('does not reopen the menu of a row that left the list and returned', async () => {
    const pair = await renderInboxWithRow();
    await receiveSms(pair, { address: LUIS.address });
    fireEvent(await findRow(AMINA.name), 'longPress');
    await screen.findByText('Pin');
    await pair.receiver.messages.deleteConversation(AMINA.address);
    await waitUntil(() => screen.queryByText('Pin') === null);

    await receiveSms(pair, { body: 'Again' });

    await screen.findByText('Again');
    expect(screen.queryByText('Pin')).toBeNull();
  });
});

describe('archive', () => {
  async function renderArchiveWithRow() {
    await renderInboxWithRow();
    await chooseAction(await findRow(AMINA.name), 'Archive');
    await pressButton(screen, 'Archived, 1 conversation');
  }

  test('opens an archived conversation', async () => {
    await renderArchiveWithRow();

    await openRow(AMINA.name);

    expect(
      await within(screen.getByLabelText('Texts')).findByText('Hello'),
    ).toBeOnTheScreen();
  });

  test('is empty once its last conversation is unarchived', async () => {
    await renderArchiveWithRow();

    await chooseAction(await findRow(AMINA.name), 'Unarchive');

    expect(await screen.findByText('Nothing archived')).toBeOnTheScreen();
  });
});

describe('notifications', () => {
  const UNDETERMINED_OPTIONS = {
    receiverOptions: { permissionStatus: 'undetermined' },
  };

  test('requests the permission from the empty Inbox', async () => {
    const { receiverDevice } = await renderInbox(UNDETERMINED_OPTIONS);

    await pressButton(screen, 'Turn on notifications');

    expect(receiverDevice.fakes.permissions.listRequestedNames()).toEqual([
      'notifications',
    ]);
  });

  test('stops asking once the prompt is dismissed', async () => {
    await receiveSms(await renderInbox(UNDETERMINED_OPTIONS));

    await pressButton(screen, 'Dismiss');

    await waitFor(() =>
      expect(screen.queryByText('Turn on')).not.toBeOnTheScreen(),
    );
  });

  test('opens the conversation of a tapped notification', async () => {
    const { receiverDevice } = await renderInboxWithRow();
    const { notifications } = receiverDevice.fakes;
    const notification = await waitUntil(
      () => notifications.store.getState().shown[0],
    );

    await notifications.respondToNotification(notification);

    expect(
      await screen.findByRole('heading', { name: AMINA.name }),
    ).toBeOnTheScreen();
  });
});
