import { createTestDatabase, type TestDatabase } from '../../servers/createTestDatabase';
import { createNumberedCsv } from '../../setup/transfer/createNumberedCsv';
import { clickButtons, getButton } from '../setup/controls';
import { openSqlTab, runEditorText } from '../setup/editorPage';
import { test } from '../setup/fixtures';
import type { PreviewApp } from '../setup/PreviewApp';
import { chooseImportFile, openTableAction } from '../setup/transferPage';

const NAMES = ['Zoë Example', 'Kenji Sample', 'Amara Test', 'Lars Muster'];
const COUNTRIES = ['France', 'Japan', 'Nigeria', 'Germany', 'Chile'];
const SIGNUPS = createNumberedCsv('Name,E-mail,Country,Signed up,Source', 1204, (id) => {
  const day = id === 17 ? '2027-02-30' : `2027-01-${10 + (id % 20)}`;
  return [
    NAMES[(id - 1) % 4],
    `user${id === 643 ? 1 : id}@example.com`,
    COUNTRIES[(id - 1) % 5],
    day,
    id % 3 ? 'newsletter' : '',
  ].join();
});
const INVOICES =
  'Invoices, spring 2024\n\nInvoice no.;Issued;Amount;Paid\n00420;03/04/2024;1,234;yes\n00421;05/04/2024;980;no';

async function openOrdersDatabase(app: PreviewApp): Promise<TestDatabase<'postgresql'>> {
  const database = await createTestDatabase('postgresql');
  await database.runSql(
    'CREATE TABLE customers(id serial PRIMARY KEY, name text NOT NULL, email text UNIQUE, country text, signed_up_on date)',
  );
  await app.saveProfile(database, { name: 'Orders' });
  await app.openProfile('Orders');
  return database;
}

test('export sheet', async ({ app, page, captureScreen }) => {
  await app.openSample();
  await openTableAction(page, 'customers', 'Export');
  await captureScreen('export', { isMainScreen: true });
});

test('export of a truncated result with a formula', async ({ app, page, captureScreen }) => {
  await app.openSample();
  await openSqlTab(page);
  await runEditorText(page, "SELECT a.id, '=SUM(A1:A9)' AS note FROM customers a, customers b");
  await clickButtons(page, 'Export');
  await captureScreen('export-truncated');
  await clickButtons(page, 'Export 10,000 rows');
  await getButton(page, 'Protect cells').waitFor();
  await captureScreen('export-formulas');
});

test('export that runs, then fails', async ({ app, page, captureScreen }) => {
  const database = await openOrdersDatabase(app);
  await database.runSql("INSERT INTO customers(name) VALUES ('Zoë Example')");
  await openTableAction(page, 'customers', 'Export');
  await page.getByRole('radio', { name: 'Table', exact: true }).click();
  await database.runSql('BEGIN', 'DROP TABLE customers');
  await clickButtons(page, 'Export all rows');
  await captureScreen('export-running');
  await database.runSql('COMMIT');
  await page.getByText('Nothing was exported').waitFor();
  await captureScreen('export-failed');
});

test('import into a table', async ({ app, page, captureScreen }) => {
  const database = await openOrdersDatabase(app);
  await openTableAction(page, 'customers', 'Import');
  await captureScreen('import-file');
  await chooseImportFile(app, page, 'january-signups.csv', SIGNUPS);
  await page.getByText(/^1,204 rows ·/).waitFor();
  await captureScreen('import-preview', { isMainScreen: true });
  await clickButtons(page, 'Continue');
  await captureScreen('import-columns', { isMainScreen: true });
  await database.runSql('BEGIN', 'LOCK customers');
  await clickButtons(page, 'Import 1,204 rows');
  await captureScreen('import-running');
  await database.runSql('COMMIT');
  await page.getByText('Nothing was imported').waitFor();
  await captureScreen('import-report', { isMainScreen: true });
  await clickButtons(page, 'Skip bad rows and import 1,202');
  await page.getByText('1,202 rows imported').waitFor();
  await captureScreen('import-committed');
});

test('import into a new table', async ({ app, page, captureScreen }) => {
  await openOrdersDatabase(app);
  await clickButtons(page, 'Import a file as a new table');
  await chooseImportFile(app, page, 'Invoices 2024.csv', INVOICES);
  await clickButtons(page, 'Continue');
  await page.getByRole('radio', { name: 'Apr 3, 2024' }).click();
  await captureScreen('import-questions');
  await clickButtons(page, 'Amount: amount');
  await captureScreen('import-new-column');
});

test('import of a file in another encoding', async ({ app, page, captureScreen }) => {
  await app.openSample();
  await openTableAction(page, 'customers', 'Import');
  await chooseImportFile(app, page, 'january-signups.csv', Buffer.from(SIGNUPS, 'latin1'));
  await getButton(page, 'Choose encoding').waitFor();
  await captureScreen('import-undecodable');
});
