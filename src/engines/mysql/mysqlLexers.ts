import { Lexer, type TokenRule } from '../sql/syntax/Lexer';
import {
  BACKTICK_IDENTIFIER_RULE,
  BLOCK_COMMENT_RULE,
  createDelimitedRule,
  DOUBLE_QUOTED_IDENTIFIER_RULE,
  NUMBER_RULE,
  STANDARD_STRING_RULE,
  WORD_RULE,
} from '../sql/syntax/tokenRules';

const SINGLE_QUOTED_RULE = createDelimitedRule('string', /[bBnNxX]?'/, /[^'\\]*(?:(?:\\[^]|'')[^'\\]*)*'(?!')/);
const DOUBLE_QUOTED_RULE = createDelimitedRule('string', /"/, /[^"\\]*(?:(?:\\[^]|"")[^"\\]*)*"(?!")/);

function createLexer(quoteRules: TokenRule[]): Lexer {
  return new Lexer([
    ...quoteRules,
    WORD_RULE,
    NUMBER_RULE,
    BACKTICK_IDENTIFIER_RULE,
    // Two hyphens start a comment only before whitespace or a control character: 1--1 is 2.
    { kind: 'comment', pattern: /(?:#|--(?![!-~\u0080-\uffff]))[^\n]*/ },
    { kind: 'executableComment', pattern: /\/\*M?!\d*/ },
    BLOCK_COMMENT_RULE,
    { kind: 'parameter', pattern: /@@?[\w$.\u0080-\uffff]+|\\N/ },
    { kind: 'symbol', pattern: /<=>|->>?|<<|>>|<>|[<>!:]=|\|\||&&/ },
  ]);
}

export const defaultLexer = createLexer([SINGLE_QUOTED_RULE, DOUBLE_QUOTED_RULE]);
export const ansiQuotesLexer = createLexer([SINGLE_QUOTED_RULE, DOUBLE_QUOTED_IDENTIFIER_RULE]);
export const noBackslashLexer = createLexer([STANDARD_STRING_RULE, DOUBLE_QUOTED_IDENTIFIER_RULE]);

export function selectLexer(sqlMode: string): Lexer {
  if (/NO_BACKSLASH_ESCAPES/i.test(sqlMode)) return noBackslashLexer;
  return /ANSI/i.test(sqlMode) ? ansiQuotesLexer : defaultLexer;
}
