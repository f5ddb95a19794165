import type { Page } from '@playwright/test';
import { clickButtons, getButton } from './setup/controls';
import { getSqlEditor, openSqlTab, runEditorText } from './setup/editorPage';
import { expect, test } from './setup/fixtures';

async function expectLines(page: Page, ...lines: string[]) {
  await expect(page.locator('.cm-line')).toHaveText(lines);
}

test.beforeEach(async ({ app, page }) => {
  await app.openSample();
  await openSqlTab(page);
});

test('the editor turns off corrections and smart punctuation', async ({ page }) => {
  await expect(getSqlEditor(page)).toHaveAttribute('spellcheck', 'false');
  await expect(getSqlEditor(page)).toHaveAttribute('autocorrect', 'off');
  await expect(getSqlEditor(page)).toHaveAttribute('autocapitalize', 'none');
});

test('typed and pasted punctuation reaches the engine unchanged on Ctrl+Enter', async ({ page }) => {
  await getSqlEditor(page).pressSequentially(`SELECT 'a' || `);
  await page.keyboard.insertText("'it’s'");
  await page.keyboard.type(' AS "b" --note');

  await page.keyboard.press('Control+Enter');

  await expect(page.getByLabel('b: ait’s')).toBeVisible();
});

test('completions and the symbol bar write a join', async ({ page }) => {
  await getSqlEditor(page).fill('SELECT * FROM orders o JOIN cust');

  await clickButtons(page, 'customers', 'ON customers.id = o.customer_id', 'Move cursor left', ';');

  await expectLines(page, 'SELECT * FROM orders o JOIN customers ON customers.id = o.customer_id;');
});

test('Format is one undo step that survives a tab switch', async ({ page }) => {
  await runEditorText(page, 'select id from orders', 'Format');
  await expectLines(page, 'select', 'id', 'from', 'orders');
  await clickButtons(page, 'New query tab', 'Query 1');

  await clickButtons(page, 'Undo');

  await expectLines(page, 'select id from orders');
  await expect(getButton(page, 'Redo')).toBeEnabled();
});

test('Go to error puts the cursor at the underlined token', async ({ page }) => {
  await runEditorText(page, 'SELECT id,\n  otal\nFROM orders');
  await expect(page.locator('.cm-errorMark')).toHaveText('otal');

  await clickButtons(page, 'Go to error');
  await page.keyboard.type('t');

  await expectLines(page, 'SELECT id,', 'total', 'FROM orders');
});
