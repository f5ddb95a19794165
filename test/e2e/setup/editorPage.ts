import type { Locator, Page } from '@playwright/test';

export function getSqlEditor(page: Page): Locator {
  return page.getByRole('textbox', { name: 'SQL editor' });
}

export async function openSqlTab(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'SQL' }).click();
  await getSqlEditor(page).waitFor();
}

export async function runEditorText(page: Page, text: string, buttonName = 'Run'): Promise<void> {
  await getSqlEditor(page).fill(text);
  await page.getByRole('button', { name: buttonName, exact: true }).click();
}
