import { expect, type Locator, type Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getInput(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export async function clickButtons(page: Page, ...names: string[]): Promise<void> {
  for (const name of names) await getButton(page, name).click();
}

export async function closeSheet(page: Page, buttonName: string): Promise<void> {
  await clickButtons(page, buttonName);
  await expect(page.getByTestId('sheet-backdrop')).toHaveCount(0);
}
