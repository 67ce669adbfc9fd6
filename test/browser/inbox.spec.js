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
  receiveMessages,
} = require('./support/messaging');

const WIDE_VIEWPORT = { width: 1280, height: 800 };
const SCROLL_OFFSET = 600;

function getScrollOffset(page) {
  return getInbox(page).evaluate(list => list.scrollTop);
}

/** Fills the Inbox, scrolls it and opens a row that is then in view. */
async function openScrolledRow(linkedPair) {
  const page = linkedPair.receiverPage;
  await receiveMessages(linkedPair, 40, number => ({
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

  test('marks the row of the open conversation', async ({ linkedPair }) => {
    await openScrolledRow(linkedPair);

    const row = getRow(linkedPair.receiverPage, 'Shop30');
    await expect(row).toHaveAttribute('aria-current', 'true');
  });

  test('opens a conversation without scrolling the list', async ({
    linkedPair,
  }) => {
    await openScrolledRow(linkedPair);

    expect(await getScrollOffset(linkedPair.receiverPage)).toBe(SCROLL_OFFSET);
  });

  test('offers a button that scrolls to a new code above the viewport', async ({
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

  test('keeps the conversation open across a reload', async ({
    linkedPair,
  }) => {
    const page = linkedPair.receiverPage;
    await openConversation(linkedPair);

    await page.reload();

    await expect(getThread(page)).toContainText('Hello');
  });

  test("keeps the sender's number out of the URL", async ({ linkedPair }) => {
    const page = linkedPair.receiverPage;

    await openConversation(linkedPair, AMINA);

    await expect(page).toHaveURL(/\/conversation\//);
    expect(page.url()).not.toContain(AMINA.address.slice(-7));
  });
});

test('a narrow window restores the scroll offset of the list', async ({
  linkedPair,
}) => {
  const page = linkedPair.receiverPage;
  await openScrolledRow(linkedPair);

  await page.goBack();

  await expect(getRow(page, 'Shop30')).toBeInViewport();
  expect(await getScrollOffset(page)).toBe(SCROLL_OFFSET);
});

test.describe('a hidden tab with an open conversation', () => {
  test.beforeEach(async ({ linkedPair }) => {
    await openConversation(linkedPair);
    await expect(linkedPair.receiverPage).toHaveTitle('Textferry');
    await setVisibilityState(linkedPair.receiverPage, 'hidden');
  });

  test('counts new texts in its title', async ({ linkedPair }) => {
    const { sharerPage, receiverPage: page } = linkedPair;

    await receiveSms(sharerPage, { address: AMINA.address, body: 'Second' });
    await expect(getBubble(page, 'Second')).toBeVisible();
    await receiveSms(sharerPage, { address: AMINA.address, body: 'Third' });

    await expect(page).toHaveTitle('(2) Textferry');
  });

  test('clears the count when it is shown', async ({ linkedPair }) => {
    const { sharerPage, receiverPage: page } = linkedPair;
    await receiveSms(sharerPage, { address: AMINA.address, body: 'Second' });
    await expect(page).toHaveTitle('(1) Textferry');

    await setVisibilityState(page, 'visible');

    await expect(page).toHaveTitle('Textferry');
  });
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
