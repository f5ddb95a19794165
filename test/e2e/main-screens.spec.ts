import type { Page } from '@playwright/test';
import { getSharedServers } from '../servers/getSharedServers';
import { createCheckoutDatabase } from '../setup/mongodb/createCheckoutDatabase';
import { createCacheDatabase } from '../setup/redis/createCacheDatabase';
import { openActivity } from './setup/activityPage';
import { openAiTab, sendFirstQuestion } from './setup/aiPage';
import { clickButtons, getButton } from './setup/controls';
import { getCell } from './setup/dataGridActions';
import { openSqlTab, runEditorText } from './setup/editorPage';
import { test } from './setup/fixtures';
import { PROFILE_NAME as MONGODB_PROFILE_NAME, openCheckouts } from './setup/mongodbPage';
import type { PreviewApp } from './setup/PreviewApp';
import { openTerminal } from './setup/terminalPage';
import { chooseImportFile, openTableAction } from './setup/transferPage';

async function openCategories(app: PreviewApp, page: Page): Promise<void> {
  await app.openSample();
  await clickButtons(page, 'categories');
  await getCell(page, 0, 'id').waitFor();
}

test.describe('no overflow, unlabeled control or contrast failure in', () => {
  test('Connections', async ({ app, page, expectAuditToPass }) => {
    await app.saveProfile(getSharedServers().postgresql, { environment: 'production', isReadOnly: true });
    await app.open();
    await getButton(page, 'Sample database').waitFor();
    await expectAuditToPass();
  });

  test('the profile editor', async ({ app, page, expectAuditToPass }) => {
    await app.open();
    await clickButtons(page, 'New connection', 'PostgreSQL');
    await expectAuditToPass();
  });

  test('Settings', async ({ app, page, expectAuditToPass }) => {
    await app.open();
    await clickButtons(page, 'Settings');
    await expectAuditToPass();
  });

  test('the object list', async ({ app, page, expectAuditToPass }) => {
    await app.openSample();
    await getButton(page, 'categories').waitFor();
    await expectAuditToPass();
  });

  test('the grid', async ({ app, page, expectAuditToPass }) => {
    await openCategories(app, page);
    await expectAuditToPass();
  });

  test('Structure', async ({ app, page, expectAuditToPass }) => {
    await openCategories(app, page);
    await page.getByRole('tab', { name: 'Structure' }).click();
    await expectAuditToPass();
  });

  test('the ER diagram', async ({ app, page, expectAuditToPass }) => {
    await openCategories(app, page);
    await page.getByRole('tab', { name: 'ER', exact: true }).click();
    await getButton(page, 'Fit to screen').waitFor();
    await expectAuditToPass();
  });

  test('an AI answer', async ({ app, page, expectAuditToPass }) => {
    await openAiTab(app, page);
    await sendFirstQuestion(page);
    await getButton(page, 'Insert into editor').waitFor();
    await expectAuditToPass();
  });

  test('a query result', async ({ app, page, expectAuditToPass }) => {
    await app.openSample();
    await openSqlTab(page);
    await runEditorText(page, "SELECT id, upper(name), NULL FROM customers WHERE name != '' LIMIT 3");
    await getCell(page, 0, 'id').waitFor();
    await expectAuditToPass();
  });

  test('the export sheet', async ({ app, page, expectAuditToPass }) => {
    await app.openSample();
    await openTableAction(page, 'categories', 'Export');
    await expectAuditToPass();
  });

  test('the import preview', async ({ app, page, expectAuditToPass }) => {
    await app.openSample();
    await openTableAction(page, 'categories', 'Import');
    await chooseImportFile(app, page, 'categories.csv', 'id,name\n90,Kites\n');
    await page.getByText('Kites').waitFor();
    await expectAuditToPass();
  });

  test('Activity', async ({ app, page, expectAuditToPass }) => {
    await openActivity({ app, page }, getSharedServers().postgresql);
    await page.getByText('Database size').waitFor();
    await expectAuditToPass();
  });

  test('MongoDB documents', async ({ app, page, expectAuditToPass }) => {
    await app.saveProfile(await createCheckoutDatabase(), { name: MONGODB_PROFILE_NAME });
    await openCheckouts(app, page);
    await expectAuditToPass();
  });

  test('Redis keys', async ({ app, page, expectAuditToPass }) => {
    await app.saveProfile(await createCacheDatabase(), { name: 'Cache' });
    await app.openProfile('Cache');
    await getButton(page, 'user:1042').waitFor();
    await expectAuditToPass();
  });

  test('the terminal', async ({ app, page, expectAuditToPass }) => {
    await openTerminal({ app, page }, getSharedServers().openssh);
    await expectAuditToPass();
  });
});
