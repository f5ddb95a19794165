import { type DataChange, findDataChanges } from './findDataChanges';
import { getOutline } from './getOutline';
import type { Lexer, Token } from './Lexer';
import type { ScriptStatement } from './splitScript';
import type { SqlSyntax, StatementKind, StatementRule } from './SqlSyntax';
import { getIdentifierName, isCodeToken, isIdentifierToken, tokenizeSql } from './tokenizeSql';

export type DestructiveAction = 'updateAll' | 'deleteAll' | 'drop' | 'truncate';

export interface StatementClass {
  kind: StatementKind;
  destructiveAction: DestructiveAction | null;
  /** False when the statement has effects that a ROLLBACK would not undo. */
  canRollBack: boolean;
  /** True when the statement executes a SELECT, unlike SHOW or a plain EXPLAIN. */
  isQuery: boolean;
}

export type ClassifiedStatement = ScriptStatement & StatementClass;

const STANDARD_RULES: StatementRule[] = [
  { pattern: /^(?:\( )*(?:SELECT|WITH|VALUES|TABLE) (?:.* )?INTO /, kind: 'definition' },
  { pattern: /^(?:\( )*(?:SELECT|WITH|VALUES|TABLE|SHOW|EXPLAIN|DESCRIBE|DESC)(?: |$)/, kind: 'read' },
  { pattern: /^(?:CREATE|ALTER|DROP|RENAME|TRUNCATE|COMMENT|GRANT|REVOKE) /, kind: 'definition' },
  {
    pattern: /^(?:BEGIN|START TRANSACTION|COMMIT|END|ROLLBACK|ABORT|SAVEPOINT|RELEASE)(?: |$)/,
    kind: 'transactionControl',
  },
  { pattern: /^(?:SET|USE|PREPARE|DEALLOCATE) /, kind: 'session' },
];

const QUERY_PATTERN = /^(?:\( )*(?:SELECT|WITH|VALUES|TABLE) /;
const DATA_STATEMENT_PATTERN = /^(?:\( )*(?:WITH|INSERT|UPDATE|DELETE|MERGE|REPLACE|COPY \() /;
const EXPLAIN_PREFIX_PATTERN =
  /^(?:EXPLAIN|DESCRIBE|DESC) (?:(?:\( (?!SELECT |WITH |VALUES |TABLE |\()[^)]*\)|ANALY[SZ]E|VERBOSE|FORMAT = \S+|INTO \S+|FOR (?:SCHEMA|DATABASE) \S+) )*/;
/** PostgreSQL also accepts the option as a quoted identifier, whose text the outline omits. */
const ANALYZE_OPTION_PATTERN = /ANALY[SZ]E|"/;
const MARIADB_ANALYZE_PREFIX_PATTERN = /^ANALYZE (?:FORMAT = \S+ )?(?=(?:\( )*(?:SELECT|WITH|VALUES|UPDATE|DELETE) )/;
const DROP_PATTERN =
  /^DROP (?!PREPARE )|^ALTER .* DROP (?!DEFAULT|NOT NULL)|^CREATE OR REPLACE (?:TABLE|DATABASE|SCHEMA) /;
const TRUNCATE_PATTERN = /^TRUNCATE |^ALTER .* TRUNCATE PARTITION /;

/** Classifies one statement by an allowlist: whatever no rule recognizes is `other`. */
export function classifyStatement(sql: string, syntax: SqlSyntax, lexer: Lexer = syntax.lexer): StatementClass {
  const tokens = tokenizeSql(sql, lexer);
  const outline = removeAnalyzePrefix(getOutline(tokens));
  const dataChanges = DATA_STATEMENT_PATTERN.test(outline) ? findDataChanges(outline.split(' ')) : [];

  const ruleKind = dataChanges.length > 0 ? 'dataChange' : findRuleKind(outline, syntax);
  const kind = ruleKind === 'read' && hasHiddenEffects(tokens, syntax) ? 'other' : ruleKind;
  return {
    kind,
    destructiveAction: findDestructiveAction(outline, dataChanges),
    canRollBack: kind === 'definition' ? syntax.hasTransactionalDefinitions : kind !== 'other',
    isQuery: QUERY_PATTERN.test(outline),
  };
}

export function isWriteKind(kind: StatementKind): boolean {
  return kind === 'dataChange' || kind === 'definition' || kind === 'other';
}

/** EXPLAIN ANALYZE executes its statement, so it has that statement's class. */
function removeAnalyzePrefix(outline: string): string {
  const explainPrefix = EXPLAIN_PREFIX_PATTERN.exec(outline)?.[0] ?? '';
  if (ANALYZE_OPTION_PATTERN.test(explainPrefix)) return outline.slice(explainPrefix.length);
  return outline.replace(MARIADB_ANALYZE_PREFIX_PATTERN, '');
}

function findRuleKind(outline: string, syntax: SqlSyntax): StatementKind {
  return [...syntax.statementRules, ...STANDARD_RULES].find((rule) => rule.pattern.test(outline))?.kind ?? 'other';
}

function hasHiddenEffects(tokens: Token[], syntax: SqlSyntax): boolean {
  // Whether an executable comment is code depends on the server's version, so its extent cannot be known here.
  if (tokens.some((token) => token.kind === 'executableComment')) return true;

  return tokens.filter(isCodeToken).some((token, index, codeTokens) => {
    if (!isIdentifierToken(token)) return false;
    // Unicode escapes can spell any function name.
    if (/^U&/i.test(token.text)) return true;
    // PostgreSQL also calls a function that is written as a field: (42).pg_cancel_backend.
    const isCall = codeTokens[index + 1]?.text === '(' || codeTokens[index - 1]?.text === '.';
    return isCall && syntax.unsafeFunctionPattern.test(getIdentifierName(token));
  });
}

function findDestructiveAction(outline: string, dataChanges: DataChange[]): DestructiveAction | null {
  if (DROP_PATTERN.test(outline)) return 'drop';
  if (TRUNCATE_PATTERN.test(outline)) return 'truncate';
  const unfilteredVerbs = dataChanges.filter((change) => !change.hasWhere).map((change) => change.verb);
  if (unfilteredVerbs.includes('DELETE')) return 'deleteAll';
  return unfilteredVerbs.includes('UPDATE') ? 'updateAll' : null;
}
