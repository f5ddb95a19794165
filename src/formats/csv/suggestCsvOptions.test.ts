import { openMemoryReader } from '../../../test/setup/transfer/openMemoryReader';
import type { CsvEncoding } from './CsvOptions';
import { readCsvPreview } from './readCsvPreview';
import { suggestCsvOptions } from './suggestCsvOptions';

async function readWithSuggestions(content: string | Uint8Array, encoding: CsvEncoding = 'UTF-8') {
  const openReader = () => openMemoryReader(content);
  return readCsvPreview(openReader, await suggestCsvOptions(openReader, encoding));
}

const CITIES = {
  headers: ['id', 'name'],
  rows: [
    ['1', 'Köln'],
    ['2', 'Lyon'],
  ],
};

test.each([
  ['tabs', 'id\tname\n1\tKöln\n2\tLyon'],
  ['semicolons and quotes', '"id";"name"\n"1";"Köln"\n"2";"Lyon"'],
  ['a space after each comma', 'id, name\n1, "Köln"\n2, Lyon'],
  ['pipes', 'id|name\n1|Köln\n2|Lyon'],
  ['a byte-order mark before a quote', '\uFEFF"id",name\r\n1,Köln\r\n2,Lyon\r\n'],
  ['empty rows', '\n\nid,name\n,\n1,Köln\n  \n2,Lyon\n\n'],
  ['a title', 'Cities of Europe\n\nid,name\n1,Köln\n2,Lyon'],
  ['a title padded with delimiters', 'Cities, 2024;\n;\nid;name\n1;Köln\n2;Lyon'],
  ['Excel’s separator line', 'sep=;\nid;name\n1;Köln\n2;Lyon'],
  ['padded headers', ' id , name \n1,Köln\n2,Lyon'],
])('a file with %s reads like a clean one', async (_, content) => {
  expect(await readWithSuggestions(content)).toEqual(CITIES);
});

test('decimal commas are not taken for the delimiter', async () => {
  expect((await readWithSuggestions('1,5;2,5\n3,5;4,5')).rows).toEqual([
    ['1,5', '2,5'],
    ['3,5', '4,5'],
  ]);
});

test('a single column keeps its commas', async () => {
  expect(await readWithSuggestions('amount\n1,5\n2,5')).toEqual({ headers: ['amount'], rows: [['1,5'], ['2,5']] });
});

test('a first row of values is not taken for a header', async () => {
  expect(await readWithSuggestions('1,Köln\n2,Lyon')).toEqual({ ...CITIES, headers: [null, null] });
});

test('a sparse first row of values is not taken for a title', async () => {
  expect((await readWithSuggestions('1,,\n2,Lyon,France\n3,Oslo,Norway')).rows).toHaveLength(3);
});

test('a file with more than 2,000 columns is refused', async () => {
  await expect(readWithSuggestions(`${'a,'.repeat(2000)}a`)).rejects.toMatchObject({ code: 'csvTooManyColumns' });
});

test('an empty file has no rows', async () => {
  expect(await readWithSuggestions('')).toEqual({ headers: [], rows: [] });
});

test('a character that straddles two chunks is decoded whole', async () => {
  const text = '東'.repeat(50_000);

  expect((await readWithSuggestions(`id,name\n1,${text}`)).rows).toEqual([['1', text]]);
});

describe('a Windows-1252 file', () => {
  const content = Buffer.from('id,name\n1,Köln\n2,Lyon', 'latin1');

  test('is refused as UTF-8', async () => {
    await expect(readWithSuggestions(content)).rejects.toMatchObject({ code: 'csvUndecodable' });
  });

  test('reads with its encoding chosen', async () => {
    expect(await readWithSuggestions(content, 'Windows-1252')).toEqual(CITIES);
  });
});
