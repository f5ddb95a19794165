import type { Page } from '@playwright/test';
import { clickButtons, getButton } from './controls';
import type { PreviewApp } from './PreviewApp';

export async function openTableAction(page: Page, tableName: string, action: 'Export' | 'Import'): Promise<void> {
  await clickButtons(page, tableName, 'More', action);
}

export function chooseImportFile(
  app: PreviewApp,
  page: Page,
  name: string,
  content: string | Uint8Array,
): Promise<void> {
  return app.pickFile(getButton(page, 'Choose file'), { name, content });
}
