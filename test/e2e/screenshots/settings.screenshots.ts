import { expect, test } from '../setup/fixtures';

test.beforeEach(async ({ app, page }) => {
  await app.open();
  await page.getByRole('button', { name: 'Settings' }).click();
});

test('settings', async ({ page, captureScreen }) => {
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await captureScreen('settings', { isMainScreen: true });
});

test('language picker', async ({ page, captureScreen }) => {
  await page.getByRole('button', { name: 'Language' }).click();
  await captureScreen('settings-language');
});

test('restore sample confirmation', async ({ page, captureScreen }) => {
  await page.getByRole('button', { name: 'Restore sample' }).click();
  await captureScreen('settings-restore-sample', { isMainScreen: true });
});

test('licenses', async ({ page, captureScreen }) => {
  await page.getByRole('button', { name: 'Open-source licenses' }).click();
  await captureScreen('settings-licenses');
  await page.getByRole('button', { name: '@codemirror/view' }).click();
  await captureScreen('settings-license-text');
});

test('lock screen', async ({ page, captureScreen }) => {
  page.once('dialog', (prompt) => prompt.accept());
  await page.getByRole('switch', { name: 'App lock' }).click();
  await expect(page.getByRole('switch', { name: 'App lock' })).toBeChecked();
  await captureScreen('settings-app-lock');

  await page.reload();
  await expect(page.getByText('Workbench is locked')).toBeVisible();
  await captureScreen('lock-screen');
});

test('unreadable records', async ({ app, page, captureScreen }) => {
  app.writeStoredText('profiles/3f2a9c1e', '{"version":1,"data":');
  await page.reload();
  await expect(page.getByRole('button', { name: 'Share records' })).toBeVisible();
  await captureScreen('unreadable-records');
});
