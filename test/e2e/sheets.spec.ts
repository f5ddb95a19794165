import { expect, test } from './setup/fixtures';

test.beforeEach(async ({ app, page }) => {
  await app.open();
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Language' }).click();
});

test('a swipe down dismisses a sheet', async ({ page }) => {
  await page.getByRole('heading', { name: 'Language' }).hover();

  await page.mouse.down();
  await page.mouse.move(195, 800, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('an open sheet becomes a centered dialog when the window widens', async ({ page, setDisplay }) => {
  await setDisplay({ window: 'tablet' });

  const { x, width } = (await page.getByRole('dialog').boundingBox())!;
  expect({ width, center: x + width / 2 }).toEqual({ width: 520, center: page.viewportSize()!.width / 2 });
});
