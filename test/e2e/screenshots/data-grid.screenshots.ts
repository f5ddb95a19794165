import { createTestDatabase } from '../../servers/createTestDatabase';
import { startProxy } from '../../servers/startProxy';
import { closeSheet, getButton } from '../setup/controls';
import { editCell, fillFilter, getCell } from '../setup/dataGridActions';
import { expect, test } from '../setup/fixtures';

const ORDERS = [
  "CREATE TYPE order_status AS ENUM ('pending', 'paid', 'shipped', 'refunded')",
  `CREATE TABLE orders(id bigint GENERATED ALWAYS AS IDENTITY (START 90400) PRIMARY KEY, status order_status NOT NULL,
    total numeric(10,2) NOT NULL, coupon text, is_gift boolean DEFAULT false, created_at timestamptz DEFAULT now())`,
  `INSERT INTO orders(status, total, coupon)
    SELECT (enum_range(NULL::order_status))[n % 4 + 1], n * 37.13, CASE WHEN n % 3 = 0 THEN 'WELCOME' END
    FROM generate_series(1, 2400) n`,
  'ANALYZE orders',
  'CREATE VIEW slow_report AS SELECT id, status, total FROM orders, pg_sleep(60)',
  'CREATE VIEW broken_report AS SELECT id, total / 0 AS share FROM orders',
];

test('browsing', async ({ app, page, captureScreen }) => {
  await app.openSample();
  await expect(getButton(page, 'orders')).toBeVisible();
  await captureScreen('data-objects', { isMainScreen: true });

  await getButton(page, 'orders').click();
  await fillFilter(page, 'total', '>', '90000');
  await captureScreen('data-filter', { isMainScreen: true });
  await closeSheet(page, 'Apply');
  await expect(page.getByText('No matching rows')).toBeVisible();
  await captureScreen('data-empty');

  await getButton(page, 'Clear filter').click();
  await page.getByRole('radio', { name: 'Cards' }).click();
  await captureScreen('data-cards');
  await getButton(page, 'More').click();
  await captureScreen('data-menu');
  await getButton(page, 'Columns').click();
  await captureScreen('data-columns');
});

test('editing', async ({ app, page, captureScreen }) => {
  await app.openSample();
  await getButton(page, 'orders').click();
  await fillFilter(page, 'total', '>', '10');
  await closeSheet(page, 'Apply');
  await editCell(page, 2, 'status', 'refunded');
  await editCell(page, 2, 'coupon', null);
  await captureScreen('data-grid', { isMainScreen: true });

  await getCell(page, 2, 'id').click();
  await captureScreen('data-row', { isMainScreen: true });
});

test('values', async ({ app, page, captureScreen }) => {
  await app.openSample();
  await getButton(page, 'products').click();
  await getCell(page, 0, 'id').click();
  await getButton(page, 'View attributes').click();
  await captureScreen('data-value-json');
  await getButton(page, 'Close').click();
  await getButton(page, 'View swatch').click();
  await captureScreen('data-value-image');
  await page.getByRole('radio', { name: 'Hex' }).click();
  await captureScreen('data-value-hex');
});

test('review', async ({ app, page, captureScreen }) => {
  const database = await createTestDatabase('postgresql');
  await database.runSql(...ORDERS);
  const proxy = await startProxy(database);
  await app.saveProfile(database, { name: 'Orders', environment: 'production', port: proxy.port });
  await app.openProfile('Orders');
  await getButton(page, 'orders').click();
  await editCell(page, 2, 'coupon', null);
  await getCell(page, 1, 'total').click();
  await getButton(page, 'Edit total').click();
  await page.getByRole('textbox', { name: 'total' }).fill('12.345');
  await getButton(page, 'Save').click();
  await captureScreen('data-cell-editor');
  await page.getByRole('textbox', { name: 'total' }).fill('12.34');
  await getButton(page, 'Save').click();
  await closeSheet(page, 'Done');

  await getButton(page, 'Commit').click();
  await captureScreen('data-review', { isMainScreen: true });
  await database.runSql('UPDATE orders SET total = 80 WHERE id = 90401');
  await getButton(page, 'Commit 2 changes').click();
  await expect(getButton(page, 'Keep mine')).toBeVisible();
  await captureScreen('data-conflict');
  await closeSheet(page, 'Close');

  await getButton(page, 'Add row').click();
  await getButton(page, 'paid').click();
  await page.getByRole('textbox', { name: 'total' }).fill('54.90');
  await captureScreen('data-new-row');
  await closeSheet(page, 'Save');
  await getCell(page, 6, 'id').click({ delay: 800 });
  await captureScreen('data-cell-menu');
  await closeSheet(page, 'Delete row');
  await proxy.stopListening();
  await expect(page.getByText('Your 4 changes are kept.')).toBeVisible();
  await captureScreen('data-offline');
});

test('loading and failure', async ({ app, page, captureScreen }) => {
  const database = await createTestDatabase('postgresql');
  await database.runSql(...ORDERS);
  await app.saveProfile(database, { name: 'Orders' });
  await app.openProfile('Orders');
  await getButton(page, 'slow_report').click();
  await expect(getButton(page, 'Cancel')).toBeVisible();
  await captureScreen('data-loading');

  await getButton(page, 'Back').click();
  await getButton(page, 'broken_report').click();
  await expect(page.getByText('division by zero')).toBeVisible();
  await captureScreen('data-error');
});
