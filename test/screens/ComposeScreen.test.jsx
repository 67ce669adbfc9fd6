import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../support/renderApp';
import {
  AMINA,
  findRow,
  getComposer,
  LUIS,
  receiveSms,
  renderInbox,
  sendBody,
  typeBody,
} from './messagingSupport';

async function renderCompose() {
  const pair = await renderInbox();
  await pressButton(screen, 'New message');
  await screen.findByLabelText('To');
  return pair;
}

function typeRecipient(text) {
  fireEvent.changeText(screen.getByLabelText('To'), text);
}

test('sends to a pasted number and opens the conversation', async () => {
  const { fakeSms } = await renderCompose();

  typeRecipient('tel:+1 (202) 555-0147');
  await sendBody('Hi');

  await screen.findByLabelText('Delivered');
  expect(fakeSms.listRadioCalls()).toMatchObject([
    { address: '+12025550147', body: 'Hi' },
  ]);
});

test.each([
  ['', 'Enter a phone number or choose a contact.'],
  ['12', /3 to 15 digits/],
  ['1234567890123456', /3 to 15 digits/],
])('refuses the recipient "%s" and keeps the text', async (text, error) => {
  await renderCompose();

  typeRecipient(text);
  await sendBody('Hi');

  expect(screen.getByRole('alert')).toHaveTextContent(error);
  expect(getComposer()).toHaveDisplayValue('Hi');
});

test('says how to find people by name when contacts are not shared', async () => {
  await renderCompose();

  expect(screen.getByText(/turn on “Share contact list”/)).toBeOnTheScreen();
});

test('uses the SIM of a suggested conversation', async () => {
  await receiveSms(await renderCompose(), { simSlot: 2 });

  typeRecipient('amina');
  fireEvent.press(await findRow(AMINA.name));

  expect(screen.getByLabelText('SIM 2. Change SIM')).toBeOnTheScreen();
});

test('sends to a contact that the SIM phone shares', async () => {
  const { fakeSms, sharerDevice } = await renderCompose();
  await sharerDevice.runtime.updateSettings({ isContactSharingEnabled: true });

  typeRecipient('ORTE');
  fireEvent.press(await findRow(LUIS.name));
  await sendBody('Hola');

  await screen.findByLabelText('Delivered');
  expect(fakeSms.listRadioCalls()).toMatchObject([{ address: LUIS.address }]);
});

test('forgets the picked recipient when the name is edited', async () => {
  await receiveSms(await renderCompose());
  fireEvent.press(await findRow(AMINA.name));

  typeRecipient('Amina Kha');
  await sendBody('Hi');

  expect(screen.getByRole('alert')).toHaveTextContent(/choose a contact/);
});

test('switches the recipient field to the dial pad', async () => {
  await renderCompose();

  await pressButton(screen, 'Show the dial pad');

  expect(screen.getByLabelText('To')).toHaveProp('inputMode', 'tel');
});

test('keeps typed text when the user declines to discard it', async () => {
  await renderCompose();
  typeBody('Hi');

  await pressButton(screen, 'Back');
  await pressButton(screen, 'Keep writing');

  expect(await screen.findByLabelText('Text message')).toHaveDisplayValue('Hi');
});

test('leaves when the user discards typed text', async () => {
  await renderCompose();
  typeBody('Hi');

  await pressButton(screen, 'Back');
  await pressButton(screen, 'Discard');

  expect(await screen.findByText("You're linked")).toBeOnTheScreen();
});

test('shows a pasted number without its directional marks', async () => {
  await renderCompose();

  typeRecipient('\u200f+92 300 5550142');

  expect(screen.getByLabelText('To')).toHaveDisplayValue('+92 300 5550142');
});
