import fc from 'fast-check';
import { mysqlSyntax } from '../../mysql/mysqlSyntax';
import { postgresqlSyntax } from '../../postgresql/postgresqlSyntax';
import { sqliteSyntax } from '../../sqlite/sqliteSyntax';
import { highlightSql } from './highlightSql';
import { getIdentifierName, tokenizeSql } from './tokenizeSql';

const sqlText = fc.string({
  unit: fc.oneof(
    fc.constantFrom(
      "'",
      '"',
      '`',
      '\\',
      '$$',
      '$a$',
      '/*',
      '*/',
      '/*!',
      '--',
      '#',
      '\n',
      ' ',
      ';',
      '[',
      ']',
      'E',
      '1.',
    ),
    fc.string({ unit: 'binary', maxLength: 2 }),
  ),
  maxLength: 40,
});

describe.each([postgresqlSyntax, mysqlSyntax, sqliteSyntax])('$languageName', (syntax) => {
  test('tokens cover every character except whitespace, in order', () => {
    const removeWhitespace = (text: string) => text.replace(/[ \t\n\r\f\v]/g, '');

    fc.assert(
      fc.property(sqlText, (text) => {
        const coveredText = tokenizeSql(text, syntax.lexer).map((token) => text.slice(token.start, token.end));
        expect(removeWhitespace(coveredText.join(''))).toBe(removeWhitespace(text));
      }),
      { seed: 6, numRuns: 500 },
    );
  });

  test('highlighting keeps the text', () => {
    fc.assert(
      fc.property(sqlText, (text) => {
        const spanTexts = highlightSql(text, syntax).map((span) => span.text);
        expect(spanTexts.join('')).toBe(text);
      }),
      { seed: 6 },
    );
  });
});

test.each([
  ['a<-1', ['a', '<', '-', '1']],
  ['a->>b', ['a', '->>', 'b']],
  ['a@-b', ['a', '@-', 'b']],
  ['a::int', ['a', '::', 'int']],
  ['1e0INTO', ['1e0', 'INTO']],
])('PostgreSQL reads %s as %j', (text, expected) => {
  expect(tokenizeSql(text, postgresqlSyntax.lexer).map((token) => token.text)).toEqual(expected);
});

test('getIdentifierName removes each style of quotes', () => {
  const tokens = tokenizeSql('Plain "a""b" `c``d` [e f]', sqliteSyntax.lexer);

  expect(tokens.map(getIdentifierName)).toEqual(['Plain', 'a"b', 'c`d', 'e f']);
});

test('highlighting colors a function call but not a column of the same name', () => {
  expect(highlightSql('count(t.date) count', sqliteSyntax)).toEqual([
    { text: 'count', color: 'syntaxFunction' },
    { text: '(t.date) count' },
  ]);
});
