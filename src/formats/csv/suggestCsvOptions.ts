import { hasErrorCode } from '../../errors/hasErrorCode';
import { createTimeSlicer } from '../createTimeSlicer';
import { findFirstReading } from '../values/Readings';
import { readNumber } from '../values/readNumber';
import { readTimestamp } from '../values/readTimestamp';
import {
  CSV_DELIMITERS,
  type CsvDelimiter,
  type CsvEncoding,
  type CsvOptions,
  MAX_TITLE_ROW_COUNT,
} from './CsvOptions';
import { type CsvField, getFilledWidth, isBlankField, isEmptyRecord } from './CsvRecord';
import { type OpenByteReader, readCsvRecords } from './readCsvRecords';

type Rows = readonly (readonly CsvField[])[];

interface Candidate {
  options: CsvOptions;
  score: number;
  /** Every field but the first starts with a space in the first row. */
  hasInitialSpaces: boolean;
}

const SAMPLE_ROW_COUNT = 100;

/** Returns the first non-empty rows, or none when the quotes are not valid with `delimiter`. */
async function readSampleRows(
  openReader: OpenByteReader,
  encoding: CsvEncoding,
  delimiter: CsvDelimiter,
): Promise<Rows> {
  let rows: CsvField[][] = [];
  try {
    for await (const records of readCsvRecords(openReader, { encoding, delimiter, hasQuotedFields: true })) {
      rows = rows.concat(records.filter((record) => !isEmptyRecord(record)).map((record) => record.fields));
      if (rows.length >= SAMPLE_ROW_COUNT) {
        break;
      }
    }
  } catch (error) {
    if (!hasErrorCode(error, 'csvUnclosedQuote')) {
      throw error;
    }
  }
  return rows.slice(0, SAMPLE_ROW_COUNT);
}

/** Returns the most frequent width above 1, preferring the larger, or 1 when no row is wider. */
function getTypicalWidth(rows: Rows): number {
  const widths = rows.map(getFilledWidth).filter((width) => width > 1);
  const countRows = (width: number): number => widths.filter((other) => other === width).length;
  return [...new Set(widths)].sort((left, right) => countRows(right) - countRows(left) || right - left)[0] ?? 1;
}

function isNumberOrDate(field: CsvField | undefined): boolean {
  const text = field?.trim() ?? '';
  return findFirstReading([...readNumber(text), ...readTimestamp(text)]) !== null;
}

/** A title fills few cells and lies above a row of names. */
function countTitleRows(rows: Rows): number {
  const width = getTypicalWidth(rows);
  const isTitle = (row: readonly CsvField[]): boolean =>
    getFilledWidth(row) < width &&
    (row.length < width || row.filter((field) => !isBlankField(field)).length <= width / 2);
  const headerIndex = rows.slice(0, MAX_TITLE_ROW_COUNT + 1).findIndex((row) => !isTitle(row));
  const rowsBelow = rows.slice(headerIndex + 1);
  const isAboveTable = rowsBelow.filter((row) => row.length >= width).length > rowsBelow.length / 2;
  return headerIndex > 0 && isAboveTable && startsWithHeader(rows.slice(headerIndex)) ? headerIndex : 0;
}

/** A first row is data when it holds a number or date, and holds no name above a column of them. */
function startsWithHeader([firstRow = [], ...otherRows]: Rows): boolean {
  const isNameAboveValues = (field: CsvField, index: number): boolean =>
    !isBlankField(field) && !isNumberOrDate(field) && isNumberOrDate(otherRows[0]?.[index]);
  return !firstRow.some(isNumberOrDate) || firstRow.some(isNameAboveValues);
}

/** Scores above 0 the share of rows as wide as the first, 0 for a single column, and -1 for a misfit. */
function scoreTable(rows: Rows): number {
  const width = rows[0]?.length;
  if (width === undefined) {
    return -1;
  }
  if (width === 1) {
    return rows.every((row) => row.length === 1) ? 0 : -1;
  }
  return rows.filter((row) => row.length >= width && getFilledWidth(row) <= width).length / rows.length;
}

async function evaluateDelimiter(
  openReader: OpenByteReader,
  encoding: CsvEncoding,
  delimiter: CsvDelimiter,
): Promise<Candidate> {
  const rows = await readSampleRows(openReader, encoding, delimiter);
  const titleRowCount = countTitleRows(rows);
  const tableRows = rows.slice(titleRowCount);
  const laterFields = tableRows[0]?.slice(1) ?? [];
  return {
    options: { encoding, delimiter, hasQuotedFields: true, titleRowCount, hasHeader: startsWithHeader(tableRows) },
    score: scoreTable(tableRows),
    hasInitialSpaces: laterFields.length > 0 && laterFields.every((field) => field?.startsWith(' ')),
  };
}

function isBetterCandidate(candidate: Candidate, best: Candidate): boolean {
  if (candidate.options.delimiter.endsWith(' ')) {
    return best.hasInitialSpaces && candidate.options.delimiter === `${best.options.delimiter} `;
  }
  if (candidate.score !== best.score || candidate.score <= 0) {
    return candidate.score > best.score;
  }
  // When another delimiter splits the rows as evenly as the comma, the commas are decimal commas or prose.
  return best.options.delimiter === ',';
}

/** Suggests the delimiter, title rows and header from the start of a file. The user confirms them in the preview. */
export async function suggestCsvOptions(openReader: OpenByteReader, encoding: CsvEncoding): Promise<CsvOptions> {
  const yieldWhenDue = createTimeSlicer();
  const candidates: Candidate[] = [];
  for (const delimiter of CSV_DELIMITERS) {
    candidates.push(await evaluateDelimiter(openReader, encoding, delimiter));
    await yieldWhenDue();
  }
  return candidates.reduce((best, candidate) => (isBetterCandidate(candidate, best) ? candidate : best)).options;
}
