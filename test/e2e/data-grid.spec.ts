import type { Locator } from '@playwright/test';
import { createTestDatabase } from '../servers/createTestDatabase';
import { startProxy } from '../servers/startProxy';
import { closeSheet, getButton } from './setup/controls';
import { editCell, getCell } from './setup/dataGridActions';
import { expect, test } from './setup/fixtures';

async function getColumnBounds(locator: Locator): Promise<{ left: number; width: number }> {
  const box = await locator.boundingBox();
  return { left: Math.round(box?.x ?? NaN), width: Math.round(box?.width ?? NaN) };
}

test('the header follows a horizontal scroll and the first column stays', async ({ app, page }) => {
  await app.openSample();
  await getButton(page, 'orders').click();
  await getCell(page, 0, 'status').hover();

  await page.mouse.wheel(2000, 0);

  await expect(getCell(page, 0, 'shipping')).toBeInViewport({ ratio: 0.99 });
  await expect(async () => {
    const headerBounds = await getColumnBounds(page.getByTestId('column-header-shipping'));
    expect(headerBounds).toEqual(await getColumnBounds(getCell(page, 0, 'shipping')));
  }).toPass();
  expect(await getColumnBounds(getCell(page, 0, 'id'))).toMatchObject({ left: 0 });
});

test('the next page starts at its first row', async ({ app, page }) => {
  await app.openSample();
  await getButton(page, 'orders').click();
  await getCell(page, 0, 'status').hover();
  await page.mouse.wheel(0, 5000);
  await expect(getCell(page, 99, 'id')).toBeInViewport();

  await getButton(page, 'Next page').click();

  await expect(getButton(page, 'id: 101')).toBeInViewport();
});

test('a phone in landscape shows five rows', async ({ app, page, setDisplay }) => {
  await app.openSample();
  await getButton(page, 'orders').click();

  await setDisplay({ window: 'landscape' });

  await expect(getCell(page, 4, 'id')).toBeInViewport({ ratio: 0.99 });
});

test('a column that was widened by a drag keeps its width after a restart', async ({ app, page }) => {
  await app.openSample();
  await getButton(page, 'orders').click();
  const { left, width } = await getColumnBounds(getCell(page, 0, 'status'));
  const handle = page.getByRole('slider', { name: 'Width of status' });

  await handle.hover();
  await page.mouse.down();
  await page.mouse.move(left + width + 100, (await handle.boundingBox())?.y ?? 0, { steps: 10 });
  await page.mouse.up();
  await expect.poll(() => app.readStores().columnPreferences.getState()).toHaveLength(1);
  await app.openSample();
  await getButton(page, 'orders').click();

  await expect.poll(async () => (await getColumnBounds(getCell(page, 0, 'status'))).width).toBeGreaterThan(width + 70);
});

// 02:30 on 2024-03-10 does not exist in New York, and Kiritimati is 14 hours ahead of UTC.
for (const timezoneId of ['America/New_York', 'Pacific/Kiritimati']) {
  test.describe(`on a device in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test("dates and times are the server's text", async ({ app, page }) => {
      const database = await createTestDatabase('postgresql');
      await database.runSql(
        `ALTER DATABASE ${database.database} SET TimeZone = 'Asia/Kolkata'`,
        `CREATE VIEW times AS SELECT '2024-03-10 02:30:00.123456'::timestamp a,
          '2024-03-10 02:30:00.000001+00'::timestamptz b, '2024-03-10'::date c, 'infinity'::timestamp d`,
      );
      await app.saveProfile(database);
      await page.setViewportSize({ width: 780, height: 600 });
      await app.openProfile('Test');

      await getButton(page, 'times').click();

      await expect(page.getByTestId(/^cell-0-/)).toHaveText([
        '2024-03-10 02:30:00.123456',
        '2024-03-10 08:00:00.000001+05:30',
        '2024-03-10',
        'infinity',
      ]);
    });
  });
}

test('a new row whose commit was not confirmed is not inserted again without a question', async ({ app, page }) => {
  const database = await createTestDatabase('postgresql');
  await database.runSql('CREATE TABLE visits(id serial PRIMARY KEY)');
  const proxy = await startProxy(database);
  await app.saveProfile(database, { name: 'Visits', port: proxy.port });
  await app.openProfile('Visits');
  await getButton(page, 'visits').click();
  await getButton(page, 'Add the first row').click();
  await closeSheet(page, 'Save');
  proxy.setRequestTrigger({ pattern: /COMMIT/, shouldDeliver: true, action: proxy.resetConnections });

  await getButton(page, 'Commit').click();
  await expect(page.getByText('The last commit was not confirmed')).toBeVisible();
  await getButton(page, 'Reconnect').click();
  await getButton(page, 'Commit 1 change').click();

  await expect(page.getByRole('dialog', { name: 'Commit again?' })).toBeVisible();
});

test('a MyISAM table says that it cannot roll back before the write', async ({ app, page }) => {
  const database = await createTestDatabase('mariadb');
  await database.runSql(
    'CREATE TABLE tasks(id INT PRIMARY KEY, title TEXT) ENGINE = MyISAM',
    "INSERT INTO tasks VALUES (1, 'old')",
  );
  await app.saveProfile(database, { name: 'Legacy' });
  await app.openProfile('Legacy');
  await getButton(page, 'tasks').click();
  await editCell(page, 0, 'title', 'new');

  await getButton(page, 'Commit').click();

  await expect(page.getByText('Cannot be rolled back: tasks')).toBeVisible();
  expect(await database.runSql('SELECT title FROM tasks')).toEqual([['old']]);
});
