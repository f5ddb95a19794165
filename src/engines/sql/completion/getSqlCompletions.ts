import type { Completion, CompletionList } from '../../Completion';
import { filterCompletions } from '../../filterCompletions';
import type { Catalog } from '../catalog/Catalog';
import type { SqlDialect } from '../SqlDialect';
import type { Token } from '../syntax/Lexer';
import type { SqlSyntax } from '../syntax/SqlSyntax';
import { getIdentifierName } from '../syntax/tokenizeSql';
import {
  type CompletionSource,
  isSameName,
  listJoinConditions,
  listReferenceColumns,
  listScopeColumns,
  listTableColumns,
  listTables,
} from './catalogCompletions';
import { type CursorContext, readCursorContext } from './readCursorContext';
import { isTablePosition, readQueryScope } from './readQueryScope';

const STATEMENT_KEYWORDS = ['SELECT', 'SELECT * FROM', 'UPDATE', 'INSERT INTO', 'DELETE FROM', 'WITH', 'CREATE TABLE'];
const KEYWORDS_AFTER_TABLE = ['WHERE', 'JOIN', 'LEFT JOIN', 'GROUP BY', 'ORDER BY', 'LIMIT'];

/** The likeliest keywords after a complete operand, by clause. */
const KEYWORDS_AFTER_OPERAND: Record<string, string[]> = {
  SELECT: ['FROM', 'AS'],
  FROM: KEYWORDS_AFTER_TABLE,
  JOIN: ['ON', 'USING'],
  ON: ['AND', ...KEYWORDS_AFTER_TABLE],
  WHERE: ['AND', 'OR', 'IS NULL', 'IS NOT NULL', 'IN', 'LIKE', 'BETWEEN', 'GROUP BY', 'ORDER BY', 'LIMIT'],
  GROUP: ['ORDER BY', 'HAVING', 'LIMIT'],
  HAVING: ['AND', 'ORDER BY', 'LIMIT'],
  ORDER: ['DESC', 'ASC', 'LIMIT'],
  LIMIT: ['OFFSET'],
  UPDATE: ['SET'],
  SET: ['WHERE'],
  INTO: ['VALUES', 'SELECT'],
};

export function getSqlCompletions(
  text: string,
  cursorIndex: number,
  dialect: SqlDialect,
  catalog: Catalog | undefined,
): CompletionList {
  const context = readCursorContext(text, cursorIndex, dialect.syntax);
  if (!context) return { start: cursorIndex, end: cursorIndex, items: [] };
  const candidates = listCandidates(context, { dialect, catalog, scope: readQueryScope(context) });
  return { start: context.start, end: context.end, items: filterCompletions(candidates, context.prefix) };
}

function listCandidates(context: CursorContext, source: CompletionSource): Completion[] {
  const { syntax } = source.dialect;
  const { clause, derivedTables } = source.scope;
  const previousToken = context.precedingTokens.at(-1);
  const earlierToken = context.precedingTokens.at(-2);
  if (!previousToken) return createPhrases([...STATEMENT_KEYWORDS, ...syntax.keywords]);

  const previousTerm = previousToken.text.toUpperCase();
  if (previousTerm === '.') return earlierToken ? listMembers(earlierToken, source) : [];
  if (isTablePosition(previousTerm, clause)) {
    return [...createPhrases([...derivedTables.keys()]), ...listTables(source, false)];
  }
  if (endsOperand(previousToken, earlierToken, syntax)) {
    const joinClauses = clause === 'JOIN' ? listJoinConditions(source, context.start).map((text) => `ON ${text}`) : [];
    return createPhrases([...joinClauses, ...(KEYWORDS_AFTER_OPERAND[clause] ?? []), ...syntax.keywords]);
  }
  const joinConditions = previousTerm === 'ON' ? listJoinConditions(source, context.start) : [];
  return [...createPhrases(joinConditions), ...listOperands(source), ...createPhrases([...syntax.keywords])];
}

function createPhrases(phrases: string[]): Completion[] {
  return phrases.map((phrase) => ({ label: phrase, insertText: `${phrase} ` }));
}

function endsOperand(token: Token, earlierToken: Token | undefined, syntax: SqlSyntax): boolean {
  const term = token.text.toUpperCase();
  if (term === '*') return /^(?:SELECT|DISTINCT|[.,])$/i.test(earlierToken?.text ?? '');
  if (token.kind === 'symbol') return term === ')';
  return !syntax.keywords.has(term) || /^(?:NULL|TRUE|FALSE|END|ASC|DESC)$/.test(term);
}

function listMembers(qualifier: Token, source: CompletionSource): Completion[] {
  const name = getIdentifierName(qualifier);
  const reference = source.scope.references.find((item) => isSameName(getIdentifierName(item.qualifier), name));
  if (!reference && isSameName(name, source.catalog?.schemaName ?? '')) return listTables(source, true);
  return listReferenceColumns(reference ?? { schemaName: null, name, qualifier }, source);
}

function listOperands(source: CompletionSource): Completion[] {
  const { catalog, dialect, scope } = source;
  const functions = Array.from(dialect.syntax.functionNames, (name) => ({
    label: `${name}()`,
    insertText: `${name}()`,
    cursorIndex: name.length + 1,
  }));
  // The select list is usually typed before its FROM clause exists.
  if (scope.references.length === 0) {
    return [...functions, ...(catalog?.tables.flatMap((table) => listTableColumns(table, dialect)) ?? [])];
  }
  const qualifiers = scope.references.map(({ qualifier, name }) => ({
    label: `${getIdentifierName(qualifier)}.`,
    detail: getIdentifierName(qualifier) === name ? undefined : name,
    insertText: `${qualifier.text}.`,
  }));
  return [...listScopeColumns(source), ...qualifiers, ...functions];
}
