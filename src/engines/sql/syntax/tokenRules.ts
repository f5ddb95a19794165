import type { TokenKind, TokenRule } from './Lexer';

/** Returns a rule for a token that starts with `opening` and whose body and closing delimiter match `remainder`. */
export function createDelimitedRule(kind: TokenKind, opening: RegExp, remainder: RegExp): TokenRule {
  const stickyRemainder = new RegExp(remainder.source, 'y');
  return {
    kind,
    pattern: opening,
    findEnd(text, bodyStart) {
      stickyRemainder.lastIndex = bodyStart;
      return stickyRemainder.test(text) ? stickyRemainder.lastIndex : -1;
    },
  };
}

export function findIndexAfter(text: string, closing: string, bodyStart: number): number {
  const index = text.indexOf(closing, bodyStart);
  return index === -1 ? -1 : index + closing.length;
}

/** Every engine treats all non-ASCII characters as identifier characters. */
export const WORD_RULE: TokenRule = { kind: 'word', pattern: /[A-Za-z_\u0080-\uffff][\w$\u0080-\uffff]*/ };

export const NUMBER_RULE: TokenRule = {
  kind: 'number',
  pattern: /0[xX][\dA-Fa-f]+|(?:\d+(?:\.\d*)?|\.\d+)(?:[eE][+-]?\d+)?/,
};

export const BLOCK_COMMENT_RULE: TokenRule = {
  kind: 'comment',
  pattern: /\/\*/,
  findEnd: (text, bodyStart) => findIndexAfter(text, '*/', bodyStart),
};

export const STANDARD_STRING_RULE = createDelimitedRule('string', /[bBnNxX]?'/, /[^']*(?:''[^']*)*'(?!')/);
export const DOUBLE_QUOTED_IDENTIFIER_RULE = createDelimitedRule('quotedIdentifier', /"/, /[^"]*(?:""[^"]*)*"(?!")/);
export const BACKTICK_IDENTIFIER_RULE = createDelimitedRule('quotedIdentifier', /`/, /[^`]*(?:``[^`]*)*`(?!`)/);
