import type { Locator, Page } from '@playwright/test';
import { FIRST_CHECKOUT_ID } from '../../setup/mongodb/createCheckoutDatabase';
import { clickButtons, getButton } from './controls';
import type { PreviewApp } from './PreviewApp';

export const PROFILE_NAME = 'Events';

export async function openCheckouts(app: PreviewApp, page: Page): Promise<void> {
  await app.openProfile(PROFILE_NAME);
  await clickButtons(page, 'checkouts');
  await getButton(page, `Open ${FIRST_CHECKOUT_ID}`).waitFor();
}

export function getDocumentInput(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Extended JSON' });
}

export async function chooseDocumentAction(page: Page, name: string): Promise<void> {
  await clickButtons(page, `Actions for ${FIRST_CHECKOUT_ID}`, name);
}

/** Opens the editor of the first checkout and types another step. */
export async function typeStep(page: Page, step: string): Promise<void> {
  await chooseDocumentAction(page, 'Edit document');
  const input = getDocumentInput(page);
  await input.fill((await input.innerText()).replace('paid', step));
}

export async function runCommand(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Command editor' }).fill(text);
  await clickButtons(page, 'Run');
}
