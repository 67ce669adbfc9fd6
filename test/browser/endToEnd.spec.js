const { PERMISSION_BUTTON_NAMES } = require('../support/permissionButtonNames');
const { expect, test } = require('./support/fixtures');

const SHORT_CODE_PATTERN = /^([0-9A-Z]{4} ){5}[0-9A-Z]{4}$/;

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('links with the short code, copies a verification code and replies on SIM 2', async ({
  page,
}) => {
  const sharer = page.frameLocator('#sharer');
  const receiver = page.frameLocator('#receiver');
  const panel = page.getByRole('complementary', { name: 'Control panel' });
  await page.goto('/');

  await test.step('link with the short code', async () => {
    await sharer
      .getByRole('button', { name: "Share this phone's SMS" })
      .click();
    for (const name of PERMISSION_BUTTON_NAMES) {
      await sharer.getByRole('button', { name }).click();
    }
    const shortCode = await sharer.getByText(SHORT_CODE_PATTERN).innerText();
    await receiver.getByRole('textbox', { name: 'Link code' }).fill(shortCode);
    await receiver.getByRole('button', { name: 'Link this browser' }).click();

    const checkNumberLabel = await sharer
      .getByLabel('Check number')
      .getAttribute('aria-label');
    await expect(receiver.getByLabel(checkNumberLabel)).toBeVisible();
    await sharer.getByRole('button', { name: 'Yes, link it' }).click();
    await expect(receiver.getByText("You're linked")).toBeVisible();
  });

  await test.step("receive an SMS under the contact's name", async () => {
    await panel.getByLabel('From').fill('+12025550119');
    await panel
      .getByRole('textbox', { name: 'Text' })
      .fill('Your code is 482913');
    await panel.getByRole('button', { name: 'Send SMS' }).click();
    await receiver.getByText('Amina Khan').click();
    await expect(
      receiver.getByRole('textbox', { name: 'Text message' }),
    ).toBeVisible();
  });

  await test.step('copy the code', async () => {
    await receiver.getByRole('button', { name: 'Copy 482913' }).click();
    await expect(receiver.getByText('Copied')).toBeVisible();
    await page.getByRole('heading', { name: 'Textferry' }).click();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
      '482913',
    );
  });

  await test.step('reply on SIM 2', async () => {
    await receiver.getByRole('button', { name: 'Change SIM' }).click();
    await receiver.getByText('SIM 2', { exact: true }).click();
    await receiver
      .getByRole('textbox', { name: 'Text message' })
      .fill('Got it');
    await receiver.getByRole('button', { name: 'Send', exact: true }).click();

    await expect(panel.getByRole('listitem')).toHaveText(
      /SIM 2 to \+12025550119\s*Got it/,
    );
    await expect(
      receiver.getByLabel('Delivered', { exact: true }),
    ).toBeVisible();
  });
});
