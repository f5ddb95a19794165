/** `executableComment` is only the opening of MySQL's `/*!`; the SQL inside it is tokenized like any other. */
export type TokenKind =
  'word' | 'quotedIdentifier' | 'string' | 'number' | 'parameter' | 'symbol' | 'comment' | 'executableComment';

export interface Token {
  kind: TokenKind;
  text: string;
  start: number;
  end: number;
  /** True for a quote or comment that is never closed. It extends to the end of the text. */
  isUnterminated: boolean;
}

export interface TokenRule {
  kind: TokenKind;
  /** Matches the whole token, or only its opening when the rule has `findEnd`. It has no capturing group. */
  pattern: RegExp;
  /** Returns the index after the closing delimiter, or -1 when there is none. */
  findEnd?(text: string, bodyStart: number, opening: string): number;
}

/** Reads a token with one sticky regular expression, because a loop over characters is slow on Hermes. */
export class Lexer {
  private readonly rules: TokenRule[];
  private readonly pattern: RegExp;

  /** The first rule that matches wins. A character that no rule matches is a symbol. */
  constructor(rules: TokenRule[]) {
    this.rules = [...rules, { kind: 'symbol', pattern: /[^ \t\n\r\f\v]/ }];
    const alternatives = this.rules.map((rule) => `(${rule.pattern.source})`).join('|');
    this.pattern = new RegExp(`[ \\t\\n\\r\\f\\v]*(?:${alternatives})`, 'y');
  }

  /** Returns the first token at or after `index`, or null when only whitespace remains. */
  readToken(text: string, index: number): Token | null {
    this.pattern.lastIndex = index;
    const match = this.pattern.exec(text);
    if (!match) return null;

    let groupIndex = 1;
    while (match[groupIndex] === undefined) groupIndex++;
    const matchedText = match[groupIndex] as string;
    const { kind, findEnd } = this.rules[groupIndex - 1] as TokenRule;
    const matchEnd = this.pattern.lastIndex;
    const start = matchEnd - matchedText.length;
    if (!findEnd) return { kind, text: matchedText, start, end: matchEnd, isUnterminated: false };

    const closingEnd = findEnd(text, matchEnd, matchedText);
    const end = closingEnd === -1 ? text.length : closingEnd;
    return { kind, text: text.slice(start, end), start, end, isUnterminated: closingEnd === -1 };
  }
}
