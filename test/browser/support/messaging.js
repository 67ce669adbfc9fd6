const { receiveSms, runCommand } = require('./devices');
const { expect } = require('./fixtures');

/** Both are in the contacts of dev/sampleData.js. */
const AMINA = { name: 'Amina Khan', address: '+12025550119' };
const DAD = { name: 'Dad', address: '+12025550134' };

function getInbox(page) {
  return page.getByRole('group', { name: 'Conversations' });
}

function getRow(page, name) {
  return getInbox(page).getByRole('button', { name });
}

function getThread(page) {
  return page.getByRole('group', { name: 'Texts', exact: true });
}

function getBubble(page, body) {
  return getThread(page).getByText(body, { exact: true });
}

function getComposer(page) {
  return page.getByRole('textbox', { name: 'Text message' });
}

/** Delivers "Hello" from `sender` and opens that conversation. */
async function openConversation({ sharerPage, receiverPage }, sender = AMINA) {
  await receiveSms(sharerPage, { address: sender.address, body: 'Hello' });
  await getRow(receiverPage, sender.name).click();
  await expect(
    receiverPage.getByRole('heading', { name: sender.name }),
  ).toBeVisible();
}

/** Delivers `createSms(1)` to `createSms(messageCount)`, and waits for all of them. */
async function receiveMessages(
  { sharerPage, receiverPage },
  messageCount,
  createSms,
) {
  const messages = Array.from({ length: messageCount }, (_, index) =>
    createSms(index + 1),
  );
  await runCommand(sharerPage, 'receiveMessages', messages);
  await expect(receiverPage).toHaveTitle(`(${messageCount}) Textferry`);
}

module.exports = {
  AMINA,
  DAD,
  getBubble,
  getComposer,
  getInbox,
  getRow,
  getThread,
  openConversation,
  receiveMessages,
};
