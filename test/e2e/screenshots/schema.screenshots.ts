import { createTestDatabase } from '../../servers/createTestDatabase';
import { getSharedServers } from '../../servers/getSharedServers';
import { expect, test } from '../setup/fixtures';

test('structure', async ({ app, page, captureScreen }) => {
  await app.saveProfile(getSharedServers().postgresql, { name: 'Orders', environment: 'production' });
  await app.openProfile('Orders');
  await page.getByRole('tab', { name: 'Structure' }).click();
  await page.getByRole('button', { name: 'orders', exact: true }).click();
  await captureScreen('structure', { isMainScreen: true });

  await page.getByRole('button', { name: 'Show DDL' }).click();
  await expect(page.getByRole('button', { name: 'Copy' })).toBeVisible();
  await captureScreen('structure-ddl');
});

test('ER diagram', async ({ app, page, captureScreen }) => {
  await app.openSample();
  await page.getByRole('tab', { name: 'ER', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Fit to screen' })).toBeVisible();
  await captureScreen('er-diagram-start');

  await page.getByRole('button', { name: 'Find table' }).click();
  await captureScreen('er-diagram-search');
  await page.getByRole('radio', { name: 'orders', exact: true }).click();
  await page.getByRole('button', { name: 'Zoom in' }).click();
  await captureScreen('er-diagram', { isMainScreen: true });

  await page.getByRole('button', { name: 'Focus on orders' }).click();
  await captureScreen('er-diagram-focus');
});

test('ER diagram of an empty database', async ({ app, page, captureScreen }) => {
  await app.saveProfile(await createTestDatabase('postgresql'), { name: 'Orders' });
  await app.openProfile('Orders');
  await page.getByRole('tab', { name: 'ER', exact: true }).click();
  await expect(page.getByText('No tables to draw')).toBeVisible();
  await captureScreen('er-diagram-empty');
});
