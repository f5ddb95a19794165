const CHUNK_LENGTH = 2000;

/** Splits text into items for a virtualized list, at a line break where there is one. That line break is dropped. */
export function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  let startIndex = 0;
  while (text.length - startIndex > CHUNK_LENGTH) {
    const candidate = text.slice(startIndex, startIndex + CHUNK_LENGTH).replace(/[\uD800-\uDBFF]$/, '');
    const lineBreakIndex = candidate.lastIndexOf('\n');
    chunks.push(lineBreakIndex < 0 ? candidate : candidate.slice(0, lineBreakIndex));
    startIndex += lineBreakIndex < 0 ? candidate.length : lineBreakIndex + 1;
  }
  return [...chunks, text.slice(startIndex)];
}
