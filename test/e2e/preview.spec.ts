import { expect, test } from './setup/fixtures';

test('stored data survives a reload', async ({ app, page }) => {
  await app.open();
  await expect.poll(() => app.readStores().firstLaunch.getState().hasInstalledSample).toBe(true);
  const storedProfiles = app.readStores().profiles.getState();

  await page.reload();

  await expect(page.getByText('Sample database', { exact: true })).toBeVisible();
  expect(app.readStores().profiles.getState()).toEqual(storedProfiles);
});
