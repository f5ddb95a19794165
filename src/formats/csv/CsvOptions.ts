export const CSV_DELIMITERS = [',', '\t', ';', '|', ', ', '; '] as const;
export type CsvDelimiter = (typeof CSV_DELIMITERS)[number];

/** WHATWG encoding names. */
export const CSV_ENCODINGS = [
  'UTF-8',
  'UTF-16LE',
  'UTF-16BE',
  'Windows-1252',
  'Windows-1250',
  'Windows-1251',
  'ISO-8859-15',
  'Macintosh',
  'KOI8-R',
  'Shift_JIS',
  'EUC-JP',
  'GB18030',
  'Big5',
  'EUC-KR',
] as const;
export type CsvEncoding = (typeof CSV_ENCODINGS)[number];

export const MAX_TITLE_ROW_COUNT = 30;
/** SQLite's limit, which is above those of PostgreSQL and InnoDB. */
export const MAX_COLUMN_COUNT = 2000;

export interface CsvSyntax {
  delimiter: CsvDelimiter;
  /** When false, a double quote is an ordinary character, as in the TSV that many tools write. */
  hasQuotedFields: boolean;
}

export interface CsvOptions extends CsvSyntax {
  encoding: CsvEncoding;
  /** The number of non-empty records above the header, or above the data when there is no header. */
  titleRowCount: number;
  hasHeader: boolean;
}
