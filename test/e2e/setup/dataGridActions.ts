import { expect, type Locator, type Page } from '@playwright/test';

export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getCell(page: Page, rowIndex: number, columnName: string): Locator {
  return page.getByTestId(`cell-${rowIndex}-${columnName}`);
}

export async function closeSheet(page: Page, buttonName: string): Promise<void> {
  await getButton(page, buttonName).click();
  await expect(page.getByTestId('sheet-backdrop')).toHaveCount(0);
}

/** Queues `text`, or NULL, through the row sheet and the cell editor. */
export async function editCell(page: Page, rowIndex: number, columnName: string, text: string | null): Promise<void> {
  await getCell(page, rowIndex, columnName).click();
  await getButton(page, `Edit ${columnName}`).click();
  if (text !== null) await page.getByRole('textbox', { name: columnName }).fill(text);
  await getButton(page, text === null ? 'Set NULL' : 'Save').click();
  await closeSheet(page, 'Done');
}

export async function fillFilter(page: Page, columnName: string, operator: string, value: string): Promise<void> {
  await getButton(page, 'Filter').click();
  await getButton(page, 'Column').click();
  await page.getByRole('radio', { name: columnName, exact: true }).click();
  await getButton(page, operator).click();
  await page.getByRole('textbox', { name: 'Value' }).fill(value);
}
