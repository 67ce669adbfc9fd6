const { expect, test } = require('./support/fixtures');

const BODY = 'A text that is not sent yet';

const getBodyField = page => page.getByRole('textbox', { name: 'Text' });
const clickButton = (page, name) =>
  page.getByRole('button', { name, exact: true }).click();

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await getBodyField(page).fill(BODY);
});

test('keeps a typed text across a change of tab', async ({ page }) => {
  await clickButton(page, 'SIM phone');
  await expect(getBodyField(page)).toBeHidden();

  await clickButton(page, 'Texts');

  await expect(getBodyField(page)).toHaveValue(BODY);
});

test('keeps a typed text across a change of linked device', async ({
  page,
}) => {
  await clickButton(page, 'iPhone');

  await expect(getBodyField(page)).toHaveValue(BODY);
});
