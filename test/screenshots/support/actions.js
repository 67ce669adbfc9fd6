const { linkPages } = require('../../browser/support/devices');

function pressButton(page, name) {
  // A dialog's buttons follow those of the screen behind it.
  return page.getByRole('button', { name, exact: true }).last().click();
}

/** Holds the mouse button on `locator` until its menu opens. */
async function openMenuByLongPress(locator) {
  const page = locator.page();
  await locator.hover();
  await page.mouse.down();
  await page.getByRole('dialog').waitFor();
  await page.mouse.up();
}

async function closeDialog(page) {
  await page.keyboard.press('Escape');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

function waitForText(page, text) {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

/**
 * Merges `changes` into a store, to reach a state that the fakes can't cause.
 *
 * @param {'runtime' | 'sharer' | 'receiver' | 'notifier'} ownerName
 */
function setStoreState(page, ownerName, changes) {
  return page.evaluate(
    update => {
      const { runtime } = window.devDevice;
      const owners = { ...runtime.store.getState(), runtime };
      owners[update.ownerName].store.setState(update.changes);
    },
    { ownerName, changes },
  );
}

/** Opens a SIM phone, links it to `receiverId` and waits for the empty Inbox. */
async function openLinkedPair(openDevice, receiverId, contextOptions) {
  const sharerPage = await openDevice('sharer');
  const receiverPage = await openDevice(receiverId, contextOptions);
  await linkPages(sharerPage, receiverPage);
  await waitForText(receiverPage, 'Online');
  return { sharerPage, receiverPage };
}

module.exports = {
  closeDialog,
  openLinkedPair,
  openMenuByLongPress,
  pressButton,
  setStoreState,
  waitForText,
};
