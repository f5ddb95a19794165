import type { TestDatabase } from '../../servers/createTestDatabase';
import { startProxy } from '../../servers/startProxy';
import { createCheckoutDatabase, FIRST_CHECKOUT_ID } from '../../setup/mongodb/createCheckoutDatabase';
import { clickButtons, closeSheet, getButton } from '../setup/controls';
import { expect, test } from '../setup/fixtures';
import {
  chooseDocumentAction,
  getDocumentInput,
  openCheckouts,
  PROFILE_NAME,
  runCommand,
  typeStep,
} from '../setup/mongodbPage';

const SLOW_STAGE = { $set: { delay: { $function: { body: 'function () { sleep(500); }', args: [], lang: 'js' } } } };
const FAILING_STAGE = { $set: { share: { $divide: ['$amount', 0] } } };

let database: TestDatabase<'mongodb'>;

test.beforeEach(async () => {
  database = await createCheckoutDatabase();
});

test('browsing', async ({ app, page, captureScreen }) => {
  await app.saveProfile(database, { name: PROFILE_NAME });
  await app.openProfile(PROFILE_NAME);
  await expect(page.getByText('~250')).toBeVisible();
  await captureScreen('mongodb-collections');

  await clickButtons(page, 'checkouts', 'Filter', 'Field');
  await page.getByRole('radio', { name: 'step', exact: true }).click();
  await page.getByRole('textbox', { name: 'Value' }).fill('paid');
  await captureScreen('mongodb-filter');
  await closeSheet(page, 'Apply');
  await getButton(page, 'device: 2 fields, Object').first().click();
  await captureScreen('mongodb-documents', { isMainScreen: true });
  await page.getByRole('radio', { name: 'Grid' }).click();
  await captureScreen('mongodb-grid');

  await clickButtons(page, 'More', 'JSON filter');
  await page.getByRole('textbox', { name: 'Query' }).fill('{"amount": {"$gt": 90000}}');
  await captureScreen('mongodb-json-filter');
  await closeSheet(page, 'Apply');
  await expect(page.getByText('No matching documents')).toBeVisible();
  await captureScreen('mongodb-no-matches');

  await page.getByRole('tab', { name: 'Structure' }).click();
  await expect(page.getByText('step, at DESC')).toBeVisible();
  await captureScreen('mongodb-structure', { isMainScreen: true });
});

test('editing', async ({ app, page, captureScreen }) => {
  await app.saveProfile(database, { name: PROFILE_NAME });
  await openCheckouts(app, page);
  await clickButtons(page, `Open ${FIRST_CHECKOUT_ID}`);
  await captureScreen('mongodb-document');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^visitor/ })
    .click();
  await captureScreen('mongodb-field-menu');
  await clickButtons(page, 'Edit value');
  await page.getByRole('textbox', { name: 'visitor' }).fill('1.5');
  await clickButtons(page, 'Save');
  await captureScreen('mongodb-value-error');
  await page.getByRole('textbox', { name: 'visitor' }).fill('15');
  await clickButtons(page, 'Save');
  await expect(getButton(page, 'visitor: 15, Int64')).toBeVisible();
  await closeSheet(page, 'Done');

  await typeStep(page, 'refunded');
  await captureScreen('mongodb-editor');
  await database.admin.collection('checkouts').updateMany({}, { $set: { step: 'shipped', carrier: 'gls' } });
  await clickButtons(page, 'Save');
  await expect(page.getByText('Their changes')).toBeVisible();
  await captureScreen('mongodb-conflict', { isMainScreen: true });
  await closeSheet(page, 'Apply my edit');
  await chooseDocumentAction(page, 'Delete document');
  await captureScreen('mongodb-delete');
});

test('commands', async ({ app, page, captureScreen }) => {
  await app.saveProfile(database, { name: PROFILE_NAME, environment: 'production' });
  await app.openProfile(PROFILE_NAME);
  await page.getByRole('tab', { name: 'Command' }).click();
  await expect(getButton(page, 'Find in checkouts')).toBeVisible();
  await captureScreen('mongodb-templates');
  await clickButtons(page, 'Find in checkouts', 'Run');
  await expect(page.getByText(/^100 documents/)).toBeVisible();
  await captureScreen('mongodb-command', { isMainScreen: true });
  await runCommand(page, 'db.checkouts.find()');
  await captureScreen('mongodb-command-error');
  await runCommand(page, '{"drop": "checkouts"}');
  await captureScreen('mongodb-command-risk');
});

test('loading, empty, failure and offline', async ({ app, page, captureScreen }) => {
  await database.admin.createCollection('slow_report', { viewOn: 'checkouts', pipeline: [SLOW_STAGE] });
  await database.admin.createCollection('broken_report', { viewOn: 'checkouts', pipeline: [FAILING_STAGE] });
  const proxy = await startProxy(database);
  await app.saveProfile(database, { name: PROFILE_NAME, port: proxy.port });
  await app.openProfile(PROFILE_NAME);
  for (const [collectionName, text, screenName] of [
    ['slow_report', 'Cancel', 'loading'],
    ['broken_report', 'Could not load the documents', 'error'],
    ['refunds', 'No documents yet', 'empty'],
  ] as const) {
    await clickButtons(page, collectionName);
    await expect(page.getByText(text)).toBeVisible();
    await captureScreen(`mongodb-${screenName}`);
    await clickButtons(page, 'Back');
  }

  await clickButtons(page, 'checkouts');
  await getButton(page, `Open ${FIRST_CHECKOUT_ID}`).waitFor();
  await proxy.stopListening();
  await expect(getButton(page, 'Reconnect')).toBeVisible();
  await captureScreen('mongodb-offline');
  await typeStep(page, 'refunded');
  await clickButtons(page, 'Save');
  await captureScreen('mongodb-editor-offline');
});

test('choosing a database', async ({ app, page, captureScreen }) => {
  await app.saveProfile(database, { name: PROFILE_NAME, database: '' });
  await app.openProfile(PROFILE_NAME);
  await expect(page.getByText('No database selected')).toBeVisible();
  await captureScreen('mongodb-no-database');
  await clickButtons(page, 'Choose a database');
  await expect(page.getByRole('radio', { name: 'shop' })).toBeVisible();
  await captureScreen('mongodb-databases');
});

test('a new database', async ({ app, page, captureScreen }) => {
  await database.admin.dropDatabase();
  await app.saveProfile(database, { name: PROFILE_NAME });
  await app.openProfile(PROFILE_NAME);
  await expect(page.getByText('No collections yet')).toBeVisible();
  await captureScreen('mongodb-no-collections');

  await clickButtons(page, 'New collection');
  await page.getByRole('textbox', { name: 'Name' }).fill('notes');
  await closeSheet(page, 'Create');
  await clickButtons(page, 'Insert the first document');
  await captureScreen('mongodb-insert');

  await getDocumentInput(page).fill('{"title": ');
  await expect.poll(() => app.readStores().documentDrafts.getState().length).toBe(1);
  await app.openProfile(PROFILE_NAME);
  await clickButtons(page, 'notes');
  await expect(page.getByText('No documents yet')).toBeVisible();
  await captureScreen('mongodb-draft');
});
