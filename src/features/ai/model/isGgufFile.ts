import type { FileLocation, FileStore } from '../../../services/FileStore';

const HEADER_BYTE_COUNT = 24;
/** "GGUF" in ASCII. */
const MAGIC_NUMBER = 0x47475546;
const SUPPORTED_VERSIONS = [2, 3];

/** Checks the header: the magic number, a version that llama.cpp reads, and at least one tensor. */
export async function isGgufFile(files: FileStore, location: FileLocation): Promise<boolean> {
  const reader = await files.openReader(location);
  const bytes = await reader.read(HEADER_BYTE_COUNT).finally(() => reader.close());
  if (bytes.length < HEADER_BYTE_COUNT) return false;

  const header = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const version = header.getUint32(4, true);
  const tensorCount = header.getUint32(8, true);
  return header.getUint32(0) === MAGIC_NUMBER && SUPPORTED_VERSIONS.includes(version) && tensorCount > 0;
}
