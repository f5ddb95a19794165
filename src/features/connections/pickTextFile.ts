import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { AppError } from '../../errors/AppError';
import { copyPickedDocument } from '../../services/copyPickedDocument';
import type { Services } from '../../services/Services';
import { getTemporaryLocation } from '../../services/temporaryFiles';

const COPY_LOCATION = getTemporaryLocation('picked-text-file');

export interface TextFile {
  fileName: string;
  text: string;
}

type PickerServices = Pick<Services, 'documentPicker' | 'files'>;

export function assertByteCount(byteCount: number, maxByteCount: number): void {
  if (byteCount > maxByteCount) {
    throw new AppError('fileTooLarge', `byteCount must be at most ${maxByteCount}, received ${byteCount}`, {
      kilobyteCount: maxByteCount / 1024,
    });
  }
}

function decodeText(bytes: Uint8Array): string {
  const encoding = getBOMEncoding(bytes) ?? 'utf-8';
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch {
    throw new AppError('unreadableTextFile', `bytes are not valid ${encoding}`);
  }
}

/** Returns null when the user cancels. The temporary copy is deleted at once, because it may be a private key. */
export async function pickTextFile(services: PickerServices, maxByteCount: number): Promise<TextFile | null> {
  const { documentPicker, files } = services;
  const document = await documentPicker.pickDocument();
  if (!document) return null;
  await copyPickedDocument(files, document, COPY_LOCATION, (byteCount) => assertByteCount(byteCount, maxByteCount));
  try {
    return { fileName: document.name, text: decodeText(await files.readBytes(COPY_LOCATION)) };
  } finally {
    await files.delete(COPY_LOCATION);
  }
}
