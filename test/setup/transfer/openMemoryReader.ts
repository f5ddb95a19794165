import type { ByteReader } from '../../../src/formats/csv/readCsvRecords';

export async function openMemoryReader(content: string | Uint8Array): Promise<ByteReader> {
  const bytes = typeof content === 'string' ? Buffer.from(content) : content;
  let offset = 0;
  return {
    async read(byteCount) {
      offset += byteCount;
      return bytes.subarray(offset - byteCount, offset);
    },
    close: async () => {},
  };
}
