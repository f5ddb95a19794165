import { pressButtons } from '../pressButtons';
import type { RenderedApp } from '../renderApp';

/** Goes from an open table to the import's preview of `content`. */
export async function openImportPreview(
  { services, user }: RenderedApp,
  content: string | Uint8Array,
  byteCount?: number,
): Promise<void> {
  services.documentPicker.queueFile({ name: 'rows.csv', content, byteCount });
  await pressButtons(user, 'More', 'Import', 'Choose file');
}
