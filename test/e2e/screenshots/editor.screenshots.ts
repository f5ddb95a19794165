import type { Page } from '@playwright/test';
import { createTestDatabase } from '../../servers/createTestDatabase';
import type { SqlServerEngine } from '../../servers/engines';
import { seedShop } from '../../servers/shop/seedShop';
import { startProxy } from '../../servers/startProxy';
import { clickButtons } from '../setup/controls';
import { getSqlEditor, openSqlTab, runEditorText } from '../setup/editorPage';
import { test } from '../setup/fixtures';
import type { PreviewApp } from '../setup/PreviewApp';

const REVENUE_SQL = `SELECT c.country, count(*) AS orders,
       sum(o.total) AS revenue
FROM orders o
JOIN customers c ON c.id = o.customer_id
GROUP BY 1 ORDER BY revenue DESC;`;

async function openShop(app: PreviewApp, page: Page, engine: SqlServerEngine, isProduction = false) {
  const database = await createTestDatabase(engine);
  await seedShop(database);
  const proxy = await startProxy(database);
  await app.saveProfile(database, {
    name: 'Orders',
    port: proxy.port,
    environment: isProduction ? 'production' : null,
  });
  await app.openProfile('Orders');
  await openSqlTab(page);
  return proxy;
}

test('typing', async ({ app, page, captureScreen }) => {
  await app.openSample();
  await openSqlTab(page);
  await captureScreen('editor-empty');
  await getSqlEditor(page).fill(
    "SELECT c.name, sum(o.total) AS revenue\nFROM orders o\nJOIN customers c ON c.id = o.customer_id\nWHERE o.status = 'paid'\n  AND o.c",
  );
  await page.getByRole('button', { name: 'created_at' }).waitFor();
  await captureScreen('editor-typing', { isMainScreen: true });
});

test('result and charts', async ({ app, page, captureScreen }) => {
  await openShop(app, page, 'postgresql');
  await clickButtons(page, 'Begin transaction');
  await runEditorText(page, REVENUE_SQL);
  await page.getByText(/rows ·/).waitFor();
  await captureScreen('editor-result', { isMainScreen: true });
  await runEditorText(page, 'ROLLBACK');
  await runEditorText(page, REVENUE_SQL);
  await page.getByRole('radio', { name: 'Chart' }).click();
  await captureScreen('editor-chart-bar');
  await clickButtons(page, 'Chart options');
  await page.getByRole('radio', { name: 'Pie' }).click();
  await captureScreen('editor-chart-options');
  await clickButtons(page, 'Done');
  await captureScreen('editor-chart-pie');
});

test('line chart and truncated result', async ({ app, page, captureScreen }) => {
  await app.openSample();
  await openSqlTab(page);
  await runEditorText(page, 'SELECT * FROM monthly_revenue;');
  await page.getByRole('radio', { name: 'Chart' }).click();
  await captureScreen('editor-chart-line');
  await runEditorText(page, 'SELECT * FROM products;\nSELECT * FROM order_items;');
  await page.getByText('Truncated').waitFor();
  await captureScreen('editor-truncated');
  await clickButtons(page, 'Hide editor');
  await captureScreen('editor-expanded');
  await clickButtons(page, 'Show editor');
  await runEditorText(page, 'SELECT * FROM products WHERE price < 0;');
  await page.getByText('No rows').waitFor();
  await captureScreen('editor-no-rows');
});

for (const engine of ['postgresql', 'mysql', 'mariadb'] as const) {
  test(`${engine} plan`, async ({ app, page, captureScreen }) => {
    await openShop(app, page, engine);
    await runEditorText(page, REVENUE_SQL, 'Explain');
    await page.getByText('Estimated plan').waitFor();
    await captureScreen(`editor-plan-${engine}`);
    await clickButtons(page, 'Analyze');
    await page.getByText('Slowest').waitFor();
    await captureScreen(`editor-analyze-${engine}`, { isMainScreen: engine === 'postgresql' });
    await clickButtons(page, 'Raw plan');
    await captureScreen(`editor-raw-plan-${engine}`);
  });
}

test('error, script, progress and lost transaction', async ({ app, page, captureScreen }) => {
  const proxy = await openShop(app, page, 'postgresql');
  await runEditorText(page, 'SELECT id, totl\nFROM orders\nLIMIT 20;');
  await page.getByText('Query failed').waitFor();
  await captureScreen('editor-error');
  await runEditorText(page, 'CREATE TABLE IF NOT EXISTS orders ();\nUPDATE orders SET total = 0 WHERE id < 4;');
  await page.getByText(/already exists/).waitFor();
  await captureScreen('editor-script');
  await runEditorText(page, 'SELECT 1;\nSELECT pg_sleep(60);');
  await page.getByText('Running 2 of 2').waitFor();
  await captureScreen('editor-running');
  await clickButtons(page, 'Cancel', 'Begin transaction');
  await page.getByText(/In transaction/).waitFor();
  proxy.resetConnections();
  await page.getByText('Transaction rolled back').waitFor();
  await captureScreen('editor-offline');
});

test('production write', async ({ app, page, captureScreen }) => {
  await openShop(app, page, 'postgresql', true);
  await runEditorText(page, "UPDATE orders\nSET status = 'paid';");
  await page.getByText('Run this statement?').waitFor();
  await captureScreen('editor-confirmation');
  await clickButtons(page, 'Run anyway');
  await page.getByText('Nothing is saved until you tap Commit.').waitFor();
  await captureScreen('editor-production');
});

test('history and saved queries', async ({ app, page, captureScreen }) => {
  await app.openSample();
  await openSqlTab(page);
  await clickButtons(page, 'History');
  await captureScreen('editor-history-empty');
  await clickButtons(page, 'Close');
  for (const text of ['SELECT * FROM products LIMIT 20', 'SELECT totl FROM orders', REVENUE_SQL]) {
    await runEditorText(page, text);
  }
  await page.getByText(/rows ·/).waitFor();
  await clickButtons(page, 'History');
  await captureScreen('editor-history');
  await clickButtons(page, 'Close', 'Saved queries');
  await captureScreen('editor-saved-empty');
  await clickButtons(page, 'Save current query');
  await page.getByRole('textbox', { name: 'Name' }).fill('Revenue by country');
  await page.getByRole('switch', { name: 'Show in all connections' }).click();
  await captureScreen('editor-save');
  await clickButtons(page, 'Save');
  await captureScreen('editor-saved');
});
