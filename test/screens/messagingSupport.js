import { fireEvent, screen } from '@testing-library/react-native';
import { waitForEmptyRelay } from '../integration/support';
import { createLinkedPair, waitForMessage, waitUntil } from '../support';
import { pressButton, renderApp } from '../support/renderApp';

export const AMINA = { name: 'Amina Khan', address: '+12025550119' };
export const LUIS = { name: 'Luis Ortega', address: '+12025550163' };

export const PROBE_TIMEOUT_MS = 10_000;

/** Links a pair, mounts the receiver and waits for its Inbox. */
export async function renderInbox(options) {
  const pair = await createLinkedPair({ contacts: [AMINA, LUIS], ...options });
  renderApp(pair.receiverDevice);
  await screen.findByText("You're linked");
  return pair;
}

/** Delivers an SMS, by default from Amina, and returns it once it is stored. */
export function receiveSms({ fakeSms, receiver }, sms) {
  const id = fakeSms.receiveSms({
    address: AMINA.address,
    body: 'Hello',
    ...sms,
  });
  return waitForMessage(receiver, { id });
}

export function findRow(text) {
  return screen.findByRole('button', { name: text });
}

export async function openRow(text) {
  fireEvent.press(await findRow(text));
  await screen.findByLabelText('Texts');
}

/** Mounts a receiver and opens the conversation of one received `sms`. */
export async function renderConversation({ sms, ...options } = {}) {
  const pair = await renderInbox(options);
  const { body } = await receiveSms(pair, sms);
  await openRow(body);
  return pair;
}

export async function chooseAction(element, actionName) {
  fireEvent(element, 'longPress');
  await pressButton(screen, actionName);
}

export function getComposer() {
  return screen.getByLabelText('Text message');
}

export function typeBody(body) {
  fireEvent.changeText(getComposer(), body);
}

export async function sendBody(body) {
  typeBody(body);
  await pressButton(screen, 'Send');
}

export async function revokePermission({ sharerDevice, sharer }, name) {
  sharerDevice.fakes.permissions.setStatus(name, 'denied');
  await sharer.refreshPhoneStatus();
}

export async function setBattery({ sharerDevice, sharer }, battery) {
  sharerDevice.fakes.device.setBattery(battery);
  await sharer.refreshPhoneStatus();
}

/** Kills the SIM phone's process when the receiver is connected and has no sync ahead. */
export async function killSimPhone({ channelId, sharerDevice, receiver }) {
  await waitForEmptyRelay(channelId);
  await receiver.testConnection();
  await sharerDevice.killProcess();
  await waitUntil(() => !receiver.store.getState().phone.isSyncing);
}

/** Stops the SIM phone and lets the receiver's probe time out. */
export async function stopSimPhone(pair) {
  const { receiverDevice, receiver } = pair;
  await killSimPhone(pair);
  const result = receiver.testConnection();
  receiverDevice.fakes.clock.advanceTime(PROBE_TIMEOUT_MS);
  await result;
}
