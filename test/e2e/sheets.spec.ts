import { expect, test } from './setup/fixtures';

test.beforeEach(async ({ app, page }) => {
  await app.openSample();
  await page.getByRole('button', { name: 'categories', exact: true }).click();
  await page.getByRole('button', { name: 'Filter', exact: true }).click();
});

test('a swipe down dismisses a sheet', async ({ page }) => {
  await page.getByRole('heading', { name: 'Filter' }).hover();

  await page.mouse.down();
  await page.mouse.move(195, 800, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('typing in the middle of an input in a sheet keeps the cursor there', async ({ page }) => {
  const input = page.getByRole('dialog').getByRole('textbox');
  await input.fill('19');
  await input.press('ArrowLeft');

  await page.keyboard.type('234');

  await expect(input).toHaveValue('12349');
});

test('an open sheet becomes a centered dialog when the window widens', async ({ page, setDisplay }) => {
  await setDisplay({ window: 'tablet' });

  const { x, width } = (await page.getByRole('dialog').boundingBox())!;
  expect({ width, center: x + width / 2 }).toEqual({ width: 520, center: page.viewportSize()!.width / 2 });
});
