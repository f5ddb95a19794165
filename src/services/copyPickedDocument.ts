import { AppError } from '../errors/AppError';
import { throwFileError } from '../errors/throwFileError';
import type { FileLocation, FileStore } from './FileStore';
import type { PickedDocument } from './Services';

/** Copies and releases `document`, and returns its size. `assertByteCount` throws to refuse it. A failure leaves no copy. */
export async function copyPickedDocument(
  files: FileStore,
  document: PickedDocument,
  destination: FileLocation,
  assertByteCount?: (byteCount: number) => void,
): Promise<number> {
  try {
    assertByteCount?.(document.byteCount ?? 0);
    await document.copyTo(destination);
    // Some document providers report no size.
    const byteCount = (await files.getSize(destination)) ?? 0;
    assertByteCount?.(byteCount);
    return byteCount;
  } catch (error) {
    await files.delete(destination);
    if (error instanceof AppError) throw error;
    return throwFileError(error);
  } finally {
    document.release();
  }
}
