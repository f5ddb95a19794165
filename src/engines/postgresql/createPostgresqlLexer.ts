import { Lexer, type TokenRule } from '../sql/syntax/Lexer';
import {
  createDelimitedRule,
  DOUBLE_QUOTED_IDENTIFIER_RULE,
  findIndexAfter,
  NUMBER_RULE,
  STANDARD_STRING_RULE,
  WORD_RULE,
} from '../sql/syntax/tokenRules';

/** A string that continues on a later line, as in `E'a'⏎'b'`, keeps its backslash escapes there. */
const ESCAPE_STRING_REMAINDER =
  /[^'\\]*(?:(?:\\[^]|''|'[ \t\f]*(?:--[^\n\r]*)?[\n\r](?:[ \t\n\r\f\v]|--[^\n\r]*[\n\r])*')[^'\\]*)*'(?!')/;

const OPERATOR_CHARACTER = String.raw`(?:(?!--|/\*)[-+*/<>=~!@#%^&|?\x60])`;
/** An operator ends in + or - only if it contains a character that standard SQL lacks, so `a<-1` is `a < -1`. */
const OPERATOR_PATTERN = new RegExp(
  String.raw`::|:=|${OPERATOR_CHARACTER}{0,62}[~!@#%^&|?\x60]${OPERATOR_CHARACTER}*|${OPERATOR_CHARACTER}{0,62}(?!/\*)[*/<>=]`,
);

const NESTED_COMMENT_RULE: TokenRule = {
  kind: 'comment',
  pattern: /\/\*/,
  findEnd(text, bodyStart) {
    const delimiterPattern = /\/\*|\*\//g;
    delimiterPattern.lastIndex = bodyStart;
    for (let depth = 1; depth > 0;) {
      const delimiter = delimiterPattern.exec(text);
      if (!delimiter) return -1;
      depth += delimiter[0] === '/*' ? 1 : -1;
    }
    return delimiterPattern.lastIndex;
  },
};

const DOLLAR_STRING_RULE: TokenRule = {
  kind: 'string',
  pattern: /\$(?:[A-Za-z_\u0080-\uffff][\w\u0080-\uffff]*)?\$/,
  findEnd: (text, bodyStart, tag) => findIndexAfter(text, tag, bodyStart),
};

export function createPostgresqlLexer({ hasStandardStrings }: { hasStandardStrings: boolean }): Lexer {
  return new Lexer([
    createDelimitedRule('string', hasStandardStrings ? /[eE]'/ : /[eEnN]?'/, ESCAPE_STRING_REMAINDER),
    { ...STANDARD_STRING_RULE, pattern: /(?:[bBnNxX]|[uU]&)?'/ },
    { ...DOUBLE_QUOTED_IDENTIFIER_RULE, pattern: /(?:[uU]&)?"/ },
    WORD_RULE,
    NUMBER_RULE,
    { kind: 'comment', pattern: /--[^\n\r]*/ },
    NESTED_COMMENT_RULE,
    DOLLAR_STRING_RULE,
    { kind: 'parameter', pattern: /\$\d+/ },
    { kind: 'symbol', pattern: OPERATOR_PATTERN },
  ]);
}
