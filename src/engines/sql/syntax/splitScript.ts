import { getOutline, getOutlineTerms } from './getOutline';
import type { Lexer, Token } from './Lexer';
import type { SqlSyntax } from './SqlSyntax';

export interface ScriptStatement {
  /** The script's text from `start` to `end`, without surrounding comments or the delimiter. */
  sql: string;
  start: number;
  end: number;
  /** The quoting mode in which the statement was read. */
  lexer: Lexer;
  /** The lines between `COPY … FROM stdin;` and `\.`. */
  copyData?: string;
}

export interface UnterminatedText {
  kind: 'string' | 'quotedIdentifier' | 'comment' | 'copyData';
  start: number;
}

export interface Script {
  statements: ScriptStatement[];
  unterminated: UnterminatedText | null;
}

const DEFAULT_DELIMITER = ';';
const BYTE_ORDER_MARK = '\ufeff';
/** Statements that never have a body or inline data. They are most of a dump, so their outline is not built. */
const SIMPLE_STATEMENT_PATTERN = /^(?:INSERT|SELECT|UPDATE|DELETE)$/i;
const CONTROL_FLOW_WORDS = new Set(['IF', 'CASE', 'LOOP', 'WHILE', 'REPEAT', 'FOR']);
const TERMS_BEFORE_COLUMN = new Set(['.', ',', '(', 'SELECT', 'WHERE', 'AND', 'OR', 'BY', 'OF', 'AS']);

/** Splits `text` where the engine's own client would. `lexer` is the quoting mode at the start of the script. */
export function splitScript(text: string, syntax: SqlSyntax, lexer: Lexer = syntax.lexer): Script {
  return new ScriptReader(text, syntax, lexer).readScript();
}

/** Returns the blocks and parentheses that one semicolon-separated segment opens, minus those that it closes. */
function getDepthChange(segment: Token[]): number {
  const terms = getOutlineTerms(segment);
  let change = 0;
  terms.forEach((term, index) => {
    const previousTerm = terms[index - 1] ?? DEFAULT_DELIMITER;
    const nextTerm = terms[index + 1] ?? '';
    const opensBlock = term === 'BEGIN' && !TERMS_BEFORE_COLUMN.has(previousTerm) && /^[\w("]/.test(nextTerm);
    // The END of a CASE expression follows an operand, while the END of a block follows a complete statement.
    const closesBlock =
      term === 'END' && /^(?:;|BEGIN|ATOMIC)$/.test(previousTerm) && !CONTROL_FLOW_WORDS.has(nextTerm);
    if (opensBlock || term === '(') change++;
    if (closesBlock || term === ')') change--;
  });
  return change;
}

class ScriptReader {
  private readonly text: string;
  private readonly syntax: SqlSyntax;
  private lexer: Lexer;
  private index: number;
  private delimiter = DEFAULT_DELIMITER;
  private unterminated: UnterminatedText | null = null;

  constructor(text: string, syntax: SqlSyntax, lexer: Lexer) {
    this.text = text;
    this.syntax = syntax;
    this.lexer = lexer;
    this.index = text.startsWith(BYTE_ORDER_MARK) ? 1 : 0;
  }

  readScript(): Script {
    const statements: ScriptStatement[] = [];
    while (this.index < this.text.length) {
      const statement = this.readStatement();
      if (statement) statements.push(statement);
    }
    return { statements, unterminated: this.unterminated };
  }

  private readStatement(): ScriptStatement | null {
    const head = this.readSegment();
    const [firstToken] = head;
    if (!firstToken) return null;

    const { compoundStatementPattern, inlineDataPattern, quotingSetting } = this.syntax;
    const outline = SIMPLE_STATEMENT_PATTERN.test(firstToken.text) ? '' : getOutline(head);
    const hasBody = this.delimiter === DEFAULT_DELIMITER && compoundStatementPattern.test(outline);
    const { start } = firstToken;
    let end = (head.at(-1) ?? firstToken).end;
    let depth = hasBody ? getDepthChange(head) : 0;
    while (depth > 0 && this.index < this.text.length) {
      const segment = this.readSegment();
      depth += getDepthChange(segment);
      end = segment.at(-1)?.end ?? end;
    }

    const statement = { sql: this.text.slice(start, end), start, end, lexer: this.lexer };
    const quotingValue = quotingSetting?.assignmentPattern.exec(statement.sql)?.[1];
    if (quotingSetting && quotingValue !== undefined) this.lexer = quotingSetting.selectLexer(quotingValue);
    return inlineDataPattern?.test(outline) ? { ...statement, copyData: this.readCopyData(start) } : statement;
  }

  /** Returns the tokens before the next delimiter, without comments, and moves past that delimiter. */
  private readSegment(): Token[] {
    const { text, lexer, delimiter } = this;
    const tokens: Token[] = [];
    let delimiterIndex = text.indexOf(delimiter, this.index);

    for (let token = lexer.readToken(text, this.index); token; token = lexer.readToken(text, token.end)) {
      const { kind, start, end } = token;
      if (tokens.length === 0 && this.consumeClientCommand(start)) return [];
      const containsDelimiter = delimiterIndex !== -1 && delimiterIndex < end;

      if (kind === 'string' || kind === 'quotedIdentifier' || kind === 'comment') {
        if (token.isUnterminated) this.unterminated = { kind, start };
        if (containsDelimiter) delimiterIndex = text.indexOf(delimiter, end);
      } else if (containsDelimiter) {
        // A custom delimiter can start inside a word, as in END$$.
        if (delimiterIndex > start) {
          tokens.push({ ...token, text: text.slice(start, delimiterIndex), end: delimiterIndex });
        }
        this.index = delimiterIndex + delimiter.length;
        return tokens;
      }
      if (kind !== 'comment') tokens.push(token);
    }
    this.index = text.length;
    return tokens;
  }

  private consumeClientCommand(start: number): boolean {
    const pattern = this.syntax.clientCommandPattern;
    if (!pattern) return false;
    pattern.lastIndex = start;
    const match = pattern.exec(this.text);
    if (!match) return false;
    this.delimiter = match[1] ?? this.delimiter;
    this.index = pattern.lastIndex;
    return true;
  }

  private readCopyData(statementStart: number): string {
    const lineEndPattern = /[ \t]*(?:--[^\n]*)?\r?\n/y;
    lineEndPattern.lastIndex = this.index;
    const isAtLineEnd = lineEndPattern.test(this.text);
    const dataStart = lineEndPattern.lastIndex;
    const terminatorPattern = /\n\\\.\r?(?:\n|$)/g;
    terminatorPattern.lastIndex = dataStart - 1;
    const terminator = isAtLineEnd ? terminatorPattern.exec(this.text) : null;

    if (!terminator) {
      this.unterminated = { kind: 'copyData', start: statementStart };
      this.index = this.text.length;
      return '';
    }
    this.index = terminatorPattern.lastIndex;
    return this.text.slice(dataStart, terminator.index + 1);
  }
}
