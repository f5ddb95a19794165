import fc from 'fast-check';
import { createCsvParser } from './createCsvParser';
import type { CsvSyntax } from './CsvOptions';
import type { CsvField, CsvRecord } from './CsvRecord';

const COMMA_SYNTAX: CsvSyntax = { delimiter: ',', hasQuotedFields: true };

function parseInChunks(text: string, chunkLength: number, syntax = COMMA_SYNTAX): CsvRecord[] {
  const parser = createCsvParser(syntax);
  const records: CsvRecord[] = [];
  for (let offset = 0; offset < text.length; offset += chunkLength) {
    records.push(...parser.parseChunk(text.slice(offset, offset + chunkLength)));
  }
  return [...records, ...parser.parseLastChunk('')];
}

function parseFields(text: string, syntax = COMMA_SYNTAX): CsvField[][] {
  return parseInChunks(text, text.length, syntax).map((record) => record.fields);
}

test('an unquoted empty field is NULL and a quoted one is the empty string', () => {
  expect(parseFields(',"","a"",""",,""')).toEqual([[null, '', 'a","', null, '']]);
});

test('a backslash is not an escape', () => {
  expect(parseFields('1,"E:\\tmp\\"')).toEqual([['1', 'E:\\tmp\\']]);
});

test('LF, CRLF and CR all end a record in one file', () => {
  expect(parseFields('a\nb\r\nc\r"d"\r"e"\r\nf\r')).toEqual([['a'], ['b'], ['c'], ['d'], ['e'], ['f']]);
});

test('line endings inside quotes are kept as they are', () => {
  expect(parseFields('"a\rb\r\nc\n","d\r"\r\n')).toEqual([['a\rb\r\nc\n', 'd\r']]);
});

test('a record has the number of the line that it starts on', () => {
  const records = parseInChunks('a\n"b\r\nb"\n\nc', 3);

  expect(records.map((record) => record.lineNumber)).toEqual([1, 2, 4, 5]);
});

test.each([
  ['at the end of the file', 'a,b\n1,2\n3,"open\n4,5\n'],
  ['before another quoted field', 'a,b\n1,2\n3,"open\n4,"closed"\n'],
  ['with text after its second quote', 'a,b\n1,2\n3,"Big" sale\n'],
  ['after a multiline field', 'a,b\n"1\n1","open\n4,5\n'],
])('an unclosed quote %s names its line', (_, text) => {
  expect(() => parseFields(text)).toThrow(expect.objectContaining({ code: 'csvUnclosedQuote', values: { line: 3 } }));
});

test('a quote inside an unquoted field is an ordinary character', () => {
  expect(parseFields('5" disk,a""b')).toEqual([['5" disk', 'a""b']]);
});

test('padding after a closing quote is ignored', () => {
  expect(parseFields('"a " ,"b"\t')).toEqual([['a ', 'b']]);
});

test('quotes are ordinary characters when quoted fields are off', () => {
  expect(parseFields('"Big" sale\t5"', { delimiter: '\t', hasQuotedFields: false })).toEqual([['"Big" sale', '5"']]);
});

test('a delimiter with a space removes only the spaces that start a field', () => {
  const records = parseInChunks('a b, "c, "" d",, " e","f, g", h', 2, { delimiter: ', ', hasQuotedFields: true });

  expect(records[0]?.fields).toEqual(['a b', 'c, " d', null, ' e', 'f, g', 'h']);
});

test('any records survive any line ending and any chunk length', () => {
  const text = fc.string({ unit: fc.constantFrom('a', ' ', ',', '"', '\r', '\n', '\uFEFF', '東') });
  const record = fc.record({
    fields: fc.array(fc.option(text), { minLength: 2, maxLength: 4 }),
    lineEnding: fc.constantFrom('\n', '\r\n', '\r'),
  });
  const formatField = (field: CsvField): string =>
    field === '' || /[",\r\n]/.test(field ?? '') ? `"${field?.replaceAll('"', '""')}"` : (field ?? '');

  fc.assert(
    fc.property(fc.array(record), fc.integer({ min: 1, max: 40 }), (records, chunkLength) => {
      const csv = records.map(({ fields, lineEnding }) => fields.map(formatField).join(',') + lineEnding).join('');

      expect(parseInChunks(csv, chunkLength).map(({ fields }) => fields)).toEqual(records.map(({ fields }) => fields));
    }),
    { seed: 9, numRuns: 1000 },
  );
});
