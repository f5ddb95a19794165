import type { Lexer } from './Lexer';
import type { SqlSyntax } from './SqlSyntax';

/** Returns the lexers that can disagree on the token boundaries of `text`, the default one first. */
export function getPossibleLexers(text: string, syntax: SqlSyntax): Lexer[] {
  const hasEscapedQuote = /\\['"]/.test(text);
  return [syntax.lexer, ...(hasEscapedQuote ? (syntax.quotingSetting?.alternativeLexers ?? []) : [])];
}
