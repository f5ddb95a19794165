/** Returns the 24 bytes that start a GGUF file: magic, version, tensor count and metadata count. */
export function createGgufHeader({ version = 3, tensorCount = 1 } = {}): Uint8Array {
  const bytes = new Uint8Array(24);
  bytes.set(new TextEncoder().encode('GGUF'));
  const view = new DataView(bytes.buffer);
  view.setUint32(4, version, true);
  view.setUint32(8, tensorCount, true);
  return bytes;
}
