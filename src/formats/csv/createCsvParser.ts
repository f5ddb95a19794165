import Papa from 'papaparse';
import { AppError } from '../../errors/AppError';
import type { CsvSyntax } from './CsvOptions';
import type { CsvField, CsvRecord } from './CsvRecord';

interface CsvParser {
  /** Returns the records that `text` completes, and keeps the incomplete one for the next call. */
  parseChunk(text: string): CsvRecord[];
  parseLastChunk(text: string): CsvRecord[];
}

/** A carriage return that ends a chunk is left out, because the next chunk can start with its line feed. */
const LONE_CARRIAGE_RETURN = /\r(?!\n|$)/g;

function countOccurrences(text: string, character: string): number {
  let count = 0;
  for (let index = text.indexOf(character); index !== -1; index = text.indexOf(character, index + 1)) {
    count += 1;
  }
  return count;
}

function convertUnquotedValue(value: string): CsvField {
  return (value.endsWith('\r') ? value.slice(0, -1) : value) || null;
}

/** Walks the record's source to find which values were quoted, which Papa Parse does not report. */
function restoreFields(values: string[], source: string, delimiter: string): CsvField[] {
  let offset = 0;
  return values.map((value) => {
    if (source[offset] !== '"') {
      offset += value.length + delimiter.length;
      return convertUnquotedValue(value);
    }
    const quoteCount = countOccurrences(value, '"');
    const closingQuoteOffset = offset + 1 + value.length + quoteCount;
    const content = source.slice(offset + 1, closingQuoteOffset);
    offset = source.indexOf(delimiter, closingQuoteOffset) + delimiter.length;
    return quoteCount === 0 ? content : content.replaceAll('""', '"');
  });
}

/** Removes the spaces that follow `delimiter` outside quoted fields, for which Papa Parse has no option. */
function removeInitialSpaces(text: string, delimiter: string, hasQuotedFields: boolean): string {
  const quotedField = hasQuotedFields ? '(?:"[^"]*"?)*' : '';
  return text.replace(new RegExp(`(?:(${delimiter}) *|([\\r\\n]))(${quotedField})`, 'g'), '$1$2$3');
}

/**
 * Parses CSV text in chunks. Papa Parse takes one line ending per file, so it gets a copy of equal length in which
 * every line ends in a line feed, and quoted values are read from the original.
 */
export function createCsvParser({ delimiter: separator, hasQuotedFields }: CsvSyntax): CsvParser {
  const delimiter = separator.charAt(0);
  let pendingText = '';
  let lineNumber = 1;

  /** Without quotes each line is a record, and each delimiter ends a field. */
  function parseUnquotedText(text: string): CsvRecord[] {
    const lines = text.replaceAll('\r\n', '\n').split('\n');
    pendingText = lines.pop() ?? '';
    return lines.slice(1).map((line) => {
      const values = line.split(delimiter);
      return { lineNumber: lineNumber++, fields: values.includes('') ? values.map((value) => value || null) : values };
    });
  }

  function parseText(newText: string, isLastChunk: boolean): CsvRecord[] {
    // The leading line feed stops Papa Parse from removing a U+FEFF that starts a record.
    const rawText = `\n${pendingText}${newText}`;
    const text = separator.endsWith(' ') ? removeInitialSpaces(rawText, delimiter, hasQuotedFields) : rawText;
    const lineFeedText = text.replace(LONE_CARRIAGE_RETURN, '\n');
    if (!hasQuotedFields || !text.includes('"')) return parseUnquotedText(lineFeedText);

    const rows: Papa.ParseStepResult<string[]>[] = [];
    Papa.parse<string[]>(lineFeedText, {
      delimiter,
      newline: '\n',
      step: (row) => rows.push(row),
    });
    if (!isLastChunk || rows.at(-1)?.errors.length === 0) {
      rows.pop();
    }

    let offset = 1;
    // `splice` empties `rows`, which Papa Parse's closures would keep alive until a full garbage collection.
    const records = rows.splice(1).map(({ data, errors, meta }) => {
      if (errors[0]) {
        const line = lineNumber + countOccurrences(lineFeedText.slice(offset, errors[0].index), '\n');
        throw new AppError('csvUnclosedQuote', `quoted field on line ${line} has no valid closing quote`, { line });
      }
      const source = text.slice(offset, meta.cursor);
      const hasQuotes = source.includes('"');
      const record = {
        lineNumber,
        fields: hasQuotes ? restoreFields(data, source, delimiter) : data.map(convertUnquotedValue),
      };
      lineNumber += hasQuotes ? countOccurrences(lineFeedText.slice(offset, meta.cursor), '\n') : 1;
      offset = meta.cursor;
      return record;
    });
    pendingText = text.slice(offset);
    return records;
  }

  return {
    parseChunk: (text) => parseText(text, false),
    parseLastChunk(text) {
      const remainingText = pendingText + text;
      return parseText(remainingText === '' || remainingText.endsWith('\n') ? text : `${text}\n`, true);
    },
  };
}
