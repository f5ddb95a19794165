import type { SqlExecutor } from '../SqlExecutor';
import type { ClassifiedStatement } from './classifyStatement';
import type { Lexer } from './Lexer';

/** `session` changes only the connection's state. `other` is administration and everything unrecognized. */
export type StatementKind = 'read' | 'dataChange' | 'definition' | 'transactionControl' | 'session' | 'other';

export interface StatementRule {
  /** Tested against the statement's outline (see `getOutline`). */
  pattern: RegExp;
  kind: StatementKind;
}

/** A server setting that changes where a quoted token ends. */
interface QuotingSetting {
  /** The lexers for the setting's other values. */
  alternativeLexers: Lexer[];
  /** Selects the current value as a single cell. */
  valueSql: string;
  /** Matches a statement that assigns the setting, and captures the value. */
  assignmentPattern: RegExp;
  selectLexer(value: string): Lexer;
}

export interface SqlSyntax {
  /** The name of the dialect in the editor's highlighter and formatter. */
  languageName: 'postgresql' | 'mysql' | 'mariadb' | 'sqlite';
  /** The lexer for the server's default settings. */
  lexer: Lexer;
  quotingSetting?: QuotingSetting;
  /** Sticky. Matches a command that the engine's own client consumes, and captures the new delimiter if it sets one. */
  clientCommandPattern?: RegExp;
  /** Matches the outline of a statement whose body contains semicolons, up to its first semicolon. */
  compoundStatementPattern: RegExp;
  /** Matches the outline of a statement that is followed by lines of data. */
  inlineDataPattern?: RegExp;
  /** Tried in order before the standard rules. */
  statementRules: StatementRule[];
  /** Matches the name of a built-in function that has side effects or runs SQL text. */
  unsafeFunctionPattern: RegExp;
  /** Selects the user-defined functions that may write, as the column `function_name`. */
  writingFunctionsSql?: string;
  /** Returns the statements that ROLLBACK cannot undo although their class has `canRollBack`. */
  findIrreversibleStatements?(executor: SqlExecutor, statements: ClassifiedStatement[]): Promise<ClassifiedStatement[]>;
  hasTransactionalDefinitions: boolean;
  /** True when the engine reads an unquoted name as lowercase. */
  foldsIdentifierCase: boolean;
  /** Uppercase, the most used first. */
  keywords: ReadonlySet<string>;
  /** Lowercase, the most used first. */
  functionNames: ReadonlySet<string>;
}
