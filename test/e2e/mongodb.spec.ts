import type { Collection } from 'mongodb';
import { createCheckoutDatabase } from '../setup/mongodb/createCheckoutDatabase';
import { closeSheet, getButton } from './setup/dataGridActions';
import { expect, test } from './setup/fixtures';
import { getDocumentInput, openCheckouts, PROFILE_NAME, runCommand, typeStep } from './setup/mongodbPage';

let checkouts: Collection;

test.use({ timezoneId: 'Asia/Tokyo' });

test.beforeEach(async ({ app }) => {
  const database = await createCheckoutDatabase();
  checkouts = database.admin.collection('checkouts');
  await app.saveProfile(database, { name: PROFILE_NAME });
});

test('an edit survives a restart and a concurrent change', async ({ app, page }) => {
  await openCheckouts(app, page);
  await typeStep(page, 'refunded');
  await expect.poll(async () => (await app.readStores()).documentDrafts.getState().length).toBe(1);
  await checkouts.updateMany({}, { $set: { carrier: 'gls' } });
  await app.openProfile(PROFILE_NAME);

  await getButton(page, 'Continue').click();
  await getButton(page, 'Save').click();
  await closeSheet(page, 'Apply my edit');

  expect(await checkouts.countDocuments({ step: 'refunded', carrier: 'gls', visitor: { $type: 'long' } })).toBe(1);
});

test('the list shows an inserted date in UTC until its document is deleted', async ({ app, page }) => {
  const dateLine = getButton(page, 'at: 1969-12-31T23:59:59.999Z, Date');
  await openCheckouts(app, page);
  await getButton(page, 'Insert document').click();
  await getDocumentInput(page).fill('{"_id": 1, "at": {"$date": "1969-12-31T23:59:59.999Z"}}');
  await closeSheet(page, 'Insert');
  await expect(dateLine).toBeVisible();

  await getButton(page, 'Actions for 1').click();
  await getButton(page, 'Delete document').click();
  await closeSheet(page, 'Delete');

  await expect(dateLine).toHaveCount(0);
  expect(await checkouts.countDocuments()).toBe(250);
});

test('an export of the collection follows the filter', async ({ app, page }) => {
  await openCheckouts(app, page);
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
  await app.openProfile(PROFILE_NAME);
  await page.getByRole('tab', { name: 'Command' }).click();

  await runCommand(page, 'db.createUser({pwd: "secret"})');

  await expect(page.getByText('Enter a database command as JSON')).toBeVisible();
  await expect
    .poll(async () => (await app.readStores()).history.getState()[0]?.text)
    .toBe('db.createUser({pwd: "********"})');
});
