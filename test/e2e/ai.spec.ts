import { saveFakeProvider } from '../../dev/ai/saveFakeProvider';
import { getSharedServers } from '../servers/getSharedServers';
import { openAiTab, sendFirstQuestion, sendQuestion, startModelDownload } from './setup/aiPage';
import { clickButtons } from './setup/controls';
import { expect, test } from './setup/fixtures';

for (const [engine, expectedCommand] of [
  ['mongodb', '{ "find": "orders", "filter": { "status": "paid" }, "limit": 5 }'],
  ['redis', 'SCAN 0 MATCH "customer:*" COUNT 100'],
] as const) {
  test(`Insert into editor opens a ${engine} command in the command editor`, async ({ app, page }) => {
    await saveFakeProvider(app.readStores());
    await app.saveProfile(getSharedServers()[engine], { name: 'Shop' });
    await app.openProfile('Shop');
    await page.getByRole('tab', { name: 'AI' }).click();
    await sendFirstQuestion(page);

    await clickButtons(page, 'Insert into editor');

    await expect(page.getByRole('textbox', { name: 'Command editor' })).toHaveText(expectedCommand);
  });
}

test('New chat replaces the thread with the suggestions', async ({ app, page }) => {
  await openAiTab(app, page);
  await sendFirstQuestion(page);

  await clickButtons(page, 'New chat', 'Delete and start new');

  await expect(page.getByRole('button', { name: 'Which tables take the most space?' })).toBeVisible();
});

test('consent that is withdrawn in Settings is asked for again', async ({ app, page }) => {
  await openAiTab(app, page);
  await sendFirstQuestion(page);
  await clickButtons(page, 'Back', 'Settings', 'Permissions', 'Withdraw Sample database from api.example.com');

  await app.openSample();
  await page.getByRole('tab', { name: 'AI' }).click();
  await sendQuestion(page);

  await expect(page.getByRole('dialog', { name: 'Send to api.example.com?' })).toBeVisible();
});

test('a model whose download resumed after a restart answers without consent', async ({ app, page }) => {
  await app.open();
  await clickButtons(page, 'Settings', 'On-device');
  await startModelDownload(page);
  await clickButtons(page, 'Pause download');
  await page.reload();
  await clickButtons(page, 'Settings', 'Resume download', 'Back', 'Sample database');
  await page.getByRole('tab', { name: 'AI' }).click();

  await sendQuestion(page);

  await expect(page.getByText('Reads only')).toBeVisible();
});
