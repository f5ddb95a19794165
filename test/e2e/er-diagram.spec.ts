import type { Locator, Page } from '@playwright/test';
import { createSqliteDatabase } from '../setup/createSqliteDatabase';
import { generateSchemaSql } from '../setup/schema/generateSchemaSql';
import { clickButtons, getInput } from './setup/controls';
import { expect, test } from './setup/fixtures';
import type { PreviewApp } from './setup/PreviewApp';

async function openDiagram(app: PreviewApp, page: Page, statements: string[]): Promise<void> {
  const database = await createSqliteDatabase();
  await database.runSql('BEGIN', ...statements, 'COMMIT');
  await app.saveProfile(database);
  await app.openProfile('Test');
  await page.getByRole('tab', { name: 'ER', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Fit to screen' })).toBeVisible();
}

function getBox(page: Page, name: string | RegExp): Locator {
  return page.getByTestId('er-diagram').getByRole('button', { name, exact: true });
}

test('a drag that starts on a table pans the diagram', async ({ app, page }) => {
  await openDiagram(app, page, generateSchemaSql(2, 1));
  const box = getBox(page, 'table_0');
  const { x, y } = (await box.boundingBox())!;

  await page.mouse.move(x + 20, y + 20);
  await page.mouse.down();
  await page.mouse.move(x + 20, y + 170, { steps: 5 });
  await page.mouse.up();

  await expect.poll(async () => (await box.boundingBox())!.y).toBeGreaterThan(y + 80);
});

test('a pinch zooms the diagram', async ({ app, page, context }) => {
  await openDiagram(app, page, generateSchemaSql(2, 1));
  const box = getBox(page, 'table_0');
  const { width, y } = (await box.boundingBox())!;
  const session = await context.newCDPSession(page);

  for (const distance of [40, 60, 80, 100, 120, 140]) {
    const touchPoints = [195 - distance, 195 + distance].map((x, id) => ({ id, x, y: y - 60 }));
    await session.send('Input.dispatchTouchEvent', { type: distance === 40 ? 'touchStart' : 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect.poll(async () => (await box.boundingBox())!.width).toBeGreaterThan(width * 1.3);
});

async function findDistantTable(app: PreviewApp, page: Page): Promise<void> {
  await openDiagram(app, page, generateSchemaSql(80, 160));
  await clickButtons(page, 'Find table');
  await getInput(page, 'Search').fill('79');
  await page.getByRole('radio', { name: 'table_79' }).click();
  await getBox(page, 'table_79').waitFor();
}

test('search brings a distant table into view', async ({ app, page }) => {
  await findDistantTable(app, page);

  await expect(getBox(page, 'table_79')).toBeInViewport({ ratio: 0.99 });
});

test('Fit to screen shows every table', async ({ app, page }) => {
  await findDistantTable(app, page);

  await clickButtons(page, 'Fit to screen');

  await expect(getBox(page, /^table_/)).toHaveCount(80);
});

test('the shared SVG is well-formed and keeps names that contain markup', async ({ app, page }) => {
  await openDiagram(app, page, ['CREATE TABLE "<b>&" ("名前" text)']);

  const text = await app.readSharedFile(page.getByRole('button', { name: 'Share as SVG' }));

  const labels = await page.evaluate((svg) => {
    const svgDocument = new DOMParser().parseFromString(svg, 'image/svg+xml');
    return Array.from(svgDocument.querySelectorAll('text, parsererror'), (element) => element.textContent);
  }, text);
  expect(labels).toEqual(['<b>&', '名前', 'text']);
});
