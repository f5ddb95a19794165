import type { CsvDelimiter, CsvEncoding } from '../../formats/csv/CsvOptions';

export const DELIMITER_KEYS = {
  ',': 'delimiters.comma',
  '\t': 'delimiters.tab',
  ';': 'delimiters.semicolon',
  '|': 'delimiters.pipe',
  ', ': 'delimiters.commaAndSpace',
  '; ': 'delimiters.semicolonAndSpace',
} as const satisfies Record<CsvDelimiter, string>;

export const ENCODING_SCRIPTS = {
  'UTF-8': 'unicode',
  'UTF-16LE': 'unicode',
  'UTF-16BE': 'unicode',
  'Windows-1252': 'western',
  'Windows-1250': 'central',
  'Windows-1251': 'cyrillic',
  'ISO-8859-15': 'western',
  Macintosh: 'western',
  'KOI8-R': 'cyrillic',
  Shift_JIS: 'japanese',
  'EUC-JP': 'japanese',
  GB18030: 'simplifiedChinese',
  Big5: 'traditionalChinese',
  'EUC-KR': 'korean',
} as const satisfies Record<CsvEncoding, string>;
