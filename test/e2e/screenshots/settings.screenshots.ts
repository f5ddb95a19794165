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
