const { receiveSms } = require('./support/devices');
const { expect, test } = require('./support/fixtures');
const {
  AMINA,
  DAD,
  getBubble,
  getInbox,
  getRow,
  getThread,
  openConversation,
  receiveMany,
} = require('./support/messaging');

const WIDE_VIEWPORT = { width: 1280, height: 800 };
const SCROLL_OFFSET = 600;

function getScrollOffset(page) {
  return getInbox(page).evaluate(list => list.scrollTop);
}

/** Fills the Inbox, scrolls it and opens a row that is then in view. */
async function openScrolledRow(linkedPair) {
  const page = linkedPair.receiverPage;
  await receiveMany(linkedPair, 40, number => ({
    address: `Shop${number}`,
    body: 'Sale',
  }));
  await getInbox(page).evaluate((list, offset) => {
    list.scrollTop = offset;
  }, SCROLL_OFFSET);
  await getRow(page, 'Shop30').click();
  await expect(getBubble(page, 'Sale')).toBeVisible();
}

/** Headless Chromium never hides a tab by itself. */
function setVisibilityState(page, visibilityState) {
  return page.evaluate(value => {
    Object.defineProperty(document, 'visibilityState', {
      value,
      configurable: true,
    });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

test.describe('a wide window', () => {
  test.use({ receiverContextOptions: { viewport: WIDE_VIEWPORT } });

  test('opens a conversation beside the list without moving it', async ({
    linkedPair,
  }) => {
    const page = linkedPair.receiverPage;

    await openScrolledRow(linkedPair);

    await expect(getRow(page, 'Shop30')).toHaveAttribute(
      'aria-current',
      'true',
    );
    expect(await getScrollOffset(page)).toBe(SCROLL_OFFSET);
  });

  test('points to a code that arrives above the scrolled list', async ({
    linkedPair,
  }) => {
    const { sharerPage, receiverPage: page } = linkedPair;
    await openScrolledRow(linkedPair);
    await receiveSms(sharerPage, {
      address: 'NorthBank',
      body: 'Your code is 482913',
    });

    await page.getByRole('button', { name: '1 new text' }).click();

    await expect(page.getByText('Copy 482913')).toBeInViewport();
  });

  test('goes back to the Inbox from any conversation', async ({
    linkedPair,
  }) => {
    const page = linkedPair.receiverPage;
    await openConversation(linkedPair, AMINA);
    await openConversation(linkedPair, DAD);

    await page.goBack();

    await expect(page.getByText(/^Choose a conversation/)).toBeVisible();
  });

  test('reloads a conversation from a URL without its number', async ({
    linkedPair,
  }) => {
    const page = linkedPair.receiverPage;
    await openConversation(linkedPair);

    await page.reload();

    await expect(getThread(page)).toContainText('Hello');
    expect(page.url()).not.toContain('5550119');
  });
});

test('a narrow window returns to the same place in the list', async ({
  linkedPair,
}) => {
  const page = linkedPair.receiverPage;
  await openScrolledRow(linkedPair);

  await page.goBack();

  await expect(getRow(page, 'Shop30')).toBeInViewport();
  expect(await getScrollOffset(page)).toBe(SCROLL_OFFSET);
});

test('a hidden tab counts a text in its title until it is shown', async ({
  linkedPair,
}) => {
  const { sharerPage, receiverPage: page } = linkedPair;
  await openConversation(linkedPair);
  await expect(page).toHaveTitle('Textferry');
  await setVisibilityState(page, 'hidden');

  await receiveSms(sharerPage, { address: AMINA.address, body: 'Second' });
  await expect(getBubble(page, 'Second')).toBeVisible();
  await receiveSms(sharerPage, { address: AMINA.address, body: 'Third' });
  await expect(page).toHaveTitle('(2) Textferry');

  await setVisibilityState(page, 'visible');
  await expect(page).toHaveTitle('Textferry');
});

test('Tab passes through a row menu to the row below', async ({
  linkedPair,
}) => {
  const { sharerPage, receiverPage: page } = linkedPair;
  await receiveSms(sharerPage, { address: AMINA.address, body: 'Older' });
  await expect(getRow(page, AMINA.name)).toBeVisible();
  await receiveSms(sharerPage, { address: DAD.address, body: 'Newer' });
  await getRow(page, DAD.name).focus();

  await page.keyboard.press('Tab');
  await page.keyboard.press('Tab');

  await expect(getRow(page, AMINA.name)).toBeFocused();
});

test('a mouse opens the menu of the row under it', async ({ linkedPair }) => {
  const { sharerPage, receiverPage: page } = linkedPair;
  await receiveSms(sharerPage, { address: AMINA.address, body: 'Hello' });

  await getRow(page, AMINA.name).hover();
  await page.getByRole('button', { name: 'Conversation options' }).click();
  await page.getByRole('button', { name: 'Pin', exact: true }).click();

  await expect(page.getByRole('img', { name: 'Pinned' })).toBeVisible();
});
