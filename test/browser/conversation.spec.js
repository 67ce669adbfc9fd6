const { receiveSms } = require('./support/devices');
const { expect, test } = require('./support/fixtures');
const {
  AMINA,
  getBubble,
  getComposer,
  getRow,
  getThread,
  openConversation,
  receiveMessages,
} = require('./support/messaging');

const TEN_LINE_BODY = 'line\n'.repeat(9);

test.describe('the composer', () => {
  const ONE_LINE_HEIGHT = '48px';
  const SIX_LINE_HEIGHT = '168px';

  test.beforeEach(({ linkedPair }) => openConversation(linkedPair));

  test('breaks a line on Shift+Enter', async ({
    linkedPair: { receiverPage: page },
  }) => {
    await page.keyboard.type('One');

    await page.keyboard.press('Shift+Enter');
    await page.keyboard.type('Two');

    await expect(getComposer(page)).toHaveValue('One\nTwo');
  });

  test('sends on Enter', async ({ linkedPair: { receiverPage: page } }) => {
    await getComposer(page).fill('Thursday');

    await page.keyboard.press('Enter');

    await expect(getBubble(page, 'Thursday')).toBeVisible();
  });

  test('does not send on the Enter that ends an IME composition', async ({
    linkedPair: { receiverPage: page },
  }) => {
    const composer = getComposer(page);
    await composer.fill('你好');

    await composer.dispatchEvent('keydown', {
      key: 'Enter',
      isComposing: true,
    });
    await composer.dispatchEvent('keydown', { key: 'Enter', keyCode: 229 });

    await expect(composer).toHaveValue('你好');
  });

  test('continues a draft at its end', async ({
    linkedPair: { receiverPage: page },
  }) => {
    await getComposer(page).fill('Thurs');
    await page.goBack();
    await getRow(page, 'Draft:').click();
    await expect(getComposer(page)).toBeFocused();

    await page.keyboard.type('day');

    await expect(getComposer(page)).toHaveValue('Thursday');
  });

  test('asks before a reload that would lose text', async ({
    linkedPair: { receiverPage: page },
  }) => {
    // Without timers the draft stays unsaved, however slow the machine is.
    await page.evaluate(() => {
      window.devDevice.fakes.clock.startTimer = () => () => {};
    });
    await page.keyboard.type('Thursday');
    const dialogTypes = [];
    page.on('dialog', dialog => {
      dialogTypes.push(dialog.type());
      return dialog.accept();
    });

    await page.reload();

    expect(dialogTypes).toEqual(['beforeunload']);
  });

  test('grows to at most six lines', async ({ linkedPair }) => {
    const composer = getComposer(linkedPair.receiverPage);

    await composer.fill(TEN_LINE_BODY);

    await expect(composer).toHaveCSS('height', SIX_LINE_HEIGHT);
  });

  test('shrinks when lines are removed', async ({ linkedPair }) => {
    const composer = getComposer(linkedPair.receiverPage);
    await composer.fill(TEN_LINE_BODY);
    await expect(composer).toHaveCSS('height', SIX_LINE_HEIGHT);

    await composer.fill('line');

    await expect(composer).toHaveCSS('height', ONE_LINE_HEIGHT);
  });
});

test.describe('a long thread', () => {
  const MESSAGE_COUNT = 130;
  const NEWEST_BODY = `Note ${MESSAGE_COUNT}`;

  test.beforeEach(async ({ linkedPair }) => {
    await receiveMessages(linkedPair, MESSAGE_COUNT, number => ({
      address: AMINA.address,
      body: `Note ${number}`,
    }));
  });

  async function openAtNewest(page) {
    await getRow(page, AMINA.name).click();
    await page.getByRole('button', { name: 'Jump to the newest text' }).click();
    await expect(getBubble(page, NEWEST_BODY)).toBeInViewport();
  }

  async function scrollToBubble(page, body, deltaY) {
    await getThread(page).hover();
    await expect(async () => {
      await page.mouse.wheel(0, deltaY);
      await expect(getBubble(page, body)).toBeInViewport({ timeout: 500 });
    }).toPass({ intervals: [0] });
  }

  test('pages down from the first unread message', async ({
    linkedPair: { receiverPage: page },
  }) => {
    await getRow(page, AMINA.name).click();
    await expect(getBubble(page, 'Note 1')).toBeInViewport();

    await scrollToBubble(page, NEWEST_BODY, 2000);

    await expect(getBubble(page, NEWEST_BODY)).toBeInViewport();
  });

  test('scrolls to a new message while at its end', async ({ linkedPair }) => {
    const { sharerPage, receiverPage: page } = linkedPair;
    await openAtNewest(page);

    await receiveSms(sharerPage, { address: AMINA.address, body: 'New' });

    await expect(getBubble(page, 'New')).toBeInViewport({ ratio: 1 });
  });

  test('stays at its end while the composer grows', async ({
    linkedPair: { receiverPage: page },
  }) => {
    await openAtNewest(page);

    await getComposer(page).fill(TEN_LINE_BODY);

    await expect(getBubble(page, NEWEST_BODY)).toBeInViewport({ ratio: 1 });
  });

  test('shows a button instead of scrolling to a new message after paging up', async ({
    linkedPair,
  }) => {
    const { sharerPage, receiverPage: page } = linkedPair;
    await openAtNewest(page);
    await scrollToBubble(page, 'Note 1', -2000);

    await receiveSms(sharerPage, { address: AMINA.address, body: 'New' });

    await expect(
      page.getByRole('button', { name: '1 new text' }),
    ).toBeVisible();
    await expect(getBubble(page, 'Note 1')).toBeInViewport();
  });

  test('opens at a search result', async ({
    linkedPair: { receiverPage: page },
  }) => {
    await page.getByRole('button', { name: 'Search' }).click();
    await page.getByRole('searchbox').fill('note 64');

    await page.getByRole('button', { name: 'Note 64' }).click();

    await expect(page.getByLabel('Jump to the newest text')).toBeVisible();
    await expect(getBubble(page, 'Note 64')).toBeInViewport({ ratio: 1 });
  });
});

test.describe('a bubble', () => {
  async function openBubble({ sharerPage, receiverPage }, body) {
    await receiveSms(sharerPage, { address: AMINA.address, body });
    await getRow(receiverPage, AMINA.name).click();
    return getBubble(receiverPage, body);
  }

  test('shows markup as text', async ({ linkedPair }) => {
    const bubble = await openBubble(linkedPair, '<b>Hi</b>');

    await expect(bubble).toHaveText('<b>Hi</b>');
  });

  test('opens a web link in a new tab', async ({ linkedPair }) => {
    const bubble = await openBubble(linkedPair, 'See https://example.com/a');

    const link = bubble.getByRole('link');
    await expect(link).toHaveAttribute('href', 'https://example.com/a');
    await expect(link).toHaveAttribute('target', '_blank');
  });
});
