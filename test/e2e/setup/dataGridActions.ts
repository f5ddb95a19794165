import type { Locator, Page } from '@playwright/test';
import { clickButtons, closeSheet } from './controls';

export function getCell(page: Page, rowIndex: number, columnName: string): Locator {
  return page.getByTestId(`cell-${rowIndex}-${columnName}`);
}

/** Queues `text`, or NULL, through the row sheet and the cell editor. */
export async function editCell(page: Page, rowIndex: number, columnName: string, text: string | null): Promise<void> {
  await getCell(page, rowIndex, columnName).click();
  await clickButtons(page, `Edit ${columnName}`);
  if (text !== null) await page.getByRole('textbox', { name: columnName }).fill(text);
  await clickButtons(page, text === null ? 'Set NULL' : 'Save');
  await closeSheet(page, 'Done');
}

export async function fillFilter(page: Page, columnName: string, operator: string, value: string): Promise<void> {
  await clickButtons(page, 'Filter', 'Column');
  await page.getByRole('radio', { name: columnName, exact: true }).click();
  await clickButtons(page, operator);
  await page.getByRole('textbox', { name: 'Value' }).fill(value);
}
