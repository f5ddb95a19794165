import type { TestDatabase } from '../servers/createTestDatabase';
import { createCacheDatabase } from '../setup/redis/createCacheDatabase';
import { repeatCommand } from '../setup/redis/repeatCommand';
import { clickButtons, closeSheet, getInput } from './setup/controls';
import { expect, test } from './setup/fixtures';
import { PROFILE_NAME, typeStringValue } from './setup/redisPage';

let database: TestDatabase<'redis'>;

test.beforeEach(async ({ app }) => {
  database = await createCacheDatabase();
  await app.saveProfile(database, { name: PROFILE_NAME });
  await app.openProfile(PROFILE_NAME);
});

test.describe('an edit that is saved after a restart and a concurrent change', () => {
  test.beforeEach(async ({ page }) => {
    await typeStringValue(page, 'user:1043:session', 'locked');
    await database.runCommand('SET', 'user:1043:session', 'signed out');
    await page.reload();
    await clickButtons(page, PROFILE_NAME, 'Continue', 'Save');
  });

  test('shows the newer value', async ({ page }) => {
    await expect(page.getByText('signed out')).toBeVisible();
  });

  test('replaces the newer value when asked to', async ({ page }) => {
    await closeSheet(page, 'Replace with my value');

    expect(await database.runCommand('GET', 'user:1043:session')).toBe('locked');
  });
});

test('a hash found among many keys exports every field', async ({ app, page }) => {
  await repeatCommand(database, 20_000, `'SET', n, n`);
  await repeatCommand(database, 3000, `'HSET', 'report', n, n`);
  await getInput(page, 'Key pattern').fill('report');
  await clickButtons(page, 'report', 'Export');

  const text = await app.readSharedFile(page.getByRole('button', { name: /^Export all/ }));

  expect(text.trim().split('\n')).toHaveLength(3001);
});
