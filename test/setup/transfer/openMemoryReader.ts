import type { ByteReader } from '../../../src/formats/csv/readCsvRecords';

export async function openMemoryReader(content: string | Uint8Array): Promise<ByteReader> {
  const bytes = Buffer.from(content);
  let offset = 0;
  return {
    async read(byteCount) {
      offset += byteCount;
      return bytes.subarray(offset - byteCount, offset);
    },
    close: async () => {},
  };
}
