import type { Locator, Page } from '@playwright/test';
import { getButton } from './dataGridActions';

export const PROFILE_NAME = 'Cache';

export function getInput(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export async function clickButtons(page: Page, ...names: string[]): Promise<void> {
  for (const name of names) await getButton(page, name).click();
}

export async function openKey(page: Page, name: string): Promise<void> {
  await getButton(page, name).click();
  await page.getByText('in memory').waitFor();
  await getButton(page, 'Export').waitFor();
}

export async function typeStringValue(page: Page, keyName: string, text: string): Promise<void> {
  await clickButtons(page, keyName, 'Edit value');
  await getInput(page, 'Value').fill(text);
}
