/** Returns a CSV file with `header` and one line for each id from 1 to `rowCount`. */
export function createNumberedCsv(header: string, rowCount: number, formatLine: (id: number) => string): string {
  return [header, ...Array.from({ length: rowCount }, (_, index) => formatLine(index + 1))].join('\n');
}
