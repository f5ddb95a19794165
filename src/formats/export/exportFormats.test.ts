import fc from 'fast-check';
import { marked } from 'marked';
import { type DefaultTreeAdapterTypes, parse } from 'parse5';
import { SaxesParser } from 'saxes';
import type { Cell } from '../../../modules/database-driver/src';
import type { TypeCategory } from '../../engines/sql/catalog/Catalog';
import { type ExportFormat, formatRows } from './exportFormats';

const PROPERTY_OPTIONS = { seed: 9, numRuns: 300 };
const MARKUP_UNITS = [...'a <>&"\'|\\*_`[]()!#~\t\n😀', ']]>', '</td>', '&amp;', '<script>'];
const markupText = fc.string({ unit: fc.constantFrom(...MARKUP_UNITS) });
const anyText = fc.string({ unit: fc.constantFrom(...MARKUP_UNITS, '\r', '\u0001', '\u2028', '\uffff') });

function formatCell(
  format: ExportFormat,
  cell: Cell,
  { name = 'value', category = 'text' as TypeCategory } = {},
): string {
  return formatRows(format, { name, columns: [{ name, category }], dialect: null }, [[cell]]);
}

function parseHtmlCells(html: string): string[] {
  type Node = DefaultTreeAdapterTypes.Node;
  const getChildren = (node: Node): Node[] => ('childNodes' in node ? node.childNodes : []);
  const getText = (node: Node): string => ('value' in node ? node.value : `<${node.nodeName}>`.replace('<br>', '\n'));
  const findCells = (node: Node): string[] =>
    ['th', 'td'].includes(node.nodeName)
      ? [getChildren(node).map(getText).join('')]
      : getChildren(node).flatMap(findCells);
  return findCells(parse(html));
}

function parseXmlField(xml: string): { name?: string; text: string } {
  const parser = new SaxesParser();
  let field = { text: '' };
  let text = '';
  parser.on('opentag', () => (text = ''));
  parser.on('text', (part) => (text += part));
  parser.on('closetag', ({ name, attributes: { encoding, ...attributes } }) => {
    if (name === 'field') field = { ...attributes, text: encoding ? Buffer.from(text, 'base64').toString() : text };
  });
  parser.write(xml).close();
  return field;
}

test('a JSON parser reads back any name and text', () => {
  fc.assert(
    fc.property(anyText, anyText, (name, text) => {
      expect(JSON.parse(formatCell('json', text, { name }))).toEqual([{ [name]: text }]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('an HTML parser reads back any name and text', () => {
  fc.assert(
    fc.property(anyText, anyText, (name, text) => {
      expect(parseHtmlCells(formatCell('html', text, { name }))).toEqual([name, text]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('an XML parser reads back any name and text', () => {
  fc.assert(
    fc.property(markupText, anyText, (name, text) => {
      expect(parseXmlField(formatCell('xml', text, { name }))).toEqual({ name, text });
    }),
    PROPERTY_OPTIONS,
  );
});

test('a Markdown renderer shows any name and text as text', () => {
  fc.assert(
    fc.property(markupText, markupText, (name, text) => {
      expect(parseHtmlCells(marked(formatCell('markdown', text, { name }), { async: false }))).toEqual([name, text]);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each<[TypeCategory, Cell, string]>([
  ['integer', '9007199254740993', '9007199254740993'],
  ['decimal', '12345678901234567890.1234567890', '12345678901234567890.1234567890'],
  ['decimal', 'NaN', '"NaN"'],
  ['boolean', 't', 'true'],
  ['text', '42', '"42"'],
  ['text', null, 'null'],
  ['json', '{"z":1,"2":8123456789012345679}', '{"z":1,"2":8123456789012345679}'],
  ['binary', { bytes: 'AP8=' }, '"0x00FF"'],
  ['other', { real: '2.75' }, '2.75'],
])('JSON writes the %s value %j as %s', (category, cell, expected) => {
  expect(formatCell('json', cell, { category })).toBe(`[\n  {"value": ${expected}}\n]\n`);
});

test('JSON writes a document as the array element itself', () => {
  const layout = {
    name: 'orders',
    columns: [{ name: 'document', category: 'json' as const }],
    dialect: null,
    isDocument: true,
  };

  expect(formatRows('json', layout, [['{"_id":1}'], ['{"_id":2}']])).toBe('[\n  {"_id":1},\n  {"_id":2}\n]\n');
});

test.each<ExportFormat>(['csv', 'json', 'markdown', 'html', 'xml'])(
  '%s tells NULL, the empty string and the text NULL apart',
  (format) => {
    expect(new Set([null, '', 'NULL'].map((cell) => formatCell(format, cell))).size).toBe(3);
  },
);
