import type { Collection } from 'mongodb';
import { createCheckoutDatabase } from '../setup/mongodb/createCheckoutDatabase';
import { closeSheet, getButton } from './setup/dataGridActions';
import { expect, test } from './setup/fixtures';
import {
  chooseDocumentAction,
  getDocumentInput,
  openCheckouts,
  PROFILE_NAME,
  runCommand,
  typeStep,
} from './setup/mongodbPage';

let checkouts: Collection;

test.use({ timezoneId: 'Asia/Tokyo' });

test.beforeEach(async ({ app, page }) => {
  const database = await createCheckoutDatabase();
  checkouts = database.admin.collection('checkouts');
  await app.saveProfile(database, { name: PROFILE_NAME });
  await openCheckouts(app, page);
});

test('a date is shown in UTC whatever the time zone of the device', async ({ page }) => {
  await expect(getButton(page, 'at: 2027-01-08T09:40:17Z, Date')).toBeVisible();
});

test('an edit survives a restart and a concurrent change', async ({ app, page }) => {
  await typeStep(page, 'refunded');
  await expect.poll(async () => (await app.readStores()).documentDrafts.getState().length).toBe(1);
  await checkouts.updateMany({}, { $set: { carrier: 'gls' } });
  await openCheckouts(app, page);

  await getButton(page, 'Continue').click();
  await getButton(page, 'Save').click();
  await closeSheet(page, 'Apply my edit');

  await expect(getButton(page, 'step: "refunded", String')).toBeVisible();
  expect(await checkouts.countDocuments({ step: 'refunded', carrier: 'gls', visitor: { $type: 'long' } })).toBe(1);
});

test('the list shows an insert and a delete', async ({ page }) => {
  await getButton(page, 'Insert document').click();
  await getDocumentInput(page).fill('{"_id": 1, "step": "new"}');
  await closeSheet(page, 'Insert');
  await expect(getButton(page, 'step: "new", String')).toBeVisible();

  await chooseDocumentAction(page, 'Delete document');
  await closeSheet(page, 'Delete');

  await expect(getButton(page, 'amount: 129.00, Decimal128')).toHaveCount(0);
  expect(await checkouts.countDocuments()).toBe(250);
});

test('an export of the collection follows the filter', async ({ app, page }) => {
  await getButton(page, 'Filter').click();
  await getButton(page, 'Field').click();
  await page.getByRole('radio', { name: 'amount', exact: true }).click();
  await page.getByRole('textbox', { name: 'Value' }).fill('136.1');
  await closeSheet(page, 'Apply');
  await getButton(page, 'More').click();
  await getButton(page, 'Export').click();
  await page.getByRole('radio', { name: 'JSON' }).click();
  await page.getByRole('radio', { name: 'Collection' }).click();

  const { text } = await app.readSharedFile(page.getByRole('button', { name: /^Export all/ }));

  expect(JSON.parse(text)).toMatchObject([
    { amount: { $numberDecimal: '136.10' }, visitor: { $numberLong: '9007199254740994' } },
  ]);
});

test('shell syntax is refused, and its password stays out of the history', async ({ app, page }) => {
  await page.getByRole('tab', { name: 'Command' }).click();

  await runCommand(page, 'db.createUser({pwd: "secret"})');

  await expect(page.getByText('Enter a database command as JSON')).toBeVisible();
  await expect
    .poll(async () => (await app.readStores()).history.getState()[0]?.text)
    .toBe('db.createUser({pwd: "********"})');
});
