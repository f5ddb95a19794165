import { AppError } from '../../errors/AppError';
import type { CsvSyntax } from './CsvOptions';
import type { CsvField, CsvRecord } from './CsvRecord';

interface CsvParser {
  /** Returns the records that `text` completes, and keeps the incomplete one for the next call. */
  parseChunk(text: string): CsvRecord[];
  parseLastChunk(text: string): CsvRecord[];
}

interface QuotedField {
  lineNumber: number;
  /** The source after the opening quote, with each quote still doubled. */
  content: string;
}

/** A carriage return that ends a chunk is left out, because the next chunk can start with its line feed. */
const LONE_CARRIAGE_RETURN = /\r(?!\n|$)/g;

function createUnclosedQuoteError({ lineNumber: line }: QuotedField): AppError {
  return new AppError('csvUnclosedQuote', `quoted field on line ${line} has no valid closing quote`, { line });
}

function endsWithClosingQuote(content: string): boolean {
  return content.trimEnd().replaceAll('""', '').endsWith('"');
}

function unescapeQuotes(field: QuotedField): string {
  if (!field.content.includes('"')) return field.content;
  if (field.content.replaceAll('""', '').includes('"')) throw createUnclosedQuoteError(field);
  return field.content.replaceAll('""', '"');
}

/**
 * Parses CSV text in chunks. It splits the text at every line ending and delimiter, and joins the parts of a quoted
 * field again, which without a JIT is faster than a loop over the characters.
 */
export function createCsvParser({ delimiter: separator, hasQuotedFields }: CsvSyntax): CsvParser {
  const delimiter = separator.charAt(0);
  const hasInitialSpaces = separator.endsWith(' ');
  let pendingText = '';
  let lineNumber = 0;
  /** Both are set while a quoted field continues on the next line. */
  let openRecord: CsvRecord | null = null;
  let openField: QuotedField | null = null;

  /** Returns the field that `part` completes, if any. `terminator` is the delimiter or line ending after it. */
  function parsePart(part: string, terminator: string): CsvField | undefined {
    if (!openField && !(hasQuotedFields && part.startsWith('"'))) return part || null;
    const content = openField ? part : part.slice(1);
    const field = openField ?? { lineNumber, content: '' };
    const isClosed = endsWithClosingQuote(content);
    field.content += isClosed ? content.trimEnd().slice(0, -1) : content + terminator;
    openField = isClosed ? null : field;
    return isClosed ? unescapeQuotes(field) : undefined;
  }

  /** Returns the record that `line` completes, or null. */
  function parseLine(line: string, lineEnding: string): CsvRecord | null {
    lineNumber += 1;
    const hasQuote = line.includes('"');
    if (!hasQuote && openField) {
      openField.content += line + lineEnding;
      return null;
    }
    const parts = line.split(delimiter);
    if (!hasQuote && !hasInitialSpaces) {
      return { lineNumber, fields: parts.includes('') ? parts.map((part) => part || null) : parts };
    }

    const record = openRecord ?? { lineNumber, fields: [] };
    parts.forEach((part, index) => {
      const text = hasInitialSpaces && index > 0 && !openField ? part.replace(/^ +/, '') : part;
      const field = parsePart(text, index < parts.length - 1 ? delimiter : lineEnding);
      if (field !== undefined) record.fields.push(field);
    });
    openRecord = openField ? record : null;
    return openField ? null : record;
  }

  function parseChunk(newText: string): CsvRecord[] {
    const text = pendingText + newText;
    const rawLines = text.replace(LONE_CARRIAGE_RETURN, '\n').split('\n');
    pendingText = rawLines.pop() ?? '';

    let offset = 0;
    const records = rawLines.map((rawLine) => {
      offset += rawLine.length + 1;
      const hasCrLf = rawLine.endsWith('\r');
      return hasCrLf ? parseLine(rawLine.slice(0, -1), '\r\n') : parseLine(rawLine, text.charAt(offset - 1));
    });
    return records.filter((record) => record !== null);
  }

  return {
    parseChunk,
    parseLastChunk(text) {
      const records = parseChunk(text);
      if (pendingText !== '') records.push(...parseChunk('\n'));
      if (openField) throw createUnclosedQuoteError(openField);
      return records;
    },
  };
}
