import type { Page } from '@playwright/test';
import type { ProviderInput } from '../../../src/features/ai/providers/providerRecords';
import { saveFakeProvider } from '../../../dev/ai/saveFakeProvider';
import { clickButtons } from './controls';
import type { PreviewApp } from './PreviewApp';

/** Opens the AI tab of the sample, with the fake service as the cloud provider. */
export async function openAiTab(app: PreviewApp, page: Page, changes?: Partial<ProviderInput>): Promise<void> {
  await saveFakeProvider(app.readStores(), changes);
  await app.openSample();
  await page.getByRole('tab', { name: 'AI' }).click();
}

export async function sendQuestion(page: Page, question = 'Which five customers spent the most?'): Promise<void> {
  await page.getByRole('textbox', { name: 'Question' }).fill(question);
  await clickButtons(page, 'Send');
}

export async function sendFirstQuestion(page: Page, question?: string): Promise<void> {
  await sendQuestion(page, question);
  await clickButtons(page, 'Allow and send');
}

export async function startModelDownload(
  page: Page,
  url = 'https://example.com/models/coder-1.5b.gguf',
): Promise<void> {
  await page.getByRole('textbox', { name: 'Model URL' }).fill(url);
  await clickButtons(page, 'Download');
}
