import type { Locator, Page } from '@playwright/test';
import type { PreviewApp } from './PreviewApp';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export async function openTableAction(page: Page, tableName: string, action: 'Export' | 'Import'): Promise<void> {
  for (const name of [tableName, 'More', action]) await getButton(page, name).click();
}

export function chooseImportFile(
  app: PreviewApp,
  page: Page,
  name: string,
  content: string | Uint8Array,
): Promise<void> {
  return app.pickFile(getButton(page, 'Choose file'), { name, content });
}
