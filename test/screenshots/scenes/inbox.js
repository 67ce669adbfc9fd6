const { AMINA, DAD, getRow } = require('../../browser/support/messaging');
const {
  openLinkedPair,
  openMenuByLongPress,
  pressButton,
  waitForText,
} = require('../support/actions');
const {
  addSampleHistory,
  LUIS_ADDRESS,
  updateConversation,
} = require('../support/history');
const { MAIN_SCREEN } = require('../support/variants');

async function chooseRowAction(page, rowName, actionName) {
  await openMenuByLongPress(getRow(page, rowName));
  await pressButton(page, actionName);
}

/** Finds the row and the action by position, so it works in any language. */
async function deleteFirstConversation(page) {
  await openMenuByLongPress(
    page.getByRole('group').getByRole('button').first(),
  );
  await page.getByRole('dialog').getByRole('button').last().click();
  await page.getByRole('status').getByRole('button').waitFor();
}

async function showInbox({ openDevice, captureState }) {
  const pair = await openLinkedPair(openDevice, 'iphone');
  const page = pair.receiverPage;
  await captureState(page, 'inbox-empty');
  await addSampleHistory(pair);
  await captureState(page, 'inbox-notification-prompt');
  await pressButton(page, 'Turn on');
  await captureState(page, 'inbox', MAIN_SCREEN);

  await openMenuByLongPress(getRow(page, DAD.name));
  await captureState(page, 'inbox-menu');
  await pressButton(page, 'Pin');
  await chooseRowAction(page, '+92 300', 'Mute notifications');
  await chooseRowAction(page, AMINA.name, 'Mark as unread');
  await updateConversation(page, LUIS_ADDRESS, { isArchived: true });
  await captureState(page, 'inbox-organised');

  await pressButton(page, /^Archived/);
  await captureState(page, 'archive');
  await updateConversation(page, LUIS_ADDRESS, { isArchived: false });
  await waitForText(page, 'Nothing archived');
  await captureState(page, 'archive-empty');

  await pressButton(page, 'Back');
  await captureState(page, 'inbox-undo', {
    prepareVariant: () => deleteFirstConversation(page),
  });
}

async function showSearch({ openDevice, captureState }) {
  const pair = await openLinkedPair(openDevice, 'iphone');
  const page = pair.receiverPage;
  await addSampleHistory(pair);
  await pressButton(page, 'Search');
  await captureState(page, 'search-empty');

  const searchField = page.getByPlaceholder('Search texts and people');
  await searchField.fill('passport');
  await waitForText(page, 'No results');
  await captureState(page, 'search-no-results');

  await searchField.fill('min');
  await page.getByRole('heading', { name: 'Texts' }).waitFor();
  await captureState(page, 'search', MAIN_SCREEN);
  await pressButton(page, /Call me when/);
  await waitForText(page, 'A letter came');
  await captureState(page, 'search-opened-match');
}

module.exports = { showInbox, showSearch };
