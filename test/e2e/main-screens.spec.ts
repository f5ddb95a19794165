import { getSharedServers } from '../servers/getSharedServers';
import { createCheckoutDatabase } from '../setup/mongodb/createCheckoutDatabase';
import { createCacheDatabase } from '../setup/redis/createCacheDatabase';
import { openActivity } from './setup/activityPage';
import { clickButtons, openAiTab, sendQuestion } from './setup/aiPage';
import { getButton, getCell } from './setup/dataGridActions';
import { openSqlTab, runEditorText } from './setup/editorPage';
import { test } from './setup/fixtures';
import { PROFILE_NAME as MONGODB_PROFILE_NAME, openCheckouts } from './setup/mongodbPage';
import { openTerminal } from './setup/terminalPage';
import { chooseImportFile, openTableAction } from './setup/transferPage';

test.describe('no overflow, unlabeled control or contrast failure in', () => {
  test('Connections, the profile editor and Settings', async ({ app, page, expectAuditToPass }) => {
    await app.saveProfile(getSharedServers().postgresql, { environment: 'production', isReadOnly: true });
    await app.open();
    await getButton(page, 'Sample database').waitFor();
    await expectAuditToPass('Connections');

    await clickButtons(page, 'New connection', 'PostgreSQL');
    await expectAuditToPass('the profile editor');

    await clickButtons(page, 'Cancel', 'Settings');
    await expectAuditToPass('Settings');
  });

  test('the Data, Structure and ER tabs', async ({ app, page, expectAuditToPass }) => {
    await app.openSample();
    await getButton(page, 'categories').waitFor();
    await expectAuditToPass('the object list');

    await clickButtons(page, 'categories');
    await getCell(page, 0, 'id').waitFor();
    await expectAuditToPass('the grid');

    await page.getByRole('tab', { name: 'Structure' }).click();
    await expectAuditToPass('Structure');

    await page.getByRole('tab', { name: 'ER', exact: true }).click();
    await getButton(page, 'Fit to screen').waitFor();
    await expectAuditToPass('the ER diagram');
  });

  test('the AI and SQL tabs', async ({ app, page, expectAuditToPass }) => {
    await openAiTab(app, page);
    await sendQuestion(page);
    await clickButtons(page, 'Allow and send');
    await getButton(page, 'Insert into editor').waitFor();
    await expectAuditToPass('an answer');

    await openSqlTab(page);
    await runEditorText(page, "SELECT id, upper(name), NULL FROM customers WHERE name != '' LIMIT 3");
    await getCell(page, 0, 'id').waitFor();
    await expectAuditToPass('a result');
  });

  test('the export sheet and the import wizard', async ({ app, page, expectAuditToPass }) => {
    await app.openSample();
    await openTableAction(page, 'categories', 'Export');
    await expectAuditToPass('the export sheet');

    await clickButtons(page, 'Cancel', 'More', 'Import');
    await chooseImportFile(app, page, 'categories.csv', 'id,name\n90,Kites\n');
    await page.getByText('Kites').waitFor();
    await expectAuditToPass('the import preview');
  });

  test('Activity', async ({ app, page, expectAuditToPass }) => {
    await openActivity({ app, page }, getSharedServers().postgresql);
    await page.getByText('Database size').waitFor();
    await expectAuditToPass('Activity');
  });

  test('MongoDB documents', async ({ app, page, expectAuditToPass }) => {
    await app.saveProfile(await createCheckoutDatabase(), { name: MONGODB_PROFILE_NAME });
    await openCheckouts(app, page);
    await expectAuditToPass('the document list');
  });

  test('Redis keys', async ({ app, page, expectAuditToPass }) => {
    await app.saveProfile(await createCacheDatabase(), { name: 'Cache' });
    await app.openProfile('Cache');
    await getButton(page, 'user:1042').waitFor();
    await expectAuditToPass('the key list');
  });

  test('the terminal', async ({ app, page, expectAuditToPass }) => {
    await openTerminal({ app, page }, getSharedServers().openssh);
    await expectAuditToPass('the terminal');
  });
});
