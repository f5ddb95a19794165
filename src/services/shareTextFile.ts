import { createSharedFile } from './createSharedFile';
import type { Services } from './Services';

export interface SharedTextFile {
  name: string;
  mimeType: string;
  text: string;
}

export async function shareTextFile(
  { files, shareSheet }: Pick<Services, 'files' | 'shareSheet'>,
  { name, mimeType, text }: SharedTextFile,
): Promise<void> {
  const location = await createSharedFile(files, 'texts', name, (destination) => files.writeText(destination, text));
  await shareSheet.shareFile(location, mimeType);
}
