import { Lexer, type MarkedToken, type Token, type Tokens } from 'marked';

/** Content that is nested deeper is shown as its source text. */
const MAX_NESTING_DEPTH = 6;

export type SpanStyle = 'strong' | 'em' | 'del' | 'codespan';

export interface TextSpan {
  text: string;
  styles: SpanStyle[];
}

/** There is no block for an image, a link or HTML, so an answer cannot load or open anything. */
export type AnswerBlock =
  | { type: 'paragraph' | 'heading'; spans: TextSpan[] }
  | { type: 'command'; text: string }
  | { type: 'code'; text: string; isTruncated: boolean }
  | { type: 'list'; firstNumber: number | null; items: AnswerBlock[][] }
  | { type: 'quote'; blocks: AnswerBlock[] }
  | { type: 'table'; rows: TextSpan[][][] }
  | { type: 'rule' };

function createPlainParagraph(text: string): AnswerBlock {
  return { type: 'paragraph', spans: [{ text: text.trim(), styles: [] }] };
}

/** Without extensions, the lexer produces only its own token types. */
function narrowTokens(tokens: Token[]): MarkedToken[] {
  return tokens as MarkedToken[];
}

/** True for asterisks that are SQL or arithmetic, as in `count(*) and count(*)` or `2*3*4`. */
function isLiteralEmphasis(tokens: Token[], index: number): boolean {
  const getSource = (offset: number): string => tokens[index + offset]?.raw ?? '';
  return getSource(0).startsWith('*)') || (/[\w)]$/.test(getSource(-1)) && /^[\w(]/.test(getSource(1)));
}

function convertSpans(tokens: Token[], styles: SpanStyle[] = []): TextSpan[] {
  return narrowTokens(tokens).flatMap((token, index): TextSpan | TextSpan[] => {
    switch (token.type) {
      case 'strong':
      case 'em':
      case 'del':
        if (isLiteralEmphasis(tokens, index)) return { text: token.raw, styles };
        return convertSpans(token.tokens, [...styles, token.type]);
      case 'codespan':
        return { text: token.text, styles: [...styles, token.type] };
      case 'link':
        if (token.href.endsWith(token.text)) return { text: token.text, styles };
        return [...convertSpans(token.tokens, styles), { text: ` (${token.href})`, styles }];
      case 'br':
        return { text: '\n', styles };
      case 'text':
        return token.tokens ? convertSpans(token.tokens, styles) : { text: token.text, styles };
      default:
        return { text: 'text' in token ? token.text : token.raw, styles };
    }
  });
}

function hasClosingFence(source: string): boolean {
  const [firstLine = '', ...otherLines] = source.trim().split('\n');
  const [openingFence = ''] = /^(?:`+|~+)/.exec(firstLine) ?? [];
  const lastLine = otherLines.at(-1)?.trim() ?? '';
  return lastLine.startsWith(openingFence) && /^[`~]+$/.test(lastLine);
}

/** A fence that never closes is not a command: a DELETE that was cut off may have lost its WHERE. */
function convertCode({ text, raw, lang = '', codeBlockStyle }: Tokens.Code, commandLanguages: string[]): AnswerBlock {
  const isFenced = codeBlockStyle !== 'indented';
  const isTruncated = isFenced && !hasClosingFence(raw);
  const hasCommandLanguage = lang === '' || commandLanguages.includes(lang.toLowerCase());
  const isCommand = isFenced && !isTruncated && hasCommandLanguage && text.trim() !== '';
  return isCommand ? { type: 'command', text: text.trim() } : { type: 'code', text, isTruncated };
}

function convertBlocks(tokens: Token[], commandLanguages: string[], depth: number): AnswerBlock[] {
  const convertChildren = (children: Token[]): AnswerBlock[] => convertBlocks(children, commandLanguages, depth + 1);

  return narrowTokens(tokens).flatMap((token): AnswerBlock | AnswerBlock[] => {
    if (token.type === 'space' || token.type === 'def' || token.type === 'checkbox') return [];
    if (depth > MAX_NESTING_DEPTH) return createPlainParagraph(token.raw);
    switch (token.type) {
      case 'paragraph':
      case 'heading':
        return { type: token.type, spans: convertSpans(token.tokens) };
      case 'text':
        return { type: 'paragraph', spans: convertSpans([token]) };
      case 'code':
        return convertCode(token, commandLanguages);
      case 'list':
        return {
          type: 'list',
          firstNumber: token.start === '' ? null : token.start,
          items: token.items.map((item) => convertChildren(item.tokens)),
        };
      case 'blockquote':
        return { type: 'quote', blocks: convertChildren(token.tokens) };
      case 'table':
        return {
          type: 'table',
          rows: [token.header, ...token.rows].map((cells) => cells.map((cell) => convertSpans(cell.tokens))),
        };
      case 'hr':
        return { type: 'rule' };
      default:
        return createPlainParagraph(token.raw);
    }
  });
}

/** A closed code fence is a command when it has no language or one of `commandLanguages`. */
export function parseAnswer(markdown: string, commandLanguages: string[]): AnswerBlock[] {
  try {
    return convertBlocks(Lexer.lex(markdown), commandLanguages, 0);
  } catch {
    // The lexer is recursive, and overflows the stack on thousands of nested quotes.
    return [createPlainParagraph(markdown)];
  }
}
