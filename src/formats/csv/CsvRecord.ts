/** Null is an unquoted empty field, and the empty string is `""`. */
export type CsvField = string | null;

export interface CsvRecord {
  /** The 1-based line on which the record starts. */
  lineNumber: number;
  fields: CsvField[];
}

export function isBlankField(field: CsvField | undefined): boolean {
  return !field || field.trim() === '';
}

/** `""` is a value, and padding is not. */
function hasValue(field: CsvField): boolean {
  return field === '' || !isBlankField(field);
}

/** True for an empty line and for a line of only delimiters and spaces. */
export function isEmptyRecord(record: CsvRecord): boolean {
  return !record.fields.some(hasValue);
}

/** Returns the field count without trailing blank fields. */
export function getFilledWidth(fields: readonly CsvField[]): number {
  let width = fields.length;
  while (width > 0 && isBlankField(fields[width - 1])) {
    width -= 1;
  }
  return width;
}
