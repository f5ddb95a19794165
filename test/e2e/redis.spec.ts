import type { TestDatabase } from '../servers/createTestDatabase';
import { createCacheDatabase } from '../setup/redis/createCacheDatabase';
import { repeatCommand } from '../setup/redis/repeatCommand';
import { closeSheet, getButton } from './setup/dataGridActions';
import { expect, test } from './setup/fixtures';
import { runCommand } from './setup/mongodbPage';
import { clickButtons, getInput, PROFILE_NAME, typeStringValue } from './setup/redisPage';

let database: TestDatabase<'redis'>;

test.beforeEach(async ({ app }) => {
  database = await createCacheDatabase();
  await app.saveProfile(database, { name: PROFILE_NAME });
  await app.openProfile(PROFILE_NAME);
});

test('an edit survives a restart, and replaces a newer value only when asked to', async ({ page }) => {
  await typeStringValue(page, 'user:1043:session', 'locked');
  await database.runCommand('SET', 'user:1043:session', 'signed out');
  await page.reload();

  await clickButtons(page, PROFILE_NAME, 'Continue', 'Save');
  await expect(page.getByText('signed out')).toBeVisible();
  await closeSheet(page, 'Replace with my value');

  expect(await database.runCommand('GET', 'user:1043:session')).toBe('locked');
});

test('the key list follows an added, renamed and deleted key', async ({ page }) => {
  await clickButtons(page, 'Add key');
  await getInput(page, 'Key name').fill('draft');
  await closeSheet(page, 'Save');
  await clickButtons(page, 'Back', 'draft', 'More', 'Rename');
  await getInput(page, 'Key name').fill('final');
  await closeSheet(page, 'Rename');
  await clickButtons(page, 'Back', 'final', 'More', 'Delete key', 'Delete');

  await expect(getButton(page, 'user:1042')).toBeVisible();
  await expect(page.getByRole('button', { name: /draft|final/ })).toHaveCount(0);
  expect(await database.runCommand('EXISTS', 'draft', 'final')).toBe(0);
});

test('a hash found among many keys exports every field', async ({ app, page }) => {
  await repeatCommand(database, 20_000, `'SET', n, n`);
  await repeatCommand(database, 3000, `'HSET', 'report', n, n`);
  await getInput(page, 'Key pattern').fill('report');
  await clickButtons(page, 'report', 'Export');

  const file = await app.readSharedFile(page.getByRole('button', { name: /^Export all/ }));

  expect(file.text.trim().split('\n')).toHaveLength(3001);
});

test('a confirmed FLUSHDB empties the key list', async ({ page }) => {
  await getButton(page, 'user:1042').waitFor();
  await page.getByRole('tab', { name: 'Command' }).click();
  await runCommand(page, 'FLUSHDB');
  await closeSheet(page, 'Run anyway');

  await page.getByRole('tab', { name: 'Data' }).click();

  await expect(page.getByText('No keys')).toBeVisible();
});
