import type { Page } from '@playwright/test';
import { createTestDatabase, type TestDatabase } from '../servers/createTestDatabase';
import { clickButtons, getButton } from './setup/controls';
import { expect, test } from './setup/fixtures';
import type { PreviewApp } from './setup/PreviewApp';
import { chooseImportFile, openTableAction } from './setup/transferPage';

async function openColumnsStep(app: PreviewApp, page: Page, database: TestDatabase): Promise<void> {
  await app.saveProfile(database, { name: 'Metrics' });
  await app.openProfile('Metrics');
  await openTableAction(page, 'tags', 'Import');
  await chooseImportFile(app, page, 'tags.csv', 'name\nred\ngreen');
  await clickButtons(page, 'Continue');
}

test('a table exported as CSV imports into a new table with the same rows', async ({ app, page }) => {
  const database = await createTestDatabase('postgresql');
  await database.runSql(`CREATE TABLE readings AS
    SELECT n::bigint AS id, CASE n % 3 WHEN 0 THEN '' WHEN 1 THEN E'a,"b"\\n' END AS note, date '2024-01-01' + n AS day
    FROM generate_series(1, 3000) n`);
  await app.saveProfile(database, { name: 'Metrics' });
  await app.openProfile('Metrics');
  await openTableAction(page, 'readings', 'Export');
  await page.getByRole('radio', { name: 'Table', exact: true }).click();
  const text = await app.readSharedFile(getButton(page, 'Export all rows'));

  await clickButtons(page, 'Back', 'Import a file as a new table');
  await chooseImportFile(app, page, 'Readings copy.csv', text);
  await clickButtons(page, 'Continue', 'Import 3,000 rows');

  await expect(page.getByText('3,000 rows imported')).toBeVisible();
  expect(await database.runSql('TABLE readings EXCEPT TABLE readings_copy')).toEqual([]);
});

test('Cancel ends an import that waits for a lock', async ({ app, page }) => {
  const database = await createTestDatabase('postgresql');
  await database.runSql('CREATE TABLE tags(name text)', 'BEGIN', 'LOCK tags IN SHARE MODE');
  await openColumnsStep(app, page, database);
  await clickButtons(page, 'Import 2 rows');

  await clickButtons(page, 'Cancel import');

  await expect(page.getByText('Import cancelled')).toBeVisible();
  expect(await database.runSql('COMMIT', 'TABLE tags')).toEqual([]);
});

test('a table that cannot roll back says so before the import', async ({ app, page }) => {
  const database = await createTestDatabase('mariadb');
  await database.runSql('CREATE TABLE tags(name TEXT) ENGINE = MyISAM');
  await openColumnsStep(app, page, database);

  await expect(page.getByText('This table cannot roll back')).toBeVisible();
});
