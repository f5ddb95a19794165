import fc from 'fast-check';
import { parseAnswer } from './parseAnswer';

const parseSqlAnswer = (markdown: string) => parseAnswer(markdown, ['sql']);

test.each([
  '```sql\nSELECT 1;\n```',
  '```SQL\r\nSELECT 1;\r\n```\r\n',
  '```\nSELECT 1;\n```',
  '~~~sql\nSELECT 1;\n~~~',
])('%j is a command', (markdown) => {
  expect(parseSqlAnswer(markdown)).toEqual([{ type: 'command', text: 'SELECT 1;' }]);
});

test('a fence in a list item is a command', () => {
  expect(parseSqlAnswer('2. Run:\n   ```sql\n   SELECT 1;\n   ```')).toMatchObject([
    { type: 'list', firstNumber: 2, items: [[{ type: 'paragraph' }, { type: 'command', text: 'SELECT 1;' }]] },
  ]);
});

test('code in another language is not a command', () => {
  expect(parseSqlAnswer('```bash\nls\n```')).toEqual([{ type: 'code', text: 'ls', isTruncated: false }]);
});

test('a statement that was cut off is not a command', () => {
  expect(parseSqlAnswer('```sql\nDELETE FROM t')).toEqual([{ type: 'code', text: 'DELETE FROM t', isTruncated: true }]);
});

test.each(['````sql\nDELETE FROM t\n```', '```sql\nDELETE FROM t\n~~~'])(
  'a fence that another kind of fence follows is not closed: %j',
  (markdown) => {
    expect(parseSqlAnswer(markdown)).toMatchObject([{ type: 'code', isTruncated: true }]);
  },
);

test('nested emphasis combines its styles', () => {
  expect(parseSqlAnswer('***a < b***')).toEqual([
    { type: 'paragraph', spans: [{ text: 'a < b', styles: ['em', 'strong'] }] },
  ]);
});

test.each([
  ['count(*) or count(*)', ['count(', '*) or count(*', ')']],
  ['2*3*4', ['2', '*3*', '4']],
  ['sum(price)*rate*(1+tax)', ['sum(price)', '*rate*', '(1+tax)']],
  ['![chart](https://example.com/a.png)', ['chart']],
  ['[manual](https://example.com/a)', ['manual', ' (https://example.com/a)']],
  ['<img src="https://example.com/a.png">', ['<img src="https://example.com/a.png">']],
])('%s becomes plain text', (markdown, expectedTexts) => {
  expect(parseSqlAnswer(markdown)).toEqual([
    { type: 'paragraph', spans: expectedTexts.map((text) => ({ text, styles: [] })) },
  ]);
});

test('thousands of nested quotes keep their text', () => {
  expect(JSON.stringify(parseSqlAnswer(`${'>'.repeat(10_000)} deep`))).toContain('> deep');
});

test('a fence with half a million blank lines is a command', () => {
  expect(parseSqlAnswer(`~~~sql\nSELECT${'\n'.repeat(500_000)}1\n~~~`)).toMatchObject([{ type: 'command' }]);
});

test('any fenced text becomes the command unchanged', () => {
  const texts = fc.string({ unit: fc.constantFrom(...'*_#>|[]<&\\ \n', '&amp;', '`a') });
  const property = fc.property(texts, (text) => {
    const command = `SELECT ${text};`;

    expect(parseSqlAnswer(`~~~sql\n${command}\n~~~`)).toEqual([{ type: 'command', text: command }]);
  });

  fc.assert(property, { seed: 1 });
});
