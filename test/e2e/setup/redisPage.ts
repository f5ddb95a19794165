import type { Page } from '@playwright/test';
import { clickButtons, getButton, getInput } from './controls';

export const PROFILE_NAME = 'Cache';

export async function openKey(page: Page, name: string): Promise<void> {
  await clickButtons(page, name);
  await page.getByText('in memory').waitFor();
  await getButton(page, 'Export').waitFor();
}

export async function typeStringValue(page: Page, keyName: string, text: string): Promise<void> {
  await clickButtons(page, keyName, 'Edit value');
  await getInput(page, 'Value').fill(text);
}
