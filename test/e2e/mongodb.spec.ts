import type { Collection } from 'mongodb';
import { createCheckoutDatabase, FIRST_CHECKOUT_ID } from '../setup/mongodb/createCheckoutDatabase';
import { clickButtons, closeSheet, getButton } from './setup/controls';
import { expect, test } from './setup/fixtures';
import { chooseDocumentAction, getDocumentInput, openCheckouts, PROFILE_NAME, typeStep } from './setup/mongodbPage';
import type { PreviewApp } from './setup/PreviewApp';

let checkouts: Collection;

async function restartWithDraft(app: PreviewApp): Promise<void> {
  await expect.poll(() => app.readStores().documentDrafts.getState()).toHaveLength(1);
  await app.openProfile(PROFILE_NAME);
}

test.use({ timezoneId: 'Asia/Tokyo' });

test.beforeEach(async ({ app, page }) => {
  const database = await createCheckoutDatabase();
  checkouts = database.admin.collection('checkouts');
  await app.saveProfile(database, { name: PROFILE_NAME });
  await openCheckouts(app, page);
});

test('an edit survives a restart', async ({ app, page }) => {
  await typeStep(page, 'refunded');
  await restartWithDraft(app);

  await clickButtons(page, 'Continue');

  await expect(getDocumentInput(page)).toContainText('"refunded"');
});

test('Apply my edit keeps a concurrent change to another field', async ({ app, page }) => {
  await typeStep(page, 'refunded');
  await checkouts.updateMany({}, { $set: { carrier: 'gls' } });
  await restartWithDraft(app);
  await clickButtons(page, 'Continue', 'Save');

  await closeSheet(page, 'Apply my edit');

  await clickButtons(page, 'checkouts');
  await expect(getButton(page, 'step: "refunded", String')).toBeVisible();
  expect(await checkouts.countDocuments({ step: 'refunded', carrier: 'gls', visitor: { $type: 'long' } })).toBe(1);
});

test('the list shows an inserted date in UTC', async ({ page }) => {
  await clickButtons(page, 'Insert document');
  await getDocumentInput(page).fill('{"_id": 1, "at": {"$date": "1969-12-31T23:59:59.999Z"}}');

  await closeSheet(page, 'Insert');

  await expect(getButton(page, 'at: 1969-12-31T23:59:59.999Z, Date')).toBeVisible();
});

test('a deleted document leaves the list', async ({ page }) => {
  await chooseDocumentAction(page, 'Delete document');

  await closeSheet(page, 'Delete');

  await expect(getButton(page, `Open ${FIRST_CHECKOUT_ID}`)).toHaveCount(0);
  expect(await checkouts.countDocuments()).toBe(249);
});
