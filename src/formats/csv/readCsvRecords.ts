import { TextDecoder } from '@exodus/bytes/encoding.js';
import { AppError } from '../../errors/AppError';
import { createTimeSlicer } from '../createTimeSlicer';
import { createCsvParser } from './createCsvParser';
import type { CsvEncoding, CsvSyntax } from './CsvOptions';
import type { CsvRecord } from './CsvRecord';

export interface ByteReader {
  /** Returns at most `byteCount` bytes, and an empty array at the end. */
  read(byteCount: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

/** Opens the file at its first byte. Each pass over the file calls it once. */
export type OpenByteReader = () => Promise<ByteReader>;

/** Small enough to parse and convert within a few milliseconds without a JIT. */
const CHUNK_BYTE_COUNT = 32 * 1024;

function createChunkDecoder(encoding: CsvEncoding): (bytes: Uint8Array) => string {
  const decoder = new TextDecoder(encoding, { fatal: true });
  return (bytes) => {
    try {
      return decoder.decode(bytes, { stream: bytes.length > 0 });
    } catch {
      throw new AppError('csvUndecodable', `file has bytes that are not valid ${encoding}`, { encoding });
    }
  };
}

/** Yields every record of a file, empty ones included, in chunks. */
export async function* readCsvRecords(
  openReader: OpenByteReader,
  options: CsvSyntax & { encoding: CsvEncoding },
  signal?: AbortSignal,
): AsyncGenerator<CsvRecord[]> {
  const decodeChunk = createChunkDecoder(options.encoding);
  const parser = createCsvParser(options);
  const yieldWhenDue = createTimeSlicer(signal);
  const reader = await openReader();
  try {
    let byteCount = CHUNK_BYTE_COUNT;
    let bytes = await reader.read(byteCount);
    while (bytes.length > 0) {
      const records = parser.parseChunk(decodeChunk(bytes));
      yield records;
      await yieldWhenDue();
      // An incomplete line is searched again with each chunk. Doubling keeps that work linear in its length.
      byteCount = records.length === 0 ? byteCount * 2 : CHUNK_BYTE_COUNT;
      bytes = await reader.read(byteCount);
    }
    yield parser.parseLastChunk(decodeChunk(bytes));
  } finally {
    await reader.close();
  }
}
