import type { Collection } from 'mongodb';
import { createCheckoutDatabase } from '../setup/mongodb/createCheckoutDatabase';
import { closeSheet, getButton } from './setup/dataGridActions';
import { expect, test } from './setup/fixtures';
import { getDocumentInput, openCheckouts, PROFILE_NAME, typeStep } from './setup/mongodbPage';

let checkouts: Collection;

test.use({ timezoneId: 'Asia/Tokyo' });

test.beforeEach(async ({ app, page }) => {
  const database = await createCheckoutDatabase();
  checkouts = database.admin.collection('checkouts');
  await app.saveProfile(database, { name: PROFILE_NAME });
  await openCheckouts(app, page);
});

test('an edit survives a restart and a concurrent change', async ({ app, page }) => {
  await typeStep(page, 'refunded');
  await expect.poll(async () => (await app.readStores()).documentDrafts.getState().length).toBe(1);
  await checkouts.updateMany({}, { $set: { carrier: 'gls' } });
  await app.openProfile(PROFILE_NAME);

  await getButton(page, 'Continue').click();
  await getButton(page, 'Save').click();
  await closeSheet(page, 'Apply my edit');

  await getButton(page, 'checkouts').click();
  await expect(getButton(page, 'step: "refunded", String')).toBeVisible();
  expect(await checkouts.countDocuments({ step: 'refunded', carrier: 'gls', visitor: { $type: 'long' } })).toBe(1);
});

test('the list shows an inserted date in UTC until its document is deleted', async ({ page }) => {
  const dateLine = getButton(page, 'at: 1969-12-31T23:59:59.999Z, Date');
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
